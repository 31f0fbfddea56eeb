export function AddToCalendarButton(_props: {
  productionId: string;
  startTime: string;
}) {
  return null;
}
