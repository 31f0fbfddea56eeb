import {randomUUID} from 'node:crypto';
import {addPasskey} from '../../support/authenticator';
import {setAvatar} from '../../support/images';
import {reportReview} from '../../support/moderation';
import {listStoredIds} from '../../support/routeRequests';
import {saveEntry} from '../../support/social';

let venueCount = 0;

async function createProduction(server) {
  return server.createProduction({
    title: 'Hamlet',
    venue: await server.createVenue({name: `Hamlet Hall ${++venueCount}`}),
    slots: [{weekday: 4, time: '19:30'}],
  });
}

async function addProductionSamples(
  server,
  production,
  {editor, samplesByName},
) {
  const {id: productionId, venueId, workId} = production;
  const [{id: performanceId}] = await server.query(
    'select id from performances where production_id = $1',
    [productionId],
  );
  const ids = {productionId, venueId, workId, performanceId};
  return {
    editor,
    storedIds: [
      ...Object.values(ids),
      editor.id,
      ...(await listStoredIds(server)),
    ],
    samplesByName: {...samplesByName, ...ids},
  };
}

/** Stores at least two records for every list, so that each has a second page. */
export async function storeRecords(server) {
  const [editor, ...users] = await Promise.all([
    server.createUser({role: 'editor'}),
    ...[1, 2, 3, 4].map(number =>
      server.createUser({handle: `hamlet_${number}`}),
    ),
  ]);
  const friends = users.slice(0, 2);
  const productions = await Promise.all([
    createProduction(server),
    createProduction(server),
  ]);
  for (const production of productions) {
    await editor.put(`/visits/${randomUUID()}`, {
      productionId: production.id,
      seenOn: '2027-01-01',
    });
    await editor.put(`/watchlist/${production.id}`);
    for (const friend of friends) {
      await reportReview(
        editor,
        await saveEntry(friend, production, {score: 8, reviewText: 'Great'}),
      );
    }
  }
  for (const friend of friends) {
    await editor.put(`/follows/${friend.id}`);
    await friend.put(`/follows/${editor.id}`);
  }
  for (const {id} of users.slice(2)) {
    await editor.put(`/blocks/${id}`);
    await editor.put(`/editor/suspensions/${id}`);
  }
  await server.createProduction({title: 'King Lear'});
  await addPasskey(editor);
  const {avatarUrl} = (await setAvatar(editor)).body;
  return addProductionSamples(server, productions[0], {
    editor,
    samplesByName: {
      userId: friends[0].id,
      posterUrl: avatarUrl,
      imageId: avatarUrl.split('/').at(-1),
      market: 'WE',
    },
  });
}

/** Points the samples at a new production, which no earlier input has changed. */
export async function renewProduction(server, records) {
  return addProductionSamples(server, await createProduction(server), records);
}
