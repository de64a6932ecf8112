import { EVENT_RETENTION_MS, MAX_EVENT_COUNT } from '../../config/events';
import type {
  EventCache,
  WorldEvent,
  PrunedEvent,
} from '../../types/event.types';
import type { Deployment } from '../../types/deployment.types';
import { filterStable } from '../../utils/collections';
import { DAY_MS } from '../../utils/time';
import { isScoredEvent, type ScoredEvent } from './eventPredicates';

/** The trend evaluates the 7-day score as of one day earlier. */
const PRUNED_EVENT_RETENTION_MS = EVENT_RETENTION_MS + DAY_MS;

const DEPLOYMENT_RETENTION_MS: Record<Deployment['origin'], number> = {
  headline: EVENT_RETENTION_MS,
  // The tracker is weekly, and some weeks have none.
  fleetTracker: 15 * DAY_MS,
};

export const EMPTY_EVENT_CACHE: EventCache = {
  items: [],
  prunedItems: [],
  deployments: [],
};

/** Merges `newEvents`, in any order, into `events`, which is newest first. */
export const insertEvents = (
  events: WorldEvent[],
  newEvents: readonly WorldEvent[],
): WorldEvent[] => {
  if (newEvents.length === 0) {
    return events;
  }
  const merged: WorldEvent[] = [];
  let index = 0;
  for (const event of [...newEvents].sort(
    (a, b) => b.publishedAt - a.publishedAt,
  )) {
    while (
      index < events.length &&
      events[index].publishedAt >= event.publishedAt
    ) {
      merged.push(events[index++]);
    }
    merged.push(event);
  }
  return merged.concat(events.slice(index));
};

/** False for a time that pruning has passed. Admitting it again would count its event twice. */
export const isRetainable = (
  { items }: EventCache,
  publishedAt: number,
  now: number,
): boolean =>
  publishedAt >= now - EVENT_RETENTION_MS &&
  (items.length < MAX_EVENT_COUNT ||
    publishedAt > items[MAX_EVENT_COUNT - 1].publishedAt);

const toPrunedEvent = ({
  publishedAt,
  category,
  severity,
  regionId,
}: ScoredEvent): PrunedEvent => ({
  publishedAt,
  category,
  severity,
  regionId,
});

/** Applies the age and count limits. A list that loses nothing keeps its identity. */
export const pruneEventCache = (cache: EventCache, now: number): EventCache => {
  let count = Math.min(cache.items.length, MAX_EVENT_COUNT);
  while (
    count > 0 &&
    now - cache.items[count - 1].publishedAt > EVENT_RETENTION_MS
  ) {
    count--;
  }
  const isUnchanged = count === cache.items.length;
  const prunedItems = isUnchanged
    ? cache.prunedItems
    : [
        ...cache.items.slice(count).filter(isScoredEvent).map(toPrunedEvent),
        ...cache.prunedItems,
      ];

  return {
    items: isUnchanged ? cache.items : cache.items.slice(0, count),
    prunedItems: filterStable(
      prunedItems,
      event => now - event.publishedAt <= PRUNED_EVENT_RETENTION_MS,
    ),
    deployments: filterStable(
      cache.deployments,
      ({ origin, reportedAt }) =>
        now - reportedAt <= DEPLOYMENT_RETENTION_MS[origin],
    ),
  };
};
