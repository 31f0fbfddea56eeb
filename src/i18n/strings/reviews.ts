import {defineStrings} from '../defineStrings';

export const reviews = defineStrings({
  en: {
    title: 'Reviews',
    screenTitle: 'Review',
    friendsFirst: 'Friends first',
    byFriend: 'Following · {{time}}',
    empty: 'No reviews yet. If you’ve been, write the first.',
    loadMore: 'More reviews',
    readMore: 'Read more',
    edit: 'Edit review',
    like: 'Like ({{likeCount, number}})',
    likeCount_one: '{{count, number}} like',
    likeCount_other: '{{count, number}} likes',
    showSpoiler: 'Show spoiler',
    spoilerPlaceholder:
      'This review gives away part of the story, so it stays behind the curtain until you choose to read it. Raise the curtain whenever you are ready, or come back after you have seen the show.',
    hiddenNotice: 'Hidden by moderation: other people can’t read this text.',
    goneGhost: 'Exit',
    gone: 'This review is no longer available.',
  },
  es: {
    title: 'Reseñas',
    screenTitle: 'Reseña',
    friendsFirst: 'Amigos primero',
    byFriend: 'Siguiendo · {{time}}',
    empty: 'Todavía no hay reseñas. Si fuiste, escribí la primera.',
    loadMore: 'Más reseñas',
    readMore: 'Leer más',
    edit: 'Editar reseña',
    like: 'Me gusta ({{likeCount, number}})',
    likeCount_one: '{{count, number}} me gusta',
    likeCount_other: '{{count, number}} me gusta',
    showSpoiler: 'Mostrar spoiler',
    spoilerPlaceholder:
      'Esta reseña cuenta parte de la historia, así que queda detrás del telón hasta que decidas leerla. Levantá el telón cuando quieras, o volvé después de haber visto la obra.',
    hiddenNotice:
      'Oculta por moderación: las demás personas no pueden leer este texto.',
    goneGhost: 'Mutis',
    gone: 'Esta reseña ya no está disponible.',
  },
});
