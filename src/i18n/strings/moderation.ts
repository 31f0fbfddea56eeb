import {defineStrings} from '../defineStrings';

export const moderation = defineStrings({
  en: {
    report: {
      action: 'Report',
      title: 'Report review',
      question: 'What is wrong with it?',
      categories: {
        spoilers: 'Unmarked spoilers',
        abuse: 'Abuse or hate',
        spam: 'Spam or advertising',
        offTopic: 'Not about the show',
        other: 'Something else',
      },
      details: 'Details (optional)',
      anonymous: 'The author won’t know who reported it.',
      send: 'Send report',
      sent: 'Thanks. An editor will look at it.',
    },
    queue: {
      title: 'Reported reviews',
      segments: {open: 'Open', decided: 'Decided', suspended: 'Suspended'},
      ghost: 'All quiet',
      empty: {
        open: 'No reports are waiting.',
        decided: 'Reports you have decided appear here.',
        suspended: 'No account is suspended.',
      },
      state: {
        open: {
          hidden: 'Hidden until you decide',
          visible: 'Awaiting a decision',
        },
        decided: {
          hidden: 'Hidden by an editor',
          visible: 'Dismissed by an editor',
        },
      },
      reportedText: 'As reported',
      currentText: 'As it reads now',
      textDeleted: 'The author has since deleted the text.',
      hide: 'Hide',
      dismiss: 'Dismiss',
      reverse: {show: 'Reverse and show', hide: 'Reverse and hide'},
      decided: {upheld: 'Review hidden', dismissed: 'Reports dismissed'},
    },
    suspendUser: {
      action: 'Suspend',
      title: 'Suspend account?',
      message:
        'All reviews by @{{handle}} will be hidden, and they won’t be able to follow, like or report. Their lists and ratings stay.',
    },
    liftSuspension: {
      action: 'Lift suspension',
      title: 'Lift suspension?',
      message:
        '@{{handle}} will be able to follow, like and report again. Their reviews return, except those hidden after reports.',
    },
  },
  es: {
    report: {
      action: 'Denunciar',
      title: 'Denunciar reseña',
      question: '¿Cuál es el problema?',
      categories: {
        spoilers: 'Spoilers sin marcar',
        abuse: 'Agresión u odio',
        spam: 'Spam o publicidad',
        offTopic: 'No habla de la obra',
        other: 'Otro motivo',
      },
      details: 'Detalles (opcional)',
      anonymous: 'Quien la escribió no va a saber que fuiste vos.',
      send: 'Enviar denuncia',
      sent: 'Gracias. Un editor la va a revisar.',
    },
    queue: {
      title: 'Reseñas denunciadas',
      segments: {
        open: 'Abiertas',
        decided: 'Resueltas',
        suspended: 'Sanciones',
      },
      ghost: 'En calma',
      empty: {
        open: 'No hay denuncias pendientes.',
        decided: 'Acá aparecen las denuncias resueltas.',
        suspended: 'No hay cuentas suspendidas.',
      },
      state: {
        open: {
          hidden: 'Oculta hasta que decidas',
          visible: 'Espera una decisión',
        },
        decided: {
          hidden: 'Ocultada por un editor',
          visible: 'Desestimada por un editor',
        },
      },
      reportedText: 'Texto denunciado',
      currentText: 'Texto actual',
      textDeleted: 'Quien la escribió ya borró el texto.',
      hide: 'Ocultar',
      dismiss: 'Desestimar',
      reverse: {show: 'Revertir y mostrar', hide: 'Revertir y ocultar'},
      decided: {upheld: 'Reseña ocultada', dismissed: 'Denuncias desestimadas'},
    },
    suspendUser: {
      action: 'Suspender',
      title: '¿Suspender la cuenta?',
      message:
        'Se van a ocultar todas las reseñas de @{{handle}}, que no va a poder seguir, dar me gusta ni denunciar. Conserva sus listas y puntajes.',
    },
    liftSuspension: {
      action: 'Levantar suspensión',
      title: '¿Levantar la suspensión?',
      message:
        '@{{handle}} va a poder seguir, dar me gusta y denunciar otra vez. Vuelven sus reseñas, salvo las ocultas por denuncias.',
    },
  },
});
