import {
  countNewMatches,
  createUnreadMatcher,
} from '../../domain/feed/countNewMatches';
import {
  areEqualFilters,
  createFilterMatcher,
} from '../../domain/feed/filterEvents';
import type { WorldEvent } from '../../types/event.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import {
  selectCacheStartedAt,
  selectEventsByWindow,
  selectFeedFilters,
} from './feedSelectors';
import { selectWatchlist } from './watchlistSelectors';

/** Newest first. */
export const selectSavedSearches = (state: RootState) =>
  state.savedSearches.items;

const selectCompiledSearches = createAppSelector(
  [selectSavedSearches, selectWatchlist],
  (searches, watchlist) =>
    searches.map(search => ({
      search,
      matchesSearch: createFilterMatcher(search, watchlist),
    })),
);

/** Each search with the number of its rows that are new since it was last read. */
export const selectSavedSearchSummaries = createAppSelector(
  [selectCompiledSearches, selectEventsByWindow, selectCacheStartedAt],
  (searches, eventsByWindow, cacheStartedAt) =>
    searches.map(({ search, matchesSearch }) => ({
      search,
      newMatchCount: countNewMatches(
        eventsByWindow[search.window],
        matchesSearch,
        createUnreadMatcher(search, cacheStartedAt),
      ),
    })),
);

/** Each search with the number of its stories among `events`, whatever its own time window. */
export const selectSavedSearchCounts = createAppSelector(
  [selectCompiledSearches, (_state, events: readonly WorldEvent[]) => events],
  (searches, events) =>
    searches.map(({ search, matchesSearch }) => ({
      search,
      storyCount: new Set(
        events.filter(matchesSearch).map(event => event.storyId),
      ).size,
    })),
);

/** The saved search that the Feed shows. Null while the reader has changed one of its filters. */
export const selectOpenSearch = createAppSelector(
  [state => state.feedFilters.openedSearch, selectFeedFilters],
  (search, filters) =>
    search && areEqualFilters(search, filters) ? search : null,
);

const selectUnreadMatcher = createAppSelector(
  [selectOpenSearch, selectCacheStartedAt],
  (search, cacheStartedAt) =>
    search && createUnreadMatcher(search, cacheStartedAt),
);

/** True if a saved search is open, and `event` has arrived after the search's `lastOpenedAt`. */
export const selectIsNewMatch = (state: RootState, event: WorldEvent) =>
  selectUnreadMatcher(state)?.(event) ?? false;
