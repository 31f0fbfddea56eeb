import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@bambalina/core/time/durations';

interface Quota {
  maxCount: number;
  windowMs: number;
}

export const DEFAULT_LIMITS = {
  /** The time to receive a whole request. It equals the app's upload timeout. */
  requestTimeoutMs: 2 * MINUTE_MS,
  /** Without it, a stalled push service would occupy every job slot. */
  pushTimeoutMs: 5 * SECOND_MS,
  /** Request rates are counted in each process's memory. */
  userRequestsPerMinute: 600,
  guestRequestsPerMinute: 1200,
  /** Quotas are counted in the database, across processes and restarts. */
  quotas: {
    codesPerAddress: {maxCount: 5, windowMs: HOUR_MS},
    codesPerIp: {maxCount: 30, windowMs: HOUR_MS},
    wrongCodesPerAddress: {maxCount: 20, windowMs: DAY_MS},
    followsPerUser: {maxCount: 100, windowMs: HOUR_MS},
    followsPerTarget: {maxCount: 3, windowMs: DAY_MS},
    likesPerUser: {maxCount: 300, windowMs: HOUR_MS},
    likesPerTarget: {maxCount: 3, windowMs: DAY_MS},
    reportsPerUser: {maxCount: 20, windowMs: DAY_MS},
    historyUploadsPerUser: {maxCount: 200, windowMs: HOUR_MS},
  } satisfies Record<string, Quota>,
};

export type Limits = typeof DEFAULT_LIMITS;
export type QuotaName = keyof Limits['quotas'];
