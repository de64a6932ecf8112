import { createSlice } from '@reduxjs/toolkit';
import type { SavedSearch } from '../../types/user.types';
import { allDataDeleted } from '../actions';

const initialState: { items: SavedSearch[] } = { items: [] };

export const savedSearchesSlice = createSlice({
  name: 'savedSearches',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});
