import {MARKET_NAMES, type Market} from '@bambalina/core/catalogue/markets';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {GhostHeadline} from '../../components/GhostHeadline';
import {PosterFan} from '../../components/poster/PosterFan';
import {ScrollContent} from '../../components/ScrollContent';
import {useSavedProductions} from '../../hooks/useTrips';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {TripDatesForm} from './TripDatesForm';

export function NewTrip({market}: {market: Market}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const productions = useSavedProductions(market);
  if (productions.length === 0) {
    return (
      <ScrollContent contentContainerStyle={layout.centered}>
        <EmptyState
          art="ticket"
          ghost={t('trip.ghost')}
          message={t('trip.noSavedShows', {market: MARKET_NAMES[market]})}
          action={{
            label: t('trip.browse'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Listings'}),
          }}
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <View>
        <GhostHeadline text={t('trip.ghost')} isTucked />
        <PosterFan productions={productions} />
      </View>
      <View>
        <AppText role="heading" variant="section" centered>
          {t('trip.dates.question')}
        </AppText>
        <AppText color="secondary" centered>
          {t('trip.savedCount', {count: productions.length})}
        </AppText>
      </View>
      <TripDatesForm market={market} submitLabel={t('trip.dates.submit')} />
    </ScrollContent>
  );
}
