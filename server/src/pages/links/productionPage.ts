import {GENRE_LABELS} from '@bambalina/core/catalogue/genres';
import type {ProductionDetail} from '@bambalina/core/catalogue/production';
import {describeVenueLocation} from '@bambalina/core/catalogue/venue';
import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import {choosePosterDesign} from '@bambalina/core/posters/design';
import {renderAppLink} from '../appLink';
import {renderGhostHeadline} from '../ghostHeadline';
import {html, type Markup} from '../html';
import type {Page} from '../layout';
import type {Locale} from '../locale';
import {getPosterPath} from '../posters/posterPath';
import {describeRun, renderPerformanceSection} from './performanceSection';
import {renderRating} from './rating';
import {getAvailableTicketUrl} from './ticketUrl';

const STRINGS = {
  en: {buyTickets: 'Buy tickets', synopsis: 'Synopsis'},
  es: {buyTickets: 'Comprar entradas', synopsis: 'Sinopsis'},
};

function joinFacts(...facts: (string | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}

function renderHero(production: ProductionDetail, locale: Locale): Markup {
  const {id, title, versionLabel, runtimeMin, venue, work} = production;
  const {language} = locale;
  const {buyTickets} = STRINGS[language];
  const genres = production.genres.map(genre => GENRE_LABELS[genre][language]);
  const runtime = runtimeMin === null ? null : `${runtimeMin} min`;
  const posterPath = getPosterPath(production, 'list', language);
  const ticketUrl = getAvailableTicketUrl(production);
  const run = describeRun(production, locale);
  return html`
    <div class="hero">
      ${genres[0] && renderGhostHeadline(genres[0])}
      <img class="poster" src="${posterPath}" alt="" />
      <h1>${title}</h1>
      <p>
        ${joinFacts(work.title === title ? null : work.title, versionLabel)}
      </p>
      <p>${joinFacts(genres.join(', '), runtime)}</p>
      ${renderRating(production, locale)}
      <a class="text-link" href="${buildLinkPath('venue', venue.id)}">
        ${joinFacts(venue.name, venue.area)}
      </a>
      ${run && html`<p class="badge">${run}</p>`}
      <div class="actions">
        ${ticketUrl && html`<a class="button" href="${ticketUrl}">${buyTickets}</a>`}
        ${renderAppLink(buildLinkPath('production', id), language)}
      </div>
    </div>
  `;
}

function renderSynopsis(synopsis: string, {language}: Locale): Markup {
  return html`
    <section>
      <h2>${STRINGS[language].synopsis}</h2>
      <p class="synopsis">${synopsis}</p>
    </section>
  `;
}

export function buildProductionPage(
  production: ProductionDetail,
  locale: Locale,
): Page {
  const {versionLabel, venue, synopsis, upcomingStartTimes} = production;
  const isCurrent = production.status !== 'closed';
  return {
    title: production.title,
    washColor: choosePosterDesign(production).palette.mid,
    preview: {
      path: buildLinkPath('production', production.id),
      description: joinFacts(
        versionLabel,
        venue.name,
        describeVenueLocation(venue),
      ),
      imagePath: getPosterPath(production, 'full', locale.language),
    },
    content: html`
      ${renderHero(production, locale)}
      ${isCurrent && renderPerformanceSection(upcomingStartTimes, locale)}
      ${synopsis && renderSynopsis(synopsis, locale)}
    `,
  };
}
