import {
  createStartTimeFinder,
  NO_FILTERS,
} from '@bambalina/core/catalogue/listingFilter';
import {getProductionStatus} from '@bambalina/core/catalogue/status';
import type {VenueDetail} from '@bambalina/core/catalogue/venue';
import {getMarketDate} from '@bambalina/core/time/marketTime';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {ProductionCard} from '../../components/ProductionCard';
import {SectionHeader} from '../../components/SectionHeader';
import {useDescribeNextPerformance} from '../../hooks/useDescribeNextPerformance';
import {useNow} from '../../hooks/useNow';
import {POSTER_GRID_GAP, usePosterGrid} from '../../hooks/usePosterGrid';
import {useAppNavigation} from '../../navigation/routes';
import {spacing} from '../../styles/theme';

const SECTION_STATUSES = ['running', 'upcoming'] as const;

export function VenueProductions({venue}: {venue: VenueDetail}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {posterWidth} = usePosterGrid();
  const describeNextPerformance = useDescribeNextPerformance();
  const now = useNow();
  const today = getMarketDate(now, venue.utcOffsets);
  const findNextStartTime = createStartTimeFinder(
    NO_FILTERS,
    venue.utcOffsets,
    now,
  );
  const sections = SECTION_STATUSES.map(status => ({
    status,
    cards: venue.productions.filter(
      card => getProductionStatus(card, today) === status,
    ),
  })).filter(({cards}) => cards.length > 0);

  if (sections.length === 0) {
    return (
      <EmptyState
        art="seat"
        ghost={t('venue.emptyGhost')}
        message={t('venue.empty')}
        action={{
          label: t('venue.browseListings'),
          onPress: () => navigation.popTo('Tabs', {screen: 'Listings'}),
        }}
      />
    );
  }
  return sections.map(({status, cards}) => (
    <Fragment key={status}>
      <SectionHeader title={t(`venue.sections.${status}`)} />
      <View style={styles.grid}>
        {cards.map(production => (
          <ProductionCard
            key={production.id}
            production={production}
            width={posterWidth}
            subtitle={production.versionLabel}
            dateCaption={describeNextPerformance(
              {production, nextStartTime: findNextStartTime(production)},
              today,
            )}
          />
        ))}
      </View>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: POSTER_GRID_GAP,
    rowGap: 20,
    marginBottom: spacing.sm,
  },
});
