import type {Card} from '@bambalina/core/catalogue/production';
import {buildImageUrl} from '@bambalina/core/images/imageUrl';
import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import type {Profile} from '@bambalina/core/social/profile';
import {renderAppLink} from '../appLink';
import {renderGhostHeadline} from '../ghostHeadline';
import {html, type Markup} from '../html';
import type {Page} from '../layout';
import type {Locale} from '../locale';
import {getPosterPath} from '../posters/posterPath';
import {renderPosterTile} from './posterTile';

const COUNT_FIELDS = ['seenCount', 'followerCount', 'followingCount'] as const;

const STRINGS = {
  en: {
    ghost: 'Profile',
    seenCount: 'Seen',
    followerCount: 'Followers',
    followingCount: 'Following',
    description: (handle: string) =>
      `See what @${handle} has seen at the theatre.`,
  },
  es: {
    ghost: 'Perfil',
    seenCount: 'Vistas',
    followerCount: 'Seguidores',
    followingCount: 'Siguiendo',
    description: (handle: string) => `Mirá qué vio @${handle} en el teatro.`,
  },
};

function renderCounts(profile: Profile, {language, tag}: Locale): Markup[] {
  return COUNT_FIELDS.map(
    field => html`
      <div class="card">
        <dt>${STRINGS[language][field]}</dt>
        <dd>${profile[field].toLocaleString(tag)}</dd>
      </div>
    `,
  );
}

function renderTopFive(cards: Card[], locale: Locale): Markup {
  return html`
    <section>
      <h2>Top 5</h2>
      <ol class="poster-grid">
        ${cards.map(card => renderPosterTile(card, locale))}
      </ol>
    </section>
  `;
}

export function buildProfilePage(profile: Profile, locale: Locale): Page {
  const {displayName, handle, avatarUrl, topFive} = profile;
  const {language} = locale;
  const path = buildLinkPath('user', profile.id);
  const [firstCard] = topFive;
  const avatarPath = avatarUrl && buildImageUrl('', avatarUrl, 'list');
  const posterPath = firstCard && getPosterPath(firstCard, 'full', language);
  return {
    title: `${displayName} (@${handle})`,
    noIndex: true,
    preview: {
      path,
      description: STRINGS[language].description(handle),
      imagePath: avatarPath ?? posterPath,
    },
    content: html`
      <div class="hero">
        ${renderGhostHeadline(STRINGS[language].ghost)}
        ${avatarPath && html`<img class="avatar" src="${avatarPath}" alt="" />`}
        <h1>${displayName}</h1>
        <p>@${handle}</p>
        <dl class="counts">${renderCounts(profile, locale)}</dl>
        <div class="actions">${renderAppLink(path, language)}</div>
      </div>
      ${firstCard && renderTopFive(topFive, locale)}
    `,
  };
}
