import type {DiaryChange} from './change';

/**
 * A write without its values. Whether an entry exists, its default date and
 * whether it cleared the watchlist depend only on the order of these events.
 */
export interface TimelineEvent {
  kind: Exclude<DiaryChange['kind'], 'removeVisit'>;
  changedAt: number;
  localDate: string;
}

interface TimelineSummary {
  /** The save that created the current entry, if there is an entry. */
  creation: TimelineEvent | undefined;
  /** The last save that created an entry, even one removed since. */
  lastCreation: TimelineEvent | undefined;
  lastRemoval: TimelineEvent | undefined;
  lastWatchlistChange: TimelineEvent | undefined;
  watchlistAddedAt: number | null;
}

const MAX_EVENT_COUNT = 32;

export function summarizeTimeline(timeline: TimelineEvent[]): TimelineSummary {
  const summary: TimelineSummary = {
    creation: undefined,
    lastCreation: undefined,
    lastRemoval: undefined,
    lastWatchlistChange: undefined,
    watchlistAddedAt: null,
  };
  for (const event of timeline) {
    switch (event.kind) {
      case 'saveEntry':
      case 'saveVisit':
        if (!summary.creation) {
          summary.creation = event;
          summary.lastCreation = event;
          summary.watchlistAddedAt = null;
        }
        break;
      case 'removeEntry':
        summary.creation = undefined;
        summary.lastRemoval = event;
        break;
      case 'addToWatchlist':
        summary.lastWatchlistChange = event;
        summary.watchlistAddedAt = event.changedAt;
        break;
      case 'removeFromWatchlist':
        summary.lastWatchlistChange = event;
        summary.watchlistAddedAt = null;
        break;
    }
  }
  return summary;
}

/** Keeps the timeline ordered by `changedAt`; arrival order breaks a tie. */
export function insertEvent(
  timeline: TimelineEvent[],
  event: TimelineEvent,
): TimelineEvent[] {
  const earlier = timeline.filter(
    ({changedAt}) => changedAt <= event.changedAt,
  );
  const previous = earlier[earlier.length - 1];
  const isRetry =
    previous?.kind === event.kind && previous.changedAt === event.changedAt;
  return isRetry
    ? timeline
    : trimTimeline([...earlier, event, ...timeline.slice(earlier.length)]);
}

/** Past the limit, drops the oldest event that the summary does not need. */
function trimTimeline(timeline: TimelineEvent[]): TimelineEvent[] {
  if (timeline.length <= MAX_EVENT_COUNT) {
    return timeline;
  }
  const {lastCreation, lastRemoval, lastWatchlistChange} =
    summarizeTimeline(timeline);
  const requiredEvents = [lastCreation, lastRemoval, lastWatchlistChange];
  const droppedEvent = timeline.find(event => !requiredEvents.includes(event));
  return timeline.filter(event => event !== droppedEvent);
}
