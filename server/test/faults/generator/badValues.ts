import fc from 'fast-check';

const SEED = 20270107;
const TIMES = [
  'T00:00:00Z',
  'T23:59:59.999999999-23:59',
  'T00:00:00+23:59',
  'T01:30',
];
const DATES = [
  '0000-01-01',
  '1000-01-01',
  '1970-01-02',
  '2026-02-30',
  '2027-03-28',
  '9998-12-31',
  '9999-12-31',
];
const NUMBERS = [
  0,
  -1,
  0.5,
  1e-320,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1 - 2 ** 53,
  1e308,
];
const IDS = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];
const WRONG_TYPES = [
  undefined,
  null,
  true,
  false,
  1,
  'text',
  [],
  [null],
  {},
  {length: 1},
];

/** Returns the same values on every run. */
export function sampleValues(arbitrary, count, seedOffset = 0) {
  return fc.sample(arbitrary, {
    seed: SEED + seedOffset,
    numRuns: count,
    unbiased: true,
  });
}

const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '%_\\',
  `'";(*[<a>&|!:`,
  '__proto__',
  '\u0301\u200b\u202e',
  // Unicode normalization expands this ligature to 18 characters.
  '\ufdfa'.repeat(50),
  '\ufdfa'.repeat(200),
  '🎭'.repeat(50),
  'x'.repeat(5001),
  ...[8, 200, 2000].flatMap(length =>
    sampleValues(
      fc.string({unit: 'binary', minLength: length, maxLength: length}),
      1,
    ),
  ),
];

const BAD_VALUES_BY_FORMAT = [
  [/^[\da-f-]{36}$/, IDS],
  [/^\d{4}-\d\d$/, DATES.map(date => date.slice(0, 7))],
  [/^\d{4}-\d\d-\d\d$/, DATES],
  [/^\d{4}-\d\d-\d\dT/, DATES.flatMap(date => TIMES.map(time => date + time))],
  [/^-?[\d.]+$/, [...NUMBERS, 9999, NaN, Infinity].map(String)],
];

/** Returns boundary values that have the type and format of `validValue`. */
export function listBoundaryValues(validValue) {
  if (Array.isArray(validValue)) {
    return [2, 1000].map(length => Array(length).fill(validValue[0]));
  }
  if (typeof validValue === 'string') {
    const [, values] =
      BAD_VALUES_BY_FORMAT.find(([pattern]) => pattern.test(validValue)) ?? [];
    return [...(values ?? TEXTS), `${validValue}\0`];
  }
  return typeof validValue === 'number' ? NUMBERS : [];
}

/** Returns copies of `value`, each with one part replaced, at any depth. */
export function listCorruptions(value) {
  const children = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  const nestedCorruptions = children.flatMap(([key, child]) =>
    listCorruptions(child).map(badChild =>
      Array.isArray(value)
        ? value.with(key, badChild)
        : {...value, [key]: badChild},
    ),
  );
  return [...WRONG_TYPES, ...listBoundaryValues(value), ...nestedCorruptions];
}

/** Returns well-formed cursors whose sort key is corrupt. */
export function listForgedCursors(cursor) {
  const sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  return listCorruptions(sortKey).map(badKey =>
    Buffer.from(String(JSON.stringify(badKey))).toString('base64url'),
  );
}
