const MONTH_NAMES = [
  'january jan enero ene',
  'february feb febrero',
  'march mar marzo',
  'april apr abril abr',
  'may mayo',
  'june jun junio',
  'july jul julio',
  'august aug agosto ago',
  'september sep sept septiembre setiembre set',
  'october oct octubre',
  'november nov noviembre',
  'december dec diciembre dic',
];

const WEEKDAY_NAMES = [
  'monday mondays mon lunes lun',
  'tuesday tuesdays tue tues martes mar',
  'wednesday wednesdays wed weds miercoles mie mier',
  'thursday thursdays thu thur thurs jueves jue',
  'friday fridays fri viernes vie',
  'saturday saturdays sat sabado sabados sab',
  'sunday sundays sun domingo domingos dom',
];

function indexNames(nameLists: string[]): ReadonlyMap<string, number> {
  return new Map(
    nameLists.flatMap((names, index) =>
      names.split(' ').map(name => [name, index + 1]),
    ),
  );
}

/** By folded English or Spanish name. January is 1. */
export const MONTHS_BY_NAME = indexNames(MONTH_NAMES);

/** By folded English or Spanish name. Monday is 1. */
export const WEEKDAYS_BY_NAME = indexNames(WEEKDAY_NAMES);
