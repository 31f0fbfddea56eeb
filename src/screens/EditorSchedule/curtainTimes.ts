import type {Market} from '@bambalina/core/catalogue/markets';

// The times that a new performance starts from, so that most need no picking.

export const EVENING_TIMES: Record<Market, string> = {
  BUE: '20:30',
  BWY: '19:00',
  WE: '19:30',
};

export const MATINEE_TIME = '14:30';
