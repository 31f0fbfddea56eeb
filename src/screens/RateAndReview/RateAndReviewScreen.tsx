export function RateAndReviewScreen() {
  return null;
}
