import {defineError} from '../http/errors';

export const catalogueErrors = {
  productionNotFound: defineError(404, 'production_not_found', {
    en: 'That show is no longer in the catalogue.',
    es: 'Esa obra ya no está en el catálogo.',
  }),
  venueNotFound: defineError(404, 'venue_not_found', {
    en: 'That venue is no longer in the catalogue.',
    es: 'Ese teatro ya no está en el catálogo.',
  }),
};
