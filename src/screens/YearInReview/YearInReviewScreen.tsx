export function YearInReviewScreen() {
  return null;
}
