import fc from 'fast-check';
import {listCorruptions, listForgedCursors, sampleValues} from './badValues';
import {INPUT_PARTS, isInputAccepted} from './routeInputs';
import {buildAllFields} from './validValues';

const REJECTED_INPUTS_PER_FIELD = 2;
const COMBINED_INPUTS_PER_FIELD = 2;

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

/** Covers fields that are valid only together, such as the two ends of a date range. */
function listEqualValueInputs(input, changes) {
  return [...new Set(changes.map(({value}) => value))]
    .map(value => changes.filter(change => change.value === value))
    .filter(equalChanges => equalChanges.length > 1)
    .map(equalChanges => equalChanges.reduce(applyChange, input));
}

/**
 * Corrupts one field of a valid input at a time. Returns every result that the
 * schemas accept, because those reach the handler, seeded combinations of them,
 * and a seeded sample of the results that the schemas reject.
 */
export function listBadInputs(
  route,
  {input, response, badFiles},
  samplesByName,
) {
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
    ...listEqualValueInputs(input, changesByField.flat()).filter(badInput =>
      isInputAccepted(route, badInput),
    ),
    ...badFiles.map(file => ({...input, file})),
  ];
}
