import {isValidTicketUrl} from '@bambalina/core/catalogue/ticketUrl';
import {SECOND_MS} from '@bambalina/core/time/durations';
import type {Links} from '../device/Device';

// Sellers stall clients that are not browsers, so a timeout counts as reachable.
const CONNECTION_TIMEOUT_MS = 2 * SECOND_MS;

export async function checkTicketLink(
  links: Links,
  url: string,
): Promise<'invalid' | 'unreachable' | 'reachable'> {
  if (!isValidTicketUrl(url)) {
    return 'invalid';
  }
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), CONNECTION_TIMEOUT_MS);
  const isReachable = await links.canConnect(url, controller.signal);
  clearTimeout(timer);
  return isReachable ? 'reachable' : 'unreachable';
}
