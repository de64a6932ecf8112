import { createSlice, current } from '@reduxjs/toolkit';
import {
  applyFailure,
  applySuccess,
  createSourceStatus,
  resetSuccess,
} from '../../domain/sources/sourceStatus';
import type { SourceCursor } from '../../types/source.types';
import type { SourceStatus } from '../../types/sourceStatus.types';
import { DAY_MS } from '../../utils/time';
import {
  allDataDeleted,
  cacheCleared,
  customFeedRemoved,
  sourceFailed,
  sourceSucceeded,
} from '../actions';

/** Most feeds reach back two days at most, so a longer gap cannot be filled. */
const MAX_COLLECTION_GAP_MS = 2 * DAY_MS;

interface SourcesState {
  statuses: Partial<Record<string, SourceStatus>>;
  cursors: Partial<Record<string, SourceCursor>>;
  /** The time of the last successful news refresh, at which scores are evaluated. */
  evaluatedAt: number | null;
  /** The start of the current uninterrupted period of news collection. */
  collectionStartedAt: number | null;
}

const initialState: SourcesState = {
  statuses: {},
  cursors: {},
  evaluatedAt: null,
  collectionStartedAt: null,
};

const getStatus = (state: SourcesState, sourceId: string): SourceStatus =>
  state.statuses[sourceId] ?? createSourceStatus(sourceId);

const advanceEvaluationTime = (
  state: SourcesState,
  evaluatedAt: number,
): void => {
  const gapMs = Math.abs(evaluatedAt - (state.evaluatedAt ?? evaluatedAt));
  state.collectionStartedAt =
    gapMs > MAX_COLLECTION_GAP_MS
      ? evaluatedAt
      : Math.min(state.collectionStartedAt ?? evaluatedAt, evaluatedAt);
  state.evaluatedAt = evaluatedAt;
};

/** A provider's rate limit outlasts the cache, and a further request can extend it. */
const keepRateLimits = (
  statuses: SourcesState['statuses'],
): SourcesState['statuses'] =>
  Object.fromEntries(
    Object.values(statuses).flatMap(status =>
      status?.lastError?.code === 'rateLimited'
        ? [[status.sourceId, resetSuccess(status)]]
        : [],
    ),
  );

export const sourcesSlice = createSlice({
  name: 'sources',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sourceSucceeded, (state, { payload }) => {
        const { source, requestedAt, now, recordCount, skipReasons } = payload;
        state.statuses[source.id] = {
          ...applySuccess(getStatus(state, source.id), now),
          lastAttemptAt: requestedAt,
          ...(recordCount !== undefined && {
            recordCount,
            skippedCount: skipReasons.length,
          }),
        };
        if (payload.cursor) {
          state.cursors[source.id] = payload.cursor;
        }
        if (payload.evaluatedAt !== undefined) {
          advanceEvaluationTime(state, payload.evaluatedAt);
        }
      })
      .addCase(
        sourceFailed,
        (state, { payload: { source, failure, requestedAt, now } }) => {
          const status = getStatus(state, source.id);
          state.statuses[source.id] = {
            ...applyFailure(source, status, failure, now),
            lastAttemptAt: requestedAt,
          };
        },
      )
      .addCase(customFeedRemoved, (state, { payload: sourceId }) => {
        delete state.statuses[sourceId];
        delete state.cursors[sourceId];
      })
      .addCase(cacheCleared, state => ({
        ...initialState,
        statuses: keepRateLimits(current(state.statuses)),
      }))
      .addCase(allDataDeleted, () => initialState),
});
