import {applyWrite} from '@bambalina/core/diary/applyWrite';
import {buildEntryChanges} from '@bambalina/core/diary/entryEdits';
import {DAY_MS, HOUR_MS} from '@bambalina/core/time/durations';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {findWrongCounters} from '../../server/test/support/counters';
import {setUpTestServer} from '../../server/test/support/setUpTestServer';
import {indexServerDiary} from '../../src/services/diaryOverlay';
import {startPhone} from './support/phone';

const STEP_DURATION_MS = 5 * HOUR_MS;
const EMPTY_STATE = {entry: null, watchlistAddedAt: null};

const dateArbitrary = fc.constantFrom(
  '2025-06-01',
  '2026-03-01',
  '2026-12-20',
  null,
);
const visitIdArbitrary = fc.constantFrom(
  '00000000-0000-4000-8000-000000000000',
  'ffffffff-ffff-4fff-8fff-ffffffffffff',
);
const editsArbitrary = fc.record(
  {
    score: fc.option(fc.integer({min: 1, max: 10})),
    seenOn: dateArbitrary,
    reviewText: fc.constantFrom('Great', 'He dies', null),
    hasSpoilers: fc.boolean(),
  },
  {requiredKeys: []},
);
const changeArbitrary = fc.oneof(
  fc.constant({kind: 'removeEntry'}),
  fc.constantFrom({kind: 'addToWatchlist'}, {kind: 'removeFromWatchlist'}),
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
const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  connection: fc.constantFrom('online', 'offline', 'lossy'),
  action: fc.oneof(
    fc.record({edits: editsArbitrary}),
    fc.record({change: changeArbitrary}),
  ),
  restartsAfter: fc.boolean(),
});
const clockSkewArbitrary = fc.constantFrom(
  0,
  -3 * HOUR_MS,
  2 * DAY_MS,
  -400 * DAY_MS,
);
const scenarioArbitrary = fc.record({
  clockSkews: fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
  steps: fc.array(stepArbitrary, {minLength: 2, maxLength: 12, size: 'max'}),
});

const server = setUpTestServer();

/** Returns the step's writes, with the true time of the action. */
async function runStep(phone, production, {connection, action, restartsAfter}) {
  server.clock.advance(STEP_DURATION_MS);
  phone.network.restore();
  phone.network.isOnline = connection !== 'offline';
  if (connection === 'lossy') {
    phone.network.dropWriteResponses();
  }
  const {entry} = selectState(await phone.readDiaryItem(production));
  const changes = action.edits
    ? buildEntryChanges(production.id, entry, action.edits)
    : [action.change];
  await phone.changeDiary(production, ...changes);
  if (restartsAfter) {
    await phone.restart();
  }
  const changedAt = server.clock.now();
  const localDate = new Date(changedAt).toISOString().slice(0, 10);
  return changes.map(change => ({
    productionId: production.id,
    change,
    changedAt,
    localDate,
  }));
}

function selectState({entry, watchlistAddedAt} = EMPTY_STATE) {
  const {score, reviewText, hasSpoilers, visits} = entry ?? {};
  return {
    entry: entry && {score, reviewText, hasSpoilers, visits},
    watchlistAddedAt,
  };
}

async function fetchServerItem(user, production) {
  const entries = (await user.get('/me/log?limit=2000')).body.items;
  const watchlist = (await user.get('/me/watchlist?limit=2000')).body.items;
  return indexServerDiary({entries, watchlist}).get(production.id);
}

async function checkScenario(user, phones, steps) {
  const production = await server.createProduction();
  const writes = [];
  for (const step of steps) {
    writes.push(...(await runStep(phones[step.phoneIndex], production, step)));
  }
  phones.forEach(phone => phone.network.restore());
  await Promise.all(phones.map(phone => phone.flush()));

  const expectedState = writes.reduce(applyWrite, EMPTY_STATE);
  expect(selectState(await fetchServerItem(user, production))).toEqual(
    expectedState,
  );
  for (const phone of phones) {
    await phone.refreshDiary();
    expect(phone.listQueuedWrites()).toEqual([]);
    expect(selectState(await phone.readDiaryItem(production))).toEqual(
      expectedState,
    );
  }
  expect(await findWrongCounters(server)).toEqual([]);
}

test('two phones and the server converge on the latest actions', async () => {
  const user = await server.createUser();
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({clockSkews, steps}) => {
      const phones = await Promise.all(
        clockSkews.map(clockSkewMs => startPhone(server, user, {clockSkewMs})),
      );
      try {
        await checkScenario(user, phones, steps);
      } finally {
        await Promise.all(phones.map(phone => phone.stop()));
      }
    }),
    {seed: 20270107, numRuns: 30},
  );
});
