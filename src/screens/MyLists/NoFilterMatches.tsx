import {EMPTY_SEEN_FILTER} from '@bambalina/core/diary/seenList';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import type {SeenFilterProps} from './SeenFilters';

export function NoFilterMatches({
  onFilterChange,
}: Pick<SeenFilterProps, 'onFilterChange'>) {
  const {t} = useTranslation();
  return (
    <EmptyState
      art="seat"
      ghost={t('lists.filters.emptyGhost')}
      message={t('lists.filters.empty')}
      action={{
        label: t('lists.filters.clear'),
        onPress: () => onFilterChange(EMPTY_SEEN_FILTER),
      }}
    />
  );
}
