import {defineStrings} from '../defineStrings';

export const notifications = defineStrings({
  en: {
    title: 'Notifications',
    bellWithUnread: 'Notifications, {{count}} unread',
    markAllRead: 'Mark all as read',
    unread: '{{label}}. Unread',
    follow: '{{name}} started following you',
    like: '{{name}} liked your review of {{title}}',
    likeOfRemovedReview: '{{name}} liked a review of yours',
    reviewGone: 'That review is no longer available.',
    ghost: 'Applause',
    empty: 'New followers and likes on your reviews appear here.',
    findPeople: 'Find people',
    guest: 'Sign in to see who follows you and likes your reviews.',
    channelName: 'Follows and likes',
    permission: {
      undetermined: {
        label: 'Turn on notifications',
        description: 'Know as soon as someone follows you or likes a review.',
      },
      denied: {
        label: 'Push notifications are off',
        description:
          'Everything still appears here. Allow them in your phone’s settings.',
      },
    },
  },
  es: {
    title: 'Notificaciones',
    bellWithUnread: 'Notificaciones, {{count}} sin leer',
    markAllRead: 'Marcar todas como leídas',
    unread: '{{label}}. Sin leer',
    follow: '{{name}} empezó a seguirte',
    like: 'A {{name}} le gustó tu reseña de {{title}}',
    likeOfRemovedReview: 'A {{name}} le gustó una reseña tuya',
    reviewGone: 'Esa reseña ya no está disponible.',
    ghost: 'Aplausos',
    empty: 'Acá vas a ver quién te sigue y a quién le gustan tus reseñas.',
    findPeople: 'Buscar personas',
    guest:
      'Iniciá sesión para ver quién te sigue y a quién le gustan tus reseñas.',
    channelName: 'Seguidores y me gusta',
    permission: {
      undetermined: {
        label: 'Activar notificaciones',
        description:
          'Enterate cuando alguien te siga o le dé me gusta a una reseña tuya.',
      },
      denied: {
        label: 'Las notificaciones están desactivadas',
        description:
          'Todo sigue apareciendo acá. Permitilas en los ajustes del teléfono.',
      },
    },
  },
});
