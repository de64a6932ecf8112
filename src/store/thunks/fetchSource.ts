import { SourceError, toSourceFailure } from '../../domain/sources/SourceError';
import { createSourceStatus } from '../../domain/sources/sourceStatus';
import type { Source, SourceRequest } from '../../types/source.types';
import type { SourceDefinition } from '../../types/sourceStatus.types';
import { getErrorMessage } from '../../utils/errors';
import { sourceFailed, sourceSucceeded, type SourceUpdate } from '../actions';
import { RequestCanceledError } from '../requestRunner';
import type { AppThunk } from '../store.types';
import { createQuoteUpdate } from './createQuoteUpdate';
import { ingestMapResponse, ingestNewsResponse } from './sourceUpdates';

/** An update is built from the current state, so nothing may be awaited before it is stored. */
type UpdateWriter = (update: SourceUpdate, partialError?: Error) => void;

const describeError = (error: unknown) => ({
  failure: toSourceFailure(error),
  message: getErrorMessage(error),
});

/** Calls the adapter of `source`, and passes the update for its response to `storeUpdate`. */
const loadUpdate =
  (
    definition: SourceDefinition,
    source: Source,
    request: SourceRequest,
    storeUpdate: UpdateWriter,
    signal: AbortSignal,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { clock }) => {
    switch (source.kind) {
      case 'event': {
        const response = await source.fetchEvents(request);
        return dispatch(
          ingestNewsResponse(
            definition,
            response,
            update => storeUpdate(update, response.partialError),
            signal,
          ),
        );
      }
      case 'map': {
        const response = await source.fetchFeatures(request);
        return dispatch(
          ingestMapResponse(
            definition,
            response,
            update => storeUpdate(update, response.partialError),
            signal,
          ),
        );
      }
      case 'market': {
        const response = await source.fetchQuotes(request);
        const update = createQuoteUpdate(response, clock.getNow());
        return storeUpdate(update, response.partialError);
      }
      case 'advisory': {
        const { partialError, ...update } =
          await source.fetchAdvisories(request);
        const recordCount = update.advisories.length;
        return storeUpdate({ ...update, recordCount }, partialError);
      }
      case 'shipping': {
        const { partialError, ...update } =
          await source.fetchChokepointTraffic(request);
        const recordCount = update.chokepoints.length;
        return storeUpdate({ ...update, recordCount }, partialError);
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
    const { lastSuccessAt, lastError, consecutiveErrorCount } =
      statuses[source.id] ?? createSourceStatus(source.id);
    const createContext = () => ({
      source: definition,
      requestedAt,
      now: clock.getNow(),
    });

    const storeUpdate: UpdateWriter = (update, partialError) => {
      const { recordCount, skipReasons } = update;
      if (recordCount === 0 && skipReasons.length > 0) {
        throw new SourceError(
          'noValidRecords',
          `All ${skipReasons.length} records are invalid. First: ${skipReasons[0]}`,
        );
      }
      dispatch(
        sourceSucceeded({
          ...createContext(),
          ...update,
          partialError: partialError && describeError(partialError),
        }),
      );
    };

    // A response that timed out on a shared link can still arrive on a free one.
    const priority =
      lastError?.code === 'timeout' ? 'bulk' : definition.priority;
    try {
      await runRequest(
        { ...definition, priority },
        (scheduleRequest, signal) => {
          const request: SourceRequest = {
            now: requestedAt,
            scheduleRequest,
            yieldToEventLoop,
            lastSuccessAt,
            consecutiveErrorCount,
            cursor: cursors[source.id] ?? {},
          };
          // Adapters yield, so the request can be canceled after its response.
          const storeUnlessCanceled: UpdateWriter = (...args) => {
            if (!signal.aborted) {
              storeUpdate(...args);
            }
          };
          return dispatch(
            loadUpdate(
              definition,
              source,
              request,
              storeUnlessCanceled,
              signal,
            ),
          );
        },
      );
      return 'succeeded';
    } catch (error) {
      if (error instanceof RequestCanceledError) {
        return 'canceled';
      }
      dispatch(sourceFailed({ ...createContext(), ...describeError(error) }));
      return 'failed';
    }
  };
