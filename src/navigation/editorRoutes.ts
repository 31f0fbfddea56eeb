export type EditorParams = {
  Editor: undefined;
  EditorReports: undefined;
  EditorSpreadsheets: undefined;
};

export const EDITOR_PATHS: Record<keyof EditorParams, string> = {
  Editor: 'Editor',
  EditorReports: 'EditorReports',
  EditorSpreadsheets: 'EditorSpreadsheets',
};
