import type {Page, PageQuery} from '@bambalina/core/api/pagination';
import type {
  CaseStatus,
  ModerationCase,
} from '@bambalina/core/moderation/report';
import {idSchema, instantSchema} from '@bambalina/core/validation/scalars';
import {and, asc, desc, eq, gt, lt, not, sql} from 'drizzle-orm';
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

const caseKeyColumns = [moderationCases.authorId, moderationCases.productionId];
const timeSchema = instantSchema.transform(instant => new Date(instant));

const QUEUES = {
  open: {
    condition: sql`exists (select ${fromOpenReports})`,
    fromReports: fromOpenReports,
    sortColumns: [
      not(moderationCases.hidden),
      sql`(select min(${reports.createdAt}) ${fromOpenReports})`,
      ...caseKeyColumns,
    ],
    sortKeySchema: z.tuple([z.boolean(), timeSchema, idSchema, idSchema]),
    direction: asc,
    isAfter: gt,
  },
  decided: {
    condition: sql`not exists (select ${fromOpenReports})`,
    fromReports: fromAllReports,
    sortColumns: [moderationCases.decidedAt, ...caseKeyColumns],
    sortKeySchema: z.tuple([timeSchema, idSchema, idSchema]),
    direction: desc,
    isAfter: lt,
  },
};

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
  const queue = QUEUES[status];
  const sortColumns = sql.join(queue.sortColumns, sql`, `);
  const cursorKey = decodeCursor<unknown[]>(cursor, queue.sortKeySchema);
  const rows = await db
    .select({
      id: latestReportId,
      hidden: moderationCases.hidden,
      author: publicUserJson,
      authorSuspended: users.suspended,
      production: selectCard(moderationCases.productionId),
      currentText: logEntries.reviewText,
      reports: sql<SelectedValue<typeof reportJson>[]>`to_json(array(
        select ${reportJson} ${queue.fromReports} order by ${reports.createdAt}, ${reports.id}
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
    .where(
      and(
        queue.condition,
        cursorKey && queue.isAfter(sql`(${sortColumns})`, sql`${cursorKey}`),
      ),
    )
    .orderBy(...queue.sortColumns.map(queue.direction))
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
