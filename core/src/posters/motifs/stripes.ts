import {BACKGROUND_PATH, buildEllipsePath, buildSparklePath} from '../geometry';
import type {Motif} from '../motif';

const RIBBON_SPACING = 17;

function buildRibbonPath(index: number): string {
  const inset = index * RIBBON_SPACING;
  const radius = 96 - inset;
  return `M${32 + inset} 310V250A${radius} ${radius} 0 0 1 128 ${154 + inset}H210`;
}

export const stripes: Motif = {
  lettering: 'block',
  textAnchor: 'start',
  title: {top: 31, width: 168, height: 106, color: 'deep'},
  genre: {baseline: 24, color: 'deep'},
  drawShapes({deep, mid, hot, light}, variant) {
    const ribbonColors =
      variant % 2 === 0
        ? [deep, mid, hot, mid, deep]
        : [hot, mid, deep, mid, hot];
    return [
      {path: BACKGROUND_PATH, fill: light},
      ...ribbonColors.map((stroke, index) => ({
        path: buildRibbonPath(index),
        stroke,
        strokeWidth: 14.5,
      })),
      {path: buildEllipsePath(152, 262, 23), fill: hot},
      {path: buildSparklePath(152, 262, 13), fill: deep},
    ];
  },
};
