import { nanoid } from '@reduxjs/toolkit';
import { includesSearchName } from '../../domain/feed/formSchemas';
import type { SavedSearch } from '../../types/feed.types';
import { collapseWhitespace } from '../../utils/text';
import { selectFeedFilters } from '../selectors/feedSelectors';
import { selectSavedSearches } from '../selectors/savedSearchSelectors';
import { searchOpened } from '../slices/feedFiltersSlice';
import { searchAdded, searchUpdated } from '../slices/savedSearchesSlice';
import type { AppThunk } from '../store.types';

/** Returns false, and adds nothing, if the name of `search` is taken. */
export const addSearch =
  (search: SavedSearch): AppThunk<boolean> =>
  (dispatch, getState) => {
    if (includesSearchName(selectSavedSearches(getState()), search.name)) {
      return false;
    }
    dispatch(searchAdded(search));
    return true;
  };

export const saveCurrentSearch =
  (name: string): AppThunk =>
  (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    const filters = selectFeedFilters(getState());
    const search = {
      ...filters,
      id: nanoid(),
      name,
      query: collapseWhitespace(filters.query),
      createdAt: now,
      lastOpenedAt: now,
      isAlertEnabled: false,
    };
    if (dispatch(addSearch(search))) {
      dispatch(searchOpened(search));
    }
  };

/** Resets the search's count of new matches. */
export const markSearchRead =
  (searchId: string): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(searchUpdated({ id: searchId, lastOpenedAt: clock.getNow() }));
  };
