export function ShareProductionScreen() {
  return null;
}
