import {MARKET_NAMES, MARKETS} from '@bambalina/core/catalogue/markets';
import {listSeenYears, type SeenFilter} from '@bambalina/core/diary/seenList';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MenuChip} from '../../components/MenuChip';
import type {SeenEntry} from '../../services/diaryLists';
import {layout} from '../../styles/layout';

export interface SeenFilterProps {
  entries: SeenEntry[];
  filter: SeenFilter;
  onFilterChange: (filter: SeenFilter) => void;
}

export function SeenFilters({
  entries,
  filter,
  onFilterChange,
}: SeenFilterProps) {
  const {t} = useTranslation();
  const years = useMemo(() => listSeenYears(entries), [entries]);
  return (
    <View style={[layout.row, styles.chips]}>
      <MenuChip
        title={t('lists.filters.year')}
        options={[
          {value: null, label: t('lists.filters.allYears')},
          ...years.map(year => ({value: year, label: year})),
        ]}
        value={filter.year}
        onChange={year => onFilterChange({...filter, year})}
      />
      <MenuChip
        title={t('lists.filters.market')}
        options={[
          {value: null, label: t('lists.filters.allMarkets')},
          ...MARKETS.map(value => ({value, label: MARKET_NAMES[value]})),
        ]}
        value={filter.market}
        onChange={market => onFilterChange({...filter, market})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexWrap: 'wrap', rowGap: 0},
});
