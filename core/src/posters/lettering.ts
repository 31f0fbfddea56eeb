import {fitText, getBaselineOffset} from '../text/fitText';
import {POSTER_WIDTH, type FontFace, type TextLine} from './drawing';
import type {Motif} from './motif';
import type {Palette} from './palettes';

interface Lettering {
  fontFace: FontFace;
  isUpperCase: boolean;
  letterSpacing: number;
  lineHeight: number;
}

const LETTERINGS: Record<Motif['lettering'], Lettering> = {
  block: {
    fontFace: 'extraBold',
    isUpperCase: true,
    letterSpacing: -0.02,
    lineHeight: 1,
  },
  lyric: {
    fontFace: 'extraBoldItalic',
    isUpperCase: false,
    letterSpacing: -0.025,
    lineHeight: 1.02,
  },
  classic: {
    fontFace: 'regular',
    isUpperCase: true,
    letterSpacing: 0.08,
    lineHeight: 1.15,
  },
};

const TITLE_LIMITS = {maxLines: 4, maxFontSize: 44, minFontSize: 14};

function getAnchorX({textAnchor, title}: Motif): number {
  return textAnchor === 'middle'
    ? POSTER_WIDTH / 2
    : (POSTER_WIDTH - title.width) / 2;
}

export function layOutTitle(
  title: string,
  motif: Motif,
  palette: Palette,
): TextLine[] {
  const {fontFace, isUpperCase, letterSpacing, lineHeight} =
    LETTERINGS[motif.lettering];
  const {top, width, height, color} = motif.title;
  const {lines, fontSize} = fitText(isUpperCase ? title.toUpperCase() : title, {
    ...TITLE_LIMITS,
    width,
    height,
    letterSpacing,
    lineHeight,
  });
  const leading = fontSize * lineHeight;
  const topInset =
    motif.textAnchor === 'middle' ? (height - lines.length * leading) / 2 : 0;
  const firstBaseline = top + topInset + getBaselineOffset(fontSize, leading);
  return lines.map((text, index) => ({
    text,
    x: getAnchorX(motif),
    y: firstBaseline + index * leading,
    textAnchor: motif.textAnchor,
    fontFace,
    fontSize,
    letterSpacing: letterSpacing * fontSize,
    fill: palette[color],
  }));
}

export function layOutGenre(
  label: string,
  motif: Motif,
  palette: Palette,
): TextLine {
  return {
    text: label.toUpperCase(),
    x: getAnchorX(motif),
    y: motif.genre.baseline,
    textAnchor: motif.textAnchor,
    fontFace: 'semiBold',
    fontSize: 8,
    letterSpacing: 2.4,
    fill: palette[motif.genre.color],
  };
}
