import parseAddresses from 'nodemailer/lib/addressparser';
import type {Settings} from '../../settings';
import {html} from '../html';
import type {Page} from '../layout';
import type {Locale} from '../locale';
import {buildDocumentPage, type LocalizedDocument} from './documentPage';

const DOCUMENT: LocalizedDocument = {
  en: {
    summary: 'Write to the people who run Bambalina, in English or Spanish.',
    sections: [
      {
        heading: 'A show is wrong or missing',
        paragraphs: ['Send us its title, its venue and the official page.'],
      },
      {
        heading: 'A review breaks the rules',
        paragraphs: [
          'Tap Report under the review: it goes straight to the editors. To appeal a decision, write to us with your handle.',
        ],
      },
      {
        heading: 'Your account or your data',
        paragraphs: [
          'Write from the address that you sign in with. We will never ask you for a code.',
        ],
      },
    ],
  },
  es: {
    summary: 'Escribile al equipo de Bambalina, en español o en inglés.',
    sections: [
      {
        heading: 'Falta una obra o tiene un error',
        paragraphs: ['Mandanos el título, el teatro y la página oficial.'],
      },
      {
        heading: 'Una reseña no cumple las normas',
        paragraphs: [
          'Tocá Denunciar debajo de la reseña: les llega directo a los editores. Para apelar una decisión, escribinos con tu usuario.',
        ],
      },
      {
        heading: 'Tu cuenta o tus datos',
        paragraphs: [
          'Escribinos desde el e-mail con el que iniciás sesión. Nunca te vamos a pedir un código.',
        ],
      },
    ],
  },
};

export function buildContactPage(
  {CONTACT_EMAIL, MAIL_FROM}: Settings,
  {language}: Locale,
): Page {
  const [sender] = parseAddresses(MAIL_FROM, {flatten: true});
  const address = CONTACT_EMAIL ?? sender?.address;
  const link = html`<a class="button" href="mailto:${address}">${address}</a>`;
  return buildDocumentPage('contact', DOCUMENT, language, link);
}
