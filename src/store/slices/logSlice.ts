import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LogEntry } from '../../types/sourceStatus.types';
import { truncateText } from '../../utils/text';
import {
  allDataDeleted,
  customFeedRemoved,
  sourceFailed,
  sourceSucceeded,
} from '../actions';

export const MAX_LOG_ENTRY_COUNT = 200;
const MAX_MESSAGE_LENGTH = 300;
const MAX_ENTRY_COUNT_PER_RESPONSE = 5;

interface LogState {
  /** Newest first. */
  entries: LogEntry[];
}

const initialState: LogState = { entries: [] };

/** Replaces an equal entry, because a feed repeats its bad record in every response. */
const addEntry = (state: LogState, entry: LogEntry): void => {
  const message = truncateText(entry.message, MAX_MESSAGE_LENGTH);
  const otherEntries = state.entries.filter(
    other => other.scope !== entry.scope || other.message !== message,
  );
  state.entries = [{ ...entry, message }, ...otherEntries].slice(
    0,
    MAX_LOG_ENTRY_COUNT,
  );
};

export const logSlice = createSlice({
  name: 'log',
  initialState,
  reducers: {
    errorLogged: (state, { payload }: PayloadAction<Omit<LogEntry, 'level'>>) =>
      addEntry(state, { ...payload, level: 'error' }),
  },
  extraReducers: builder =>
    builder
      .addCase(
        sourceSucceeded,
        (state, { payload: { source, now, skipReasons, partialError } }) => {
          if (partialError) {
            addEntry(state, {
              loggedAt: now,
              level: 'error',
              scope: source.id,
              message: `Partial response: ${partialError.message}`,
            });
          }
          for (const reason of skipReasons.slice(
            0,
            MAX_ENTRY_COUNT_PER_RESPONSE,
          )) {
            addEntry(state, {
              loggedAt: now,
              level: 'warning',
              scope: source.id,
              message: `Record skipped: ${reason}`,
            });
          }
        },
      )
      .addCase(sourceFailed, (state, { payload: { source, now, message } }) =>
        addEntry(state, {
          loggedAt: now,
          level: 'error',
          scope: source.id,
          message,
        }),
      )
      .addCase(customFeedRemoved, (state, { payload: sourceId }) => {
        state.entries = state.entries.filter(({ scope }) => scope !== sourceId);
      })
      .addCase(allDataDeleted, () => initialState),
});

export const { errorLogged } = logSlice.actions;
