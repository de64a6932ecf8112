import type { InstrumentDefinition } from '../../config/instruments';
import {
  findInstruments,
  SIGNAL_INSTRUMENTS,
} from '../../domain/markets/instrumentLists';
import {
  isQuoteDelayed,
  type QuoteState,
} from '../../domain/markets/quoteState';
import { isInBackoff } from '../../domain/sources/refreshSchedule';
import { HOUR_MS } from '../../utils/time';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import {
  selectIsOnline,
  selectNow,
  selectPendingSourceIds,
} from './runtimeSelectors';
import { selectIsSourceStale } from './sourceSelectors';
import { selectPinnedSymbols } from './userSelectors';

/** The current quote supplies the last point, and earlier points do not change. */
const MAX_HISTORY_AGE_MS = 6 * HOUR_MS;

type RequestBlocker = 'disabled' | 'offline' | 'rateLimited';

export type QuoteProblem =
  RequestBlocker | 'failed' | 'omitted' | 'notRequested';

export type HistoryStatus =
  RequestBlocker | 'current' | 'due' | 'pending' | 'failed';

export const selectQuote = (state: RootState, symbol: string) =>
  state.quotes.bySymbol[symbol];

export const selectMonthHistory = (state: RootState, symbol: string) =>
  state.quotes.monthHistories[symbol];

/** In pin order. Omits a stored pin whose symbol is no longer listed. */
export const selectPinnedInstruments = createAppSelector(
  [selectPinnedSymbols],
  findInstruments,
);

/** The conflict signals and then the pinned instruments, each once. */
export const selectKeyInstruments = createAppSelector(
  [selectPinnedInstruments],
  pinnedInstruments =>
    Array.from(new Set([...SIGNAL_INSTRUMENTS, ...pinnedInstruments])),
);

const selectIsFirstRequestPending = (state: RootState, sourceId: string) =>
  !state.runtime.hasStarted ||
  (selectPendingSourceIds(state).includes(sourceId) &&
    state.sources.statuses[sourceId] === undefined);

/** Compare the result with `shallowEqual`. */
export const selectQuoteState = (
  state: RootState,
  { symbol, sourceId }: InstrumentDefinition,
): QuoteState => {
  const quote = selectQuote(state, symbol);
  if (!quote) {
    const isLoading = selectIsFirstRequestPending(state, sourceId);
    return { status: isLoading ? 'loading' : 'sample' };
  }
  return {
    status: 'quoted',
    quote,
    isDelayed: isQuoteDelayed(quote, selectNow(state)),
    isSourceStale: selectIsSourceStale(state, sourceId),
  };
};

/** Returns why the source must not be requested now, or null if it may be. */
const selectRequestBlocker = (
  state: RootState,
  sourceId: string,
): RequestBlocker | null => {
  if (state.preferences.disabledSourceIds.includes(sourceId)) {
    return 'disabled';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  const status = state.sources.statuses[sourceId];
  return status?.lastError?.code === 'rateLimited' &&
    isInBackoff(status, selectNow(state))
    ? 'rateLimited'
    : null;
};

/** Returns why the instrument's quote is absent or is not being updated, or null. */
export const selectQuoteProblem = (
  state: RootState,
  { symbol, sourceId }: InstrumentDefinition,
): QuoteProblem | null => {
  if (selectIsFirstRequestPending(state, sourceId)) {
    return null;
  }
  const status = state.sources.statuses[sourceId];
  const sourceProblem =
    selectRequestBlocker(state, sourceId) ??
    (status?.lastError ? 'failed' : null);
  if (selectQuote(state, symbol)) {
    // The offline banner already explains a cached quote.
    return sourceProblem === 'offline' ? null : sourceProblem;
  }
  return sourceProblem ?? (status ? 'omitted' : 'notRequested');
};

export const selectHistoryStatus = (
  state: RootState,
  { symbol, sourceId }: InstrumentDefinition,
): HistoryStatus => {
  const history = selectMonthHistory(state, symbol);
  if (
    history &&
    Math.abs(selectNow(state) - history.fetchedAt) <= MAX_HISTORY_AGE_MS
  ) {
    return 'current';
  }
  return (
    selectRequestBlocker(state, sourceId) ??
    state.historyRequests[symbol] ??
    'due'
  );
};
