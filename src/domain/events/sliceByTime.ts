import { bisector } from 'd3-array';
import type { WorldEvent } from '../../types/event.types';

// The time is negated, since a bisector needs ascending values.
const timeBisector = bisector((event: WorldEvent) => -event.publishedAt);

/** Returns the events published from `startTime` to `endTime`, both included. `events` is newest first. */
export const sliceByTime = (
  events: readonly WorldEvent[],
  startTime: number,
  endTime = Infinity,
): WorldEvent[] =>
  events.slice(
    timeBisector.left(events, -endTime),
    timeBisector.right(events, -startTime),
  );
