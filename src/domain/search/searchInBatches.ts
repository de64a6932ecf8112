import type { WorldEvent } from '../../types/event.types';
import { createQueryMatcher } from './searchEvents';

const BATCH_SIZE = 1000;

interface BatchOptions {
  signal: AbortSignal;
  yieldToEventLoop(): Promise<void>;
}

/**
 * Like `searchEvents`, but yields around each batch, so that the next keystroke
 * never waits for a whole search. Resolves to null once `signal` is aborted.
 */
export const searchInBatches = async (
  events: WorldEvent[],
  query: string,
  { signal, yieldToEventLoop }: BatchOptions,
): Promise<WorldEvent[] | null> => {
  await yieldToEventLoop();
  if (query.trim() === '') {
    return signal.aborted ? null : events;
  }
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
    await yieldToEventLoop();
  }
  return signal.aborted ? null : matches;
};
