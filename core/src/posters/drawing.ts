export const POSTER_WIDTH = 200;
export const POSTER_HEIGHT = 300;

export function getPosterHeight(width: number): number {
  return (width * POSTER_HEIGHT) / POSTER_WIDTH;
}

export interface GradientStop {
  offset: number;
  color: string;
  opacity?: number;
}

/** Coordinates are in user space (`gradientUnits="userSpaceOnUse"`). */
export type Gradient = {stops: GradientStop[]} & (
  | {type: 'linear'; line: {x1: number; y1: number; x2: number; y2: number}}
  | {type: 'radial'; circle: {cx: number; cy: number; r: number}}
);

/** The six values of an SVG `matrix()`. */
export type Matrix = [number, number, number, number, number, number];

/** An SVG path with round joins and caps. A missing paint means `none`. */
export interface Shape {
  path: string;
  fill?: string | Gradient;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  transform?: Matrix;
}

export type FontFace = 'regular' | 'semiBold' | 'extraBold' | 'extraBoldItalic';

export interface TextLine {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  textAnchor: 'start' | 'middle';
  fontFace: FontFace;
  fontSize: number;
  letterSpacing: number;
  fill: string;
}

/** A poster of POSTER_WIDTH by POSTER_HEIGHT units, independent of any renderer. */
export interface PosterDrawing {
  shapes: Shape[];
  /** Applies to all the shapes, and not to the text. */
  transform: Matrix;
  titleLines: TextLine[];
  genreLine: TextLine | null;
}
