import type {Language} from '@bambalina/core/text/language';

type LocalizedMail = Record<Language, {subject: string; text: string}>;

export function buildSignInCodeMail(
  code: string,
  lifetimeMinutes: number,
): LocalizedMail {
  return {
    en: {
      subject: `${code} is your Bambalina code`,
      text: `Your Bambalina code is ${code}.\n\nIt works once, for ${lifetimeMinutes} minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore this e-mail.\n`,
    },
    es: {
      subject: `${code} es tu código de Bambalina`,
      text: `Tu código de Bambalina es ${code}.\n\nSirve una sola vez, durante ${lifetimeMinutes} minutos. No lo compartas con nadie. Si no lo pediste, podés ignorar este e-mail.\n`,
    },
  };
}

export function buildDeletionCodeMail(
  code: string,
  lifetimeMinutes: number,
): LocalizedMail {
  return {
    en: {
      subject: `${code} is the code to delete your Bambalina account`,
      text: `Enter ${code} on the deletion page to permanently delete the Bambalina account of this address, if there is one.\n\nThe code works once, for ${lifetimeMinutes} minutes. Don’t share it with anyone. If you didn’t ask for it, ignore this e-mail and nothing will be deleted.\n`,
    },
    es: {
      subject: `${code} es el código para eliminar tu cuenta de Bambalina`,
      text: `Ingresá ${code} en la página de eliminación para eliminar para siempre la cuenta de Bambalina de esta dirección, si existe.\n\nEl código sirve una sola vez, durante ${lifetimeMinutes} minutos. No lo compartas con nadie. Si no lo pediste, ignorá este e-mail y no se va a eliminar nada.\n`,
    },
  };
}

export const PASSKEY_ADDED_MAIL: LocalizedMail = {
  en: {
    subject: 'A passkey was added to your Bambalina account',
    text: 'A new passkey can now sign in to your Bambalina account.\n\nIf you didn’t add it, open Settings in the app, remove it under Passkeys, and then choose Sign out everywhere.\n',
  },
  es: {
    subject: 'Se agregó una llave de acceso a tu cuenta de Bambalina',
    text: 'Ahora se puede entrar a tu cuenta de Bambalina con una llave de acceso nueva.\n\nSi no la agregaste vos, abrí Ajustes en la app, quitala en Llaves de acceso y después elegí Cerrar todas las sesiones.\n',
  },
};
