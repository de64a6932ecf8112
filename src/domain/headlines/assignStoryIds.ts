import type { WorldEvent } from '../../types/event.types';

/** Returns `newEvents`, each with the `storyId` of the story that it joins. */
export const assignStoryIds = (
  newEvents: readonly WorldEvent[],
  storedEvents: readonly WorldEvent[],
): WorldEvent[] => {
  const storyIdsByTitle = new Map(
    storedEvents.map(event => [event.title, event.storyId]),
  );
  return newEvents.map(event =>
    event.locationPrecision === 'exact'
      ? event
      : {
          ...event,
          storyId: storyIdsByTitle.get(event.title) ?? event.storyId,
        },
  );
};
