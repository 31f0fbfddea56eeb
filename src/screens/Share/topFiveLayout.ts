import type {Card} from '@bambalina/core/catalogue/production';
import {getColumnCenterX} from './cardGeometry';
import type {PosterPlacement} from './StoryCard';

/** Leaves room for the numeral beside each poster. */
export const POSTER_GAP = 96;

function layOutRow(
  productions: Card[],
  top: number,
  width: number,
): PosterPlacement[] {
  return productions.map((production, index) => ({
    production,
    centerX: getColumnCenterX(index, productions.length, width + POSTER_GAP),
    top,
    width,
  }));
}

/** One or two posters share a row; more take two rows, with the leaders larger. */
export function layOutTopFive(productions: Card[]): PosterPlacement[] {
  if (productions.length === 1) {
    return layOutRow(productions, 440, 560);
  }
  if (productions.length === 2) {
    return layOutRow(productions, 560, 380);
  }
  const leaderCount = Math.floor(productions.length / 2);
  return [
    ...layOutRow(productions.slice(0, leaderCount), 404, 290),
    ...layOutRow(productions.slice(leaderCount), 990, 224),
  ];
}
