import type {Card} from '@bambalina/core/catalogue/production';
import {buildImageUrl, type ImageSize} from '@bambalina/core/images/imageUrl';
import type {Language} from '@bambalina/core/text/language';

export function buildDrawnPosterPath(
  productionId: string,
  language: Language,
): string {
  return `/static/posters/${language}/${productionId}.png`;
}

/** Returns the path of the uploaded poster, or else of the drawn one. */
export function getPosterPath(
  {id, posterUrl}: Card,
  size: ImageSize,
  language: Language,
): string {
  return posterUrl
    ? buildImageUrl('', posterUrl, size)
    : buildDrawnPosterPath(id, language);
}
