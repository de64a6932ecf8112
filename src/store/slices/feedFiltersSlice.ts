import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_FILTERS } from '../../domain/feed/filterEvents';
import type { FeedFilters, SavedSearch } from '../../types/feed.types';
import { allDataDeleted } from '../actions';

interface FeedFiltersState {
  filters: FeedFilters;
  /** The saved search that set `filters`, as it was before it was marked as read. */
  openedSearch: SavedSearch | null;
}

type FiltersAction = PayloadAction<Partial<FeedFilters>>;

const initialState: FeedFiltersState = {
  filters: DEFAULT_FILTERS,
  openedSearch: null,
};

export const feedFiltersSlice = createSlice({
  name: 'feedFilters',
  initialState,
  reducers: {
    /** Sets the given filters and keeps the others. */
    filtersChanged: (state, { payload }: FiltersAction) => {
      Object.assign(state.filters, payload);
    },
    /** Sets the given filters and resets the others. */
    filtersReplaced: (_state, { payload }: FiltersAction) => ({
      filters: { ...DEFAULT_FILTERS, ...payload },
      openedSearch: null,
    }),
    searchOpened: (_state, { payload: search }: PayloadAction<SavedSearch>) => {
      const { query, categories, regionId, window, isSeriousOnly } = search;
      return {
        filters: { query, categories, regionId, window, isSeriousOnly },
        openedSearch: search,
      };
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const { filtersChanged, filtersReplaced, searchOpened } =
  feedFiltersSlice.actions;
