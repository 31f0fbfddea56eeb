export function FindPeopleScreen() {
  return null;
}
