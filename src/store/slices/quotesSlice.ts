import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { PricePoint, Quote } from '../../types/market.types';
import { isCacheReset, sourceSucceeded } from '../actions';

interface MonthHistory {
  symbol: string;
  /** Oldest first. */
  points: PricePoint[];
  fetchedAt: number;
}

interface QuotesState {
  bySymbol: Partial<Record<string, Quote>>;
  monthHistories: Partial<Record<string, MonthHistory>>;
}

const initialState: QuotesState = { bySymbol: {}, monthHistories: {} };

const isSameQuote = (a: Quote, b: Quote): boolean =>
  a.updatedAt === b.updatedAt &&
  a.price === b.price &&
  a.changePct === b.changePct &&
  a.history.length === b.history.length;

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
      .addCase(sourceSucceeded, (state, { payload: { quotes = [] } }) => {
        for (const quote of quotes) {
          const cachedQuote = state.bySymbol[quote.symbol];
          // An unchanged quote keeps its identity, so it is neither rendered nor stored again.
          if (!cachedQuote || !isSameQuote(cachedQuote, quote)) {
            // A shallow freeze stops Immer from visiting every point.
            state.bySymbol[quote.symbol] = freeze(quote);
          }
        }
      })
      .addMatcher(isCacheReset, () => initialState),
});

export const { historyReceived } = quotesSlice.actions;
