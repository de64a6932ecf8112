import type { WorldEvent } from '../../types/event.types';
import type { SavedSearch } from '../../types/feed.types';
import { groupStories } from '../events/groupStories';
import { createNewEventPredicate } from './createNewEventPredicate';
import { filterByAttributes } from './filterEvents';
import { searchEvents } from './searchEvents';

/** Counts the stories with a matching report that is new since `search` was last opened. */
export const countNewMatches = (
  eventsInWindow: readonly WorldEvent[],
  search: SavedSearch,
  collectionStartedAt: number | null,
): number => {
  const newEvents = eventsInWindow.filter(
    createNewEventPredicate(search.lastOpenedAt, collectionStartedAt),
  );
  return groupStories(
    searchEvents(filterByAttributes(newEvents, search), search.query),
  ).length;
};
