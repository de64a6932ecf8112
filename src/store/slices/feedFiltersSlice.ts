import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FeedFilters } from '../../types/event.types';
import { allDataDeleted } from '../actions';

const initialState: FeedFilters = {
  query: '',
  categories: [],
  regionId: null,
  window: '7d',
  isSeriousOnly: false,
};

export const feedFiltersSlice = createSlice({
  name: 'feedFilters',
  initialState,
  reducers: {
    /** Sets the given filters and keeps the others. */
    filtersChanged: (
      state,
      { payload }: PayloadAction<Partial<FeedFilters>>,
    ) => {
      Object.assign(state, payload);
    },
    /** Sets the given filters and resets the others. */
    filtersReplaced: (
      _state,
      { payload }: PayloadAction<Partial<FeedFilters>>,
    ) => ({ ...initialState, ...payload }),
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const { filtersChanged, filtersReplaced } = feedFiltersSlice.actions;
