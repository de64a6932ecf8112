import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectFeedFilters } from '../../../store/selectors/feedSelectors';
import { filtersChanged } from '../../../store/slices/feedFiltersSlice';
import type { FeedFilters } from '../../../types/feed.types';

/** Returns one filter and its setter. A change of another filter causes no render. */
export const useFeedFilter = <Name extends keyof FeedFilters>(name: Name) => {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectFeedFilters(state)[name]);
  const setValue = (newValue: FeedFilters[Name]) => {
    dispatch(filtersChanged({ [name]: newValue }));
  };
  return [value, setValue] as const;
};
