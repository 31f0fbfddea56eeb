import type {VenueSummary} from '@bambalina/core/catalogue/production';
import {describeVenueLocation} from '@bambalina/core/catalogue/venue';
import {useTranslation} from 'react-i18next';
import {CardRow} from '../../components/CardRow';
import {Section} from '../../components/Section';
import {useAppNavigation} from '../../navigation/routes';

export function VenueResults({venues}: {venues: VenueSummary[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (venues.length === 0) {
    return null;
  }
  return (
    <Section title={t('search.venues')}>
      {venues.map(venue => (
        <CardRow
          key={venue.id}
          icon="map-marker-outline"
          label={venue.name}
          description={describeVenueLocation(venue)}
          onPress={() => navigation.push('Venue', {venueId: venue.id})}
        />
      ))}
    </Section>
  );
}
