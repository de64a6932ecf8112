import {
  getLocationId,
  MAX_WATCHED_LOCATION_COUNT,
} from '../../domain/locations/locationRefs';
import type { LocationRef } from '../../types/location.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectStoryIndex } from './locationSelectors';

/** In the reader's order. */
export const selectWatchlist = (state: RootState) => state.watchlist.items;

export const selectWatchedLocation = (
  state: RootState,
  location: LocationRef,
) => {
  const locationId = getLocationId(location);
  return selectWatchlist(state).find(({ id }) => id === locationId);
};

export const selectWatchlistStories = createAppSelector(
  [selectWatchlist, selectStoryIndex],
  (watchlist, { findStories }) =>
    watchlist.map(location => ({ location, stories: findStories(location) })),
);

export const selectIsWatchlistFull = (state: RootState): boolean =>
  selectWatchlist(state).length >= MAX_WATCHED_LOCATION_COUNT;
