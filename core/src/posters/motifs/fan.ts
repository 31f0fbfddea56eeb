import type {Gradient} from '../drawing';
import {
  BACKGROUND_PATH,
  buildEllipsePath,
  buildSparklePath,
  formatPolarPoint,
  repeatPath,
} from '../geometry';
import type {Motif} from '../motif';

const PIVOT = {x: 100, y: 164};
const SPREAD_DEGREES = 160;
const RULE_PATH = 'M30 186H86M114 186H170';

function buildPetalsPath(
  count: number,
  stepDegrees: number,
  length: number,
): string {
  return repeatPath(count, index => {
    const degrees = (index - (count - 1) / 2) * stepDegrees;
    const left = formatPolarPoint(PIVOT, length, degrees - stepDegrees / 2);
    const tip = formatPolarPoint(PIVOT, length * 1.35, degrees);
    const right = formatPolarPoint(PIVOT, length, degrees + stepDegrees / 2);
    return `M${PIVOT.x} ${PIVOT.y}L${left}Q${tip} ${right}Z`;
  });
}

function buildPetalGradient(
  radius: number,
  baseColor: string,
  tipColor: string,
): Gradient {
  return {
    type: 'radial',
    circle: {cx: PIVOT.x, cy: PIVOT.y, r: radius},
    stops: [
      {offset: 0, color: baseColor},
      {offset: 1, color: tipColor},
    ],
  };
}

export const fan: Motif = {
  lettering: 'block',
  textAnchor: 'middle',
  title: {top: 197, width: 172, height: 76, color: 'light'},
  genre: {baseline: 286, color: 'hot'},
  drawShapes({deep, mid, hot, light}, variant) {
    const count = 9 + 2 * (variant % 3);
    const stepDegrees = SPREAD_DEGREES / count;
    const outline = {stroke: deep, strokeWidth: 1.4};
    return [
      {path: BACKGROUND_PATH, fill: deep},
      {
        path: buildPetalsPath(count, stepDegrees, 124),
        fill: buildPetalGradient(145, deep, mid),
        ...outline,
      },
      {
        path: buildPetalsPath(count - 1, stepDegrees, 88),
        fill: buildPetalGradient(103, mid, hot),
        ...outline,
      },
      {path: buildPetalsPath(count, stepDegrees, 52), fill: light, ...outline},
      {
        path: buildEllipsePath(PIVOT.x, PIVOT.y, 11),
        fill: hot,
        stroke: deep,
        strokeWidth: 3,
      },
      {path: RULE_PATH, stroke: hot, strokeWidth: 1},
      {path: buildSparklePath(100, 186, 5), fill: hot},
    ];
  },
};
