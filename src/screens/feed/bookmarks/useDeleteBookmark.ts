import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/common/ToastHost';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { bookmarkDeleted } from '../../../store/slices/bookmarksSlice';
import { restoreBookmark } from '../../../store/thunks/bookmarkThunks';
import type { Bookmark } from '../../../types/user.types';

/** Returns a function that deletes a bookmark and offers to undo that. */
export const useDeleteBookmark = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (bookmark: Bookmark) => {
    dispatch(bookmarkDeleted(bookmark.eventId));
    showToast({
      message:
        bookmark.note === ''
          ? t('feed.bookmarks.deleted')
          : t('feed.bookmarks.deletedWithNote'),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(restoreBookmark(bookmark)),
      },
    });
  };
};
