import {PAGE_PATHS} from '@bambalina/core/links/linkPaths';
import type {LocalizedText} from '@bambalina/core/text/language';
import {html, renderJsonLd, type Markup} from './html';
import type {Locale} from './locale';

const SITE_NAME = 'Bambalina';
const DEFAULT_WASH_COLOR = '#1B5E79';

export const PAGE_TITLES = {
  privacy: {en: 'Privacy', es: 'Privacidad'},
  communityRules: {en: 'Community rules', es: 'Normas de la comunidad'},
  contact: {en: 'Contact', es: 'Contacto'},
  deleteAccount: {en: 'Delete your account', es: 'Eliminar tu cuenta'},
} satisfies Record<keyof typeof PAGE_PATHS, LocalizedText>;

const FOOTER_PAGES = Object.keys(PAGE_PATHS) as (keyof typeof PAGE_PATHS)[];

/** What link previews and search engines read. */
interface PagePreview {
  path: string;
  description: string;
  imagePath?: string | null;
}

export interface Page {
  title: string;
  content: Markup;
  preview?: PagePreview;
  structuredData?: object;
  washColor?: string;
  noIndex?: boolean;
}

function renderPreviewTags(
  title: string,
  {path, description, imagePath}: PagePreview,
  publicUrl: string,
): Markup {
  return html`
    <link rel="canonical" href="${publicUrl + path}" />
    <meta name="description" content="${description}" />
    <meta name="twitter:card" content="summary" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${SITE_NAME}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${publicUrl + path}" />
    ${
      imagePath &&
      html`<meta property="og:image" content="${publicUrl + imagePath}" />`
    }
  `;
}

export function renderLayout(
  {title, content, preview, structuredData, washColor, noIndex}: Page,
  {language}: Locale,
  publicUrl: string,
): Markup {
  const footerLinks = FOOTER_PAGES.map(
    name =>
      html`<a href="${PAGE_PATHS[name]}">${PAGE_TITLES[name][language]}</a>`,
  );
  // The wash is an SVG for its `color` attribute: the CSP forbids inline styles.
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#000009" />
        <title>${title} · ${SITE_NAME}</title>
        <link rel="icon" href="/static/mark.svg" />
        <link rel="stylesheet" href="/static/base.css" />
        <link rel="stylesheet" href="/static/links.css" />
        ${noIndex && html`<meta name="robots" content="noindex" />`}
        ${preview && renderPreviewTags(title, preview, publicUrl)}
        ${structuredData && renderJsonLd(structuredData)}
      </head>
      <body>
        <svg
          class="wash"
          color="${washColor ?? DEFAULT_WASH_COLOR}"
          aria-hidden="true"></svg>
        <header>
          <a class="wordmark" href="/">
            <img src="/static/mark.svg" alt="" width="28" height="28" />
            ${SITE_NAME}
          </a>
        </header>
        <main>${content}</main>
        <footer>${footerLinks}</footer>
      </body>
    </html>`;
}
