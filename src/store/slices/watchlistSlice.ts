import { createSlice } from '@reduxjs/toolkit';
import type { WatchedLocation } from '../../types/location.types';
import { allDataDeleted } from '../actions';

/** `items` is in the reader's order. */
const initialState: { items: WatchedLocation[] } = { items: [] };

export const watchlistSlice = createSlice({
  name: 'watchlist',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});
