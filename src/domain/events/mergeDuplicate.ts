import type { WorldEvent } from '../../types/event.types';

/** Returns `revision` with the id, story and publication time of `original`. */
export const reviseEvent = (
  { id, storyId, sourceIds, publishedAt, fetchedAt, severity }: WorldEvent,
  revision: WorldEvent,
): WorldEvent => ({
  ...revision,
  id,
  storyId,
  sourceIds,
  publishedAt,
  fetchedAt: revision.severity > severity ? revision.fetchedAt : fetchedAt,
});

/** True if a publisher has changed an article's headline, as when a toll rises. */
const isRetitled = (original: WorldEvent, duplicate: WorldEvent): boolean =>
  duplicate.sourceIds[0] === original.sourceIds[0] &&
  duplicate.url === original.url &&
  duplicate.title !== original.title;

/** Keeps the first id and time and the highest severity. Returns `original` itself if nothing changes. */
export const mergeDuplicate = (
  original: WorldEvent,
  duplicate: WorldEvent,
): WorldEvent => {
  if (duplicate.severity > original.severity) {
    const isSyndicatedCopy =
      duplicate.sourceIds[0] !== original.sourceIds[0] &&
      duplicate.category === original.category;
    // A revised headline is taken too, since only it explains the new severity.
    return isSyndicatedCopy
      ? { ...original, severity: duplicate.severity }
      : reviseEvent(original, duplicate);
  }
  return duplicate.severity === original.severity &&
    isRetitled(original, duplicate)
    ? reviseEvent(original, duplicate)
    : original;
};
