import {useLayout} from './useLayout';

export const POSTER_GRID_GAP = 12;

const MIN_COLUMN_COUNT = 2;
const MIN_POSTER_WIDTH = 150;

export function usePosterGrid() {
  const rowWidth = useLayout().contentWidth + POSTER_GRID_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(rowWidth / (MIN_POSTER_WIDTH + POSTER_GRID_GAP)),
  );
  return {
    columnCount,
    posterWidth: Math.floor(rowWidth / columnCount) - POSTER_GRID_GAP,
  };
}
