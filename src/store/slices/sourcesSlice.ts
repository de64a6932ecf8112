import { createSlice, current } from '@reduxjs/toolkit';
import {
  createSourceStatus,
  recordFailure,
  recordSuccess,
  resetSuccess,
} from '../../domain/sources/sourceStatus';
import type { FeedCoverage } from '../../types/coverage.types';
import type { SourceCursor } from '../../types/source.types';
import type { SourceStatus } from '../../types/sourceStatus.types';
import {
  allDataDeleted,
  cacheCleared,
  customFeedRemoved,
  sourceFailed,
  sourceSucceeded,
} from '../actions';

interface SourcesState {
  statuses: Partial<Record<string, SourceStatus>>;
  cursors: Partial<Record<string, SourceCursor>>;
  coverage: Partial<Record<string, FeedCoverage>>;
  /** When a source last delivered current news. Scores are evaluated, and the cache is pruned, at this time. */
  evaluatedAt: number | null;
  /** When the first news arrived after the cache was last empty. */
  collectionStartedAt: number | null;
}

const initialState: SourcesState = {
  statuses: {},
  cursors: {},
  coverage: {},
  evaluatedAt: null,
  collectionStartedAt: null,
};

const getStatus = (state: SourcesState, sourceId: string): SourceStatus =>
  state.statuses[sourceId] ?? createSourceStatus(sourceId);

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
        const { source } = payload;
        state.statuses[source.id] = recordSuccess(
          getStatus(state, source.id),
          payload,
        );
        if (payload.cursor) {
          state.cursors[source.id] = payload.cursor;
        }
        if (payload.feedCoverage) {
          state.coverage[source.id] = payload.feedCoverage;
        }
        if (payload.evaluatedAt !== undefined) {
          state.evaluatedAt = payload.evaluatedAt;
          state.collectionStartedAt ??= payload.evaluatedAt;
        }
      })
      .addCase(sourceFailed, (state, { payload }) => {
        const { id } = payload.source;
        state.statuses[id] = recordFailure(getStatus(state, id), payload);
      })
      .addCase(customFeedRemoved, (state, { payload: sourceId }) => {
        delete state.statuses[sourceId];
        delete state.cursors[sourceId];
        delete state.coverage[sourceId];
      })
      .addCase(cacheCleared, state => ({
        ...initialState,
        statuses: keepRateLimits(current(state.statuses)),
      }))
      .addCase(allDataDeleted, () => initialState),
});
