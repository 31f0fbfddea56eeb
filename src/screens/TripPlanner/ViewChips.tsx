import {listTripDates, type TripRange} from '@bambalina/core/trips/tripRange';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Chip} from '../../components/Chip';
import {useFormatter} from '../../hooks/useFormatter';
import {useRailProps} from '../../hooks/useRailProps';
import {capitalizeText} from '../../i18n/capitalizeText';
import {spacing} from '../../styles/theme';
import {ALL_DAYS_VIEW, PLAN_VIEW} from './agendaItems';

const SELECTED_CHIP_INSET = 120;

interface ViewChipsProps {
  trip: TripRange;
  value: string;
  onChange: (view: string) => void;
}

export function ViewChips({trip, value, onChange}: ViewChipsProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const railProps = useRailProps(spacing.sm);
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<string, number>());

  // The list also selects views, whose chips may be scrolled out of sight.
  useEffect(() => {
    const offset = chipOffsets.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({x: Math.max(0, offset - SELECTED_CHIP_INSET)});
  }, [value]);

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
      ref={scrollRef}
      {...railProps}
      role="radiogroup"
      aria-label={t('trip.views.label')}>
      {options.map(({view, label}) => (
        <Chip
          key={view}
          role="radio"
          label={label}
          isSelected={view === value}
          onPress={() => onChange(view)}
          onLayout={({nativeEvent}) =>
            chipOffsets.current.set(view, nativeEvent.layout.x)
          }
        />
      ))}
    </ScrollView>
  );
}
