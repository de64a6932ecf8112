import { min } from 'd3-array';
import type { WorldEvent } from '../../types/event.types';
import { insertEvents } from './eventCache';
import { sliceByTime } from './sliceByTime';

const affectsStories = (stored: WorldEvent, saved: WorldEvent): boolean =>
  saved.title !== stored.title ||
  saved.summary !== stored.summary ||
  saved.severity !== stored.severity ||
  saved.deathCount !== stored.deathCount;

/**
 * Adds each of `savedEvents` to `events` or replaces the event with its id, and
 * removes the events of `removedIds`. Keeps `events` itself if there is no change.
 */
export const applyEventChanges = (
  events: WorldEvent[],
  savedEvents: readonly WorldEvent[],
  removedIds: ReadonlySet<string> = new Set(),
): { items: WorldEvent[]; changedEventIds: string[] } => {
  if (savedEvents.length === 0 && removedIds.size === 0) {
    return { items: events, changedEventIds: [] };
  }
  // A revision keeps its time, so it replaces none of the older events.
  const affectedEvents =
    removedIds.size > 0
      ? events
      : sliceByTime(events, min(savedEvents, event => event.publishedAt) ?? 0);
  const newEventsById = new Map(savedEvents.map(event => [event.id, event]));
  const changedStoryIds = new Set<string>();
  const keptEvents: WorldEvent[] = [];
  affectedEvents.forEach(stored => {
    const saved = newEventsById.get(stored.id);
    if (saved) {
      newEventsById.delete(stored.id);
      keptEvents.push(saved);
      if (affectsStories(stored, saved)) {
        changedStoryIds.add(stored.storyId);
      }
    } else if (removedIds.has(stored.id)) {
      changedStoryIds.add(stored.storyId);
    } else {
      keptEvents.push(stored);
    }
  });

  const items = insertEvents(
    keptEvents.concat(events.slice(affectedEvents.length)),
    Array.from(newEventsById.values()),
  );
  // A revised or removed report can have been the link between the others of its story.
  const regroupedEvents =
    changedStoryIds.size > 0
      ? items.filter(({ storyId }) => changedStoryIds.has(storyId))
      : [];
  return {
    items,
    changedEventIds: [
      ...newEventsById.keys(),
      ...regroupedEvents.map(({ id }) => id),
    ],
  };
};
