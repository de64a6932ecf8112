import { useCallback } from 'react';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { bookmarkDeleted } from '../../store/slices/bookmarksSlice';
import { restoreBookmark } from '../../store/thunks/bookmarkThunks';
import type { Bookmark } from '../../types/user.types';
import { useUndoToast } from '../../hooks/useUndoToast';

/** Returns a function that deletes a bookmark and offers to undo that. */
export const useDeleteBookmark = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoToast();
  return useCallback(
    (bookmark: Bookmark) => {
      dispatch(bookmarkDeleted(bookmark.eventId));
      offerUndo({
        recordId: bookmark.eventId,
        formatMessage: count =>
          count === 1 && bookmark.note !== ''
            ? t('feed.bookmarks.deletedWithNote')
            : t('feed.bookmarks.deleted', { count }),
        restoreRecord: () => dispatch(restoreBookmark(bookmark)),
      });
    },
    [t, dispatch, offerUndo],
  );
};
