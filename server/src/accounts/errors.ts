import {defineError} from '../http/errors';

export const accountErrors = {
  invalidCode: defineError(400, 'invalid_code', {
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
    es: 'El código es incorrecto o venció. Revisalo o pedí uno nuevo.',
  }),
  handleTaken: defineError(409, 'handle_taken', {
    en: 'That handle is taken.',
    es: 'Ese usuario ya está en uso.',
  }),
  profileExists: defineError(409, 'profile_exists', {
    en: 'This account already has a profile.',
    es: 'Esta cuenta ya tiene un perfil.',
  }),
  mailUnavailable: defineError(503, 'mail_unavailable', {
    en: 'We can’t send e-mail right now. Try again in a few minutes.',
    es: 'No podemos enviar e-mails ahora. Probá de nuevo en unos minutos.',
  }),
};
