import {
  BACKGROUND_PATH,
  buildEllipsePath,
  buildVerticalGradient,
} from '../geometry';
import type {Motif} from '../motif';

const OUTER_BEAM_PATH = 'M14-10H44L182 178H40Z';
const INNER_BEAM_PATH = 'M22-10H36L166 178H58Z';
const CHAIR_SHADOW_PATH = 'M99 179L122 190L150 186L125 178Z';
const CHAIR_FRAME_PATH =
  'M99 181L102 155L100 132Q100 120 112 120T124 132L122 155L125 181M107 154L106 135Q106 128 112 128T118 135L117 154M106 157L105 176M118 157L119 176';

export const spotlight: Motif = {
  lettering: 'block',
  textAnchor: 'middle',
  title: {top: 198, width: 172, height: 76, color: 'light'},
  genre: {baseline: 286, color: 'hot'},
  drawShapes: ({deep, mid, hot, light}) => [
    {
      path: BACKGROUND_PATH,
      fill: buildVerticalGradient(0, 150, [
        {offset: 0, color: mid},
        {offset: 1, color: deep},
      ]),
    },
    {
      path: OUTER_BEAM_PATH,
      fill: buildVerticalGradient(-10, 178, [
        {offset: 0, color: hot, opacity: 0.6},
        {offset: 1, color: hot, opacity: 0.04},
      ]),
    },
    {
      path: INNER_BEAM_PATH,
      fill: buildVerticalGradient(-10, 178, [
        {offset: 0, color: light, opacity: 0.95},
        {offset: 1, color: hot, opacity: 0.5},
      ]),
    },
    {path: buildEllipsePath(112, 178, 54, 13), fill: light},
    {path: CHAIR_SHADOW_PATH, fill: deep, fillOpacity: 0.25},
    {path: CHAIR_FRAME_PATH, stroke: deep, strokeWidth: 2.6},
    {path: buildEllipsePath(112, 156, 14, 3.6), fill: deep},
  ],
};
