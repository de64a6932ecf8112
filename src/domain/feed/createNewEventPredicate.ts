import type { WorldEvent } from '../../types/event.types';

/**
 * Returns a predicate for the events that the reader could not have read at `lastReadAt`.
 * A report can arrive hours after its publication, so its fetch time decides. A cache
 * that started after `firstReadAt` has been cleared, however, and fetches old reports again.
 */
export const createNewEventPredicate = (
  lastReadAt: number,
  cacheStartedAt: number | null,
  firstReadAt = lastReadAt,
): ((event: WorldEvent) => boolean) => {
  const clearedAt =
    cacheStartedAt !== null && cacheStartedAt > firstReadAt
      ? cacheStartedAt
      : -Infinity;
  return ({ publishedAt, fetchedAt }) =>
    (publishedAt <= clearedAt ? publishedAt : fetchedAt) > lastReadAt;
};
