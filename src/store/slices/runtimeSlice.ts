import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { allDataDeleted, sourceFailed, sourceSucceeded } from '../actions';
import type { StorageFailure } from '../persistence/sliceDatabase';

/** State that lasts until the app exits. */
interface RuntimeState {
  /** The clock's last reading, for selectors and relative times. */
  now: number;
  /** False until connectivity is known and the first refresh has been scheduled. */
  hasStarted: boolean;
  isOnline: boolean;
  pendingSourceIds: string[];
  /**
   * Lasts until a manual refresh. Set by "Delete all my data", so that the cache
   * stays empty, and by unreadable preferences, whose disabled sources are unknown.
   */
  isAutoRefreshSuspended: boolean;
  /** By slice name. */
  storageFailures: Partial<Record<string, StorageFailure>>;
}

interface FailedSlices {
  sliceNames: string[];
  failure: StorageFailure;
}

const initialState: RuntimeState = {
  now: 0,
  hasStarted: false,
  isOnline: true,
  pendingSourceIds: [],
  isAutoRefreshSuspended: false,
  storageFailures: {},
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
    storageFailed: (state, { payload }: PayloadAction<FailedSlices>) => {
      const { sliceNames, failure } = payload;
      for (const sliceName of sliceNames) {
        state.storageFailures[sliceName] = failure;
      }
      if (sliceNames.includes('preferences') && failure !== 'write') {
        state.isAutoRefreshSuspended = true;
      }
    },
    storageWritten: (
      state,
      { payload: sliceNames }: PayloadAction<string[]>,
    ) => {
      for (const sliceName of sliceNames) {
        delete state.storageFailures[sliceName];
      }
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
  storageFailed,
  storageWritten,
} = runtimeSlice.actions;
