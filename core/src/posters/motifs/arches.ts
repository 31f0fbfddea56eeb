import {BACKGROUND_PATH, buildVerticalGradient} from '../geometry';
import type {Motif} from '../motif';
import {drawFigure} from './figure';

const FLOOR_Y = 190;
const FLOOR_LIGHT_PATH = 'M76 190H124L176 232H24Z';

function buildPointedArchPath(halfWidth: number, top: number): string {
  const [left, right] = [100 - halfWidth, 100 + halfWidth];
  const shoulderY = top + halfWidth * 1.1;
  const controlY = top + halfWidth * 0.35;
  return `M${left} ${FLOOR_Y}V${shoulderY}Q${left} ${controlY} 100 ${top}Q${right} ${controlY} ${right} ${shoulderY}V${FLOOR_Y}Z`;
}

function buildRoundArchPath(halfWidth: number, top: number): string {
  return `M${100 - halfWidth} ${FLOOR_Y}V${top + halfWidth}a${halfWidth} ${halfWidth} 0 0 1 ${2 * halfWidth} 0V${FLOOR_Y}Z`;
}

export const arches: Motif = {
  lettering: 'classic',
  textAnchor: 'middle',
  title: {top: 201, width: 176, height: 72, color: 'light'},
  genre: {baseline: 286, color: 'hot'},
  drawShapes({deep, mid, hot, light}, variant) {
    const buildArchPath =
      variant % 2 === 0 ? buildPointedArchPath : buildRoundArchPath;
    return [
      {path: BACKGROUND_PATH, fill: deep},
      {path: buildArchPath(86, 12), fill: mid, fillOpacity: 0.4},
      {path: buildArchPath(70, 32), fill: mid},
      {path: buildArchPath(54, 53), fill: hot, fillOpacity: 0.5},
      {path: buildArchPath(39, 74), fill: hot},
      {path: buildArchPath(24, 97), fill: light},
      {
        path: FLOOR_LIGHT_PATH,
        fill: buildVerticalGradient(FLOOR_Y, 232, [
          {offset: 0, color: hot, opacity: 0.5},
          {offset: 1, color: hot, opacity: 0},
        ]),
      },
      drawFigure(102, FLOOR_Y, 1.2, deep),
    ];
  },
};
