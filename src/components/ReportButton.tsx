export function ReportButton(_props: {reviewId: string}) {
  return null;
}
