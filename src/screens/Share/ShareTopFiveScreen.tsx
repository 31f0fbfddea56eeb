export function ShareTopFiveScreen() {
  return null;
}
