import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TheaterScores } from '../../domain/brief/findPostureChanges';
import { MINUTE_MS } from '../../utils/time';
import { allDataDeleted } from '../actions';

/** A return within this time continues the same visit. */
const VISIT_TIMEOUT_MS = 30 * MINUTE_MS;

interface VisitSnapshot {
  endedAt: number;
  /** The scores that the app showed at `endedAt`. */
  scores: TheaterScores;
}

interface VisitState {
  /** The current visit as of the last time that the app left the foreground. */
  current: VisitSnapshot | null;
  /** Null during the first visit. */
  previous: VisitSnapshot | null;
}

const initialState: VisitState = { current: null, previous: null };

export const visitSlice = createSlice({
  name: 'visit',
  initialState,
  reducers: {
    appOpened: (state, { payload: now }: PayloadAction<number>) => {
      if (state.current && now - state.current.endedAt > VISIT_TIMEOUT_MS) {
        state.previous = state.current;
        state.current = null;
      }
    },
    appClosed: (state, { payload }: PayloadAction<VisitSnapshot>) => {
      state.current = payload;
    },
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const { appOpened, appClosed } = visitSlice.actions;
