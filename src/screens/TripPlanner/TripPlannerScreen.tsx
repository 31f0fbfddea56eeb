export function TripPlannerScreen() {
  return null;
}
