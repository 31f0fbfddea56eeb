export function VenueScreen() {
  return null;
}
