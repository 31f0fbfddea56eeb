const SAMPLE_VALUES = [
  1,
  true,
  'hamlet',
  '2027-01-07',
  '2027-01',
  '2027-01-07T18:00:00Z',
  '2027-01-08T19:30',
  '19:30',
  'Europe/London',
  'ana@example.com',
  'https://tickets.example.com/hamlet',
  '123456',
  '1',
  'drama',
];

/** `samplesByName` gives fields such as `productionId` the id of a stored record. */
function buildValidValue(schema, name, samplesByName) {
  const {shape, element, keyType, valueType, innerType} = schema.def;
  if (shape) {
    return buildAllFields(schema, samplesByName);
  }
  if (element) {
    return [buildValidValue(element, name.replace(/s$/, ''), samplesByName)];
  }
  if (keyType) {
    const [key, value] = [keyType, valueType].map(type =>
      buildValidValue(type, name, samplesByName),
    );
    return {[key]: value};
  }
  const innerSchema = innerType ?? schema.in;
  return [
    samplesByName[name],
    innerSchema && buildValidValue(innerSchema, name, samplesByName),
    ...Object.values(schema.enum ?? {}),
    ...(schema.values ?? []),
    ...SAMPLE_VALUES,
    ...Object.values(samplesByName),
  ].find(value => value !== undefined && schema.safeParse(value).success);
}

function getShape(schema) {
  return (schema?.in ?? schema)?.shape ?? {};
}

/** Returns a valid value for every field of an object schema, optional ones too. */
export function buildAllFields(schema, samplesByName) {
  return Object.fromEntries(
    Object.entries(getShape(schema)).map(([name, field]) => [
      name,
      buildValidValue(field, name, samplesByName),
    ]),
  );
}

/** `limit` is 1, so that a list returns a cursor to forge. A search needs its `q`. */
export function buildRequiredFields(schema, samplesByName) {
  const shape = getShape(schema);
  return Object.fromEntries(
    Object.entries(buildAllFields(schema, samplesByName)).filter(
      ([name]) =>
        ['limit', 'q'].includes(name) ||
        !shape[name].safeParse(undefined).success,
    ),
  );
}
