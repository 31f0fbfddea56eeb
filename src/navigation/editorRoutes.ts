import type {AttentionReason} from '@bambalina/core/editor/records';

/** Set when a production form opens another form to create its work or venue. */
interface PickerParams {
  /** The text that was searched for. The saved record goes back to the production form. */
  pickerText?: string;
}

interface ParentIds {
  workId?: string;
  venueId?: string;
}

export type EditorParams = {
  Editor: undefined;
  EditorVenues: undefined;
  EditorVenue: (PickerParams & {venueId?: string}) | undefined;
  EditorWorks: undefined;
  EditorWork: (PickerParams & {workId?: string}) | undefined;
  EditorProductions:
    | (ParentIds & {attention?: AttentionReason; target?: 'performances'})
    | undefined;
  EditorProduction: (ParentIds & {productionId?: string}) | undefined;
  EditorPerformances: {productionId: string};
  EditorAddPerformances: {productionId: string};
  EditorSchedule: {productionId: string; scheduleId: string};
  EditorPerformance: {productionId: string; performanceId: string};
  EditorReports: undefined;
  EditorSpreadsheets: undefined;
};

export const EDITOR_PATHS: Record<keyof EditorParams, string> = {
  Editor: 'Editor',
  EditorVenues: 'EditorVenues',
  EditorVenue: 'EditorVenue/:venueId?',
  EditorWorks: 'EditorWorks',
  EditorWork: 'EditorWork/:workId?',
  EditorProductions: 'EditorProductions',
  EditorProduction: 'EditorProduction/:productionId?',
  EditorPerformances: 'EditorPerformances/:productionId',
  EditorAddPerformances: 'EditorAddPerformances/:productionId',
  EditorSchedule: 'EditorSchedule/:productionId/:scheduleId',
  EditorPerformance: 'EditorPerformance/:productionId/:performanceId',
  EditorReports: 'EditorReports',
  EditorSpreadsheets: 'EditorSpreadsheets',
};
