import {MARKET_NAMES} from '@bambalina/core/catalogue/markets';
import {
  describeVenueLocation,
  type VenueDetail,
} from '@bambalina/core/catalogue/venue';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GhostHeadline} from '../../components/GhostHeadline';
import {Icon} from '../../components/Icon';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

export function VenueHero({venue}: {venue: VenueDetail}) {
  return (
    <View style={styles.hero}>
      <GhostHeadline text={venue.area ?? MARKET_NAMES[venue.market]} isTucked />
      <AppText role="heading" variant="title" centered>
        {venue.name}
      </AppText>
      <AppText color="secondary" centered>
        {describeVenueLocation(venue)}
      </AppText>
      {venue.address !== null && (
        <View style={[layout.card, layout.row, styles.address]}>
          <Icon name="map-marker-outline" size={18} color="link" />
          <AppText selectable variant="label" style={layout.shrink}>
            {venue.address}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm},
  address: {
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
