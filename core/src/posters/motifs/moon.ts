import {hashText} from '../../text/hashText';
import {POSTER_HEIGHT, POSTER_WIDTH} from '../drawing';
import {
  BACKGROUND_PATH,
  buildEllipsePath,
  buildRotation,
  buildSparklePath,
  buildVerticalGradient,
  repeatPath,
} from '../geometry';
import type {Motif} from '../motif';

const SKY_HEIGHT = 130;
const BOAT_PATH =
  'M96 99V150H68Q88 129 96 99ZM99 111Q116 131 118 150H99ZM66 153H126L116 167H76Z';

function buildStarsPath(variant: number): string {
  return repeatPath(18 + (variant % 9), index =>
    buildEllipsePath(
      hashText(`${index}x${variant}`) % POSTER_WIDTH,
      hashText(`${index}y${variant}`) % SKY_HEIGHT,
      0.5 + (index % 3) * 0.25,
    ),
  );
}

function buildWavePath(x: number, y: number): string {
  return `M${x} ${y}${'q25 20 50 0'.repeat(5)}V${POSTER_HEIGHT}H${x}Z`;
}

export const moon: Motif = {
  lettering: 'lyric',
  textAnchor: 'middle',
  title: {top: 196, width: 172, height: 74, color: 'light'},
  genre: {baseline: 287, color: 'hot'},
  drawShapes: ({deep, mid, hot, light}, variant) => [
    {
      path: BACKGROUND_PATH,
      fill: buildVerticalGradient(0, POSTER_HEIGHT, [
        {offset: 0, color: deep},
        {offset: 0.5, color: mid},
        {offset: 0.8, color: hot},
        {offset: 0.9, color: deep},
      ]),
    },
    {
      path: buildStarsPath(variant) + buildSparklePath(34, 44, 7),
      fill: light,
      fillOpacity: 0.85,
    },
    {
      path: buildEllipsePath(118, 92, 96),
      fill: {
        type: 'radial',
        circle: {cx: 118, cy: 92, r: 96},
        stops: [
          {offset: 0, color: hot, opacity: 0.8},
          {offset: 1, color: hot, opacity: 0},
        ],
      },
    },
    {
      path: buildEllipsePath(118, 92, 52),
      fill: buildVerticalGradient(92, 144, [
        {offset: 0, color: light},
        {offset: 1, color: hot},
      ]),
    },
    {path: BOAT_PATH, fill: deep, transform: buildRotation(-7, 96, 157)},
    {path: buildWavePath(-40, 150), fill: mid},
    {path: buildWavePath(-15, 164), fill: deep, fillOpacity: 0.5},
    {path: buildWavePath(-45, 180), fill: deep},
  ],
};
