/** Rounds half up to one decimal in integers; `toFixed` misrounds 141/20. */
export function computeAverageRating(
  ratingSum: number,
  ratingCount: number,
): number | null {
  if (ratingCount === 0) {
    return null;
  }
  const tenths = Math.floor((ratingSum * 20 + ratingCount) / (ratingCount * 2));
  return tenths / 10;
}
