import type { WorldEvent } from '../../types/event.types';
import type { Steps } from '../../utils/steps';
import { assignStoryIds } from '../stories/assignStoryIds';
import { insertEvents } from './eventCache';

const affectsStories = (stored: WorldEvent, saved: WorldEvent): boolean =>
  saved.title !== stored.title ||
  saved.summary !== stored.summary ||
  saved.severity !== stored.severity ||
  saved.deathCount !== stored.deathCount;

/**
 * Adds each of `savedEvents` to `events` or replaces the event with its id,
 * removes the events of `removedIds`, and updates the stories. Returns `events`
 * itself if there is no change.
 */
export function* applyEventChanges(
  events: WorldEvent[],
  savedEvents: readonly WorldEvent[],
  removedIds: ReadonlySet<string> = new Set(),
): Steps<WorldEvent[]> {
  if (savedEvents.length === 0 && removedIds.size === 0) {
    return events;
  }
  const newEventsById = new Map(savedEvents.map(event => [event.id, event]));
  const changedStoryIds = new Set<string>();
  const keptEvents: WorldEvent[] = [];
  events.forEach(stored => {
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

  // A revised or removed report can have been the link between the others of its story.
  const changedIds = new Set(newEventsById.keys());
  if (changedStoryIds.size > 0) {
    keptEvents
      .filter(({ storyId }) => changedStoryIds.has(storyId))
      .forEach(({ id }) => changedIds.add(id));
  }
  return yield* assignStoryIds(
    insertEvents(keptEvents, Array.from(newEventsById.values())),
    changedIds,
  );
}
