export function EditorSpreadsheetsScreen() {
  return null;
}
