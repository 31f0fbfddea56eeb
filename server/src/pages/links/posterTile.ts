import type {Card} from '@bambalina/core/catalogue/production';
import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import {html, type Markup} from '../html';
import type {Locale} from '../locale';
import {getPosterPath} from '../posters/posterPath';
import {renderRating} from './rating';

export function renderPosterTile(card: Card, locale: Locale): Markup {
  const posterPath = getPosterPath(card, 'list', locale.language);
  return html`
    <li>
      <a href="${buildLinkPath('production', card.id)}">
        <div class="artwork">
          <img class="poster" src="${posterPath}" alt="" loading="lazy" />
        </div>
        <h3>${card.title}</h3>
        <p>${card.versionLabel}</p>
        ${renderRating(card, locale)}
      </a>
    </li>
  `;
}
