import {buildBandPath, buildRotation, repeatPath} from '../geometry';
import type {Motif} from '../motif';

const COLUMN_COUNT = 5;
const DIAMONDS_PER_COLOR = 10;
const BACKDROP_PATH = 'M0 0H200V190H0Z';
const MASK_PATH =
  'M56 44Q100 58 144 44V94C144 128 122 150 100 150S56 128 56 94Z';
const FACE_PATH =
  'M68 88Q80 68 93 88Q80 81 68 88ZM107 88Q120 68 132 88Q120 81 107 88ZM75 108Q100 119 125 108Q119 134 100 134T75 108Z';

/** Every second diamond of the grid, starting at `firstCell`. */
function buildDiamondsPath(firstCell: number): string {
  return repeatPath(DIAMONDS_PER_COLOR, index => {
    const cell = firstCell + 2 * index;
    const x = 20 + (cell % COLUMN_COUNT) * 40;
    const y = Math.floor(cell / COLUMN_COUNT) * 62 - 31;
    return `M${x} ${y}l20 31-20 31-20-31Z`;
  });
}

export const harlequin: Motif = {
  lettering: 'lyric',
  textAnchor: 'middle',
  title: {top: 194, width: 172, height: 76, color: 'deep'},
  genre: {baseline: 287, color: 'deep'},
  drawShapes({deep, mid, hot, light}, variant) {
    const transform = buildRotation(5 + 4 * (variant % 3), 100, 94);
    return [
      {path: BACKDROP_PATH, fill: mid},
      {path: buildDiamondsPath(0), fill: deep},
      {path: buildDiamondsPath(1), fill: hot},
      {path: MASK_PATH, fill: light, stroke: deep, strokeWidth: 4, transform},
      {path: FACE_PATH, fill: deep, transform},
      {path: buildBandPath(186), fill: light},
    ];
  },
};
