import { createSlice } from '@reduxjs/toolkit';
import type { Quote } from '../../types/market.types';
import { isCacheReset, sourceSucceeded } from '../actions';

interface QuotesState {
  bySymbol: Partial<Record<string, Quote>>;
}

const initialState: QuotesState = { bySymbol: {} };

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sourceSucceeded, (state, { payload: { quotes = [] } }) => {
        for (const quote of quotes) {
          state.bySymbol[quote.symbol] = quote;
        }
      })
      .addMatcher(isCacheReset, () => initialState),
});
