import type { WorldEvent } from '../../types/event.types';
import { groupStories, type Story } from '../events/groupStories';

/** Returns the stories that were first reported after `since`. `events` is newest first. */
export const findNewStories = (
  events: readonly WorldEvent[],
  since: number,
): Story[] => {
  const firstOldIndex = events.findIndex(event => event.publishedAt <= since);
  const newCount = firstOldIndex === -1 ? events.length : firstOldIndex;
  const storiesById = new Map(
    groupStories(events.slice(0, newCount)).map(story => [
      story.lead.storyId,
      story,
    ]),
  );
  events.slice(newCount).forEach(event => storiesById.delete(event.storyId));
  return Array.from(storiesById.values());
};
