import {HIDING_REPORT_COUNT} from '@bambalina/core/moderation/report';
import type {Page} from '../layout';
import type {Locale} from '../locale';
import {buildDocumentPage, type LocalizedDocument} from './documentPage';

const DOCUMENT: LocalizedDocument = {
  en: {
    summary:
      'Say what you thought of the show, as warmly or as harshly as it deserves. These rules apply to reviews, names and photos.',
    sections: [
      {
        heading: 'Review the work',
        paragraphs: [
          'We don’t tolerate abuse, threats, harassment or hate, towards artists or anyone else.',
          'Don’t post sexually explicit or illegal content, other people’s private details, or text that isn’t yours.',
        ],
      },
      {
        heading: 'Mark spoilers',
        paragraphs: [
          'If your review gives away the plot or a surprise in the staging, turn on Contains spoilers.',
        ],
      },
      {
        heading: 'Be honest',
        paragraphs: [
          'Rate only shows that you have seen, from one account. No spam, advertising, ticket resale, paid ratings or pretending to be someone else.',
        ],
      },
      {
        heading: 'Report and block',
        paragraphs: [
          `Tap Report under a review that breaks these rules. Its author won’t see who reported it. Reports from ${HIDING_REPORT_COUNT} people hide it until an editor decides.`,
          'You can block anyone from their profile. Neither of you will see the other’s reviews or shows while signed in.',
        ],
      },
      {
        heading: 'What editors do',
        paragraphs: [
          'Editors can hide a review and suspend an account. A suspended account keeps its diary, but its reviews are hidden and it can’t follow, like or report.',
          'If you think we got it wrong, write to the address on the Contact page.',
        ],
      },
    ],
  },
  es: {
    summary:
      'Contá qué te pareció la obra, con el entusiasmo o la dureza que se merezca. Estas normas valen para reseñas, nombres y fotos.',
    sections: [
      {
        heading: 'Hablá de la obra',
        paragraphs: [
          'No toleramos agresiones, amenazas, acoso ni odio, ni hacia artistas ni hacia nadie.',
          'No publiques contenido sexual explícito o ilegal, datos privados de otras personas ni textos que no sean tuyos.',
        ],
      },
      {
        heading: 'Marcá los spoilers',
        paragraphs: [
          'Si tu reseña revela la trama o una sorpresa de la puesta, activá Contiene spoilers.',
        ],
      },
      {
        heading: 'Jugá limpio',
        paragraphs: [
          'Puntuá solo obras que viste, desde una sola cuenta. Nada de spam, publicidad, reventa de entradas, puntajes pagos ni hacerte pasar por otra persona.',
        ],
      },
      {
        heading: 'Denunciá y bloqueá',
        paragraphs: [
          `Tocá Denunciar debajo de una reseña que no cumpla estas normas. Quien la escribió no va a ver quién la denunció. Con denuncias de ${HIDING_REPORT_COUNT} personas, se oculta hasta que decida un editor.`,
          'Podés bloquear a cualquiera desde su perfil. Con la sesión iniciada, ninguno de los dos va a ver las reseñas ni las obras del otro.',
        ],
      },
      {
        heading: 'Qué hacen los editores',
        paragraphs: [
          'Los editores pueden ocultar una reseña y suspender una cuenta. Una cuenta suspendida conserva su diario, pero sus reseñas quedan ocultas y no puede seguir, dar me gusta ni denunciar.',
          'Si creés que nos equivocamos, escribinos a la dirección de la página de Contacto.',
        ],
      },
    ],
  },
};

export function buildCommunityRulesPage({language}: Locale): Page {
  return buildDocumentPage('communityRules', DOCUMENT, language);
}
