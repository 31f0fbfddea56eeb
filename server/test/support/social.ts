import {foldText} from '@bambalina/core/text/foldText';
import {MINUTE_MS} from '@bambalina/core/time/durations';
import {accounts, users} from '../../src/accounts/tables';
import {logEntries} from '../../src/diary/tables';

/** Saves a log entry through the API, and returns it. */
export async function saveEntry(user, production, fields) {
  return (await user.put(`/log/${production.id}`, fields)).body.entry;
}

/** Inserts "Review 1" (the newest) to "Review N", by users who have no session. */
export async function insertReviews(server, production, reviewCount) {
  const {db, clock} = server.context;
  for (let number = 1; number <= reviewCount; number++) {
    const handle = `critic_${number}`;
    const createdAt = new Date(clock.now() - number * MINUTE_MS);
    const [account] = await db
      .insert(accounts)
      .values({email: `${handle}@example.com`, createdAt})
      .returning();
    const [user] = await db
      .insert(users)
      .values({
        accountId: account.id,
        handle,
        displayName: handle,
        foldedName: foldText(handle),
        language: 'en',
        createdAt,
      })
      .returning();
    await db.insert(logEntries).values({
      userId: user.id,
      productionId: production.id,
      reviewText: `Review ${number}`,
      activityAt: createdAt,
      createdAt,
      updatedAt: createdAt,
    });
  }
}

/** Returns the items of every page of a list. */
export async function fetchAllItems(client, path, query = {}) {
  const items = [];
  let cursor = '';
  do {
    const searchParams = new URLSearchParams({...query, cursor});
    const {body} = await client.get(`${path}?${searchParams}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export function getIds(items) {
  return items.map(({id}) => id);
}
