import {defineStrings} from '../defineStrings';

export const share = defineStrings({
  en: {
    title: 'Share',
    preview: 'Story card: {{description}}',
    shareToStories: 'Share to stories',
    saveImage: 'Save image',
    saved: 'Saved to your photos',
    permissionDenied: 'Allow photo access in Settings to save',
    openSettings: 'Open Settings',
    shareFailed: 'The card couldn’t be shared. Try again.',
    saveFailed: 'The image couldn’t be saved. Try again.',
    production: {
      ghost: {
        seen: 'Seen it',
        saved: 'Up next',
        upcoming: 'Soon',
        running: 'On stage',
        closed: 'Bravo',
      },
      scan: 'Scan for dates and reviews',
    },
    scanProfile: 'Scan to follow @{{handle}}',
    topFive: {
      ghost: 'Favourites',
      heading: '{{name}}’s Top 5',
      empty: 'Choose your favourite shows, then share them as a card.',
      edit: 'Edit Top 5',
    },
    year: {
      heading: 'My {{year}} in theatre',
      best: 'Best of the year',
      genre: 'Top genre',
      venue: 'Top venue',
      empty: 'You have no visits in that year.',
    },
  },
  es: {
    title: 'Compartir',
    preview: 'Tarjeta para historias: {{description}}',
    shareToStories: 'Compartir en historias',
    saveImage: 'Guardar imagen',
    saved: 'Se guardó en tus fotos',
    permissionDenied: 'Permití el acceso a las fotos en Ajustes para guardar',
    openSettings: 'Abrir Ajustes',
    shareFailed: 'No se pudo compartir la tarjeta. Probá de nuevo.',
    saveFailed: 'No se pudo guardar la imagen. Probá de nuevo.',
    production: {
      ghost: {
        seen: 'La vi',
        saved: 'Quiero ver',
        upcoming: 'Pronto',
        running: 'En cartel',
        closed: 'Bravo',
      },
      scan: 'Escaneá para ver funciones y reseñas',
    },
    scanProfile: 'Escaneá para seguir a @{{handle}}',
    topFive: {
      ghost: 'Favoritas',
      heading: 'El Top 5 de {{name}}',
      empty: 'Elegí tus obras favoritas y compartilas en una tarjeta.',
      edit: 'Editar Top 5',
    },
    year: {
      heading: 'Mi {{year}} en el teatro',
      best: 'Lo mejor del año',
      genre: 'Género más visto',
      venue: 'Teatro más visitado',
      empty: 'No tenés visitas en ese año.',
    },
  },
});
