import type {PosterSeed} from '@bambalina/core/posters/design';
import type {Language} from '@bambalina/core/text/language';
import sharp from 'sharp';
import {LruMap} from 'toad-cache';
import {renderPosterSvg} from './posterSvg';

const PNG_WIDTH = 600;
const CACHED_POSTER_COUNT = 200;

const pngCache = new LruMap<Buffer>(CACHED_POSTER_COUNT);

/** Link previews do not accept SVG. */
export async function renderPosterPng(
  {title, versionLabel, genres}: PosterSeed,
  language: Language,
): Promise<Buffer> {
  const seed = {title, versionLabel, genres};
  const cacheKey = JSON.stringify([seed, language]);
  const cachedPng = pngCache.get(cacheKey);
  if (cachedPng) {
    return cachedPng;
  }
  const svg = renderPosterSvg(seed, language).toString();
  const png = await sharp(Buffer.from(svg)).resize(PNG_WIDTH).png().toBuffer();
  pngCache.set(cacheKey, png);
  return png;
}
