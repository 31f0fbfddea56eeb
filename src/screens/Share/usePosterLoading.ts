import type {Card} from '@bambalina/core/catalogue/production';
import {useEffect, useState} from 'react';
import type {PosterPlacement} from './StoryCard';

const LOAD_TIMEOUT_MS = 10_000;

function getImageKey({id, posterUrl}: Card): string {
  return `${id} ${posterUrl}`;
}

/** Tracks a card's uploaded posters. One that times out becomes a generated poster. */
export function usePosterLoading(placements: PosterPlacement[]) {
  const [settledKeys, setSettledKeys] = useState<string[]>([]);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isPending = ({production}: PosterPlacement) =>
    production.posterUrl !== null &&
    !settledKeys.includes(getImageKey(production));
  const isLoading = !hasTimedOut && placements.some(isPending);

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  function markSettled(production: Card) {
    const key = getImageKey(production);
    setSettledKeys(keys => (keys.includes(key) ? keys : [...keys, key]));
  }

  const posters = placements.map(placement =>
    hasTimedOut && isPending(placement)
      ? {...placement, production: {...placement.production, posterUrl: null}}
      : placement,
  );
  return {posters, isLoading, markSettled};
}
