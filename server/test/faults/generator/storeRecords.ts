import {randomUUID} from 'node:crypto';
import {addPasskey} from '../../support/authenticator';
import {setAvatar} from '../../support/images';
import {reportReview} from '../../support/moderation';
import {listStoredIds} from '../../support/routeRequests';
import {saveEntry} from '../../support/social';

function createProduction(server) {
  return server.createProduction({
    title: 'Hamlet',
    slots: [{weekday: 4, time: '19:30'}],
  });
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
  await addPasskey(editor);
  const {avatarUrl} = (await setAvatar(editor)).body;
  return {
    editor,
    samplesByName: {
      userId: friends[0].id,
      posterUrl: avatarUrl,
      imageId: avatarUrl.split('/').at(-1),
      market: 'WE',
    },
  };
}

/** Points the samples at a new production, which no earlier input has changed. */
export async function renewProduction(server, {editor, samplesByName}) {
  const {id: productionId, venueId, workId} = await createProduction(server);
  return {
    editor,
    storedIds: [
      productionId,
      venueId,
      workId,
      editor.id,
      ...(await listStoredIds(server)),
    ],
    samplesByName: {...samplesByName, productionId, venueId, workId},
  };
}
