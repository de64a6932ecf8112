import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isCacheReset } from '../actions';
import { historyReceived } from './quotesSlice';

/** The unfinished or failed history request of each symbol. Not persisted. */
const initialState: Partial<Record<string, 'pending' | 'failed'>> = {};

export const historyRequestsSlice = createSlice({
  name: 'historyRequests',
  initialState,
  reducers: {
    historyRequested: (state, { payload: symbol }: PayloadAction<string>) => {
      state[symbol] = 'pending';
    },
    historyCanceled: (state, { payload: symbol }: PayloadAction<string>) => {
      delete state[symbol];
    },
    historyFailed: (state, { payload: symbol }: PayloadAction<string>) => {
      state[symbol] = 'failed';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(historyReceived, (state, { payload }) => {
        delete state[payload.symbol];
      })
      .addMatcher(isCacheReset, () => initialState),
});

export const { historyRequested, historyCanceled, historyFailed } =
  historyRequestsSlice.actions;
