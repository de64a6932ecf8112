import { createSlice, current, freeze } from '@reduxjs/toolkit';
import { EMPTY_EVENT_CACHE } from '../../domain/events/eventCache';
import { removeSourceEvents } from '../../domain/events/removeSourceEvents';
import { customFeedRemoved, isCacheReset, sourceSucceeded } from '../actions';

// A shallow freeze stops Immer from visiting every event.
export const eventsSlice = createSlice({
  name: 'events',
  initialState: EMPTY_EVENT_CACHE,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sourceSucceeded, (state, { payload: { eventCache } }) =>
        eventCache ? freeze(eventCache) : state,
      )
      .addCase(customFeedRemoved, (state, { payload: sourceId }) =>
        freeze(removeSourceEvents(current(state), sourceId)),
      )
      .addMatcher(isCacheReset, () => EMPTY_EVENT_CACHE),
});
