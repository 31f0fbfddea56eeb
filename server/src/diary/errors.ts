import {defineError} from '../http/errors';

export const diaryErrors = {
  futureDate: defineError(400, 'future_date', {
    en: 'The date seen can’t be in the future.',
    es: 'La fecha en que la viste no puede ser futura.',
  }),
  invalidTimezone: defineError(400, 'invalid_timezone', {
    en: 'The time zone must be an IANA name, such as Europe/London.',
    es: 'La zona horaria tiene que ser un nombre IANA, como Europe/London.',
  }),
  notSeen: defineError(400, 'not_seen', {
    en: 'Only shows you have seen can be in your Top 5.',
    es: 'En tu Top 5 solo pueden estar obras que viste.',
  }),
};
