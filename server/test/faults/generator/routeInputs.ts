import fc from 'fast-check';
import {listCorruptions, listForgedCursors, sampleValues} from './badValues';
import {buildAllFields, buildRequiredFields} from './validInput';

const INPUT_PARTS = ['params', 'query', 'body'];
const REJECTED_INPUTS_PER_FIELD = 2;
const COMBINED_INPUTS_PER_FIELD = 2;

function encodeUrlPart(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(String(text).toWellFormed());
}

export function buildUrl(route, {params, query}) {
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    encodeUrlPart(params[name]),
  );
  const pairs = Object.entries(query).flatMap(([name, value = []]) =>
    [value].flat().map(item => `${name}=${encodeUrlPart(item)}`),
  );
  return `${path}?${pairs.join('&')}`;
}

export function sendInput(client, route, input) {
  return client.request(
    route.method,
    buildUrl(route, input),
    route.body && input.body,
  );
}

export function isInputAccepted(route, input) {
  return INPUT_PARTS.every(
    part => route[part]?.safeParse(input[part]).success ?? true,
  );
}

export function buildValidInput(route, samplesByName) {
  return Object.fromEntries(
    INPUT_PARTS.map(part => [
      part,
      buildRequiredFields(route[part], samplesByName),
    ]),
  );
}

/** Tries each stored id as the route's `:id`, until the route finds its record. */
export async function findValidInput(
  client,
  route,
  {storedIds, samplesByName},
) {
  let result;
  for (const id of route.path.includes(':id') ? storedIds : [undefined]) {
    const input = buildValidInput(route, {...samplesByName, id});
    result = {input, response: await sendInput(client, route, input)};
    if (result.response.status !== 404) {
      break;
    }
  }
  return result;
}

function applyChange(input, {part, name, value}) {
  return {...input, [part]: {...input[part], [name]: value}};
}

/** Returns one list of changes per field. */
function listFieldChanges(route, samplesByName, nextCursor) {
  return INPUT_PARTS.flatMap(part =>
    Object.entries(buildAllFields(route[part], samplesByName)).map(
      ([name, validValue]) =>
        [
          validValue,
          ...(name === 'cursor' && nextCursor
            ? listForgedCursors(nextCursor)
            : listCorruptions(validValue)),
        ].map(value => ({part, name, value})),
    ),
  );
}

/**
 * Corrupts one field of a valid input at a time. Returns every result that the
 * schemas accept, because those reach the handler, seeded combinations of them,
 * and a seeded sample of the results that the schemas reject.
 */
export function listBadInputs(route, {input, response}, samplesByName) {
  const isAccepted = change =>
    isInputAccepted(route, applyChange(input, change));
  const changesByField = listFieldChanges(
    route,
    samplesByName,
    response.body.nextCursor,
  );
  const acceptedChanges = changesByField.flat().filter(isAccepted);
  const rejectedChanges = changesByField
    .map(changes => changes.filter(change => !acceptedChanges.includes(change)))
    .filter(changes => changes.length > 0)
    .flatMap((changes, index) =>
      sampleValues(
        fc.constantFrom(...changes),
        REJECTED_INPUTS_PER_FIELD,
        route.path.length + index,
      ),
    );
  const combinations = sampleValues(
    fc.shuffledSubarray(acceptedChanges, {
      maxLength: Math.min(4, acceptedChanges.length),
    }),
    COMBINED_INPUTS_PER_FIELD * changesByField.length,
  );
  return [
    ...[...rejectedChanges, ...acceptedChanges].map(change =>
      applyChange(input, change),
    ),
    ...combinations.map(changes => changes.reduce(applyChange, input)),
  ];
}
