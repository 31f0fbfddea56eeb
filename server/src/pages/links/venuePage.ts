import {MARKET_NAMES} from '@bambalina/core/catalogue/markets';
import {
  describeVenueLocation,
  type VenueDetail,
} from '@bambalina/core/catalogue/venue';
import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import {renderAppLink} from '../appLink';
import {renderGhostHeadline} from '../ghostHeadline';
import {html, type Markup} from '../html';
import type {Page} from '../layout';
import type {Locale} from '../locale';
import {getPosterPath} from '../posters/posterPath';
import {renderPosterTile} from './posterTile';

const STRINGS = {
  en: {
    running: 'Now playing',
    upcoming: 'Coming soon',
    empty: 'Nothing is playing here right now.',
  },
  es: {
    running: 'En cartel',
    upcoming: 'Próximamente',
    empty: 'Por ahora no hay obras en este teatro.',
  },
};

function renderProductions(
  venue: VenueDetail,
  status: 'running' | 'upcoming',
  locale: Locale,
): Markup | null {
  const cards = venue.productions.filter(card => card.status === status);
  if (cards.length === 0) {
    return null;
  }
  return html`
    <section>
      <h2>${STRINGS[locale.language][status]}</h2>
      <ul class="poster-grid">
        ${cards.map(card => renderPosterTile(card, locale))}
      </ul>
    </section>
  `;
}

export function buildVenuePage(venue: VenueDetail, locale: Locale): Page {
  const {language} = locale;
  const path = buildLinkPath('venue', venue.id);
  const location = describeVenueLocation(venue);
  const [firstCard] = venue.productions;
  return {
    title: venue.name,
    preview: {
      path,
      description: location,
      imagePath: firstCard && getPosterPath(firstCard, 'full', language),
    },
    content: html`
      <div class="hero">
        ${renderGhostHeadline(venue.area ?? MARKET_NAMES[venue.market])}
        <h1>${venue.name}</h1>
        <p>${location}</p>
        ${venue.address && html`<p>${venue.address}</p>`}
        <div class="actions">${renderAppLink(path, language)}</div>
      </div>
      ${renderProductions(venue, 'running', locale)}
      ${renderProductions(venue, 'upcoming', locale)}
      ${!firstCard && html`<p class="card">${STRINGS[language].empty}</p>`}
    `,
  };
}
