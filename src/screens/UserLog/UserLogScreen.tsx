export function UserLogScreen() {
  return null;
}
