import type {Language} from '@bambalina/core/text/language';
import {html, type Markup} from './html';

const LABEL = {en: 'Open in the app', es: 'Abrir en la app'};

/** Uses the app's own scheme: an https link to the same host stays in the browser. */
export function renderAppLink(path: string, language: Language): Markup {
  const url = `bambalina://${path.slice(1)}`;
  return html`<a class="button" href="${url}">${LABEL[language]}</a>`;
}
