export const PRODUCTION_STATUSES = ['upcoming', 'running', 'closed'] as const;

export type ProductionStatus = (typeof PRODUCTION_STATUSES)[number];

export interface RunDates {
  openingDate: string;
  closingDate: string | null;
}

/** `today` is the date at the venue. */
export function getProductionStatus(
  {openingDate, closingDate}: RunDates,
  today: string,
): ProductionStatus {
  if (closingDate !== null && closingDate < today) {
    return 'closed';
  }
  return openingDate > today ? 'upcoming' : 'running';
}
