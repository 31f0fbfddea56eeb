import type {Gradient, Matrix, Shape} from '@bambalina/core/posters/drawing';
import {
  buildEllipsePath,
  buildRotation,
  buildSparklePath,
  repeatPath,
} from '@bambalina/core/posters/geometry';
import {colors} from '../styles/theme';

export const ART_WIDTH = 240;
export const ART_HEIGHT = 180;

/** Graphite that is lit from the lower left and fades towards the upper right. */
function buildLighting(lit: string, middle: string, unlit: string): Gradient {
  return {
    type: 'linear',
    line: {x1: 40, y1: 160, x2: 200, y2: 20},
    stops: [
      {offset: 0, color: lit},
      {offset: 0.45, color: middle},
      {offset: 1, color: unlit},
    ],
  };
}

const HIGHLIGHT = buildLighting('#F0F0F8', '#8E8EA2', '#22222E');
const RAISED = buildLighting('#A9A9BC', '#55556A', '#14141E');
const SURFACE = buildLighting('#7C7C91', '#363645', '#0B0B14');
const RECESS = buildLighting('#363645', '#171721', '#05050D');

/** A face over a copy offset towards the light, which reads as its lit edge. */
function drawSolid(path: string, fill: Gradient): Shape[] {
  return [
    {path, fill: HIGHLIGHT, transform: [1, 0, 0, 1, -1.4, 1.4]},
    {path, fill},
  ];
}

/** Rotates `shapes`, keeping the offset that `drawSolid` gave them. */
function rotateShapes([a, b, c, d, x, y]: Matrix, shapes: Shape[]): Shape[] {
  return shapes.map(shape => {
    const [offsetX = 0, offsetY = 0] = shape.transform?.slice(4) ?? [];
    return {...shape, transform: [a, b, c, d, x + offsetX, y + offsetY]};
  });
}

const TICKET = {
  outline:
    'M38 52H158a8 8 0 0 0 16 0H202a10 10 0 0 0 10 10V130a10 10 0 0 0-10 10H174a8 8 0 0 0-16 0H38a10 10 0 0 0-10-10V62a10 10 0 0 0 10-10Z',
  panel: 'M51 66H145q7 0 7 7V119q0 7-7 7H51q-7 0-7-7V73q0-7 7-7Z',
  print:
    buildSparklePath(72, 96, 19) +
    'M100 82h38a3 3 0 0 1 0 6H100a3 3 0 0 1 0-6ZM99 95h30a2 2 0 0 1 0 4H99a2 2 0 0 1 0-4ZM99 105h18a2 2 0 0 1 0 4H99a2 2 0 0 1 0-4Z',
  perforation: repeatPath(8, index =>
    buildEllipsePath(166, 68 + index * 8, 1.8),
  ),
  barcode: repeatPath(
    9,
    index => `M178 ${71 + index * 6}h23v${index % 3 === 1 ? 3.6 : 1.6}h-23Z`,
  ),
};

const SEAT = {
  legs: 'M56 128h12v40h8v6H48v-6h8ZM172 128h12v40h8v6H164v-6h8Z',
  frame: 'M68 132V46Q68 6 120 6T172 46V132Z',
  back: 'M76 124V48Q76 14 120 14T164 48V124Z',
  seams:
    'M98 44Q93 82 100 116Q97 82 98 44ZM120 50Q117 84 120 116Q122 84 120 50ZM142 44Q147 82 140 116Q143 82 142 44Z',
  plate: buildSparklePath(120, 33, 10),
  sides:
    'M52 98H72V142q0 6-6 6H58q-6 0-6-6ZM168 98H188V142q0 6-6 6H174q-6 0-6-6Z',
  armrests:
    'M51 86H71a7 7 0 0 1 0 14H51a7 7 0 0 1 0-14ZM169 86H189a7 7 0 0 1 0 14H169a7 7 0 0 1 0-14Z',
  cushionTop: 'M90 110H150Q160 110 166 134H74Q80 110 90 110Z',
  cushionFront: 'M87 126H153a13 13 0 0 1 0 26H87a13 13 0 0 1 0-26Z',
};

const COMEDY_MASK = {
  outline:
    'M42 44Q90 60 138 44Q144 72 140 102C136 142 112 168 90 168S44 142 40 102Q36 72 42 44Z',
  shade:
    'M90 52Q114 52 138 44Q144 72 140 102C136 142 112 168 90 168Q96 140 90 113L98 109Q91 84 90 52Z',
  relief:
    'M52 75Q66 60 82 74Q66 66 52 75ZM98 74Q114 60 128 75Q114 66 98 74ZM90 80V113L82 109Q88 96 90 80Z',
  openings:
    'M54 94Q67 72 81 94Q67 87 54 94ZM99 94Q113 72 126 94Q113 87 99 94ZM61 117Q90 131 119 117Q112 148 90 148T61 117Z',
};

const TRAGEDY_MASK = {
  outline:
    'M112 16Q156 30 200 16Q206 42 202 70C198 106 176 130 156 130S114 106 110 70Q106 42 112 16Z',
  openings:
    'M124 60Q138 59 148 48Q146 70 124 60ZM188 60Q174 59 164 48Q166 70 188 60ZM135 108Q140 85 156 85T177 108Q156 97 135 108Z',
};

export const ART_SHAPES = {
  ticket: [
    ...rotateShapes(
      buildRotation(-27, 96, 100),
      drawSolid(TICKET.outline, RECESS),
    ),
    ...rotateShapes(buildRotation(-9, 170, 96), [
      ...drawSolid(TICKET.outline, SURFACE),
      {path: TICKET.panel, fill: RECESS},
      {path: TICKET.print + TICKET.barcode, fill: HIGHLIGHT},
      {path: TICKET.perforation, fill: colors.background},
    ]),
  ],
  seat: [
    ...drawSolid(SEAT.legs, RECESS),
    ...drawSolid(SEAT.frame, RECESS),
    {path: SEAT.back, fill: SURFACE},
    {path: SEAT.seams, fill: RECESS},
    {path: SEAT.plate, fill: HIGHLIGHT},
    ...drawSolid(SEAT.sides, SURFACE),
    ...drawSolid(SEAT.armrests, RAISED),
    {path: SEAT.cushionTop, fill: RECESS},
    ...drawSolid(SEAT.cushionFront, RAISED),
  ],
  mask: [
    ...rotateShapes(buildRotation(15, 150, 84), [
      ...drawSolid(TRAGEDY_MASK.outline, SURFACE),
      {path: TRAGEDY_MASK.openings, fill: colors.background},
    ]),
    ...rotateShapes(buildRotation(-13, 90, 106), [
      ...drawSolid(COMEDY_MASK.outline, RAISED),
      {path: COMEDY_MASK.shade, fill: colors.background, fillOpacity: 0.2},
      {path: COMEDY_MASK.relief, fill: HIGHLIGHT},
      {path: COMEDY_MASK.openings, fill: colors.background},
    ]),
  ],
} satisfies Record<string, Shape[]>;
