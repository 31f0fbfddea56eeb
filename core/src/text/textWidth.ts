/** Advance widths in em: the widest of the bundled Inter faces, to 0.04. */
const CHARACTERS_BY_WIDTH: [width: number, characters: string][] = [
  [0.28, ' Iijl'],
  [0.36, "!',.:;¡·"],
  [0.4, '()/[]t|’‘'],
  [0.44, '1fr'],
  [0.48, '-_'],
  [0.56, 'L–'],
  [0.6, '"*7?FJceksxz¿'],
  [0.64, '25Eabdghnopquvy“”'],
  [0.68, '#$+34689<=>BPRSTZ'],
  [0.72, '&0D'],
  [0.76, 'ACGHKNUVXY'],
  [0.8, 'OQ'],
  [0.88, 'w'],
  [0.96, 'mMМΜЫФΦΨжмфшщыюω'],
  [1.08, 'WЖШЩЮ'],
];

const CHARACTER_WIDTHS = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) =>
    Array.from(characters, character => [character, width] as const),
  ),
);

const COMBINING_MARK = /[\u0300-\u036f]/;
const GREEK_OR_CYRILLIC = /[\u0370-\u04ff]/;
const GREEK_OR_CYRILLIC_WIDTH = 0.78;
/** Covers ideographs, the ellipsis and most scripts drawn by a fallback font. */
const FALLBACK_WIDTH = 1.08;

function getCharacterWidth(character: string): number {
  const knownWidth =
    CHARACTER_WIDTHS.get(character) ??
    CHARACTER_WIDTHS.get(character.normalize('NFD').charAt(0));
  if (knownWidth !== undefined) {
    return knownWidth;
  }
  if (COMBINING_MARK.test(character)) {
    return 0;
  }
  return GREEK_OR_CYRILLIC.test(character)
    ? GREEK_OR_CYRILLIC_WIDTH
    : FALLBACK_WIDTH;
}

/**
 * Returns a cautious width of `text` in em, with `letterSpacing` in em. SVG text
 * cannot be measured before it is drawn, and an estimate makes platforms agree.
 */
export function estimateTextWidth(text: string, letterSpacing: number): number {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character) + letterSpacing;
  }
  return width;
}
