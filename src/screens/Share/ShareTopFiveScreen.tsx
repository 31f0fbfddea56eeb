import {useTranslation} from 'react-i18next';
import {EmptyScreen} from '../../components/EmptyScreen';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useOwnProfile} from '../../hooks/useProfile';
import type {ScreenProps} from '../../navigation/routes';
import {washes} from '../../styles/theme';
import {TopFiveStory} from './TopFiveStory';

export function ShareTopFiveScreen({navigation}: ScreenProps<'ShareTopFive'>) {
  const {t} = useTranslation();
  const query = useOwnProfile();
  return (
    <Screen
      header={<StackHeader title={t('share.title')} />}
      wash={washes.violet}>
      <QueryBoundary query={query} skeleton="card">
        {profile =>
          profile.topFive.length > 0 ? (
            <TopFiveStory profile={profile} />
          ) : (
            <EmptyScreen
              art="mask"
              ghost={t('share.topFive.ghost')}
              message={t('share.topFive.empty')}
              action={{
                label: t('share.topFive.edit'),
                onPress: () => navigation.navigate('EditTopFive'),
              }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
