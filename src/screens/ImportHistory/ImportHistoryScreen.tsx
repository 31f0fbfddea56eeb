export function ImportHistoryScreen() {
  return null;
}
