import type {VenueSummary} from '@bambalina/core/catalogue/production';
import {describeVenueLocation} from '@bambalina/core/catalogue/venue';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';

export function VenueResults({venues}: {venues: VenueSummary[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (venues.length === 0) {
    return null;
  }
  return (
    <Section title={t('search.venues')}>
      {venues.map(venue => (
        <ListRow
          key={venue.id}
          icon="map-marker-outline"
          label={venue.name}
          description={describeVenueLocation(venue)}
          onPress={() => navigation.push('Venue', {venueId: venue.id})}
          style={[layout.card, styles.row]}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 12},
});
