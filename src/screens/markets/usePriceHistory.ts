import { useCallback, useEffect, useMemo } from 'react';
import type { InstrumentDefinition } from '../../config/instruments';
import { useDependencies } from '../../contexts/DependenciesContext';
import { createPriceSeries } from '../../domain/markets/priceSeries';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  selectHistoryStatus,
  selectMonthHistory,
  type HistoryStatus,
} from '../../store/selectors/marketSelectors';
import { fetchMonthHistory } from '../../store/thunks/fetchMonthHistory';
import type { HistoryRange, Quote } from '../../types/market.types';

/** Returns the series of `range`. 1D and 1W come with the quote, and 1M is requested when selected. */
export const usePriceHistory = (
  instrument: InstrumentDefinition,
  quote: Quote,
  range: HistoryRange,
) => {
  const { appLifecycle } = useDependencies();
  const dispatch = useAppDispatch();
  const history = useAppSelector(state =>
    range === '1M'
      ? selectMonthHistory(state, instrument.symbol)?.points
      : quote.history,
  );
  const status = useAppSelector((state): HistoryStatus =>
    range === '1M' ? selectHistoryStatus(state, instrument) : 'current',
  );
  const requestHistory = useCallback(() => {
    dispatch(fetchMonthHistory(instrument));
  }, [dispatch, instrument]);

  // Stays true from a request through its failure, so a failure is not retried in a loop.
  const isHistoryNeeded = ['due', 'pending', 'failed'].includes(status);
  useEffect(() => {
    if (!isHistoryNeeded) {
      return undefined;
    }
    requestHistory();
    // Leaving the foreground cancels the request.
    return appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        requestHistory();
      }
    });
  }, [appLifecycle, isHistoryNeeded, requestHistory]);

  const series = useMemo(
    () => (history ? createPriceSeries(history, quote, range) : []),
    [history, quote, range],
  );
  return { series, status, requestHistory };
};
