import {defineStrings} from '../defineStrings';

export const spreadsheet = defineStrings({
  en: {
    pickFile: 'Choose a file',
    pickAnotherFile: 'Choose another file',
    closeFile: 'Close this file',
    checking: 'Checking every row…',
    unreadable: 'This file can’t be read',
    dateOrder: {
      question: 'Which date is {{text}}?',
      hint: 'The dates in this file can be read in two ways. Your answer applies to all of them.',
      'day-first': 'Day first',
      'month-first': 'Month first',
    },
    unlisted: 'And {{count, number}} more',
  },
  es: {
    pickFile: 'Elegir un archivo',
    pickAnotherFile: 'Elegir otro archivo',
    closeFile: 'Cerrar este archivo',
    checking: 'Revisando cada fila…',
    unreadable: 'No se puede leer este archivo',
    dateOrder: {
      question: '¿Qué fecha es {{text}}?',
      hint: 'Las fechas de este archivo se pueden leer de dos maneras. Tu respuesta vale para todas.',
      'day-first': 'Primero el día',
      'month-first': 'Primero el mes',
    },
    unlisted: 'Y {{count, number}} más',
  },
});
