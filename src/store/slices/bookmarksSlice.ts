import { createSlice } from '@reduxjs/toolkit';
import type { Bookmark } from '../../types/user.types';
import { allDataDeleted } from '../actions';

const initialState: { items: Bookmark[] } = { items: [] };

export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});
