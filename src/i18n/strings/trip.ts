import {defineStrings} from '../defineStrings';

export const trip = defineStrings({
  en: {
    title: 'Plan a trip',
    ghost: 'On tour',
    noSavedShows:
      'Add some {{market}} shows to Want to see, and we’ll fit them into your trip.',
    browse: 'Browse listings',
    savedCount_one: 'You want to see {{count}} show here.',
    savedCount_other: 'You want to see {{count}} shows here.',
    dates: {
      question: 'When are you going?',
      start: 'First day',
      end: 'Last day',
      hint: 'Up to {{dayCount}} days.',
      beyondHorizon:
        'The last days are too far ahead to have all their times yet.',
      submit: 'See performances',
      change: 'Change dates',
    },
    delete: {
      action: 'Delete trip',
      title: 'Delete this trip?',
      message: 'Its plan and pins are deleted. Your shows stay in Want to see.',
      confirm: 'Delete',
    },
    planForMe: 'Plan for me',
    addToCalendar: 'Add to calendar',
    addToCalendarShort: 'Add to calendar',
    plannedCount_one: '{{plannedCount}} of {{count}} show planned',
    plannedCount_other: '{{plannedCount}} of {{count}} shows planned',
    explanation:
      'Plans leave {{gapMin}} minutes between shows. Pin a performance to keep it, or drop one you can’t make.',
    cancelledNotice_one:
      'A performance in your plan has been cancelled. Tap Plan for me to look for another.',
    cancelledNotice_other:
      '{{count}} performances in your plan have been cancelled. Tap Plan for me to look for others.',
    clashNotice:
      'A running time has changed, and shows in your plan now clash. Drop one, or Plan for me will choose.',
    views: {label: 'View', plan: 'My plan', allDays: 'All days'},
    performanceCount_one: '{{count}} performance',
    performanceCount_other: '{{count}} performances',
    noPerformances: 'No performances',
    freeDay: 'Nothing planned',
    unknownRuntime: 'Running time unknown: 3 hours assumed',
    clash: 'Clashes with {{titles}}',
    status: {
      planned: 'In your plan',
      plannedAt: 'Planned for {{start}}',
      dropped: 'Dropped',
      cancelled: 'Cancelled since you planned it',
    },
    pin: 'Pin',
    pinned: 'Pinned',
    drop: 'Drop',
    restore: 'Restore',
    tickets: 'Tickets',
    droppedToast: 'Performance of {{title}} dropped',
    undo: 'Undo',
    replacePin: {
      title: 'Replace your pin?',
      message:
        'You pinned {{pins}}, which can’t share a plan with this performance.',
      confirm: 'Pin this instead',
    },
    omissions: {
      title: 'Didn’t fit',
      clashWithMore: 'Clashes with {{titles}} and {{otherCount}} more',
      closesBefore: 'Its run ends before your trip, on {{date}}',
      opensAfter: 'Opens after your trip, on {{date}}',
      noPerformances: 'No upcoming performances on these dates',
      dropped: 'You dropped all its performances',
      notLoaded: 'Its performances haven’t loaded yet',
      fits: 'There’s room for it now. Tap Plan for me.',
    },
  },
  es: {
    title: 'Planear un viaje',
    ghost: 'De gira',
    noSavedShows:
      'Sumá obras de {{market}} a Quiero ver y las acomodamos en tu viaje.',
    browse: 'Ver la cartelera',
    savedCount_one: 'Querés ver {{count}} obra acá.',
    savedCount_other: 'Querés ver {{count}} obras acá.',
    dates: {
      question: '¿Cuándo vas?',
      start: 'Primer día',
      end: 'Último día',
      hint: 'Hasta {{dayCount}} días.',
      beyondHorizon:
        'Falta mucho para los últimos días: todavía no están todos sus horarios.',
      submit: 'Ver funciones',
      change: 'Cambiar fechas',
    },
    delete: {
      action: 'Eliminar viaje',
      title: '¿Eliminar este viaje?',
      message:
        'Se borran el plan y las funciones fijadas. Tus obras siguen en Quiero ver.',
      confirm: 'Eliminar',
    },
    planForMe: 'Armar mi plan',
    addToCalendar: 'Agregar al calendario',
    addToCalendarShort: 'Agendar',
    plannedCount_one: '{{plannedCount}} de {{count}} obra en el plan',
    plannedCount_other: '{{plannedCount}} de {{count}} obras en el plan',
    explanation:
      'El plan deja {{gapMin}} minutos entre obras. Fijá una función para conservarla o sacá la que no te sirva.',
    cancelledNotice_one:
      'Se suspendió una función de tu plan. Tocá Armar mi plan para buscar otra.',
    cancelledNotice_other:
      'Se suspendieron {{count}} funciones de tu plan. Tocá Armar mi plan para buscar otras.',
    clashNotice:
      'Cambió una duración y ahora hay obras de tu plan que se superponen. Sacá una, o Armar mi plan elige por vos.',
    views: {label: 'Vista', plan: 'Mi plan', allDays: 'Todos los días'},
    performanceCount_one: '{{count}} función',
    performanceCount_other: '{{count}} funciones',
    noPerformances: 'Sin funciones',
    freeDay: 'Nada planeado',
    unknownRuntime: 'Duración desconocida: calculamos 3 horas',
    clash: 'Se superpone con {{titles}}',
    status: {
      planned: 'En tu plan',
      plannedAt: 'Planeada para el {{start}}',
      dropped: 'La sacaste',
      cancelled: 'Se suspendió después de que la planeaste',
    },
    pin: 'Fijar',
    pinned: 'Fijada',
    drop: 'Sacar',
    restore: 'Recuperar',
    tickets: 'Entradas',
    droppedToast: 'Sacaste una función de {{title}}',
    undo: 'Deshacer',
    replacePin: {
      title: '¿Cambiar la función fijada?',
      message: 'Ya fijaste {{pins}}, y esta función no entra en el mismo plan.',
      confirm: 'Fijar esta',
    },
    omissions: {
      title: 'No entraron',
      clashWithMore: 'Se superpone con {{titles}} y {{otherCount}} más',
      closesBefore: 'Su temporada termina antes de tu viaje, el {{date}}',
      opensAfter: 'Se estrena después de tu viaje, el {{date}}',
      noPerformances: 'No tiene próximas funciones en estas fechas',
      dropped: 'Sacaste todas sus funciones',
      notLoaded: 'Todavía no se cargaron sus funciones',
      fits: 'Ahora hay lugar. Tocá Armar mi plan.',
    },
  },
});
