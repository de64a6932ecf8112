import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_FILTERS } from '../../domain/feed/filterEvents';
import type { FeedFilters } from '../../types/feed.types';
import { allDataDeleted } from '../actions';

type FiltersAction = PayloadAction<Partial<FeedFilters>>;

export const feedFiltersSlice = createSlice({
  name: 'feedFilters',
  initialState: DEFAULT_FILTERS,
  reducers: {
    /** Sets the given filters and keeps the others. */
    filtersChanged: (state, { payload }: FiltersAction) => {
      Object.assign(state, payload);
    },
    /** Sets the given filters and resets the others. */
    filtersReplaced: (_state, { payload }: FiltersAction) => ({
      ...DEFAULT_FILTERS,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(allDataDeleted, () => DEFAULT_FILTERS),
});

export const { filtersChanged, filtersReplaced } = feedFiltersSlice.actions;
