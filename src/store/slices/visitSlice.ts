import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../utils/time';
import { allDataDeleted } from '../actions';

/** A return within this time continues the same visit. */
const VISIT_TIMEOUT_MS = 30 * MINUTE_MS;

interface VisitState {
  lastActiveAt: number | null;
  /** Null during the first visit. */
  previousVisitEndedAt: number | null;
}

const initialState: VisitState = {
  lastActiveAt: null,
  previousVisitEndedAt: null,
};

export const visitSlice = createSlice({
  name: 'visit',
  initialState,
  reducers: {
    appOpened: (state, { payload: now }: PayloadAction<number>) => {
      if (
        state.lastActiveAt !== null &&
        now - state.lastActiveAt > VISIT_TIMEOUT_MS
      ) {
        state.previousVisitEndedAt = state.lastActiveAt;
      }
      state.lastActiveAt = now;
    },
    appClosed: (state, { payload: now }: PayloadAction<number>) => {
      state.lastActiveAt = now;
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const { appOpened, appClosed } = visitSlice.actions;
