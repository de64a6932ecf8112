import type { WorldEvent } from '../../types/event.types';
import type { SavedSearch } from '../../types/user.types';
import { groupStories } from '../events/groupStories';
import { filterByAttributes } from './filterEvents';
import { searchEvents } from './searchEvents';

/**
 * Counts the stories with a matching report that arrived after `search` was last
 * opened. It compares `fetchedAt`, since a report can arrive hours after its publication.
 */
export const countNewMatches = (
  eventsInWindow: readonly WorldEvent[],
  search: SavedSearch,
): number => {
  const newEvents = eventsInWindow.filter(
    event => event.fetchedAt > search.lastOpenedAt,
  );
  return groupStories(
    searchEvents(filterByAttributes(newEvents, search), search.query),
  ).length;
};
