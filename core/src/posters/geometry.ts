import {POSTER_HEIGHT, POSTER_WIDTH} from './drawing';
import type {Gradient, GradientStop, Matrix} from './drawing';

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
export const MIRROR: Matrix = [-1, 0, 0, 1, POSTER_WIDTH, 0];

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function buildRotation(degrees: number, cx: number, cy: number): Matrix {
  const cos = Math.cos(toRadians(degrees));
  const sin = Math.sin(toRadians(degrees));
  return [
    cos,
    sin,
    -sin,
    cos,
    cx - cx * cos + cy * sin,
    cy - cx * sin - cy * cos,
  ];
}

/** Returns path coordinates at `degrees` clockwise from straight up. */
export function formatPolarPoint(
  center: {x: number; y: number},
  radius: number,
  degrees: number,
): string {
  const x = center.x + radius * Math.sin(toRadians(degrees));
  const y = center.y - radius * Math.cos(toRadians(degrees));
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Joins repeated ornaments into one path, so that they cost one native view. */
export function repeatPath(
  count: number,
  buildPath: (index: number) => string,
): string {
  return Array.from({length: count}, (_, index) => buildPath(index)).join('');
}

/** Covers the poster from `top` to its bottom edge. */
export function buildBandPath(top: number): string {
  return `M0 ${top}H${POSTER_WIDTH}V${POSTER_HEIGHT}H0Z`;
}

export const BACKGROUND_PATH = buildBandPath(0);

export function buildEllipsePath(
  cx: number,
  cy: number,
  rx: number,
  ry = rx,
): string {
  return `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;
}

export function buildSparklePath(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`;
}

export function buildVerticalGradient(
  y1: number,
  y2: number,
  stops: GradientStop[],
): Gradient {
  return {type: 'linear', line: {x1: 0, y1, x2: 0, y2}, stops};
}
