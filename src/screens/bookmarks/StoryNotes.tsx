import { Fragment } from 'react';
import { Footnote } from '../../components/common/Footnote';
import { NoteCard } from '../../components/events/NoteCard';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectStoryBookmarks } from '../../store/selectors/bookmarkSelectors';
import type { WorldEvent } from '../../types/event.types';

/** The reader's notes on any report of `event`'s story, or the row that adds one. */
export const StoryNotes = ({ event }: { event: WorldEvent }) => {
  const { t } = useTranslation();
  const { formatEventTitle } = useFormatters();
  const navigation = useAppNavigation();
  const bookmarks = useAppSelector(state => selectStoryBookmarks(state, event));
  const entries =
    bookmarks.length > 0 ? bookmarks : [{ eventSnapshot: event, note: '' }];

  return entries.map(({ eventSnapshot, note }) => (
    <Fragment key={eventSnapshot.id}>
      <NoteCard
        note={note}
        onEdit={() =>
          navigation.navigate('NoteEditor', { event: eventSnapshot })
        }
      />
      {eventSnapshot.title !== event.title && (
        <Footnote
          icon="bookmark-outline"
          text={t(
            eventSnapshot.id === event.id
              ? 'feed.bookmarks.earlierVersion'
              : 'feed.bookmarks.otherReport',
            { title: formatEventTitle(eventSnapshot) },
          )}
        />
      )}
    </Fragment>
  ));
};
