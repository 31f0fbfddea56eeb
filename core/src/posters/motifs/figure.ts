import type {Shape} from '../drawing';

const HEAD_PATH = 'M-2.2-36a2.6 3.2 0 1 1 5.2 0a2.6 3.2 0 1 1-5.2 0Z';
const HAT_PATH = 'M-5.5-37.6L-2.6-39L-2.2-42H3L3.4-39L6.4-38.4L6-37.4Z';
const BODY_PATH =
  'M-1.5-33.5H2L5-30.5L5.8-19L4.6-12L3.6-11.5L3.2-1.4L5.4 0H1.2L0.4-11L-1.6-10.5L-2.4 0H-4.8L-4.6-10Q-9-9-13-11.5Q-6-19-4.6-30.5Z';

/** A cloaked silhouette standing at (`x`, `y`). */
export function drawFigure(
  x: number,
  y: number,
  scale: number,
  fill: string,
): Shape {
  return {
    path: HEAD_PATH + HAT_PATH + BODY_PATH,
    fill,
    transform: [scale, 0, 0, scale, x, y],
  };
}
