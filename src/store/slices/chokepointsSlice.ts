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

export const chokepointsSlice = createSlice({
  name: 'chokepoints',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sourceSucceeded, (state, { payload: { chokepoints = [] } }) => {
        for (const traffic of chokepoints) {
          // A shallow freeze stops Immer from visiting every day.
          state.trafficById[traffic.id] = freeze(traffic);
        }
      })
      .addMatcher(isCacheReset, () => initialState),
});
