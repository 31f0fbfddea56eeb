import {defineError} from '../http/errors';

export const tripErrors = {
  performanceUnavailable: defineError(404, 'performance_unavailable', {
    en: 'A performance you chose has been cancelled or moved.',
    es: 'Una función que elegiste se canceló o cambió de horario.',
  }),
};
