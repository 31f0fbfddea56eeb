export function ReviewsSection(_props: {
  productionId: string;
  reviewCount: number | undefined;
}) {
  return null;
}
