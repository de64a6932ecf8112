import type { WorldEvent } from '../../types/event.types';
import type { Steps } from '../../utils/steps';
import { sliceByTime } from '../events/sliceByTime';
import { createEventIndex } from './matching/createEventIndex';
import { createStoryMatchIndex } from './matching/createStoryMatchIndex';
import { MAX_STORY_SPAN_MS } from './storyLimits';

// A step ends after 160 checks, and the search for a story costs about 8.
const STEP_COST = 160;
const SEARCH_COST = 8;

const compareIds = (first: WorldEvent, second: WorldEvent): number =>
  first.id < second.id ? -1 : 1;

/** Reverses `events`, which is newest first, and orders those of equal time by id. */
const listOldestFirst = (events: readonly WorldEvent[]): WorldEvent[] => {
  const ordered: WorldEvent[] = [];
  let end = events.length;
  while (end > 0) {
    let start = end - 1;
    while (
      start > 0 &&
      events[start - 1].publishedAt === events[start].publishedAt
    ) {
      start--;
    }
    ordered.push(...events.slice(start, end).sort(compareIds));
    end = start;
  }
  return ordered;
};

/** Returns the time of the oldest event of `ids`, without visiting any older event. */
const findOldestTime = (
  events: readonly WorldEvent[],
  ids: ReadonlySet<string>,
): number | null => {
  let time: number | null = null;
  let remainingCount = ids.size;
  for (let index = 0; remainingCount > 0 && index < events.length; index++) {
    if (ids.has(events[index].id)) {
      time = events[index].publishedAt;
      remainingCount--;
    }
  }
  return time;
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
  const changeTime = findOldestTime(events, changedIds);
  if (changeTime === null) {
    return events;
  }
  const stories = createStoryMatchIndex();
  const changedEvents = createEventIndex();
  const reducedStoryIds = new Set<string>();
  const replacements = new Map<WorldEvent, WorldEvent>();
  const isAffected = (event: WorldEvent): boolean =>
    changedIds.has(event.id) ||
    !stories.hasValidStoryId(event) ||
    changedEvents.findMatch(
      event,
      ({ storyId }) => storyId !== event.storyId,
    ) !== undefined;

  const regroupEvent = (event: WorldEvent): WorldEvent => {
    const storyId = stories.findStoryId(event);
    const regrouped = storyId === event.storyId ? event : { ...event, storyId };
    if (regrouped !== event) {
      replacements.set(event, regrouped);
    }
    // A story that has lost a report can accept one that it refused.
    if (regrouped !== event && !reducedStoryIds.has(event.storyId)) {
      reducedStoryIds.add(event.storyId);
      stories.listEvents(event.storyId).forEach(changedEvents.addEvent);
    }
    if (regrouped !== event || changedIds.has(event.id)) {
      changedEvents.addEvent(regrouped);
    }
    return regrouped;
  };

  yield;
  listOldestFirst(
    sliceByTime(events, changeTime - MAX_STORY_SPAN_MS, changeTime - 1),
  ).forEach(stories.addEvent);
  let cost = 0;
  for (const event of listOldestFirst(sliceByTime(events, changeTime))) {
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
