import {PAGE_PATHS} from '@bambalina/core/links/linkPaths';
import {renderGhostHeadline} from '../ghostHeadline';
import {html, type Markup} from '../html';
import {PAGE_TITLES, type Page} from '../layout';
import type {Locale} from '../locale';
import {DELETION_STRINGS} from './deletionStrings';

export const CONFIRMATION_PATH = `${PAGE_PATHS.deleteAccount}/confirm`;

export interface FormState {
  email: string;
  errorMessage?: string;
}

const INVALID_FIELD_ATTRIBUTES = html`aria-invalid="true"
aria-describedby="error"`;

function renderError(message: string): Markup {
  return html`<p id="error" class="error" role="alert">${message}</p>`;
}

export function buildEmailFormPage(
  {email, errorMessage}: FormState,
  {language}: Locale,
): Page {
  const strings = DELETION_STRINGS[language];
  const title = PAGE_TITLES.deleteAccount[language];
  return {
    title,
    preview: {path: PAGE_PATHS.deleteAccount, description: strings.summary},
    content: html`
      <section>
        <h1>${title}</h1>
        <p>${strings.summary}</p>
      </section>
      <p class="card">${strings.warning}</p>
      <form method="post" action="${PAGE_PATHS.deleteAccount}">
        <label for="email">${strings.emailLabel}</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          autocomplete="email"
          required
          ${errorMessage && INVALID_FIELD_ATTRIBUTES} />
        ${errorMessage && renderError(errorMessage)}
        <div class="actions">
          <button class="button">${strings.sendCode}</button>
        </div>
      </form>
    `,
  };
}

export function buildCodeFormPage(
  {email, errorMessage}: FormState,
  {language}: Locale,
): Page {
  const strings = DELETION_STRINGS[language];
  return {
    title: strings.codeTitle,
    content: html`
      <section>
        <h1>${strings.codeTitle}</h1>
        <p>${strings.codeSent(email)}</p>
      </section>
      <p class="card">${strings.warning}</p>
      <form method="post" action="${CONFIRMATION_PATH}">
        <input name="email" type="hidden" value="${email}" />
        <label for="code">${strings.codeLabel}</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          ${errorMessage && INVALID_FIELD_ATTRIBUTES} />
        ${errorMessage && renderError(errorMessage)}
        <div class="actions">
          <button class="button">${strings.confirm}</button>
          <a class="button" href="${PAGE_PATHS.deleteAccount}">
            ${strings.requestNewCode}
          </a>
        </div>
      </form>
    `,
  };
}

export function buildDeletedPage({language}: Locale): Page {
  const strings = DELETION_STRINGS[language];
  return {
    title: strings.deletedTitle,
    content: html`
      <div class="hero">
        ${renderGhostHeadline(strings.deletedGhost)}
        <h1>${strings.deletedTitle}</h1>
        <p>${strings.deletedSummary}</p>
      </div>
    `,
  };
}
