import {BACKGROUND_PATH, buildEllipsePath} from '../geometry';
import type {Motif} from '../motif';
import {drawFigure} from './figure';

const STEPS_PATH = `M-20 300${'v-11h20'.repeat(11)}V300Z`;
const WALL_PATH = 'M40 300L200 212V300Z';

export const stairs: Motif = {
  lettering: 'block',
  textAnchor: 'start',
  title: {top: 31, width: 168, height: 90, color: 'deep'},
  genre: {baseline: 24, color: 'deep'},
  drawShapes: ({deep, mid, hot, light}) => [
    {path: BACKGROUND_PATH, fill: hot},
    {path: buildEllipsePath(130, 180, 52), fill: light},
    {path: STEPS_PATH, fill: deep},
    {path: WALL_PATH, fill: mid},
    drawFigure(131, 212, 1.45, deep),
  ],
};
