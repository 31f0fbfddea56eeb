import {POSTER_WIDTH, type Shape} from '../drawing';
import {
  BACKGROUND_PATH,
  MIRROR,
  buildBandPath,
  buildSparklePath,
  buildVerticalGradient,
  repeatPath,
} from '../geometry';
import type {Motif} from '../motif';

const DRAPE_PATH = 'M0 0H97Q93 78 21 138Q34 200 34 262H0Z';
const FOLDS_PATH =
  'M59 0H78Q74 78 17 138Q27.5 200 27.5 262H21Q21 200 13 138Q55 78 59 0ZM21 0H40Q36 78 9 138Q14.5 200 14.5 262H8Q8 200 5 138Q17 78 21 0Z';
const TIEBACK_PATH = 'M0 135H20a3 3 0 0 1 0 6H0Z';
const FOOTLIGHTS_PATH = repeatPath(
  7,
  index => `M${47 + index * 16} 258.5a5 5 0 0 1 10 0Z`,
);

function buildValancePath(swagCount: number): string {
  const width = POSTER_WIDTH / swagCount;
  return repeatPath(
    swagCount,
    index => `M${index * width} -2V10a${width / 2} 14 0 0 0 ${width} 0V-2Z`,
  );
}

export const curtain: Motif = {
  lettering: 'lyric',
  textAnchor: 'middle',
  title: {top: 128, width: 128, height: 116, color: 'deep'},
  genre: {baseline: 284, color: 'hot'},
  drawShapes({deep, mid, hot, light}, variant) {
    const leftDrape: Shape[] = [
      {path: DRAPE_PATH, fill: mid},
      {path: FOLDS_PATH, fill: deep, fillOpacity: 0.35},
      {path: TIEBACK_PATH, fill: hot},
    ];
    return [
      {
        path: BACKGROUND_PATH,
        fill: buildVerticalGradient(0, 150, [
          {offset: 0, color: hot},
          {offset: 1, color: light},
        ]),
      },
      {path: buildBandPath(258) + FOOTLIGHTS_PATH, fill: deep},
      ...leftDrape,
      ...leftDrape.map(shape => ({...shape, transform: MIRROR})),
      {
        path: buildValancePath(4 + (variant % 3)),
        fill: deep,
        stroke: hot,
        strokeWidth: 1.5,
      },
      {path: buildSparklePath(100, 104, 11), fill: mid},
    ];
  },
};
