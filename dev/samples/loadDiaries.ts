import type {Card} from '@bambalina/core/catalogue/production';
import type {Entry} from '@bambalina/core/diary/entry';
import {TOP_FIVE_SIZE} from '@bambalina/core/diary/topFive';
import {HOUR_MS} from '@bambalina/core/time/durations';
import {eq} from 'drizzle-orm';
import {cardJson, toCard} from '../../server/src/catalogue/card';
import {getMarketDates} from '../../server/src/catalogue/marketDates';
import {productions, venues, works} from '../../server/src/catalogue/tables';
import type {ServerContext} from '../../server/src/context';
import {replaceTopFive} from '../../server/src/diary/topFive';
import {writeDiary} from '../../server/src/diary/writeDiary';
import {SAMPLE_PEOPLE} from './accounts';
import type {SampleUser} from './createSampleUsers';
import {pickNumber} from './pickNumber';
import {SAMPLE_REVIEWS, type SampleReview} from './reviews';

const SEEN_PERCENT = {homeMarket: 70, otherMarket: 35};
const WATCHLIST_PERCENT = 50;
/** Reviews are recent, so that the feed opens on some. */
const MAX_AGE_HOURS = {review: 4 * 24, rating: 90 * 24};

function pickFor(
  user: SampleUser,
  card: Card,
  subject: string,
  limit: number,
): number {
  return pickNumber(limit, subject, user.handle, card.title, card.venue.name);
}

/** A production's reviews go to successive people whose home is its market. */
function findReview(user: SampleUser, card: Card): SampleReview | undefined {
  const {market} = card.venue;
  if (market !== user.homeMarket || card.status !== 'running') {
    return undefined;
  }
  const authors = SAMPLE_PEOPLE.filter(({homeMarket}) => homeMarket === market);
  const authorIndex = authors.findIndex(({handle}) => handle === user.handle);
  const reviewIndex =
    (authorIndex + pickNumber(authors.length, card.title)) % authors.length;
  return SAMPLE_REVIEWS[market][card.title]?.[reviewIndex];
}

function hasSeen(user: SampleUser, card: Card): boolean {
  const percent =
    card.venue.market === user.homeMarket
      ? SEEN_PERCENT.homeMarket
      : SEEN_PERCENT.otherMarket;
  return (
    card.status !== 'upcoming' && pickFor(user, card, 'seen', 100) < percent
  );
}

function pickScore(user: SampleUser, card: Card): number {
  const lowestScore = 5 + pickNumber(4, card.title);
  return lowestScore + pickFor(user, card, 'score', 3);
}

/** Returns an instant within the production's run. */
function pickChangedAt(user: SampleUser, card: Card, now: number): string {
  const runEnd = card.closingDate
    ? Math.min(now, Date.parse(card.closingDate))
    : now;
  const runHours = Math.floor(
    (runEnd - Date.parse(card.openingDate)) / HOUR_MS,
  );
  const maxAgeHours = findReview(user, card)
    ? MAX_AGE_HOURS.review
    : MAX_AGE_HOURS.rating;
  const ageHours = pickFor(user, card, 'age', Math.min(runHours, maxAgeHours));
  return new Date(runEnd - ageHours * HOUR_MS).toISOString();
}

async function loadDiary(
  context: ServerContext,
  user: SampleUser,
  cards: Card[],
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const card of cards) {
    const review = findReview(user, card);
    if (review || hasSeen(user, card)) {
      const {entry} = await writeDiary(context, user, {
        productionId: card.id,
        change: {
          kind: 'saveEntry',
          fields: review ?? {score: pickScore(user, card)},
        },
        time: {changedAt: pickChangedAt(user, card, context.clock.now())},
      });
      if (entry) {
        entries.push(entry);
      }
    } else if (
      card.status !== 'closed' &&
      pickFor(user, card, 'watchlist', 100) < WATCHLIST_PERCENT
    ) {
      await writeDiary(context, user, {
        productionId: card.id,
        change: {kind: 'addToWatchlist'},
        time: {},
      });
    }
  }
  const topFiveIds = entries
    .toSorted((left, right) => (right.score ?? 0) - (left.score ?? 0))
    .slice(0, TOP_FIVE_SIZE)
    .map(({production}) => production.id);
  await replaceTopFive(context, user.id, topFiveIds);
  return entries;
}

/** Gives each user entries, a watchlist and a Top 5. Returns the reviews. */
export async function loadDiaries(
  context: ServerContext,
  users: SampleUser[],
): Promise<Entry[]> {
  const rows = await context.db
    .select({card: cardJson})
    .from(productions)
    .innerJoin(works, eq(works.id, productions.workId))
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .orderBy(productions.title);
  const marketDates = getMarketDates(context.clock.now());
  const cards = rows.map(({card}) => toCard(card, marketDates));
  const diaries = await Promise.all(
    users.map(user => loadDiary(context, user, cards)),
  );
  return diaries.flat().filter(({reviewText}) => reviewText !== null);
}
