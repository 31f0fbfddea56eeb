import {MARKET_NAMES} from '@bambalina/core/catalogue/markets';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {useFilterActions, useFilterState} from './useFilters';

interface EmptyListingProps {
  isFiltered: boolean;
  onRefresh: () => void;
}

export function EmptyListing({isFiltered, onRefresh}: EmptyListingProps) {
  const {t} = useTranslation();
  const market = useFilterState(state => state.market);
  const {clearFilters} = useFilterActions();
  return isFiltered ? (
    <EmptyState
      art="ticket"
      ghost={t('listings.emptyGhost')}
      message={t('listings.noMatches')}
      action={{label: t('listings.clearFilters'), onPress: clearFilters}}
    />
  ) : (
    <EmptyState
      art="seat"
      ghost={t('listings.emptyGhost')}
      message={t('listings.emptyMarket', {market: MARKET_NAMES[market]})}
      action={{label: t('listings.refresh'), onPress: onRefresh}}
    />
  );
}
