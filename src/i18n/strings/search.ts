import {defineStrings} from '../defineStrings';

export const search = defineStrings({
  en: {
    field: 'Shows, venues and artists',
    promptGhost: 'Discover',
    prompt:
      'Find any show, past or present, by its title, its venue or who made it.',
    productions: 'Shows',
    venues: 'Venues',
    emptyGhost: 'No match',
    empty: 'Nothing matches that search. Try fewer words or another spelling.',
  },
  es: {
    field: 'Obras, teatros y artistas',
    promptGhost: 'Descubrí',
    prompt:
      'Encontrá cualquier obra, de ayer o de hoy, por su título, su teatro o sus artistas.',
    productions: 'Obras',
    venues: 'Teatros',
    emptyGhost: 'Nada',
    empty:
      'No encontramos nada. Probá con menos palabras o escribilo de otra forma.',
  },
});
