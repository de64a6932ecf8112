import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { allDataDeleted, sourceFailed, sourceSucceeded } from '../actions';

/** State that lasts until the app exits. */
interface RuntimeState {
  /** The clock's last reading, for selectors and relative times. */
  now: number;
  /** False until connectivity is known and the first refresh has been scheduled. */
  hasStarted: boolean;
  isOnline: boolean;
  pendingSourceIds: string[];
  /** Keeps the cache empty from "Delete all my data" until a manual refresh. */
  isAutoRefreshSuspended: boolean;
  isForeground: boolean;
  /** Waits here until the navigator can open it, as after a cold start. */
  pressedNotificationId: string | null;
}

const initialState: RuntimeState = {
  now: 0,
  hasStarted: false,
  isOnline: true,
  pendingSourceIds: [],
  isAutoRefreshSuspended: false,
  isForeground: false,
  pressedNotificationId: null,
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    clockTicked: (state, { payload: now }: PayloadAction<number>) => {
      state.now = now;
    },
    connectivityChanged: (
      state,
      { payload: isOnline }: PayloadAction<boolean>,
    ) => {
      state.isOnline = isOnline;
      state.hasStarted = true;
    },
    requestsStarted: (
      state,
      { payload: sourceIds }: PayloadAction<string[]>,
    ) => {
      state.pendingSourceIds.push(...sourceIds);
    },
    requestsCanceled: (
      state,
      { payload: sourceIds }: PayloadAction<string[]>,
    ) => {
      state.pendingSourceIds = state.pendingSourceIds.filter(
        id => !sourceIds.includes(id),
      );
    },
    autoRefreshResumed: state => {
      state.isAutoRefreshSuspended = false;
    },
    foregroundChanged: (
      state,
      { payload: isForeground }: PayloadAction<boolean>,
    ) => {
      state.isForeground = isForeground;
    },
    /** Null marks the press as handled. */
    notificationPressed: (
      state,
      { payload: id }: PayloadAction<string | null>,
    ) => {
      state.pressedNotificationId = id;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(allDataDeleted, state => {
        state.isAutoRefreshSuspended = true;
      })
      .addMatcher(
        isAnyOf(sourceSucceeded, sourceFailed),
        (state, { payload }) => {
          state.now = payload.now;
          state.pendingSourceIds = state.pendingSourceIds.filter(
            id => id !== payload.source.id,
          );
        },
      ),
});

export const {
  clockTicked,
  connectivityChanged,
  requestsStarted,
  requestsCanceled,
  autoRefreshResumed,
  foregroundChanged,
  notificationPressed,
} = runtimeSlice.actions;
