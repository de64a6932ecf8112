import { countNewMatches } from '../../domain/feed/countNewMatches';
import type { SavedSearch } from '../../types/feed.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectEventsByWindow } from './feedSelectors';
import { selectCollectionStartedAt } from './sourceSelectors';

interface SavedSearchSummary {
  search: SavedSearch;
  newMatchCount: number;
}

/** Newest first. */
export const selectSavedSearches = (state: RootState) =>
  state.savedSearches.items;

export const selectSavedSearchSummaries = createAppSelector(
  [selectSavedSearches, selectEventsByWindow, selectCollectionStartedAt],
  (searches, eventsByWindow, collectionStartedAt): SavedSearchSummary[] =>
    searches.map(search => ({
      search,
      newMatchCount: countNewMatches(
        eventsByWindow[search.window],
        search,
        collectionStartedAt,
      ),
    })),
);
