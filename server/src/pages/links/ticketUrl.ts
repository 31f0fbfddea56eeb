import type {ProductionDetail} from '@bambalina/core/catalogue/production';
import {isValidTicketUrl} from '@bambalina/core/catalogue/ticketUrl';

/** Returns null if the production has closed or has no valid https link. */
export function getAvailableTicketUrl({
  status,
  ticketUrl,
}: ProductionDetail): string | null {
  const isAvailable =
    status !== 'closed' && ticketUrl !== null && isValidTicketUrl(ticketUrl);
  return isAvailable ? ticketUrl : null;
}
