import { useDependencies } from '../../contexts/DependenciesContext';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { formatBookmarkExport } from '../../domain/feed/shareText';
import { useShareFile } from '../../hooks/useShareFile';
import type { Bookmark } from '../../types/user.types';

/** Returns a function that offers bookmarks, with their notes and links, to the share sheet as a text file. */
export const useExportBookmarks = () => {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatEventSummary, formatEventTitle, formatUtcTimestamp } =
    useFormatters();
  const shareFile = useShareFile();
  return (bookmarks: readonly Bookmark[]) => {
    const now = clock.getNow();
    const title = t('feed.bookmarks.exportTitle');
    const translatedBookmarks = bookmarks.map(
      ({ eventSnapshot: event, ...bookmark }) => ({
        ...bookmark,
        eventSnapshot: {
          ...event,
          title: formatEventTitle(event),
          summary: formatEventSummary(event),
        },
      }),
    );
    return shareFile({
      title,
      baseName: 'bookmarks',
      extension: 'txt',
      text: formatBookmarkExport(translatedBookmarks, {
        heading: `${title}\n${formatUtcTimestamp(now)}`,
        noteLabel: t('feed.bookmarks.exportNoteLabel'),
        formatTime: formatUtcTimestamp,
      }),
    });
  };
};
