import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {NoticeCard} from '../../components/NoticeCard';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Section} from '../../components/Section';
import {useOwnProfile} from '../../hooks/useProfile';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {TopFiveRail} from './TopFiveRail';

export function OwnTopFive() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useOwnProfile();
  const topFive = query.data?.topFive ?? [];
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
