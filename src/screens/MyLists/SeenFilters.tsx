import {MARKET_NAMES, MARKETS} from '@bambalina/core/catalogue/markets';
import {listSeenYears, type SeenFilter} from '@bambalina/core/diary/seenList';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {MenuChip} from '../../components/MenuChip';
import {useRailProps} from '../../hooks/useRailProps';
import type {SeenEntry} from '../../services/diaryLists';
import {spacing} from '../../styles/theme';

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
  const railProps = useRailProps(spacing.sm);
  const years = useMemo(() => listSeenYears(entries), [entries]);
  return (
    <ScrollView {...railProps}>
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
    </ScrollView>
  );
}
