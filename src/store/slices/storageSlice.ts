import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  RECOVERABLE_SLICE_NAMES,
  type RecoverableSliceName,
} from '../../types/backup.types';
import { allDataDeleted } from '../actions';
import type { StorageFailure } from '../persistence/sliceDatabase';

const FAILURES_BY_PRIORITY: StorageFailure[] = [
  'newerVersion',
  'read',
  'write',
];

/** The faults of the two databases. It is not stored itself. */
interface StorageState {
  failuresBySliceName: Partial<Record<string, StorageFailure>>;
  quarantinedSliceNames: RecoverableSliceName[];
}

const initialState: StorageState = {
  failuresBySliceName: {},
  quarantinedSliceNames: [],
};

const isUnread = (failure: StorageFailure | undefined): boolean =>
  failure === 'read' || failure === 'newerVersion';

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageFailed: (
      state,
      {
        payload,
      }: PayloadAction<{ sliceNames: string[]; failure: StorageFailure }>,
    ) => {
      for (const sliceName of payload.sliceNames) {
        state.failuresBySliceName[sliceName] = payload.failure;
      }
    },
    storageSucceeded: (
      state,
      { payload: sliceNames }: PayloadAction<string[]>,
    ) => {
      for (const sliceName of sliceNames) {
        delete state.failuresBySliceName[sliceName];
      }
    },
    sliceQuarantined: (
      state,
      { payload: sliceName }: PayloadAction<RecoverableSliceName>,
    ) => {
      state.quarantinedSliceNames.push(sliceName);
    },
    quarantineRemoved: (
      state,
      { payload: sliceName }: PayloadAction<string>,
    ) => {
      state.quarantinedSliceNames = state.quarantinedSliceNames.filter(
        name => name !== sliceName,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(allDataDeleted, state => {
      state.quarantinedSliceNames = [];
    }),
  selectors: {
    selectQuarantinedSliceNames: state => state.quarantinedSliceNames,
    selectStorageFailure: (state): StorageFailure | null =>
      FAILURES_BY_PRIORITY.find(failure =>
        Object.values(state.failuresBySliceName).includes(failure),
      ) ?? null,
    selectHasUnreadSlices: state =>
      Object.values(state.failuresBySliceName).some(isUnread),
    selectHasUnreadRecords: state =>
      RECOVERABLE_SLICE_NAMES.some(name =>
        isUnread(state.failuresBySliceName[name]),
      ),
    /** While this is true, the sources that the reader has switched off are unknown. */
    selectArePreferencesUnreadable: state =>
      isUnread(state.failuresBySliceName.preferences) ||
      state.quarantinedSliceNames.includes('preferences'),
  },
});

export const {
  storageFailed,
  storageSucceeded,
  sliceQuarantined,
  quarantineRemoved,
} = storageSlice.actions;

export const {
  selectQuarantinedSliceNames,
  selectStorageFailure,
  selectHasUnreadSlices,
  selectHasUnreadRecords,
  selectArePreferencesUnreadable,
} = storageSlice.selectors;
