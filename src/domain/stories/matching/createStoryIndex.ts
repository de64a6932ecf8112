import type { WorldEvent } from '../../../types/event.types';
import { appendToGroup } from '../../../utils/collections';
import {
  createStoryLimits,
  extendStoryLimits,
  isWithinStoryLimits,
  type StoryLimits,
} from '../storyLimits';
import { createEventIndex } from './createEventIndex';

/** Holds the stories of the events added so far, oldest first. */
export const createStoryIndex = () => {
  const eventIndex = createEventIndex();
  const eventsByStoryId = new Map<string, WorldEvent[]>();
  const limitsByStoryId = new Map<string, StoryLimits>();

  /** False for a story whose first report was not added, since that report is too old. */
  const canJoinStory = (event: WorldEvent, storyId: string): boolean => {
    const limits = limitsByStoryId.get(storyId);
    return limits !== undefined && isWithinStoryLimits(event, limits);
  };

  return {
    addEvent: (event: WorldEvent): void => {
      const limits = limitsByStoryId.get(event.storyId);
      if (limits) {
        limitsByStoryId.set(event.storyId, extendStoryLimits(limits, event));
      } else if (event.storyId === event.id) {
        limitsByStoryId.set(event.storyId, createStoryLimits(event));
      }
      appendToGroup(eventsByStoryId, event.storyId, event);
      eventIndex.addEvent(event);
    },

    listEvents: (storyId: string): WorldEvent[] =>
      eventsByStoryId.get(storyId) ?? [],

    hasValidStoryId: (event: WorldEvent): boolean =>
      event.storyId === event.id || canJoinStory(event, event.storyId),

    findStoryId: (event: WorldEvent): string =>
      eventIndex
        .findMatches(event)
        .find(({ storyId }) => canJoinStory(event, storyId))?.storyId ??
      event.id,
  };
};
