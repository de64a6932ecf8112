import type { WorldEvent } from '../../types/event.types';
import type { Steps } from '../../utils/steps';
import { sliceByTime } from '../events/sliceByTime';
import { createEventIndex } from './matching/createEventIndex';
import {
  createStoryLimits,
  extendStoryLimits,
  isWithinStoryLimits,
  MAX_STORY_SPAN_MS,
  type StoryLimits,
} from './storyLimits';

// A step ends after 100 checks, and the search for a story costs about 8.
const STEP_COST = 100;
const SEARCH_COST = 8;

const compareByTime = (first: WorldEvent, second: WorldEvent): number =>
  first.publishedAt - second.publishedAt || (first.id < second.id ? -1 : 1);

/** Holds the stories of the events added so far, oldest first. */
const createStoryIndex = () => {
  const eventIndex = createEventIndex();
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
      eventIndex.addEvent(event);
    },

    hasValidStoryId: (event: WorldEvent): boolean =>
      event.storyId === event.id || canJoinStory(event, event.storyId),

    findStoryId: (event: WorldEvent): string =>
      eventIndex
        .findMatches(event)
        .find(({ storyId }) => canJoinStory(event, storyId))?.storyId ??
      event.id,
  };
};

/**
 * In the order of publication, each event joins the story of its best earlier
 * match, so the order of arrival does not matter. Only the events of
 * `changedIds`, and the later events that they affect, are matched again.
 * `events` is newest first, and is returned itself if no story changes.
 */
export function* assignStoryIds(
  events: WorldEvent[],
  changedIds: ReadonlySet<string>,
): Steps<WorldEvent[]> {
  const changeTime =
    changedIds.size > 0
      ? events.filter(({ id }) => changedIds.has(id)).pop()?.publishedAt
      : undefined;
  if (changeTime === undefined) {
    return events;
  }
  const stories = createStoryIndex();
  const changedEvents = createEventIndex();
  const replacements = new Map<WorldEvent, WorldEvent>();
  const isAffected = (event: WorldEvent): boolean =>
    changedIds.has(event.id) ||
    !stories.hasValidStoryId(event) ||
    changedEvents
      .findMatches(event)
      .some(({ storyId }) => storyId !== event.storyId);

  const regroupEvent = (event: WorldEvent): WorldEvent => {
    const storyId = stories.findStoryId(event);
    const regrouped = storyId === event.storyId ? event : { ...event, storyId };
    if (regrouped !== event) {
      replacements.set(event, regrouped);
    }
    if (regrouped !== event || changedIds.has(event.id)) {
      changedEvents.addEvent(regrouped);
    }
    return regrouped;
  };

  sliceByTime(events, changeTime - MAX_STORY_SPAN_MS, changeTime - 1)
    .sort(compareByTime)
    .forEach(stories.addEvent);
  let cost = STEP_COST;
  for (const event of sliceByTime(events, changeTime).sort(compareByTime)) {
    if (cost >= STEP_COST) {
      cost = 0;
      yield;
    }
    const needsSearch = isAffected(event);
    stories.addEvent(needsSearch ? regroupEvent(event) : event);
    cost += needsSearch ? SEARCH_COST : 1;
  }
  return replacements.size > 0
    ? events.map(event => replacements.get(event) ?? event)
    : events;
}
