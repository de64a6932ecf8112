import { useState } from 'react';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { IconButton } from '../../components/common/IconButton';
import { showToast } from '../../components/common/ToastHost';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectStoryBookmarks } from '../../store/selectors/bookmarkSelectors';
import { saveBookmark } from '../../store/thunks/bookmarkThunks';
import type { WorldEvent } from '../../types/event.types';
import { useDeleteBookmark } from './useDeleteBookmark';

/** Toggles the bookmark of `event`'s story, and asks before it deletes a note. */
export const BookmarkButton = ({ event }: { event: WorldEvent }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deleteBookmark = useDeleteBookmark();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const bookmark = useAppSelector(state =>
    selectStoryBookmarks(state, event).at(0),
  );

  const handlePress = () => {
    if (!bookmark) {
      dispatch(saveBookmark(event, ''));
      showToast({ message: t('feed.bookmarks.added') });
    } else if (bookmark.note === '') {
      deleteBookmark(bookmark);
    } else {
      setIsDialogOpen(true);
    }
  };

  return (
    <>
      <IconButton
        icon={bookmark ? 'bookmark' : 'bookmark-outline'}
        label={t(bookmark ? 'feed.bookmarks.remove' : 'feed.bookmarks.add')}
        color={bookmark ? 'accent' : 'text'}
        onPress={handlePress}
      />
      {isDialogOpen && bookmark && (
        <ConfirmDialog
          title={t('feed.bookmarks.confirmTitle')}
          message={t('feed.bookmarks.confirmMessage')}
          icon="bookmark-remove-outline"
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setIsDialogOpen(false);
            deleteBookmark(bookmark);
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};
