import type {FontFace, TextLine} from '@bambalina/core/posters/drawing';
import {create as parseFont, type Font} from 'fontkit';
import {readFileSync} from 'node:fs';
import {FONT_FILES} from '../fonts';
import {html, type Markup} from '../html';

const MISSING_GLYPH_ID = 0;

const fontCache = new Map<FontFace, Font>();

function getFont(fontFace: FontFace): Font {
  const font =
    fontCache.get(fontFace) ??
    (parseFont(readFileSync(FONT_FILES[fontFace])) as Font);
  fontCache.set(fontFace, font);
  return font;
}

/** Draws text as a path, because sharp renders `<text>` only in system fonts. */
export function renderTextOutline(line: TextLine): Markup {
  const font = getFont(line.fontFace);
  const scale = line.fontSize / font.unitsPerEm;
  const letterSpacing = Math.round(line.letterSpacing / scale);
  const {glyphs, positions} = font.layout(line.text);

  let path = '';
  let offset = 0;
  for (const [index, glyph] of glyphs.entries()) {
    if (glyph.id !== MISSING_GLYPH_ID) {
      path += glyph.path.translate(offset, 0).toSVG();
      offset += (positions[index]?.xAdvance ?? 0) + letterSpacing;
    }
  }

  const width = (offset - letterSpacing) * scale;
  const left = line.textAnchor === 'middle' ? line.x - width / 2 : line.x;
  const transform = `translate(${left} ${line.y}) scale(${scale} ${-scale})`;
  return html`<path
    d="${path}"
    fill="${line.fill}"
    transform="${transform}" />`;
}
