import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { showToast } from '../../../components/common/ToastHost';
import { useFormatters } from '../../../contexts/FormattersContext';
import { formatEventText } from '../../../domain/feed/shareText';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { saveBookmark } from '../../../store/thunks/bookmarkThunks';
import type { WorldEvent } from '../../../types/event.types';
import type { Bookmark } from '../../../types/user.types';
import { ShareButton } from '../../common/ShareButton';
import { useDeleteBookmark } from '../bookmarks/useDeleteBookmark';

interface EventActionsProps {
  event: WorldEvent;
  bookmark: Bookmark | undefined;
}

/** The share and bookmark buttons of Item detail's top bar. */
export const EventActions = ({ event, bookmark }: EventActionsProps) => {
  const { t } = useTranslation();
  const { formatUtcTimestamp } = useFormatters();
  const dispatch = useAppDispatch();
  const deleteBookmark = useDeleteBookmark();
  // Pressing the button a second time restores the note, as Undo does.
  const deletedNoteRef = useRef('');

  const buildShareContent = () => ({
    title: event.title,
    message: formatEventText(event, formatUtcTimestamp),
  });

  const handleBookmarkToggle = () => {
    if (bookmark) {
      deletedNoteRef.current = bookmark.note;
      deleteBookmark(bookmark);
    } else {
      dispatch(saveBookmark(event, deletedNoteRef.current));
      showToast({ message: t('feed.bookmarks.added') });
    }
  };

  return (
    <>
      <ShareButton buildContent={buildShareContent} />
      <IconButton
        icon={bookmark ? 'bookmark' : 'bookmark-outline'}
        label={t(
          bookmark ? 'feed.detail.removeBookmark' : 'feed.detail.addBookmark',
        )}
        color={bookmark ? 'accent' : 'text'}
        onPress={handleBookmarkToggle}
      />
    </>
  );
};
