import {defineError} from '../http/errors';

export const editorErrors = {
  recordNotFound: defineError(404, 'record_not_found', {
    en: 'That record is no longer in the catalogue.',
    es: 'Ese registro ya no está en el catálogo.',
  }),
  editConflict: defineError(409, 'edit_conflict', {
    en: 'Someone saved a newer edit, so yours was not saved.',
    es: 'Alguien guardó un cambio más reciente, así que el tuyo no se guardó.',
  }),
  duplicateVenue: defineError(409, 'duplicate_venue', {
    en: 'This market already has a venue with that name.',
    es: 'Este circuito ya tiene un teatro con ese nombre.',
  }),
  duplicatePerformance: defineError(409, 'duplicate_performance', {
    en: 'There is already a performance at that time.',
    es: 'Ya hay una función en ese horario.',
  }),
  hasProductions: defineError(409, 'has_productions', {
    en: 'It still has productions. Move or delete them first.',
    es: 'Todavía tiene producciones. Primero movelas o eliminalas.',
  }),
  productionInUse: defineError(409, 'production_in_use', {
    en: 'People have seen or saved this production, so it can’t be deleted. Give it a closing date instead.',
    es: 'Hay personas que vieron o guardaron esta producción, así que no se puede eliminar. Ponele una fecha de cierre.',
  }),
  unknownWork: defineError(400, 'unknown_work', {
    en: 'That work is not in the catalogue. Choose another.',
    es: 'Esa obra no está en el catálogo. Elegí otra.',
  }),
  unknownVenue: defineError(400, 'unknown_venue', {
    en: 'That venue is not in the catalogue. Choose another.',
    es: 'Ese teatro no está en el catálogo. Elegí otro.',
  }),
  unknownPoster: defineError(400, 'unknown_poster', {
    en: 'That poster is no longer stored. Upload it again.',
    es: 'Ese afiche ya no está guardado. Subilo de nuevo.',
  }),
  closesBeforeOpening: defineError(400, 'closes_before_opening', {
    en: 'The closing date can’t be before the opening date.',
    es: 'La fecha de cierre no puede ser anterior al estreno.',
  }),
  endsBeforeStart: defineError(400, 'ends_before_start', {
    en: 'A weekly repeat can’t end before it starts.',
    es: 'Las funciones semanales no pueden terminar antes de empezar.',
  }),
  outsideRun: defineError(400, 'outside_run', {
    en: 'That date is outside the run. Change the opening or closing date first.',
    es: 'Esa fecha queda fuera de la temporada. Primero cambiá el estreno o el cierre.',
  }),
  nonexistentTime: defineError(400, 'nonexistent_time', {
    en: 'That time doesn’t exist at the venue: the clocks go forward that night.',
    es: 'Ese horario no existe en el teatro: esa noche se adelanta la hora.',
  }),
};
