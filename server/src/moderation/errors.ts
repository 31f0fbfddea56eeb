import {defineError} from '../http/errors';

export const moderationErrors = {
  selfReport: defineError(400, 'self_report', {
    en: 'You can’t report your own review.',
    es: 'No podés denunciar tu propia reseña.',
  }),
  alreadyDecided: defineError(409, 'report_already_decided', {
    en: 'An editor has already looked at your report of this review.',
    es: 'Un editor ya revisó tu denuncia de esta reseña.',
  }),
  ownSuspension: defineError(400, 'own_suspension', {
    en: 'Only another editor can suspend your account or lift its suspension.',
    es: 'Solo otro editor puede suspender tu cuenta o levantar su suspensión.',
  }),
};
