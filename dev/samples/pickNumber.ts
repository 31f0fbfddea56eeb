import {hashText} from '@bambalina/core/text/hashText';

/** Returns an integer below `limit` that depends only on `seeds`, so samples repeat. */
export function pickNumber(limit: number, ...seeds: string[]): number {
  return hashText(seeds.join('/')) % limit;
}
