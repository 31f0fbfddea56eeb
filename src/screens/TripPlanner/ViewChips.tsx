import {listTripDates, type TripRange} from '@bambalina/core/trips/tripRange';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/capitalizeText';
import {sizes} from '../../styles/theme';
import {ALL_DAYS_VIEW, PLAN_VIEW} from './agendaItems';

interface ViewChipsProps {
  trip: TripRange;
  value: string;
  onChange: (view: string) => void;
}

export function ViewChips({trip, value, onChange}: ViewChipsProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const options = [
    {view: PLAN_VIEW, label: t('trip.views.plan')},
    {view: ALL_DAYS_VIEW, label: t('trip.views.allDays')},
    ...listTripDates(trip).map(date => ({
      view: date,
      label: capitalizeText(formatDate(date, 'weekdayDayMonth')),
    })),
  ];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('trip.views.label')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {options.map(({view, label}) => (
        <Chip
          key={view}
          role="radio"
          label={label}
          isSelected={view === value}
          onPress={() => onChange(view)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -sizes.gutter},
  row: {gap: 6, paddingHorizontal: sizes.gutter},
});
