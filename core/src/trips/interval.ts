import type {Card} from '../catalogue/production';
import {MINUTE_MS} from '../time/durations';

export const GAP_MIN = 45;
const DEFAULT_RUNTIME_MIN = 180;

/** The time that a performance takes from a plan, in epoch milliseconds. */
export interface Interval {
  productionId: string;
  start: number;
  /** Includes the gap, so the next performance can start at this instant. */
  end: number;
}

export function getRuntimeMs(runtimeMin: number | null): number {
  return (runtimeMin ?? DEFAULT_RUNTIME_MIN) * MINUTE_MS;
}

export function toInterval(production: Card, startsAt: string): Interval {
  const start = Date.parse(startsAt);
  const end = start + getRuntimeMs(production.runtimeMin) + GAP_MIN * MINUTE_MS;
  return {productionId: production.id, start, end};
}

export function hasOverlap(left: Interval, right: Interval): boolean {
  return left.start < right.end && right.start < left.end;
}

/** True when one plan cannot hold both intervals. */
export function hasConflict(left: Interval, right: Interval): boolean {
  return hasOverlap(left, right) || left.productionId === right.productionId;
}

export function groupByProduction<Item extends Interval>(
  intervals: Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const interval of intervals) {
    const group = groups.get(interval.productionId) ?? [];
    group.push(interval);
    groups.set(interval.productionId, group);
  }
  return groups;
}
