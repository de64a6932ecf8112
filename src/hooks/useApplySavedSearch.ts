import { useCallback } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { searchUpdated } from '../store/slices/savedSearchesSlice';
import type { SavedSearch } from '../types/feed.types';
import { useOpenFeed } from './useAppNavigation';
import { useAppDispatch } from './useAppStore';

/** Returns a function that shows a saved search in the Feed and resets its count of new matches. */
export const useApplySavedSearch = () => {
  const { clock } = useDependencies();
  const dispatch = useAppDispatch();
  const openFeed = useOpenFeed();
  return useCallback(
    (search: SavedSearch) => {
      const { id, query, categories, regionId, window, isSeriousOnly } = search;
      dispatch(searchUpdated({ id, lastOpenedAt: clock.getNow() }));
      openFeed({ query, categories, regionId, window, isSeriousOnly });
    },
    [clock, dispatch, openFeed],
  );
};
