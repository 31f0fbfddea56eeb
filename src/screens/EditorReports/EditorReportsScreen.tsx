export function EditorReportsScreen() {
  return null;
}
