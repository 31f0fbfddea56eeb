export function EditVisitScreen() {
  return null;
}
