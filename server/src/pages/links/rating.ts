import type {Card} from '@bambalina/core/catalogue/production';
import {html, type Markup} from '../html';
import type {Locale} from '../locale';

const RATING_NOUNS = {
  en: {one: 'rating', other: 'ratings'},
  es: {one: 'puntaje', other: 'puntajes'},
};

export function renderRating(
  {averageRating, ratingCount}: Card,
  {language, tag}: Locale,
): Markup | null {
  if (averageRating === null) {
    return null;
  }
  const average = averageRating.toLocaleString(tag, {minimumFractionDigits: 1});
  const noun = RATING_NOUNS[language][ratingCount === 1 ? 'one' : 'other'];
  return html`
    <p>
      <span class="star" aria-hidden="true">★</span>
      <strong>${average}</strong> (${ratingCount.toLocaleString(tag)} ${noun})
    </p>
  `;
}
