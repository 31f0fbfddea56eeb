export const EDITABLE_FIELDS = [
  'name',
  'market',
  'area',
  'address',
  'lat',
  'lng',
  'title',
  'genres',
  'workId',
  'venueId',
  'versionLabel',
  'openingDate',
  'closingDate',
  'synopsis',
  'runtimeMin',
  'ticketUrl',
  'posterUrl',
  'credits',
  'slots',
  'startsOn',
  'endsOn',
] as const;

/** Field values are JSON, and their schemas fix the order of nested keys. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the `fields` whose values differ from those of `record`. */
export function pickChangedFields<Fields extends object>(
  record: Record<string, unknown>,
  fields: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in fields) {
    if (!isSameValue(record[key], fields[key])) {
      changedFields[key] = fields[key];
    }
  }
  return changedFields;
}
