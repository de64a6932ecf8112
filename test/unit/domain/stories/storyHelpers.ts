import { createArticle } from '../../../../src/domain/events/createArticle';
import { applyEventChanges } from '../../../../src/domain/events/applyEventChanges';
import { assignStoryIds } from '../../../../src/domain/stories/assignStoryIds';
import type { WorldEvent } from '../../../../src/types/event.types';
import { runSteps } from '../../../../src/utils/steps';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildNewsRecord, NOW } from '../../../builders';

/** Builds the event of `title` from a publisher of its own, published `hour` hours after NOW. */
export const buildReport = (
  title: string,
  hour = 0,
  overrides: Partial<WorldEvent> = {},
): WorldEvent => {
  const publishedAt = NOW + hour * HOUR_MS;
  const { event } = createArticle(buildNewsRecord({ title, publishedAt }), {
    source: { id: 'dw' },
    now: publishedAt,
  });
  return { ...event, sourceDomain: `${event.id}.example`, ...overrides };
};

export const applyChanges = (
  stored: WorldEvent[],
  savedEvents: WorldEvent[],
  removedIds: string[] = [],
): WorldEvent[] => {
  const { items, changedEventIds } = applyEventChanges(
    stored,
    savedEvents,
    new Set(removedIds),
  );
  return runSteps(assignStoryIds(items, new Set(changedEventIds)));
};

/** Delivers `events` one at a time, and returns the cache. */
export const deliverEvents = (events: WorldEvent[]): WorldEvent[] =>
  events.reduce((stored, event) => applyChanges(stored, [event]), []);

/** Returns, for each of `events`, the index of its story's first report. */
export const listStoryIndexes = (
  events: WorldEvent[],
  deliveryOrder = events,
): number[] => {
  const stored = deliverEvents(deliveryOrder);
  return events.map(event => {
    const { storyId } = stored.find(({ id }) => id === event.id);
    return events.findIndex(({ id }) => id === storyId);
  });
};

export const shareStory = (first: WorldEvent, second: WorldEvent): boolean =>
  new Set(listStoryIndexes([first, second])).size === 1;
