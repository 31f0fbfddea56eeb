import type {Trip} from '@bambalina/core/trips/trip';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {useUpdateTrip} from '../../hooks/useTrips';
import {TripDatesForm} from './TripDatesForm';

export function TripActions({trip}: {trip: Trip}) {
  const {t} = useTranslation();
  const updateTrip = useUpdateTrip(trip.market);
  const [openSheet, setOpenSheet] = useState<'dates' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('trip.dates.change')}
        onPress={() => setOpenSheet('dates')}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('trip.delete.action')}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'dates' && (
        <Sheet title={t('trip.dates.change')} onClose={closeSheet}>
          <TripDatesForm
            market={trip.market}
            initialRange={trip}
            submitLabel={t('common.save')}
            onSaved={closeSheet}
          />
        </Sheet>
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('trip.delete.title')}
          message={t('trip.delete.message')}
          confirmLabel={t('trip.delete.confirm')}
          onConfirm={() => updateTrip(() => undefined)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
