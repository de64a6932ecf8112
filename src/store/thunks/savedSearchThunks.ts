import { nanoid } from '@reduxjs/toolkit';
import { includesSearchName } from '../../domain/feed/formSchemas';
import type { SavedSearch } from '../../types/user.types';
import { collapseWhitespace } from '../../utils/text';
import { selectFeedFilters } from '../selectors/feedSelectors';
import { selectSavedSearches } from '../selectors/savedSearchSelectors';
import { searchAdded } from '../slices/savedSearchesSlice';
import type { AppThunk } from '../store.types';

export const saveCurrentSearch =
  (name: string): AppThunk =>
  (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    const filters = selectFeedFilters(getState());
    dispatch(
      searchAdded({
        ...filters,
        id: nanoid(),
        name,
        query: collapseWhitespace(filters.query),
        createdAt: now,
        lastOpenedAt: now,
      }),
    );
  };

/** Undoes a deletion. Returns false if another search has taken the name since. */
export const restoreSearch =
  (search: SavedSearch): AppThunk<boolean> =>
  (dispatch, getState) => {
    if (includesSearchName(selectSavedSearches(getState()), search.name)) {
      return false;
    }
    dispatch(searchAdded(search));
    return true;
  };
