import type {Card} from '@bambalina/core/catalogue/production';
import {
  GROUPS_BY_STATUS,
  isNewRow,
  needsCorrection,
  type HistoryPreview,
  type PreviewRow,
} from '@bambalina/core/history/preview';
import {toCard} from '../catalogue/card';
import {getMarketDates} from '../catalogue/marketDates';
import type {ServerContext} from '../context';
import {truncateCellText} from '../spreadsheets/table/cellText';
import {iterateInSlices} from '../spreadsheets/table/iterateInSlices';
import type {HistoryFile} from './file/readHistoryFile';
import type {RowMatch} from './matchRow';
import {matchHistory, planHistory} from './planHistory';

const MAX_ROW_COUNT_PER_GROUP = 5000;
const MAX_CANDIDATE_COUNT = 40;
const MAX_EXCERPT_LENGTH = 80;
const EXAMPLE_SEARCH_ROW_COUNT = 100;

function truncateCell(text = ''): string {
  return truncateCellText(text, MAX_EXCERPT_LENGTH);
}

function describeColumns({table}: HistoryFile): HistoryPreview['columns'] {
  const rows = table.rows.slice(0, EXAMPLE_SEARCH_ROW_COUNT);
  return table.columns.map(({index, header}) => ({
    index,
    header: truncateCell(header),
    example: truncateCell(rows.map(({cells}) => cells[index]).find(Boolean)),
  }));
}

function toPreviewRow({
  row,
  status,
  productionId,
  candidates,
}: RowMatch): PreviewRow {
  return {
    rowNumber: row.source.rowNumber,
    status,
    cells: {
      title: truncateCell(row.cells.title),
      venue: truncateCell(row.cells.venue),
      date: truncateCell(row.cells.date),
      score: truncateCell(row.cells.score),
    },
    seenOn: row.seenOn,
    score: row.score,
    productionId,
    candidateIds: candidates.map(({id}) => id),
  };
}

async function groupMatches(matches: RowMatch[], now: number) {
  const marketDates = getMarketDates(now);
  const productions: Record<string, Card> = {};
  const groups: HistoryPreview['groups'] = {
    matched: {rows: [], rowCount: 0},
    undecided: {rows: [], rowCount: 0},
    leftOut: {rows: [], rowCount: 0},
  };
  for await (const match of iterateInSlices(matches)) {
    const group = groups[GROUPS_BY_STATUS[match.status]];
    if (++group.rowCount <= MAX_ROW_COUNT_PER_GROUP) {
      const candidates = match.candidates.slice(0, MAX_CANDIDATE_COUNT);
      group.rows.push(toPreviewRow({...match, candidates}));
      for (const card of candidates) {
        productions[card.id] ??= toCard(card, marketDates);
      }
    }
  }
  return {groups, productions};
}

export async function previewHistory(
  {db, clock}: ServerContext,
  userId: string,
  file: HistoryFile,
): Promise<HistoryPreview> {
  const {mapping, scale, dateFormat, ambiguousDate} = file;
  const {matches} = needsCorrection(file)
    ? {matches: []}
    : await planHistory(db, userId, await matchHistory(db, file));
  return {
    columns: describeColumns(file),
    mapping,
    scale,
    dateOrder: dateFormat.order,
    ambiguousDate,
    newRowCount: matches.filter(isNewRow).length,
    ...(await groupMatches(matches, clock.now())),
  };
}
