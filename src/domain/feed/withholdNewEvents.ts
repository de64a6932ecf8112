import type { WorldEvent } from '../../types/event.types';
import type { FeedResults } from '../../types/feed.types';
import type { Story } from '../../types/story.types';
import { groupStories } from '../stories/groupStories';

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
  { events, stories }: Omit<FeedResults, 'filters'>,
  baselineEvents: readonly WorldEvent[],
): FeedStories => {
  if (events === baselineEvents) {
    return { stories, pendingStoryCount: 0 };
  }
  const baselineIds = new Set(baselineEvents.map(({ id }) => id));
  return {
    stories: groupStories(events.filter(({ id }) => baselineIds.has(id))),
    pendingStoryCount: stories.filter(({ lead }) => !baselineIds.has(lead.id))
      .length,
  };
};
