import {defineStrings} from '../defineStrings';

export const year = defineStrings({
  en: {
    title: 'My year in theatre',
    switcher: 'Year',
    shows_one: 'Show',
    shows_other: 'Shows',
    visits_one: 'Visit',
    visits_other: 'Visits',
    hours_one: 'Hour',
    hours_other: 'Hours',
    visitCount_one: '{{name}}: {{count, number}} visit',
    visitCount_other: '{{name}}: {{count, number}} visits',
    scoreCount_one: 'Score {{score}}: {{count, number}} show',
    scoreCount_other: 'Score {{score}}: {{count, number}} shows',
    unknownRuntime_one:
      'The hours leave out {{count, number}} visit with no known running time.',
    unknownRuntime_other:
      'The hours leave out {{count, number}} visits with no known running time.',
    undated_one:
      '{{count, number}} visit has no date, so it isn’t in any year.',
    undated_other:
      '{{count, number}} visits have no date, so they aren’t in any year.',
    months: 'Month by month',
    scores: 'Your scores',
    average: 'Average {{average}}',
    genres: 'Top genres',
    venues: 'Top venues',
    best: 'Best of the year',
    share: 'Share my year',
    empty: {
      ghost: 'Your year',
      message: 'Mark a show as seen, with its date, and your year starts here.',
      action: 'Browse listings',
    },
  },
  es: {
    title: 'Mi año en el teatro',
    switcher: 'Año',
    shows_one: 'Obra',
    shows_other: 'Obras',
    visits_one: 'Visita',
    visits_other: 'Visitas',
    hours_one: 'Hora',
    hours_other: 'Horas',
    visitCount_one: '{{name}}: {{count, number}} visita',
    visitCount_other: '{{name}}: {{count, number}} visitas',
    scoreCount_one: 'Puntaje {{score}}: {{count, number}} obra',
    scoreCount_other: 'Puntaje {{score}}: {{count, number}} obras',
    unknownRuntime_one:
      'Las horas no incluyen {{count, number}} visita de duración desconocida.',
    unknownRuntime_other:
      'Las horas no incluyen {{count, number}} visitas de duración desconocida.',
    undated_one:
      '{{count, number}} visita no tiene fecha, así que no cuenta en ningún año.',
    undated_other:
      '{{count, number}} visitas no tienen fecha, así que no cuentan en ningún año.',
    months: 'Mes a mes',
    scores: 'Tus puntajes',
    average: 'Promedio {{average}}',
    genres: 'Géneros más vistos',
    venues: 'Teatros más visitados',
    best: 'Lo mejor del año',
    share: 'Compartir mi año',
    empty: {
      ghost: 'Tu año',
      message: 'Marcá una obra como vista, con su fecha, y tu año empieza acá.',
      action: 'Ver la cartelera',
    },
  },
});
