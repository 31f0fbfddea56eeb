import {MARKET_NAMES} from '@bambalina/core/catalogue/markets';
import type {VenueRecord} from '@bambalina/core/editor/records';
import {useTranslation} from 'react-i18next';
import {CardRow} from '../CardRow';

export function VenueRecordRow({
  venue,
  onPress,
}: {
  venue: VenueRecord;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const details = [
    MARKET_NAMES[venue.market],
    venue.area,
    t('editor.productionCount', {count: venue.productionCount}),
  ];
  return (
    <CardRow
      icon="map-marker-outline"
      label={venue.name}
      description={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
