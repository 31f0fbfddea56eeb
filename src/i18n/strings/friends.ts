import {defineStrings} from '../defineStrings';

export const friends = defineStrings({
  en: {
    ghost: 'Company',
    nobodyGhost: 'Nobody',
    emptyFeed: 'Follow people to see what they watch',
    follow: 'Follow',
    unfollow: 'Unfollow',
    whoSaw: 'Friends who saw it',
    lists: 'Followers and following',
    empty: {
      followers: 'No followers yet.',
      following: 'Not following anyone yet.',
    },
    search: {
      title: 'Find people',
      action: 'Search for people',
      label: 'Name or handle',
      prompt: 'Find your theatre companions by name or handle.',
      empty: 'Nobody matches that. Check the spelling, or try their handle.',
    },
  },
  es: {
    ghost: 'Compañía',
    nobodyGhost: 'Nadie',
    emptyFeed: 'Seguí a otras personas para saber qué ven',
    follow: 'Seguir',
    unfollow: 'Dejar de seguir',
    whoSaw: 'Amigos que la vieron',
    lists: 'Seguidores y seguidos',
    empty: {
      followers: 'Todavía no hay seguidores.',
      following: 'Todavía no hay seguidos.',
    },
    search: {
      title: 'Buscar personas',
      action: 'Encontrar personas',
      label: 'Nombre o usuario',
      prompt: 'Encontrá a tus compañeros de teatro por nombre o usuario.',
      empty:
        'No encontramos a nadie. Revisá cómo lo escribiste o probá con su usuario.',
    },
  },
});
