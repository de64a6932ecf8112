import type { WorldEvent } from '../../types/event.types';
import type { SavedSearch } from '../../types/feed.types';
import type { EventMatcher } from '../search/eventMatchers';
import { groupStories } from '../stories/groupStories';
import { createNewEventPredicate } from './createNewEventPredicate';

export const createUnreadMatcher = (
  { lastOpenedAt, createdAt }: SavedSearch,
  cacheStartedAt: number | null,
): EventMatcher =>
  createNewEventPredicate(lastOpenedAt, cacheStartedAt, createdAt);

/** Counts the rows of a search that show an unread report. A report that only repeats a row is not counted. */
export const countNewMatches = (
  events: readonly WorldEvent[],
  matchesSearch: EventMatcher,
  isUnread: EventMatcher,
): number => {
  const storyIds = new Set(events.filter(isUnread).map(event => event.storyId));
  const matches = events.filter(
    event => storyIds.has(event.storyId) && matchesSearch(event),
  );
  return groupStories(matches).filter(({ lead }) => isUnread(lead)).length;
};
