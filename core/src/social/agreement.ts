import {z} from 'zod';

const MAX_SCORE_DIFFERENCE = 9;

export const agreementSchema = z.object({
  sharedCount: z.number().describe('Productions that both users have scored'),
  agreementPercent: z.number().nullable(),
});

export type Agreement = z.output<typeof agreementSchema>;

/** Returns 100 for equal scores throughout, and 0 for 1 against 10 throughout. */
export function computeAgreementPercent(
  differenceSum: number,
  sharedCount: number,
): number | null {
  if (sharedCount === 0) {
    return null;
  }
  const maxDifferenceSum = sharedCount * MAX_SCORE_DIFFERENCE;
  return Math.round(100 * (1 - differenceSum / maxDifferenceSum));
}
