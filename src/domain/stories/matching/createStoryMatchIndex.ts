import type { WorldEvent } from '../../../types/event.types';
import { appendToGroup } from '../../../utils/collections';
import { canJoinStory } from '../storyLimits';
import { createEventIndex } from './createEventIndex';

/** Holds the stories of the events added so far, which must be added oldest first. */
export const createStoryMatchIndex = () => {
  const eventIndex = createEventIndex();
  const eventsByStoryId = new Map<string, WorldEvent[]>();

  /** False for a story whose first report was not added, since that report is too old. */
  const acceptsEvent = (storyId: string, event: WorldEvent): boolean => {
    const reports = eventsByStoryId.get(storyId);
    return reports?.[0].id === storyId && canJoinStory(event, reports);
  };

  return {
    addEvent: (event: WorldEvent): void => {
      appendToGroup(eventsByStoryId, event.storyId, event);
      eventIndex.addEvent(event);
    },

    listEvents: (storyId: string): WorldEvent[] =>
      eventsByStoryId.get(storyId) ?? [],

    hasValidStoryId: (event: WorldEvent): boolean =>
      event.storyId === event.id || acceptsEvent(event.storyId, event),

    findStoryId: (event: WorldEvent): string =>
      eventIndex.findMatch(event, ({ storyId }) => acceptsEvent(storyId, event))
        ?.storyId ?? event.id,
  };
};
