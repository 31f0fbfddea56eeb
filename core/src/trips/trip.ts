import {z} from 'zod';
import {cardSchema, type Card} from '../catalogue/production';
import {toInterval, type Interval} from './interval';
import type {TripRange} from './tripRange';

export const tripShowSchema = z.object({
  production: cardSchema,
  ticketUrl: z.string().nullable(),
  performances: z.array(
    z.object({
      id: z.string(),
      startsAt: z.string().describe('With the offset of the venue'),
      isCancelled: z.boolean(),
    }),
  ),
});

export type TripShow = z.output<typeof tripShowSchema>;

/** The planner sets `planned`. The user sets `pinned` and `dropped`. */
export type Choice = 'planned' | 'pinned' | 'dropped';

export interface Trip extends TripRange {
  /** The server's last response, kept so that the trip works offline. */
  shows: TripShow[];
  /** By `getPerformanceKey`. */
  choices: Record<string, Choice | undefined>;
  /** False until the first `planTrip`. */
  isPlanned: boolean;
}

export interface TripContext {
  /** The watchlist's productions in the market of the trip. */
  savedProductions: Card[];
  now: number;
}

export interface TripPerformance extends Interval {
  id: string;
  key: string;
  startsAt: string;
  production: Card;
  ticketUrl: string | null;
  choice: Choice | undefined;
  isSaved: boolean;
  isCancelled: boolean;
  hasStarted: boolean;
}

/** Unlike an id, the key survives an editor replacing a weekly repeat. */
export function getPerformanceKey(production: Card, startsAt: string): string {
  return `${production.id} ${startsAt}`;
}

export function isInPlan(choice: Choice | undefined): boolean {
  return choice === 'planned' || choice === 'pinned';
}

/** Lists by start the plan's performances and the saved shows' coming ones. */
export function listPerformances(
  {shows, choices}: Trip,
  {savedProductions, now}: TripContext,
): TripPerformance[] {
  const savedIds = new Set(savedProductions.map(({id}) => id));
  return shows
    .flatMap(({production, ticketUrl, performances}) =>
      performances.map(performance => {
        const key = getPerformanceKey(production, performance.startsAt);
        const interval = toInterval(production, performance.startsAt);
        return {
          key,
          production,
          ticketUrl,
          choice: choices[key],
          isSaved: savedIds.has(production.id),
          hasStarted: interval.start < now,
          ...performance,
          ...interval,
        };
      }),
    )
    .filter(
      ({choice, isSaved, isCancelled, hasStarted}) =>
        isInPlan(choice) || (isSaved && !isCancelled && !hasStarted),
    )
    .sort((left, right) => left.start - right.start);
}

/** The performances to attend: planned or pinned, and not cancelled since. */
export function getPlan(performances: TripPerformance[]): TripPerformance[] {
  return performances.filter(
    ({choice, isCancelled}) => isInPlan(choice) && !isCancelled,
  );
}
