import type { InstrumentDefinition } from '../../config/instruments';
import { API_SOURCES } from '../../config/sources';
import { MIN_CHART_POINT_COUNT } from '../../domain/markets/priceSeries';
import { filterValidPoints } from '../../domain/markets/validateQuote';
import { SourceError, toSourceFailure } from '../../domain/sources/SourceError';
import { getErrorMessage } from '../../utils/errors';
import { sourceFailed } from '../actions';
import { RequestCanceledError } from '../requestRunner';
import {
  selectHistoryStatus,
  selectQuoteSourceId,
} from '../selectors/marketSelectors';
import {
  historyCanceled,
  historyFailed,
  historyRequested,
} from '../slices/historyRequestsSlice';
import { errorLogged } from '../slices/logSlice';
import { historyReceived } from '../slices/quotesSlice';
import type { AppThunk } from '../store.types';
import type { SourceDefinition } from '../../types/sourceStatus.types';

/** A rate limit covers the source's quotes too, so it starts a backoff. Other errors are only logged. */
const reportHistoryError =
  (source: SourceDefinition, error: unknown, requestedAt: number): AppThunk =>
  (dispatch, _getState, { clock }) => {
    const failure = toSourceFailure(error);
    const message = `History request failed: ${getErrorMessage(error)}`;
    const now = clock.getNow();
    dispatch(
      failure.code === 'rateLimited'
        ? sourceFailed({ source, failure, message, requestedAt, now })
        : errorLogged({ scope: source.id, message, loggedAt: now }),
    );
  };

/** Does nothing if the history is current or pending, or if its source must not be requested. */
export const fetchMonthHistory =
  (instrument: InstrumentDefinition): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, runRequest, sources }) => {
    const { symbol } = instrument;
    const sourceId = selectQuoteSourceId(getState(), symbol);
    const source = sources.find(({ id }) => id === sourceId);
    const status = selectHistoryStatus(getState(), instrument);
    if (
      source?.kind !== 'market' ||
      (status !== 'due' && status !== 'failed')
    ) {
      return;
    }

    const requestedAt = clock.getNow();
    dispatch(historyRequested(symbol));
    try {
      const response = await runRequest(
        { ...API_SOURCES[sourceId], priority: 'interactive' },
        scheduleRequest =>
          source.fetchMonthHistory({ symbol, scheduleRequest }),
      );
      const points = filterValidPoints(response, requestedAt);
      if (points.length < MIN_CHART_POINT_COUNT) {
        throw new SourceError(
          'noValidRecords',
          `${symbol} has ${points.length} valid points, expected at least ${MIN_CHART_POINT_COUNT}`,
        );
      }
      dispatch(historyReceived({ symbol, points, fetchedAt: requestedAt }));
    } catch (error) {
      if (error instanceof RequestCanceledError) {
        dispatch(historyCanceled(symbol));
        return;
      }
      dispatch(reportHistoryError(API_SOURCES[sourceId], error, requestedAt));
      dispatch(historyFailed(symbol));
    }
  };
