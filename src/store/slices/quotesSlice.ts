import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type {
  CachedQuote,
  MarketSourceId,
  PricePoint,
  Quote,
} from '../../types/market.types';
import { isCacheReset, sourceSucceeded } from '../actions';

interface MonthHistory {
  symbol: string;
  /** Oldest first. */
  points: PricePoint[];
  fetchedAt: number;
}

interface QuotesState {
  bySymbol: Partial<Record<string, CachedQuote>>;
  monthHistories: Partial<Record<string, MonthHistory>>;
}

const initialState: QuotesState = { bySymbol: {}, monthHistories: {} };

const isSameQuote = (a: CachedQuote, b: CachedQuote): boolean =>
  a.sourceId === b.sourceId &&
  a.isOmitted === b.isOmitted &&
  a.updatedAt === b.updatedAt &&
  a.price === b.price &&
  a.changePct === b.changePct &&
  a.history.length === b.history.length;

const storeQuotes = (
  { bySymbol }: QuotesState,
  quotes: Quote[],
  sourceId: MarketSourceId,
): void => {
  const symbols = new Set(quotes.map(quote => quote.symbol));
  for (const cachedQuote of Object.values(bySymbol)) {
    if (
      cachedQuote?.sourceId === sourceId &&
      !symbols.has(cachedQuote.symbol)
    ) {
      cachedQuote.isOmitted = true;
    }
  }
  for (const quote of quotes.map(fields => ({ ...fields, sourceId }))) {
    const cachedQuote = bySymbol[quote.symbol];
    // An unchanged quote keeps its identity, so it is neither rendered nor stored again.
    if (!cachedQuote || !isSameQuote(cachedQuote, quote)) {
      // A shallow freeze stops Immer from visiting every point.
      bySymbol[quote.symbol] = freeze(quote);
    }
  }
};

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState,
  reducers: {
    historyReceived: (state, { payload }: PayloadAction<MonthHistory>) => {
      state.monthHistories[payload.symbol] = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sourceSucceeded, (state, { payload: { quotes, source } }) => {
        if (quotes) {
          storeQuotes(state, quotes, source.id as MarketSourceId);
        }
      })
      .addMatcher(isCacheReset, () => initialState),
});

export const { historyReceived } = quotesSlice.actions;
