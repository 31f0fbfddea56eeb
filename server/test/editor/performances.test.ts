import {beforeEach, describe, expect, test} from 'vitest';
import {refreshCatalogue} from '../../src/catalogue/refreshCatalogue';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
let editor, productionId;

beforeEach(async () => {
  [editor, {id: productionId}] = await Promise.all([
    server.createUser({role: 'editor'}),
    server.createProduction({market: 'WE', closingDate: '2027-12-31'}),
  ]);
});

function postPerformance(startsAt) {
  return editor.post('/editor/performances', {productionId, startsAt});
}

/** By default, the Saturdays on either side of London's clock change. */
function postSchedule(fields) {
  return editor.post('/editor/schedules', {
    productionId,
    slots: [{weekday: 6, time: '19:30'}],
    startsOn: '2027-03-22',
    endsOn: '2027-04-04',
    ...fields,
  });
}

async function listPerformances() {
  const {body} = await editor.get(
    `/editor/performances?productionId=${productionId}`,
  );
  return body.items;
}

/** Returns the starts that are not cancelled, as `03-27T19:30Z`. */
async function listActiveStarts() {
  return (await listPerformances())
    .filter(({cancelled}) => !cancelled)
    .map(({startsAt}) => `${new Date(startsAt).toISOString().slice(5, 16)}Z`);
}

describe('a single performance', () => {
  test('takes an instant and answers in the venue’s zone', async () => {
    const {body} = await postPerformance('2027-04-03T18:30:00Z');
    expect(body).toMatchObject({
      startsAt: '2027-04-03T19:30:00+01:00',
      timezone: 'Europe/London',
    });
  });

  test('at a local time that happens twice is the first', async () => {
    await postPerformance('2027-10-31T01:30');
    expect(await listActiveStarts()).toEqual(['10-31T00:30Z']);
  });

  test.each([
    ['2027-03-28T01:30', 'nonexistent_time'],
    ['2028-01-01T19:30', 'outside_run'],
    ['2027-02-30T19:30', 'invalid_input'],
  ])('at %s is refused with %s', async (startsAt, code) => {
    expect(await postPerformance(startsAt)).toMatchObject({
      status: 400,
      body: {code},
    });
  });

  test('cannot be added twice', async () => {
    await postPerformance('2027-02-01T19:30');
    expect((await postPerformance('2027-02-01T19:30')).status).toBe(409);
  });

  test('can be deleted', async () => {
    const {body} = await postPerformance('2027-02-01T19:30');
    await editor.delete(`/editor/performances/${body.id}`);
    expect(await listPerformances()).toEqual([]);
  });
});

describe('a weekly repeat', () => {
  test('keeps 19:30 in London across the clock change', async () => {
    await postSchedule();
    expect(await listActiveStarts()).toEqual(['03-27T19:30Z', '04-03T18:30Z']);
  });

  test('skips a local time that does not exist', async () => {
    await postSchedule({slots: [{weekday: 7, time: '01:30'}]});
    expect(await listActiveStarts()).toEqual(['04-04T00:30Z']);
  });

  test('cannot end before it starts', async () => {
    const {body} = await postSchedule({endsOn: '2027-03-21'});
    expect(body.code).toBe('ends_before_start');
  });

  test('changed from a date on keeps the earlier performances', async () => {
    const {body: schedule} = await postSchedule();
    const {body} = await editor.patch(`/editor/schedules/${schedule.id}`, {
      slots: [{weekday: 7, time: '15:00'}],
      effectiveFrom: '2027-03-29',
    });
    expect(body.removedStartTimes).toEqual(['2027-04-03T19:30:00+01:00']);
    expect(await listActiveStarts()).toEqual(['03-27T19:30Z', '04-04T14:00Z']);
  });

  test('is deleted without the single performances', async () => {
    const {body: schedule} = await postSchedule();
    await postPerformance('2027-02-01T19:30');
    await editor.delete(`/editor/schedules/${schedule.id}`);
    expect(await listActiveStarts()).toEqual(['02-01T19:30Z']);
  });

  test('does not generate a moved performance again', async () => {
    await postSchedule();
    const [{id}] = await listPerformances();
    await editor.patch(`/editor/performances/${id}`, {
      startsAt: '2027-03-27T18:00',
    });
    await refreshCatalogue(server.context);
    expect(await listActiveStarts()).toEqual(['03-27T18:00Z', '04-03T18:30Z']);
  });
});

describe('a single performance at a time that a repeat also has', () => {
  let path;

  beforeEach(async () => {
    const {body} = await postPerformance('2027-03-27T19:30');
    path = `/editor/performances/${body.id}`;
    await postSchedule();
  });

  test('stays deleted after the hourly job', async () => {
    await editor.delete(path);
    await refreshCatalogue(server.context);
    expect(await listActiveStarts()).toEqual(['04-03T18:30Z']);
  });

  test('leaves nothing at its old time when it is moved', async () => {
    await editor.patch(path, {startsAt: '2027-03-26T19:30'});
    expect(await listActiveStarts()).toEqual(['03-26T19:30Z', '04-03T18:30Z']);
  });
});

describe('a cancelled night', () => {
  let schedulePath, performancePath;
  const laterSlots = [{weekday: 6, time: '20:00'}];

  beforeEach(async () => {
    schedulePath = `/editor/schedules/${(await postSchedule()).body.id}`;
    performancePath = `/editor/performances/${(await listPerformances())[0].id}`;
    await editor.patch(performancePath, {cancelled: true});
  });

  test('stays cancelled after the hourly job', async () => {
    await refreshCatalogue(server.context);
    expect(await listActiveStarts()).toEqual(['04-03T18:30Z']);
  });

  test('stays cancelled when the curtain time changes', async () => {
    await editor.patch(schedulePath, {slots: laterSlots});
    expect(await listActiveStarts()).toEqual(['04-03T19:00Z']);
  });

  test('stays cancelled when a new repeat replaces its own', async () => {
    await editor.delete(schedulePath);
    await postSchedule({slots: laterSlots});
    expect(await listActiveStarts()).toEqual(['04-03T19:00Z']);
  });

  test('stays cancelled when the run closes early and is extended', async () => {
    const path = `/editor/productions/${productionId}`;
    await editor.patch(path, {closingDate: '2027-02-01'});
    await editor.patch(path, {closingDate: null});
    expect(await listActiveStarts()).toEqual(['04-03T18:30Z']);
  });

  test('can be restored as part of its repeat', async () => {
    const {body} = await editor.patch(performancePath, {cancelled: false});
    expect(body).toMatchObject({cancelled: false, repeating: true});
  });

  test('is restored as a single performance once its repeat is gone', async () => {
    await editor.delete(schedulePath);
    await editor.patch(performancePath, {cancelled: false});
    await refreshCatalogue(server.context);
    expect(await listActiveStarts()).toEqual(['03-27T19:30Z']);
  });
});
