import type {Decision} from '@bambalina/core/moderation/report';
import {and, eq, or} from 'drizzle-orm';
import {lockUsers} from '../accounts/lockUsers';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {commonErrors} from '../http/errors';
import {isReportOpen, matchesCase, updateCase} from './cases';
import {reports} from './tables';

/**
 * Applies `decision` to the case of `reportId`: to its open reports, and to
 * those already decided on the same text, which is how a decision is reversed.
 */
export async function decideCase(
  {db, clock}: ServerContext,
  editorId: string,
  {reportId, decision}: {reportId: string; decision: Decision},
): Promise<void> {
  await runTransaction(db, async tx => {
    const [report] = await tx
      .select()
      .from(reports)
      .where(eq(reports.id, reportId));
    if (!report) {
      throw commonErrors.notFound();
    }
    await lockUsers(tx, editorId, [report.authorId]);
    await tx
      .update(reports)
      .set({status: decision})
      .where(
        and(
          matchesCase(reports, report),
          or(isReportOpen, eq(reports.reportedText, report.reportedText)),
        ),
      );
    await updateCase(tx, report, {
      hidden: decision === 'upheld',
      decidedAt: new Date(clock.now()),
    });
  });
}
