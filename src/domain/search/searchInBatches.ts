import type { WorldEvent } from '../../types/event.types';
import { createQueryMatcher } from './searchEvents';

// React Native provides this monotonic clock, but its types do not declare it.
declare const performance: { now(): number };

const BATCH_SIZE = 200;
/** On Android a yield lasts until the next frame, so the search does not yield after every batch. */
const MAX_TASK_DURATION_MS = 8;

interface BatchOptions {
  signal: AbortSignal;
  yieldToEventLoop(): Promise<void>;
}

/**
 * Like `searchEvents`, but yields between batches, so that the next keystroke
 * never waits for a whole search. The result is incomplete if `signal` is aborted.
 */
export const searchInBatches = async (
  events: WorldEvent[],
  query: string,
  { signal, yieldToEventLoop }: BatchOptions,
): Promise<WorldEvent[]> => {
  if (query.trim() === '') {
    return events;
  }
  let taskStartedAt = performance.now();
  const matchesQuery = createQueryMatcher(query);
  const matches: WorldEvent[] = [];
  for (
    let index = 0;
    index < events.length && !signal.aborted;
    index += BATCH_SIZE
  ) {
    matches.push(
      ...events.slice(index, index + BATCH_SIZE).filter(matchesQuery),
    );
    if (performance.now() - taskStartedAt >= MAX_TASK_DURATION_MS) {
      await yieldToEventLoop();
      taskStartedAt = performance.now();
    }
  }
  return matches;
};
