import {HIDING_REPORT_COUNT} from '@bambalina/core/moderation/report';
import {and, eq, not} from 'drizzle-orm';
import {lockUsers} from '../accounts/lockUsers';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {runTransaction} from '../database/transaction';
import {logEntries} from '../diary/tables';
import {consumeQuota} from '../quotas/quotas';
import {assertNotSuspended} from '../social/assertNotSuspended';
import {socialErrors} from '../social/errors';
import {isBlockedBetween} from '../social/relationships';
import {isReportOpen, matchesCase, updateCase, type CaseKey} from './cases';
import {moderationErrors} from './errors';
import {moderationCases, reports} from './tables';

export async function reportReview(
  context: ServerContext,
  reporterId: string,
  {reviewId, reason}: {reviewId: string; reason: string},
): Promise<void> {
  await runTransaction(context.db, async tx => {
    const {key} = await getReview(tx, reviewId, reporterId);
    if (key.authorId === reporterId) {
      throw moderationErrors.selfReport();
    }
    await lockUsers(tx, reporterId, [key.authorId]);
    await assertNotSuspended(tx, reporterId);
    // Read again under the author's lock, since an edit may have committed first.
    const {text} = await getReview(tx, reviewId, reporterId);

    const earlierReports = await listOwnReports(tx, key, reporterId);
    if (earlierReports.some(({status}) => status === 'open')) {
      return;
    }
    if (earlierReports.some(({reportedText}) => reportedText === text)) {
      throw moderationErrors.alreadyDecided();
    }
    await consumeQuota(context, tx, {
      name: 'reportsPerUser',
      subject: reporterId,
    });
    await insertReport(tx, key, {
      reporterId,
      reason,
      reportedText: text,
      createdAt: new Date(context.clock.now()),
    });
  });
}

async function getReview(
  tx: Database,
  reviewId: string,
  reporterId: string,
): Promise<{key: CaseKey; text: string}> {
  const [review] = await tx
    .select({
      key: {authorId: logEntries.userId, productionId: logEntries.productionId},
      text: logEntries.reviewText,
    })
    .from(logEntries)
    .where(
      and(
        eq(logEntries.id, reviewId),
        not(isBlockedBetween(reporterId, logEntries.userId)),
      ),
    );
  if (!review?.text) {
    throw socialErrors.reviewNotFound();
  }
  return {key: review.key, text: review.text};
}

function listOwnReports(tx: Database, key: CaseKey, reporterId: string) {
  return tx
    .select({status: reports.status, reportedText: reports.reportedText})
    .from(reports)
    .where(and(matchesCase(reports, key), eq(reports.reporterId, reporterId)));
}

async function insertReport(
  tx: Database,
  key: CaseKey,
  report: Omit<typeof reports.$inferInsert, keyof CaseKey>,
): Promise<void> {
  await tx.insert(moderationCases).values(key).onConflictDoNothing();
  await tx.insert(reports).values({...key, ...report});
  // An account has one open report per case, so this counts different accounts.
  const openReportCount = await tx.$count(
    reports,
    and(matchesCase(reports, key), isReportOpen),
  );
  if (openReportCount >= HIDING_REPORT_COUNT) {
    await updateCase(tx, key, {hidden: true});
  }
}
