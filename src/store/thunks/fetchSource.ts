import { SourceError, toSourceFailure } from '../../domain/sources/SourceError';
import type { Source, SourceRequest } from '../../types/source.types';
import type { SourceDefinition } from '../../types/sourceStatus.types';
import { getErrorMessage } from '../../utils/errors';
import { sourceFailed, sourceSucceeded, type SourceUpdate } from '../actions';
import { RequestCanceledError } from '../requestRunner';
import type { AppThunk } from '../store.types';
import { createMapUpdate, createNewsUpdate } from './sourceUpdates';
import { createQuoteUpdate } from './createQuoteUpdate';

/** Requests one source and stores the outcome. A failure changes only the source's status. */
export const fetchSource =
  (definition: SourceDefinition, source: Source): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, runRequest }) => {
    const requestedAt = clock.getNow();
    const { statuses, cursors } = getState().sources;
    const createRequest = (signal: AbortSignal): SourceRequest => ({
      now: requestedAt,
      signal,
      lastSuccessAt: statuses[source.id]?.lastSuccessAt ?? null,
      cursor: cursors[source.id] ?? {},
    });
    const createContext = () => ({
      source: definition,
      requestedAt,
      now: clock.getNow(),
    });

    // An update is built from the current state, so nothing may be awaited before it is stored.
    const storeUpdate = (update: SourceUpdate) => {
      const { recordCount, skipReasons } = update;
      if (recordCount === 0 && skipReasons.length > 0) {
        throw new SourceError(
          'noValidRecords',
          `All ${skipReasons.length} records are invalid. First: ${skipReasons[0]}`,
        );
      }
      dispatch(sourceSucceeded({ ...createContext(), ...update }));
    };

    try {
      if (source.kind === 'event') {
        const response = await runRequest(definition, signal =>
          source.fetchEvents(createRequest(signal)),
        );
        storeUpdate(createNewsUpdate(getState(), response, createContext()));
      } else if (source.kind === 'map') {
        const response = await runRequest(definition, signal =>
          source.fetchFeatures(createRequest(signal)),
        );
        storeUpdate(createMapUpdate(getState(), response, createContext()));
      } else {
        const response = await runRequest(definition, signal =>
          source.fetchQuotes(createRequest(signal)),
        );
        storeUpdate(createQuoteUpdate(response, clock.getNow()));
        if (response.batchError) {
          throw response.batchError;
        }
      }
    } catch (error) {
      if (!(error instanceof RequestCanceledError)) {
        dispatch(
          sourceFailed({
            ...createContext(),
            failure: toSourceFailure(error),
            message: getErrorMessage(error),
          }),
        );
      }
    }
  };
