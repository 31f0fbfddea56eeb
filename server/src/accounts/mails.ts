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
