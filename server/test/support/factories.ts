import {getProductionStatus} from '@bambalina/core/catalogue/status';
import {foldText} from '@bambalina/core/text/foldText';
import {eq} from 'drizzle-orm';
import {users} from '../../src/accounts/tables';
import {getMarketDates} from '../../src/catalogue/marketDates';
import {syncPerformances} from '../../src/catalogue/syncPerformances';
import * as tables from '../../src/catalogue/tables';
import {createHttpClient} from './httpClient';

export function createFactories({db, clock}, url, inbox) {
  let sequenceNumber = 0;

  async function insertRow(table, values) {
    const [row] = await db.insert(table).values(values).returning();
    return row;
  }

  function createVenue({name = `Theatre ${++sequenceNumber}`, ...values} = {}) {
    return insertRow(tables.venues, {
      market: 'WE',
      area: 'Soho',
      name,
      foldedName: foldText(name),
      ...values,
    });
  }

  function createWork({title, genres = ['drama']}) {
    return insertRow(tables.works, {
      title,
      foldedTitle: foldText(title),
      genres,
    });
  }

  /** `startsAt` lists single performances, and `slots` is a weekly repeat. */
  async function createProduction({
    title = `Production ${++sequenceNumber}`,
    market = 'WE',
    openingDate = '2020-01-01',
    closingDate = null,
    startsAt = [],
    credits = [],
    slots,
    genres,
    venue: existingVenue,
    work: existingWork,
    ...values
  } = {}) {
    const venue = existingVenue ?? (await createVenue({market}));
    const work = existingWork ?? (await createWork({title, genres}));
    const today = getMarketDates(clock.now())[venue.market];
    const production = await insertRow(tables.productions, {
      venueId: venue.id,
      workId: work.id,
      title,
      foldedTitle: foldText(title),
      versionLabel: 'Original production',
      openingDate,
      closingDate,
      status: getProductionStatus({openingDate, closingDate}, today),
      ...values,
    });
    const productionId = production.id;
    for (const instant of startsAt) {
      await insertRow(tables.performances, {
        productionId,
        startsAt: new Date(instant),
      });
    }
    for (const [position, credit] of credits.entries()) {
      await insertRow(tables.credits, {
        productionId,
        position,
        foldedName: foldText(credit.name),
        ...credit,
      });
    }
    if (slots) {
      await insertRow(tables.schedules, {
        productionId,
        slots,
        startsOn: openingDate,
      });
      await syncPerformances(db, [productionId], clock.now());
    }
    return {...production, venue, work};
  }

  /** Signs in with a real code, and returns an HTTP client for the session. */
  async function signIn(email) {
    const guest = createHttpClient(url);
    await guest.post('/auth/code', {email});
    const {body} = await guest.post('/auth/verify', {
      email,
      code: inbox.getLatestCode(email),
    });
    return {
      ...createHttpClient(url, body.token),
      ...body.user,
      token: body.token,
    };
  }

  /** Returns an HTTP client that also has the user's fields and `token`. */
  async function createUser({
    handle = `user_${++sequenceNumber}`,
    displayName = handle,
    role = 'user',
  } = {}) {
    const client = await signIn(`${handle}@example.com`);
    const {body: user} = await client.post('/me', {handle, displayName});
    await db.update(users).set({role}).where(eq(users.id, user.id));
    return {...client, ...user, role};
  }

  function createUsers(userCount) {
    return Promise.all(Array.from({length: userCount}, () => createUser()));
  }

  return {
    createVenue,
    createWork,
    createProduction,
    signIn,
    createUser,
    createUsers,
  };
}
