import {renderAppLink} from '../appLink';
import {renderGhostHeadline} from '../ghostHeadline';
import {html} from '../html';
import type {Page} from '../layout';
import type {Locale} from '../locale';
import {renderSection} from './documentPage';

const STRINGS = {
  en: {
    ghost: 'On stage',
    title: 'The app for people who love theatre',
    summary:
      'What’s on in Buenos Aires, on Broadway and in the West End, and a diary of everything you see.',
    sections: [
      {
        heading: 'Find a show',
        paragraphs: [
          'Filter by genre, area, rating and day, then buy from the official seller.',
        ],
      },
      {
        heading: 'Keep your diary',
        paragraphs: [
          'Rate from 1 to 10, write a review and pick your Top 5, version by version.',
        ],
      },
      {
        heading: 'Follow your friends',
        paragraphs: [
          'See what they saw and what they thought, with spoilers blurred.',
        ],
      },
    ],
  },
  es: {
    ghost: 'En cartel',
    title: 'La app para quienes aman el teatro',
    summary:
      'La cartelera de Buenos Aires, Broadway y el West End, y un diario de todo lo que ves.',
    sections: [
      {
        heading: 'Encontrá una obra',
        paragraphs: [
          'Filtrá por género, zona, puntaje y día, y comprá en el sitio oficial.',
        ],
      },
      {
        heading: 'Llevá tu diario',
        paragraphs: [
          'Puntuá del 1 al 10, escribí una reseña y armá tu Top 5, versión por versión.',
        ],
      },
      {
        heading: 'Seguí a tus amigos',
        paragraphs: [
          'Mirá qué vieron y qué les pareció, con los spoilers ocultos.',
        ],
      },
    ],
  },
};

export function buildHomePage({language}: Locale): Page {
  const {ghost, title, summary, sections} = STRINGS[language];
  return {
    title,
    preview: {path: '/', description: summary},
    content: html`
      <div class="hero">
        ${renderGhostHeadline(ghost)}
        <img src="/static/mark.svg" alt="" width="128" height="128" />
        <h1>${title}</h1>
        <p>${summary}</p>
        <div class="actions">${renderAppLink('/', language)}</div>
      </div>
      ${sections.map(renderSection)}
    `,
  };
}
