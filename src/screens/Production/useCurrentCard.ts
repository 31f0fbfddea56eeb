import type {Card} from '@bambalina/core/catalogue/production';
import {getProductionStatus} from '@bambalina/core/catalogue/status';
import {getMarketDate} from '@bambalina/core/time/marketTime';
import {useNow} from '../../hooks/useNow';
import type {ProductionQuery} from '../../hooks/useProduction';

/** Returns the card with today's status, since a stored one may be days old. */
export function useCurrentCard({
  data,
  upcoming,
}: ProductionQuery): Card | undefined {
  const now = useNow();
  if (!data || !upcoming) {
    return data;
  }
  const today = getMarketDate(now, upcoming.utcOffsets);
  const status = getProductionStatus(data, today);
  return status === data.status ? data : {...data, status};
}
