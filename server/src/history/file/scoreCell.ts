import {SCORE_SCALES, type ScoreScale} from '@bambalina/core/history/options';
import {parseNumberCell} from '../../spreadsheets/table/numberCell';

const STAR_WORD_PATTERN = /stars?|estrellas?/i;
const STAR_ROW_PATTERN = /^([★⭐*]+)(\.5)?☆*$/;
const FRACTION_PATTERN =
  /^([\d.,][\d.,e+-]*)(?:(?:\/|outof|of|sobre|de)(\d+))?$/;

interface RawScore {
  value: number;
  /** Set when the cell names its own scale, as 4/5, 80% and ★★★★ do. */
  maximum?: number;
}

function parseRawScore(text: string): RawScore | undefined {
  const compactText = text
    .toLowerCase()
    .replace(/½|(?<=[ ★*])1\/2$/, '.5')
    .normalize('NFKC')
    .replace(/\s|\ufe0f/g, '');
  const [, stars, halfStar] = STAR_ROW_PATTERN.exec(compactText) ?? [];
  if (stars) {
    return {value: stars.length + (halfStar ? 0.5 : 0), maximum: 5};
  }
  const fraction = compactText
    .replace(/%$/, '/100')
    .replace(
      /(stars?|estrellas?|[★⭐*])$/,
      compactText.includes('/') ? '' : '/5',
    );
  const [, numerator = '', denominator] = FRACTION_PATTERN.exec(fraction) ?? [];
  const value = parseNumberCell(numerator);
  return value === undefined
    ? undefined
    : {value, maximum: denominator ? Number(denominator) : undefined};
}

/**
 * Returns a score from 1 to 10, rounded half up. Null for 0, which other apps
 * export for "unrated". Undefined when `text` is not a score on `scale`.
 */
export function parseScoreCell(
  text: string,
  scale: ScoreScale,
): number | null | undefined {
  const rawScore = parseRawScore(text);
  if (!rawScore) {
    return undefined;
  }
  const score = (rawScore.value * 10) / (rawScore.maximum ?? scale);
  if (score === 0) {
    return null;
  }
  return score <= 10 ? Math.max(1, Math.round(score)) : undefined;
}

/** Judges by the median where it can, so that one typo does not rescale a file. */
export function detectScale(header: string, cells: string[]): ScoreScale {
  const headerNumber = Number(header.match(/\d+/g)?.at(-1));
  const headerScale = SCORE_SCALES.find(scale => scale === headerNumber);
  if (headerScale) {
    return headerScale;
  }
  const values = cells
    .flatMap(text => parseNumberCell(text) ?? [])
    .sort((left, right) => left - right);
  const median = values[Math.floor(values.length / 2)] ?? 0;
  if (median > 10) {
    return 100;
  }
  if (median <= 5 && STAR_WORD_PATTERN.test(header)) {
    return 5;
  }
  return values.some(value => value > 5 && value <= 10) ? 10 : 5;
}
