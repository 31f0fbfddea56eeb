import type {Database} from '../../database/connection';
import type {Fault, ReportFault} from '../catalogueFile/faults';
import {isProductionRow, type CatalogueRow} from '../catalogueFile/rowSchema';
import {iterateInSlices} from '../table/iterateInSlices';
import {
  matchProductions,
  reportRepeatedRows,
  type RowAtVenue,
} from './matchProductions';
import type {ImportPlan, PlannedProduction} from './plan';
import {planProduction} from './planProduction';
import {createVenuePlanner} from './venuePlanner';
import {createWorkPlanner} from './workPlanner';

/** Compares `rows` with the stored catalogue. The plan is valid only with no faults. */
export async function planImport(
  db: Database,
  rows: CatalogueRow[],
): Promise<{plan: ImportPlan; faults: Fault[]}> {
  const faults: Fault[] = [];
  const reportFault: ReportFault = ({rowNumber}, column, message) => {
    faults.push({rowNumber, column, message});
  };

  const venuePlanner = await createVenuePlanner(db, reportFault);
  for await (const row of iterateInSlices(rows)) {
    if (!isProductionRow(row)) {
      venuePlanner.planRename(row);
    }
  }
  const productionRows: RowAtVenue[] = [];
  for await (const row of iterateInSlices(rows)) {
    const venue = venuePlanner.planVenue(row);
    if (isProductionRow(row)) {
      productionRows.push({row, venue});
    }
  }

  await reportRepeatedRows(productionRows, reportFault);
  const matches = await matchProductions(db, productionRows, reportFault);
  const workPlanner = await createWorkPlanner(db);
  const productions: PlannedProduction[] = [];
  for await (const {row, venue} of iterateInSlices(productionRows)) {
    const stored = matches.get(row);
    const workId = workPlanner.planWork(row, stored?.workId);
    productions.push(planProduction({row, venue, stored, workId}, reportFault));
  }

  const venues = await venuePlanner.listPlannedVenues();
  const works = await workPlanner.listPlannedWorks();
  return {plan: {venues, works, productions}, faults};
}
