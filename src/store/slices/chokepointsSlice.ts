import { createSlice, freeze } from '@reduxjs/toolkit';
import type {
  ChokepointId,
  ChokepointTraffic,
} from '../../types/shipping.types';
import { isCacheReset, sourceSucceeded } from '../actions';

interface ChokepointsState {
  trafficById: Partial<Record<ChokepointId, ChokepointTraffic>>;
}

const initialState: ChokepointsState = { trafficById: {} };

const getLastDate = (traffic?: ChokepointTraffic): number =>
  traffic?.days[traffic.days.length - 1].date ?? 0;

export const chokepointsSlice = createSlice({
  name: 'chokepoints',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sourceSucceeded, (state, { payload: { chokepoints = [] } }) => {
        for (const traffic of chokepoints) {
          // A partial page can end earlier than the cached days.
          if (
            getLastDate(traffic) >= getLastDate(state.trafficById[traffic.id])
          ) {
            // A shallow freeze stops Immer from visiting every day.
            state.trafficById[traffic.id] = freeze(traffic);
          }
        }
      })
      .addMatcher(isCacheReset, () => initialState),
});
