import {defineStrings} from '../defineStrings';

export const profile = defineStrings({
  en: {
    settings: 'Settings',
    guestGhost: 'Your seat',
    guestPrompt:
      'Keep a diary of what you see, pick your Top 5 and follow your friends.',
    gone: 'This account no longer exists.',
    seen: 'Seen',
    seenCount_one: 'Seen',
    seenCount_other: 'Seen',
    seenBy: 'Seen by {{name}}',
    followers: 'Followers',
    followerCount_one: 'Follower',
    followerCount_other: 'Followers',
    following: 'Following',
    topFive: 'Top 5',
    editTopFive: 'Edit Top 5',
    shareTopFive: 'Share Top 5',
    emptyTopFive: 'Pick five favourites from the shows you’ve seen.',
    recentlySeen: 'Recently seen',
    seeAll: 'See all',
    noEntries: 'No shows seen yet.',
    noOwnEntries: 'Mark a show as seen and it will appear here.',
    agreement: {
      percent: 'You agree {{percent}}%',
      sharedCount_one: 'On {{count, number}} show you’ve both rated',
      sharedCount_other: 'Across {{count, number}} shows you’ve both rated',
      none: 'You haven’t rated any of the same shows yet.',
    },
    block: {
      label: 'Block {{name}}',
      title: 'Block @{{handle}}?',
      message:
        'You will stop following each other, and neither of you will see the other’s reviews or shows. They won’t be notified.',
      confirm: 'Block',
    },
    unblock: 'Unblock',
    blockedNotice:
      'You blocked this person. Neither of you can see the other’s reviews or shows.',
    blockedPeople: {
      title: 'Blocked people',
      empty:
        'You haven’t blocked anyone. You can block someone from their profile.',
    },
  },
  es: {
    settings: 'Ajustes',
    guestGhost: 'Tu butaca',
    guestPrompt:
      'Llevá un diario de lo que ves, armá tu Top 5 y seguí a tus amigos.',
    gone: 'Esta cuenta ya no existe.',
    seen: 'Vistas',
    seenCount_one: 'Vista',
    seenCount_other: 'Vistas',
    seenBy: 'Vistas por {{name}}',
    followers: 'Seguidores',
    followerCount_one: 'Seguidor',
    followerCount_other: 'Seguidores',
    following: 'Seguidos',
    topFive: 'Top 5',
    editTopFive: 'Editar Top 5',
    shareTopFive: 'Compartir Top 5',
    emptyTopFive: 'Elegí tus cinco favoritas entre las obras que viste.',
    recentlySeen: 'Vistas hace poco',
    seeAll: 'Ver todas',
    noEntries: 'Todavía no hay obras vistas.',
    noOwnEntries: 'Marcá una obra como vista y va a aparecer acá.',
    agreement: {
      percent: 'Coinciden un {{percent}} %',
      sharedCount_one: 'En {{count, number}} obra puntuada en común',
      sharedCount_other: 'En {{count, number}} obras puntuadas en común',
      none: 'Todavía no puntuaron ninguna obra en común.',
    },
    block: {
      label: 'Bloquear a {{name}}',
      title: '¿Bloquear a @{{handle}}?',
      message:
        'Van a dejar de seguirse. No vas a ver sus reseñas ni sus obras, y esa persona no va a ver las tuyas. No le vamos a avisar.',
      confirm: 'Bloquear',
    },
    unblock: 'Desbloquear',
    blockedNotice:
      'Bloqueaste a esta persona. No ves sus reseñas ni sus obras, y no ve las tuyas.',
    blockedPeople: {
      title: 'Personas bloqueadas',
      empty: 'No bloqueaste a nadie. Podés bloquear a alguien desde su perfil.',
    },
  },
});
