import { useCallback } from 'react';
import { searchOpened } from '../store/slices/feedFiltersSlice';
import type { SavedSearch } from '../types/feed.types';
import { useOpenTab } from './useAppNavigation';
import { useAppDispatch } from './useAppStore';

/** Returns a function that shows a saved search in the Feed, and marks the rows that arrived after `newSince`. */
export const useApplySavedSearch = () => {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  return useCallback(
    (search: SavedSearch, newSince = search.lastOpenedAt) => {
      dispatch(searchOpened({ ...search, lastOpenedAt: newSince }));
      openTab('Feed');
    },
    [dispatch, openTab],
  );
};
