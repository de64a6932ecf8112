import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';

/** Newest first. */
export const selectBookmarks = (state: RootState) => state.bookmarks.items;

const selectBookmarksByEventId = createAppSelector(
  [selectBookmarks],
  bookmarks => new Map(bookmarks.map(bookmark => [bookmark.eventId, bookmark])),
);

export const selectBookmark = (state: RootState, eventId: string) =>
  selectBookmarksByEventId(state).get(eventId);
