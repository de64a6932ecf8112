import type { WorldEvent } from '../../types/event.types';

/** Returns a predicate for the events that the reader could not have read at `lastReadAt`. */
export const createNewEventPredicate = (
  lastReadAt: number,
  collectionStartedAt: number | null,
): ((event: WorldEvent) => boolean) => {
  // A report can arrive hours after its publication. After the cache has been
  // cleared, however, reports that the reader has already opened arrive again.
  const wasCacheCleared = (collectionStartedAt ?? 0) > lastReadAt;
  return wasCacheCleared
    ? event => event.publishedAt > lastReadAt
    : event => event.fetchedAt > lastReadAt;
};
