import type { WorldEvent } from '../../types/event.types';
import type { Bookmark } from '../../types/user.types';

interface ExportFormat {
  heading: string;
  noteLabel: string;
  formatTime(time: number): string;
}

const BOOKMARK_SEPARATOR = '\n\n----------\n\n';

export const formatEventText = (
  { title, sourceDomain, publishedAt, url }: WorldEvent,
  formatTime: ExportFormat['formatTime'],
): string => `${title}\n${sourceDomain} · ${formatTime(publishedAt)}\n${url}`;

/** Includes each summary, since an article can be gone by the time the export is read. */
export const formatBookmarkExport = (
  bookmarks: readonly Bookmark[],
  { heading, noteLabel, formatTime }: ExportFormat,
): string => {
  const entries = bookmarks.map(({ eventSnapshot, note }) =>
    [
      formatEventText(eventSnapshot, formatTime),
      eventSnapshot.summary,
      note && `${noteLabel}\n${note}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
  );
  return `${[heading, ...entries].join(BOOKMARK_SEPARATOR)}\n`;
};
