import {RELATIVE_DAYS} from '@bambalina/core/catalogue/dayFilter';
import {GENRE_LABELS, GENRES} from '@bambalina/core/catalogue/genres';
import type {Card} from '@bambalina/core/catalogue/production';
import {WEEKDAYS} from '@bambalina/core/time/localDate';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useServices} from '../../hooks/useServices';
import {capitalizeText} from '../../i18n/capitalizeText';
import {sizes} from '../../styles/theme';
import {FilterChip} from './FilterChip';
import {AreaMenu, RatingMenu} from './FilterMenus';

const MIN_WEEKDAY_WIDTH = 36;

export const FilterBar = memo(function FilterBar({cards}: {cards: Card[]}) {
  const {t} = useTranslation();
  const {language} = useServices();
  const {formatWeekday} = useFormatter();
  const {fontScale} = useWindowDimensions();
  return (
    <>
      <ChipRow>
        {GENRES.map(genre => (
          <FilterChip
            key={genre}
            name="genres"
            value={genre}
            label={GENRE_LABELS[genre][language]}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {WEEKDAYS.map(weekday => (
          <FilterChip
            key={weekday}
            name="weekdays"
            value={weekday}
            label={capitalizeText(formatWeekday(weekday, 'weekdayShort'))}
            aria-label={formatWeekday(weekday, 'weekday')}
            isCompact
            style={[styles.weekday, {width: MIN_WEEKDAY_WIDTH * fontScale}]}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {RELATIVE_DAYS.map(day => (
          <FilterChip
            key={day}
            name="days"
            value={day}
            label={t(`listings.days.${day}`)}
          />
        ))}
        <AreaMenu cards={cards} />
        <RatingMenu />
      </ChipRow>
    </>
  );
});

function ChipRow({children}: {children: ReactNode}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, gap: 6, paddingHorizontal: sizes.gutter},
  weekday: {flexGrow: 1},
});
