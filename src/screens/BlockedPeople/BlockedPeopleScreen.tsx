export function BlockedPeopleScreen() {
  return null;
}
