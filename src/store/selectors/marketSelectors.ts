import type { InstrumentDefinition } from '../../config/instruments';
import {
  findInstruments,
  SIGNAL_INSTRUMENTS,
} from '../../domain/markets/instrumentLists';
import {
  isQuoteDelayed,
  type QuoteDelay,
  type QuoteState,
} from '../../domain/markets/quoteState';
import type { MarketSourceId } from '../../types/market.types';
import { HOUR_MS } from '../../utils/time';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import {
  selectFailureReason,
  selectIsFirstRequestPending,
  selectRequestBlocker,
  type FailureReason,
  type RequestBlocker,
} from './failureReasonSelectors';
import { selectNow } from './runtimeSelectors';
import { selectIsSourceStale } from './sourceSelectors';
import { selectPinnedSymbols } from './userSelectors';

/** The current quote supplies the last point, and earlier points do not change. */
const MAX_HISTORY_AGE_MS = 6 * HOUR_MS;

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

/** Returns the source of the cached quote, and without one the primary source. */
export const selectQuoteSourceId = (
  state: RootState,
  symbol: string,
): MarketSourceId => selectQuote(state, symbol)?.sourceId ?? 'yahoo';

/** CoinGecko must be credited wherever its prices are shown. */
export const selectHasCoinGeckoQuote = (
  state: RootState,
  instruments: readonly InstrumentDefinition[],
): boolean =>
  instruments.some(
    ({ symbol }) => selectQuoteSourceId(state, symbol) === 'coingecko',
  );

/** Compare the result with `shallowEqual`. */
export const selectQuoteState = (
  state: RootState,
  { symbol }: InstrumentDefinition,
): QuoteState => {
  const quote = selectQuote(state, symbol);
  const sourceId = selectQuoteSourceId(state, symbol);
  if (!quote) {
    const isLoading = selectIsFirstRequestPending(state, sourceId);
    return { status: isLoading ? 'loading' : 'sample' };
  }
  return {
    status: 'quoted',
    quote,
    isDelayed: isQuoteDelayed(quote, selectNow(state)),
    isSourceStale: quote.isOmitted || selectIsSourceStale(state, sourceId),
  };
};

/** Returns the delay that every quote of `instruments` has, or null if they differ. Compare with `shallowEqual`. */
export const selectSharedDelay = (
  state: RootState,
  instruments: readonly InstrumentDefinition[],
): QuoteDelay | null => {
  const [first, ...others] = instruments
    .map(instrument => selectQuoteState(state, instrument))
    .filter(quoteState => quoteState.status === 'quoted');
  if (!first) {
    return null;
  }
  const { isDelayed, isSourceStale } = first;
  const isShared = others.every(
    other =>
      other.isDelayed === isDelayed && other.isSourceStale === isSourceStale,
  );
  return isShared ? { isDelayed, isSourceStale } : null;
};

/** Returns why the instrument's quote is absent or is not being updated, or null. */
export const selectQuoteFailureReason = (
  state: RootState,
  { symbol }: InstrumentDefinition,
): FailureReason | null => {
  const quote = selectQuote(state, symbol);
  return selectFailureReason(state, selectQuoteSourceId(state, symbol), {
    isCached: quote !== undefined,
    isOmitted: quote?.isOmitted,
  });
};

export const selectHistoryStatus = (
  state: RootState,
  { symbol }: InstrumentDefinition,
): HistoryStatus => {
  const history = selectMonthHistory(state, symbol);
  if (
    history &&
    Math.abs(selectNow(state) - history.fetchedAt) <= MAX_HISTORY_AGE_MS
  ) {
    return 'current';
  }
  return (
    selectRequestBlocker(state, selectQuoteSourceId(state, symbol)) ??
    state.historyRequests[symbol] ??
    'due'
  );
};
