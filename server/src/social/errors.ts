import {defineError} from '../http/errors';

export const socialErrors = {
  userNotFound: defineError(404, 'user_not_found', {
    en: 'This account no longer exists.',
    es: 'Esta cuenta ya no existe.',
  }),
  reviewNotFound: defineError(404, 'review_not_found', {
    en: 'This review is no longer available.',
    es: 'Esta reseña ya no está disponible.',
  }),
  suspended: defineError(403, 'suspended', {
    en: 'Your account is suspended, so you can’t follow, like or report.',
    es: 'Tu cuenta está suspendida: no podés seguir, dar me gusta ni denunciar.',
  }),
  followBlocked: defineError(403, 'blocked', {
    en: 'You can’t follow this person.',
    es: 'No podés seguir a esta persona.',
  }),
  selfFollow: defineError(400, 'self_follow', {
    en: 'You can’t follow yourself.',
    es: 'No podés seguir tu propia cuenta.',
  }),
  selfLike: defineError(400, 'self_like', {
    en: 'You can’t like your own review.',
    es: 'No podés darle me gusta a tu propia reseña.',
  }),
  selfBlock: defineError(400, 'self_block', {
    en: 'You can’t block yourself.',
    es: 'No podés bloquear tu propia cuenta.',
  }),
};
