import type { WorldEvent } from '../../types/event.types';
import type { SavedSearch } from '../../types/user.types';
import { groupStories } from '../events/groupStories';
import { filterByAttributes } from './filterEvents';
import { searchEvents } from './searchEvents';

/** Counts the stories with a matching report that is new since `search` was last opened. */
export const countNewMatches = (
  eventsInWindow: readonly WorldEvent[],
  search: SavedSearch,
  collectionStartedAt: number | null,
): number => {
  // A report can arrive hours after its publication. After the cache has been
  // cleared, however, reports that the reader has already opened arrive again.
  const timeField =
    (collectionStartedAt ?? 0) > search.lastOpenedAt
      ? 'publishedAt'
      : 'fetchedAt';
  const newEvents = eventsInWindow.filter(
    event => event[timeField] > search.lastOpenedAt,
  );
  return groupStories(
    searchEvents(filterByAttributes(newEvents, search), search.query),
  ).length;
};
