import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {NoticeCard} from '../../components/NoticeCard';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Section} from '../../components/Section';
import {useDiary} from '../../hooks/useDiary';
import {useProfile} from '../../hooks/useProfile';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {TopFiveRail} from './TopFiveRail';

export function OwnTopFive({userId}: {userId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useProfile(userId);
  const diary = useDiary();
  // A null entry is a removal that is still in the queue.
  const topFive = (query.data?.topFive ?? []).filter(
    ({id}) => diary.get(id)?.entry !== null,
  );
  return (
    <Section
      title={t('profile.topFive')}
      action={
        <View style={layout.row}>
          {topFive.length > 0 && (
            <IconButton
              icon="export-variant"
              label={t('profile.shareTopFive')}
              onPress={() => navigation.navigate('ShareTopFive')}
            />
          )}
          <Button
            icon="pencil-outline"
            label={t('profile.editTopFive')}
            onPress={() => navigation.navigate('EditTopFive')}
          />
        </View>
      }>
      <QueryBoundary query={query} skeleton="card" isInline>
        {() =>
          topFive.length > 0 ? (
            <TopFiveRail productions={topFive} />
          ) : (
            <NoticeCard message={t('profile.emptyTopFive')} />
          )
        }
      </QueryBoundary>
    </Section>
  );
}
