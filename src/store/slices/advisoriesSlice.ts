import { createSlice, current } from '@reduxjs/toolkit';
import { mergeAdvisories } from '../../domain/advisories/mergeAdvisories';
import type { AdvisoryCache } from '../../types/advisory.types';
import { isCacheReset, sourceSucceeded } from '../actions';

const initialState: AdvisoryCache = {
  items: [],
  omittedItems: [],
  changes: [],
};

export const advisoriesSlice = createSlice({
  name: 'advisories',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sourceSucceeded, (state, { payload: { advisories, now } }) =>
        advisories ? mergeAdvisories(current(state), advisories, now) : state,
      )
      .addMatcher(isCacheReset, () => initialState),
});
