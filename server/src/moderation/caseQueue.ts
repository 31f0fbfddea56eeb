import type {Page, PageQuery} from '@bambalina/core/api/pagination';
import type {
  CaseStatus,
  ModerationCase,
} from '@bambalina/core/moderation/report';
import {idSchema} from '@bambalina/core/validation/scalars';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import {publicUserJson} from '../accounts/publicUser';
import {users} from '../accounts/tables';
import {selectCard, toCard} from '../catalogue/card';
import {getMarketDates} from '../catalogue/marketDates';
import type {ServerContext} from '../context';
import {
  selectEpochMs,
  selectJsonObject,
  type SelectedValue,
} from '../database/json';
import {logEntries} from '../diary/tables';
import {buildPage, decodeCursor} from '../http/cursor';
import {isReportOpen, matchesCase} from './cases';
import {moderationCases, reports} from './tables';

const fromAllReports = sql`from ${reports} where ${matchesCase(reports, moderationCases)}`;
const fromOpenReports = sql`${fromAllReports} and ${isReportOpen}`;

const latestReportId = sql<string>`(
  select ${reports.id} ${fromAllReports}
  order by ${isReportOpen} desc, ${reports.createdAt} desc, ${reports.id} desc limit 1
)`;

/** A queue is sorted by `rank`, `time` and the case's id, all ascending. */
const QUEUES = {
  open: {
    condition: sql`exists (select ${fromOpenReports})`,
    fromReports: fromOpenReports,
    rank: sql`case when ${moderationCases.hidden} then 0 else 1 end`,
    time: selectEpochMs(
      sql`(select min(${reports.createdAt}) ${fromOpenReports})`,
    ),
  },
  decided: {
    condition: sql`not exists (select ${fromOpenReports})`,
    fromReports: fromAllReports,
    rank: sql`0`,
    time: sql`-${selectEpochMs(moderationCases.decidedAt)}`,
  },
} satisfies Record<CaseStatus, Record<string, SQL>>;

const sortKeySchema = z.tuple([z.int32(), z.int(), idSchema]);

const reportJson = selectJsonObject({
  id: reports.id,
  reason: reports.reason,
  reportedText: reports.reportedText,
  status: reports.status,
  createdAt: selectEpochMs(reports.createdAt),
});

export async function listCases(
  {db, clock}: ServerContext,
  {status, cursor, limit}: PageQuery & {status: CaseStatus},
): Promise<Page<ModerationCase>> {
  const {condition, fromReports, rank, time} = QUEUES[status];
  const sortColumns = sql`${rank}, ${time}, ${latestReportId}`;
  const cursorKey = decodeCursor(cursor, sortKeySchema);
  const rows = await db
    .select({
      id: latestReportId,
      hidden: moderationCases.hidden,
      author: publicUserJson,
      authorSuspended: users.suspended,
      production: selectCard(moderationCases.productionId),
      currentText: logEntries.reviewText,
      reports: sql<SelectedValue<typeof reportJson>[]>`to_json(array(
        select ${reportJson} ${fromReports} order by ${reports.createdAt}, ${reports.id}
      ))`,
      sortKey: sql`json_build_array(${sortColumns})`,
    })
    .from(moderationCases)
    .innerJoin(users, eq(users.id, moderationCases.authorId))
    .leftJoin(
      logEntries,
      matchesCase(moderationCases, {
        authorId: logEntries.userId,
        productionId: logEntries.productionId,
      }),
    )
    .where(and(condition, cursorKey && sql`(${sortColumns}) > ${cursorKey}`))
    .orderBy(sql`(${sortColumns})`)
    .limit(limit + 1);

  const marketDates = getMarketDates(clock.now());
  return buildPage(rows, {
    limit,
    getSortKey: row => row.sortKey,
    toItem: ({sortKey, ...row}) => ({
      ...row,
      status,
      production: toCard(row.production, marketDates),
      reports: row.reports.map(report => ({
        ...report,
        createdAt: new Date(report.createdAt).toISOString(),
      })),
    }),
  });
}
