import {GENRE_LABELS} from '../catalogue/genres';
import type {Language} from '../text/language';
import {choosePosterDesign, type PosterSeed} from './design';
import type {PosterDrawing} from './drawing';
import {IDENTITY, MIRROR} from './geometry';
import {layOutGenre, layOutTitle} from './lettering';

/** `language` changes only the text of the genre line. */
export function drawPoster(
  seed: PosterSeed,
  language: Language,
): PosterDrawing {
  const {motif, palette, isMirrored, variant} = choosePosterDesign(seed);
  const [genre] = seed.genres;
  return {
    shapes: motif.drawShapes(palette, variant),
    transform: isMirrored ? MIRROR : IDENTITY,
    titleLines: layOutTitle(seed.title, motif, palette),
    genreLine: genre
      ? layOutGenre(GENRE_LABELS[genre][language], motif, palette)
      : null,
  };
}
