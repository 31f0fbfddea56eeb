import {defineStrings} from '../defineStrings';

export const editorPerformances = defineStrings({
  en: {
    performances: {
      title: 'Performances',
      upcoming: 'Coming up',
      empty: 'No performances to come. Add one, or a weekly repeat.',
      add: 'Add performances',
      edit: 'Edit performance',
      delete: 'Delete performance',
      frequency: 'How often',
      weekly: 'Weekly',
      once: 'Once',
      localTimes: 'Local times: {{market}}',
      cancel: 'Cancel',
      restore: 'Restore',
      cancelled: 'Cancelled',
      single: 'Single performance',
      closeOrExtend: 'Close early or extend',
      closingHint: 'Weekly repeats with no end date follow the run.',
    },
    schedule: {
      title: 'Weekly repeat',
      delete: 'Delete weekly repeat',
      time: 'Time {{position}}',
      addTime: 'Add a time',
      slotCount_one: '{{count}} performance a week',
      slotCount_other: '{{count}} performances a week',
      untilClosing: 'The end of the run',
      effectiveFromHint: 'Earlier dates keep the current times.',
      lateNightHint:
        'After midnight, choose the next day: Saturday night is Sunday.',
    },
    removals: {
      title: 'Remove performances?',
      message_one: 'This removes the performance on {{first}}.',
      message_other:
        'This removes {{count, number}} performances, from {{first}} to {{last}}.',
      none: 'This removes no performances.',
      confirm: 'Remove and save',
    },
  },
  es: {
    performances: {
      title: 'Funciones',
      upcoming: 'Próximas',
      empty: 'No hay próximas funciones. Agregá una, o las de cada semana.',
      add: 'Agregar funciones',
      edit: 'Editar función',
      delete: 'Eliminar función',
      frequency: 'Frecuencia',
      weekly: 'Cada semana',
      once: 'Una vez',
      localTimes: 'Hora local: {{market}}',
      cancel: 'Suspender',
      restore: 'Restablecer',
      cancelled: 'Suspendida',
      single: 'Función única',
      closeOrExtend: 'Adelantar el cierre o extender',
      closingHint:
        'Las funciones semanales sin fecha final siguen hasta el cierre.',
    },
    schedule: {
      title: 'Funciones semanales',
      delete: 'Eliminar funciones semanales',
      time: 'Horario {{position}}',
      addTime: 'Agregar horario',
      slotCount_one: '{{count}} función por semana',
      slotCount_other: '{{count}} funciones por semana',
      untilClosing: 'El fin de la temporada',
      effectiveFromHint:
        'Las fechas anteriores mantienen los horarios actuales.',
      lateNightHint:
        'Después de medianoche, elegí el día siguiente: la trasnoche del sábado es domingo.',
    },
    removals: {
      title: '¿Quitar funciones?',
      message_one: 'Se va a quitar la función del {{first}}.',
      message_other:
        'Se van a quitar {{count, number}} funciones, del {{first}} al {{last}}.',
      none: 'No se va a quitar ninguna función.',
      confirm: 'Quitar y guardar',
    },
  },
});
