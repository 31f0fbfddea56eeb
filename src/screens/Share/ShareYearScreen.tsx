export function ShareYearScreen() {
  return null;
}
