import {PAGE_PATHS} from '@bambalina/core/links/linkPaths';
import type {Language} from '@bambalina/core/text/language';
import {html, type Markup} from '../html';
import {PAGE_TITLES, type Page} from '../layout';

interface Section {
  heading: string;
  paragraphs: string[];
}

export type LocalizedDocument = Record<
  Language,
  {summary: string; sections: Section[]}
>;

export function renderSection({heading, paragraphs}: Section): Markup {
  return html`
    <section class="card">
      <h2>${heading}</h2>
      ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
    </section>
  `;
}

export function buildDocumentPage(
  name: keyof typeof PAGE_PATHS,
  document: LocalizedDocument,
  language: Language,
  action?: Markup,
): Page {
  const title = PAGE_TITLES[name][language];
  const {summary, sections} = document[language];
  return {
    title,
    preview: {path: PAGE_PATHS[name], description: summary},
    content: html`
      <section>
        <h1>${title}</h1>
        <p>${summary}</p>
        ${action && html`<div class="actions">${action}</div>`}
      </section>
      ${sections.map(renderSection)}
    `,
  };
}
