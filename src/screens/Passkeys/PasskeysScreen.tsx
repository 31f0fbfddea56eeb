export function PasskeysScreen() {
  return null;
}
