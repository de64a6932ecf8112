import { SourceError, toSourceFailure } from '../../domain/sources/SourceError';
import type { RequestPolicy, RequestScheduler } from '../../types/http.types';
import type { Source, SourceRequest } from '../../types/source.types';
import type { SourceDefinition } from '../../types/sourceStatus.types';
import { getErrorMessage } from '../../utils/errors';
import { sourceFailed, sourceSucceeded, type SourceUpdate } from '../actions';
import { RequestCanceledError } from '../requestRunner';
import type { AppThunk } from '../store.types';
import { createQuoteUpdate } from './createQuoteUpdate';
import { ingestMapResponse, ingestNewsResponse } from './sourceUpdates';

const describeError = (error: unknown) => ({
  failure: toSourceFailure(error),
  message: getErrorMessage(error),
});

const assertHasValidRecords = ({ recordCount, skipReasons }: SourceUpdate) => {
  if (recordCount === 0 && skipReasons.length > 0) {
    throw new SourceError(
      'noValidRecords',
      `All ${skipReasons.length} records are invalid. First: ${skipReasons[0]}`,
    );
  }
};

/** Calls the adapter of `source` and stores its response, unless `signal` is aborted by then. */
const loadResponse =
  (
    definition: SourceDefinition,
    source: Source,
    request: SourceRequest,
    signal: AbortSignal,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { clock }) => {
    const storeUpdate = (update: SourceUpdate, partialError?: Error) => {
      assertHasValidRecords(update);
      if (!signal.aborted) {
        dispatch(
          sourceSucceeded({
            ...update,
            source: definition,
            requestedAt: request.now,
            now: clock.getNow(),
            partialError: partialError && describeError(partialError),
          }),
        );
      }
    };

    switch (source.kind) {
      case 'event': {
        const response = await source.fetchEvents(request);
        const storeNews = (update: SourceUpdate) =>
          storeUpdate(update, response.partialError);
        return dispatch(
          ingestNewsResponse(definition, response, storeNews, signal),
        );
      }
      case 'map': {
        const response = await source.fetchFeatures(request);
        const storeFeatures = (update: SourceUpdate) =>
          storeUpdate(update, response.partialError);
        return dispatch(
          ingestMapResponse(definition, response, storeFeatures, signal),
        );
      }
      case 'market': {
        const response = await source.fetchQuotes(request);
        const update = createQuoteUpdate(response, clock.getNow());
        return storeUpdate(update, response.partialError);
      }
      case 'advisory': {
        const response = await source.fetchAdvisories(request);
        const recordCount = response.advisories.length;
        return storeUpdate({ ...response, recordCount }, response.partialError);
      }
      case 'shipping': {
        const response = await source.fetchChokepointTraffic(request);
        const recordCount = response.chokepoints.length;
        return storeUpdate({ ...response, recordCount }, response.partialError);
      }
    }
  };

/** Requests one source and stores the outcome. A failure changes only the source's status. */
export const fetchSource =
  (
    definition: SourceDefinition,
    source: Source,
  ): AppThunk<Promise<'succeeded' | 'failed' | 'canceled'>> =>
  async (dispatch, getState, { clock, runRequest, yieldToEventLoop }) => {
    const requestedAt = clock.getNow();
    const { statuses, cursors } = getState().sources;
    const status = statuses[source.id];
    const createRequest = (
      scheduleRequest: RequestScheduler,
    ): SourceRequest => ({
      now: requestedAt,
      scheduleRequest,
      yieldToEventLoop,
      lastSuccessAt: status?.lastSuccessAt ?? null,
      consecutiveErrorCount: status?.consecutiveErrorCount ?? 0,
      cursor: cursors[source.id] ?? {},
    });
    // A response that timed out on a shared link can still arrive on a free one.
    const policy: RequestPolicy =
      status?.lastError?.code === 'timeout'
        ? { ...definition, priority: 'bulk' }
        : definition;

    try {
      await runRequest(policy, (scheduleRequest, signal) =>
        dispatch(
          loadResponse(
            definition,
            source,
            createRequest(scheduleRequest),
            signal,
          ),
        ),
      );
      return 'succeeded';
    } catch (error) {
      if (error instanceof RequestCanceledError) {
        return 'canceled';
      }
      dispatch(
        sourceFailed({
          source: definition,
          requestedAt,
          now: clock.getNow(),
          ...describeError(error),
        }),
      );
      return 'failed';
    }
  };
