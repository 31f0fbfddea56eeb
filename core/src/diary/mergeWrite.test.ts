import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDaysToDate} from '../time/localDate';
import {applyWrite} from './applyWrite';
import {EMPTY_RECORD, mergeWrite} from './mergeWrite';

const PROPERTY_OPTIONS = {seed: 20270107, numRuns: 1500};

const dateArbitrary = fc.constantFrom('2026-03-01', '2026-12-20', null);
const scoreFields = fc.record(
  {score: fc.constantFrom(3, 9, null)},
  {requiredKeys: []},
);
const dateFields = fc.record({seenOn: dateArbitrary}, {requiredKeys: []});
const reviewFields = fc.constantFrom(
  {},
  {reviewText: 'Great', hasSpoilers: false},
  {reviewText: 'He dies', hasSpoilers: true},
  {reviewText: null},
);
const changeWithoutFields = fc.constantFrom(
  {kind: 'removeEntry'},
  {kind: 'addToWatchlist'},
  {kind: 'removeFromWatchlist'},
);
const visitIdArbitrary = fc.constantFrom('visit-1', 'visit-2');
const visitChange = fc.oneof(
  fc.record({
    kind: fc.constant('saveVisit'),
    visitId: visitIdArbitrary,
    fields: fc.record(
      {seenOn: dateArbitrary, note: fc.constantFrom('Row F', null)},
      {requiredKeys: ['seenOn']},
    ),
  }),
  fc.record({kind: fc.constant('removeVisit'), visitId: visitIdArbitrary}),
);

function createSaveArbitrary(...fieldGroups) {
  return fc
    .tuple(...fieldGroups)
    .map(groups => ({kind: 'saveEntry', fields: Object.assign({}, ...groups)}));
}

function createWrites(changes) {
  return changes.map((change, index) => ({
    productionId: 'production',
    change,
    changedAt: index + 1,
    localDate: addDaysToDate('2027-01-01', index),
  }));
}

function createShuffledWritesArbitrary(changeArbitrary) {
  return fc
    .array(changeArbitrary, {maxLength: 10})
    .map(createWrites)
    .chain(writes =>
      fc.record({
        writes: fc.constant(writes),
        arrivals: fc.shuffledSubarray(writes, {minLength: writes.length}),
      }),
    );
}

function expectSameState({writes, arrivals}) {
  expect(arrivals.reduce(mergeWrite, EMPTY_RECORD).state).toEqual(
    writes.reduce(applyWrite, EMPTY_RECORD.state),
  );
}

const entryChange = fc.oneof(
  createSaveArbitrary(scoreFields, dateFields, reviewFields),
  changeWithoutFields,
);

test('entry and watchlist writes give the same state in any arrival order', () => {
  fc.assert(
    fc.property(createShuffledWritesArbitrary(entryChange), expectSameState),
    PROPERTY_OPTIONS,
  );
});

test('visit writes give the same state in any arrival order', () => {
  const change = fc.oneof(
    createSaveArbitrary(scoreFields),
    visitChange,
    changeWithoutFields,
  );
  fc.assert(
    fc.property(createShuffledWritesArbitrary(change), expectSameState),
    PROPERTY_OPTIONS,
  );
});

test('a removed initial visit stays removed when the score changes', () => {
  const writes = createWrites([
    {kind: 'saveEntry', fields: {}},
    {kind: 'removeVisit', visitId: 'production'},
    {kind: 'saveEntry', fields: {score: 9}},
  ]);

  expect(writes.reduce(mergeWrite, EMPTY_RECORD).state.entry.visits).toEqual(
    [],
  );
});

test('writes with the same changedAt apply in arrival order', () => {
  const sequences = fc
    .array(entryChange, {maxLength: 80, size: 'max'})
    .map(changes =>
      createWrites(changes).map(write => ({...write, changedAt: 1})),
    );
  fc.assert(
    fc.property(sequences, writes =>
      expectSameState({writes, arrivals: writes}),
    ),
    {...PROPERTY_OPTIONS, numRuns: 300},
  );
});

test('a removal is remembered after many later watchlist changes', () => {
  const [lateRating, ...laterWrites] = createWrites([
    {kind: 'saveEntry', fields: {score: 6}},
    {kind: 'removeEntry'},
    ...Array(100).fill({kind: 'addToWatchlist'}),
  ]);

  const record = [...laterWrites, lateRating].reduce(mergeWrite, EMPTY_RECORD);

  expect(record.state.entry).toBeNull();
});

test('a retried write leaves the record unchanged', () => {
  const [write] = createWrites([{kind: 'saveEntry', fields: {score: 6}}]);
  const record = mergeWrite(EMPTY_RECORD, write);

  expect(mergeWrite(record, write)).toEqual(record);
});
