import type {Card} from '@bambalina/core/catalogue/production';

export function ProductionActions(_props: {production: Card}) {
  return null;
}
