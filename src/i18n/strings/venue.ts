import {defineStrings} from '../defineStrings';

export const venue = defineStrings({
  en: {
    sections: {running: 'Now playing', upcoming: 'Coming soon'},
    emptyGhost: 'Dark',
    empty: 'Nothing is playing here right now.',
    browseListings: 'Browse listings',
  },
  es: {
    sections: {running: 'En cartel', upcoming: 'Próximamente'},
    emptyGhost: 'A oscuras',
    empty: 'Por ahora no hay obras en este teatro.',
    browseListings: 'Ver la cartelera',
  },
});
