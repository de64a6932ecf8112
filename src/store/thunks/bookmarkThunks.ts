import { nanoid } from '@reduxjs/toolkit';
import type { WorldEvent } from '../../types/event.types';
import type { Bookmark } from '../../types/user.types';
import { selectBookmark } from '../selectors/bookmarkSelectors';
import { bookmarkSaved } from '../slices/bookmarksSlice';
import type { AppThunk } from '../store.types';

/** Bookmarks `event` with `note`, or updates the note of its bookmark, which keeps its snapshot. */
export const saveBookmark =
  (event: WorldEvent, note: string): AppThunk =>
  (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    const existing = selectBookmark(getState(), event.id);
    dispatch(
      bookmarkSaved({
        id: existing?.id ?? nanoid(),
        eventId: event.id,
        eventSnapshot: existing?.eventSnapshot ?? event,
        note: note.trim(),
        createdAt: existing?.createdAt ?? now,
        updatedAt: now,
      }),
    );
  };

/** Undoes a deletion, unless that would overwrite a note written since. */
export const restoreBookmark =
  (bookmark: Bookmark): AppThunk =>
  (dispatch, getState) => {
    if (!selectBookmark(getState(), bookmark.eventId)?.note) {
      dispatch(bookmarkSaved(bookmark));
    }
  };
