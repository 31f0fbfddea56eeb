export function EditTopFiveScreen() {
  return null;
}
