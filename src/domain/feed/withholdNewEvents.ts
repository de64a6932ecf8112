import type { WorldEvent } from '../../types/event.types';
import { groupStories, type Story } from '../events/groupStories';

interface FeedStories {
  stories: Story[];
  /** The number of rows that the withheld events will add or replace. */
  pendingStoryCount: number;
}

/**
 * Groups the `events` that are also in `baselineEvents`. It filters the current
 * events, so that a revised event is updated and a deleted one disappears.
 */
export const withholdNewEvents = (
  events: readonly WorldEvent[],
  baselineEvents: readonly WorldEvent[],
): FeedStories => {
  const allStories = groupStories(events);
  if (events === baselineEvents) {
    return { stories: allStories, pendingStoryCount: 0 };
  }
  const baselineIds = new Set(baselineEvents.map(({ id }) => id));
  return {
    stories: groupStories(events.filter(({ id }) => baselineIds.has(id))),
    pendingStoryCount: allStories.filter(
      ({ lead }) => !baselineIds.has(lead.id),
    ).length,
  };
};
