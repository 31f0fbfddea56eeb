import {MAX_PASSKEY_COUNT} from '@bambalina/core/accounts/passkeyRoutes';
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
  invalidAssertion: defineError(400, 'invalid_passkey', {
    en: 'That passkey didn’t work. Try again, or sign in with an e-mail code.',
    es: 'Esa llave de acceso no funcionó. Probá de nuevo o entrá con un código por e-mail.',
  }),
  invalidRegistration: defineError(400, 'invalid_passkey_registration', {
    en: 'The passkey couldn’t be added. Try again.',
    es: 'No se pudo agregar la llave de acceso. Probá de nuevo.',
  }),
  tooManyPasskeys: defineError(400, 'too_many_passkeys', {
    en: `You already have ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`,
    es: `Ya tenés ${MAX_PASSKEY_COUNT} llaves de acceso. Primero quitá una.`,
  }),
  passkeyExists: defineError(409, 'passkey_exists', {
    en: 'That passkey has already been added.',
    es: 'Esa llave de acceso ya está agregada.',
  }),
  mailUnavailable: defineError(503, 'mail_unavailable', {
    en: 'We can’t send e-mail right now. Try again in a few minutes.',
    es: 'No podemos enviar e-mails ahora. Probá de nuevo en unos minutos.',
  }),
};
