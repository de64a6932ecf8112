import { createSlice } from '@reduxjs/toolkit';
import type { SeenRecords } from '../../types/event.types';
import { customFeedRemoved, isCacheReset, sourceSucceeded } from '../actions';

const initialState: { bySourceId: Partial<Record<string, SeenRecords>> } = {
  bySourceId: {},
};

/** Separate from the events, so that a new dropped record does not rewrite them. */
export const seenRecordsSlice = createSlice({
  name: 'seenRecords',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sourceSucceeded, (state, { payload }) => {
        if (payload.seenRecords) {
          state.bySourceId[payload.source.id] = payload.seenRecords;
        }
      })
      .addCase(customFeedRemoved, (state, { payload: sourceId }) => {
        delete state.bySourceId[sourceId];
      })
      .addMatcher(isCacheReset, () => initialState),
});
