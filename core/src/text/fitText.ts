import {estimateTextWidth} from './textWidth';

interface TextConstraints {
  width: number;
  height: number;
  maxLines: number;
  maxFontSize: number;
  minFontSize: number;
  /** In em. */
  letterSpacing: number;
  /** In em. */
  lineHeight: number;
}

interface FittedText {
  lines: string[];
  fontSize: number;
}

/** Text between two line break opportunities. Widths are in em. */
interface Segment {
  text: string;
  width: number;
  /** `width` plus the trailing space. */
  advance: number;
}

const ELLIPSIS = '…';
// A line may break after a space, hyphen or slash, and after any CJK character.
const SEGMENT_PATTERN = /[^ \-/\u3000-\u9fff]+[-/]* ?|\S ?/gu;
const BALANCE_STEP_EM = 0.5;
const CAP_HEIGHT_EM = 0.73;

function measureSegment(text: string, letterSpacing: number): Segment {
  return {
    text,
    width: estimateTextWidth(text.trimEnd(), letterSpacing),
    advance: estimateTextWidth(text, letterSpacing),
  };
}

function wrapSegments(segments: Segment[], maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line !== '' && lineWidth + segment.width > maxWidth) {
      lines.push(line.trim());
      line = '';
      lineWidth = 0;
    }
    line += segment.text;
    lineWidth += segment.advance;
  }
  return [...lines, line.trim()];
}

/** Wraps at the narrowest width that adds no line, so no word is orphaned. */
function wrapEvenly(segments: Segment[], maxWidth: number): string[] {
  let lines = wrapSegments(segments, maxWidth);
  for (let width = maxWidth; width > 0; width -= BALANCE_STEP_EM) {
    const narrowerLines = wrapSegments(segments, width);
    if (narrowerLines.length > lines.length) {
      break;
    }
    lines = narrowerLines;
  }
  return lines;
}

function getLineLimit(constraints: TextConstraints, fontSize: number): number {
  const {height, lineHeight, maxLines} = constraints;
  return Math.min(maxLines, Math.floor(height / (fontSize * lineHeight)));
}

function wrapAndTruncate(
  segments: Segment[],
  constraints: TextConstraints,
): string[] {
  const {width, minFontSize, letterSpacing} = constraints;
  const maxWidth = width / minFontSize;
  const narrowSegments = segments.flatMap(segment =>
    segment.width <= maxWidth
      ? segment
      : Array.from(segment.text, text => measureSegment(text, letterSpacing)),
  );
  const allLines = wrapSegments(narrowSegments, maxWidth);
  const lines = allLines.slice(0, getLineLimit(constraints, minFontSize));
  if (lines.length === allLines.length) {
    return lines;
  }
  const characters = Array.from(lines.pop() ?? '');
  const getLastLine = () => characters.join('').trimEnd() + ELLIPSIS;
  while (
    characters.length > 0 &&
    estimateTextWidth(getLastLine(), letterSpacing) > maxWidth
  ) {
    characters.pop();
  }
  return [...lines, getLastLine()];
}

/**
 * Breaks `text` between words at the largest font size that fits. At
 * `minFontSize` it also breaks inside words, and truncates what is left.
 */
export function fitText(
  text: string,
  constraints: TextConstraints,
): FittedText {
  const {width, maxFontSize, minFontSize, letterSpacing} = constraints;
  const segments = (text.replace(/\s+/g, ' ').match(SEGMENT_PATTERN) ?? []).map(
    segment => measureSegment(segment, letterSpacing),
  );
  for (let fontSize = maxFontSize; fontSize >= minFontSize; fontSize--) {
    const maxWidth = width / fontSize;
    const isFitting =
      segments.every(segment => segment.width <= maxWidth) &&
      wrapSegments(segments, maxWidth).length <=
        getLineLimit(constraints, fontSize);
    if (isFitting) {
      return {lines: wrapEvenly(segments, maxWidth), fontSize};
    }
  }
  return {lines: wrapAndTruncate(segments, constraints), fontSize: minFontSize};
}

/** The distance from the top of a line to the baseline that centres its capitals. */
export function getBaselineOffset(fontSize: number, leading: number): number {
  return (leading + fontSize * CAP_HEIGHT_EM) / 2;
}
