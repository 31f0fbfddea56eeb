import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {
  createArchive,
  importHistory,
  readDiary,
  uploadHistory,
} from '../support/history';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
let user, archive;

beforeEach(async () => {
  [user, archive] = await Promise.all([
    server.createUser(),
    createArchive(server),
  ]);
});

function addVisit(production, seenOn, note) {
  return user.put(`/visits/${randomUUID()}`, {
    productionId: production.id,
    seenOn,
    note,
  });
}

test.each(['en', 'es'])(
  'an export in %s gives a new account the same diary',
  async language => {
    const {oldMedea, newMedea, seagull} = archive;
    await user.put(`/log/${oldMedea.id}`, {score: 3, seenOn: null});
    await user.put(`/log/${newMedea.id}`, {
      score: 5,
      reviewText: '-"She wins",\nsadly 🎭',
      hasSpoilers: true,
    });
    await addVisit(seagull, '2024-05-20', '=1+1');
    await addVisit(seagull, '2024-05-20', 'Evening; row F');
    await addVisit(seagull, null, null);
    const {bytes} = await user.get('/me/history', {
      'accept-language': language,
    });
    const newUser = await server.createUser();

    expect(await importHistory(newUser, bytes)).toMatchObject({
      newVisitCount: 5,
    });
    expect(await readDiary(newUser)).toEqual(await readDiary(user));
  },
);

test('an exported cell never starts a formula', async () => {
  await addVisit(archive.seagull, null, '=1+1');
  expect((await user.get('/me/history')).body).toContain(`,"'=1+1",`);
});

test('rows left out import later with the first file’s scale and date order', async () => {
  const {bytes} = await uploadHistory(user, '/me/history/left-out', [
    'Show,Date,Rating',
    'The Seagull,05/20/2024,9',
    'Tartuffe,03/04/2022,4',
  ]);
  await server.createProduction({title: 'Tartuffe', versionLabel: '2020'});

  await importHistory(user, bytes);

  expect(await readDiary(user)).toMatchObject([
    {name: 'Tartuffe 2020', score: 4, seenOn: '2022-03-04'},
  ]);
});
