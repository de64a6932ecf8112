import { createSlice } from '@reduxjs/toolkit';
import { EMPTY_EVENT_CACHE } from '../../domain/events/eventCache';
import { customFeedRemoved, isCacheReset, sourceSucceeded } from '../actions';

export const eventsSlice = createSlice({
  name: 'events',
  initialState: EMPTY_EVENT_CACHE,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(
        sourceSucceeded,
        (state, { payload }) => payload.eventCache ?? state,
      )
      .addCase(customFeedRemoved, (state, { payload: sourceId }) => {
        state.items = state.items.filter(event => event.sourceId !== sourceId);
      })
      .addMatcher(isCacheReset, () => EMPTY_EVENT_CACHE),
});
