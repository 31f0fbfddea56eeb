import {
  BACKGROUND_PATH,
  buildBandPath,
  buildEllipsePath,
  buildSparklePath,
  formatPolarPoint,
  repeatPath,
} from '../geometry';
import type {Motif} from '../motif';

const CENTER = {x: 100, y: 150};
const RAY_LENGTH = 210;
const CREST_PATH = 'M66 78a34 34 0 0 1 68 0Z';
const SIGN_PATH =
  'M24 78H176a12 12 0 0 1 12 12V214a12 12 0 0 1-12 12H24a12 12 0 0 1-12-12V90a12 12 0 0 1 12-12Z';
const BULB_SPACING = 14;

function buildBulbsPath(radius: number): string {
  const buildRow = (y: number) =>
    repeatPath(12, index =>
      buildEllipsePath(23 + index * BULB_SPACING, y, radius),
    );
  const buildColumn = (x: number) =>
    repeatPath(8, index =>
      buildEllipsePath(x, 103 + index * BULB_SPACING, radius),
    );
  return buildRow(89) + buildRow(215) + buildColumn(23) + buildColumn(177);
}

const BULBS_PATH = buildBulbsPath(3);
const BULB_HALOS_PATH = buildBulbsPath(5.5);

function buildRaysPath(rayCount: number): string {
  const step = 360 / rayCount;
  return repeatPath(rayCount, index => {
    const start = formatPolarPoint(CENTER, RAY_LENGTH, (index - 0.25) * step);
    const end = formatPolarPoint(CENTER, RAY_LENGTH, (index + 0.25) * step);
    return `M${CENTER.x} ${CENTER.y}L${start}L${end}Z`;
  });
}

export const marquee: Motif = {
  lettering: 'block',
  textAnchor: 'middle',
  title: {top: 102, width: 132, height: 100, color: 'light'},
  genre: {baseline: 286, color: 'hot'},
  drawShapes: ({deep, mid, hot, light}, variant) => [
    {path: BACKGROUND_PATH, fill: mid},
    {
      path: buildRaysPath(14 + 4 * (variant % 3)),
      fill: deep,
      fillOpacity: 0.32,
    },
    {path: CREST_PATH + SIGN_PATH, fill: deep, stroke: hot, strokeWidth: 2},
    {path: buildSparklePath(100, 62, 12), fill: hot},
    {path: BULB_HALOS_PATH, fill: hot, fillOpacity: 0.22},
    {path: BULBS_PATH, fill: light, stroke: hot, strokeWidth: 0.8},
    {path: buildBandPath(266), fill: deep},
  ],
};
