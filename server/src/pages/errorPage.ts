import {renderAppLink} from './appLink';
import {renderGhostHeadline} from './ghostHeadline';
import {html} from './html';
import type {Page} from './layout';
import type {Locale} from './locale';

const NOT_FOUND_STRINGS = {
  en: {ghost: 'Dark', title: 'This link leads nowhere'},
  es: {ghost: 'A oscuras', title: 'Este enlace no lleva a ningún lado'},
};

const FAILURE_STRINGS = {
  en: {ghost: 'Interval', title: 'We can’t show this page'},
  es: {ghost: 'Intervalo', title: 'No podemos mostrar esta página'},
};

export function buildErrorPage(
  status: number,
  message: string,
  {language}: Locale,
): Page {
  const strings = status === 404 ? NOT_FOUND_STRINGS : FAILURE_STRINGS;
  const {ghost, title} = strings[language];
  return {
    title,
    content: html`
      <div class="hero">
        ${renderGhostHeadline(ghost)}
        <h1>${title}</h1>
        <p>${message}</p>
        <div class="actions">${renderAppLink('/', language)}</div>
      </div>
    `,
  };
}
