import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { insertByCreationTime } from '../../domain/feed/insertByCreationTime';
import type { Bookmark } from '../../types/user.types';
import { allDataDeleted } from '../actions';

interface BookmarksState {
  items: Bookmark[];
}

const initialState: BookmarksState = { items: [] };

// Iterating the draft itself would create a proxy for each bookmark.
const omitBookmark = (state: BookmarksState, eventId: string): Bookmark[] =>
  current(state).items.filter(bookmark => bookmark.eventId !== eventId);

export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState,
  reducers: {
    /** Adds a bookmark, or replaces the bookmark of the same event. */
    bookmarkSaved: (state, { payload }: PayloadAction<Bookmark>) => ({
      items: insertByCreationTime(
        omitBookmark(state, payload.eventId),
        payload,
      ),
    }),
    bookmarkDeleted: (state, { payload: eventId }: PayloadAction<string>) => ({
      items: omitBookmark(state, eventId),
    }),
  },
  extraReducers: builder => builder.addCase(allDataDeleted, () => initialState),
});

export const { bookmarkSaved, bookmarkDeleted } = bookmarksSlice.actions;
