import type {Entry} from '@bambalina/core/diary/entry';
import {HOUR_MS} from '@bambalina/core/time/durations';
import type {ServerContext} from '../../server/src/context';
import {reportReview} from '../../server/src/moderation/reportReview';
import {followUser} from '../../server/src/social/follows';
import {likeReview} from '../../server/src/social/likes';
import type {SampleUser} from './createSampleUsers';
import {pickNumber} from './pickNumber';

const FOLLOW_PERCENT = 55;
const LIKE_PERCENT = 25;
const MAX_FOLLOW_AGE_HOURS = 30 * 24;

/** Returns a context that acts at `instant` and sends no push. */
function backdateContext(
  context: ServerContext,
  instant: number,
): ServerContext {
  return {...context, push: undefined, clock: {now: () => instant}};
}

export async function loadSocialActivity(
  context: ServerContext,
  users: SampleUser[],
  reviews: Entry[],
): Promise<void> {
  for (const user of users) {
    for (const followee of users) {
      const seeds = [user.handle, followee.handle];
      if (
        followee !== user &&
        pickNumber(100, 'follow', ...seeds) < FOLLOW_PERCENT
      ) {
        const ageMs = pickNumber(MAX_FOLLOW_AGE_HOURS, ...seeds) * HOUR_MS;
        await followUser(
          backdateContext(context, context.clock.now() - ageMs),
          user.id,
          followee.id,
        );
      }
    }
    for (const {id, author, reviewText, activityAt} of reviews) {
      if (
        author.id !== user.id &&
        pickNumber(100, user.handle, reviewText ?? '') < LIKE_PERCENT
      ) {
        await likeReview(
          backdateContext(context, Date.parse(activityAt)),
          user,
          id,
        );
      }
    }
  }

  // One open report, so that the editor's queue has something to decide.
  const [reporter] = users;
  const reportedReview = reviews.at(-1);
  if (reporter && reportedReview) {
    await reportReview(context, reporter.id, {
      reviewId: reportedReview.id,
      reason: 'Sample report: not about the show',
    });
  }
}
