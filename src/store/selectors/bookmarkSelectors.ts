import type { WorldEvent } from '../../types/event.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';

/** Newest first. */
export const selectBookmarks = (state: RootState) => state.bookmarks.items;

const selectBookmarksByEventId = createAppSelector(
  [selectBookmarks],
  bookmarks => new Map(bookmarks.map(bookmark => [bookmark.eventId, bookmark])),
);

export const selectBookmark = (state: RootState, eventId: string) =>
  selectBookmarksByEventId(state).get(eventId);

/** The bookmarks of all reports of `event`'s story, with that of `event` first. */
export const selectStoryBookmarks = createAppSelector(
  [selectBookmarks, selectEvents, (_state, event: WorldEvent) => event],
  (bookmarks, events, { id, storyId }) => {
    const reportIds = new Set(
      events
        .filter(report => report.storyId === storyId)
        .map(report => report.id),
    );
    return [
      ...bookmarks.filter(({ eventId }) => eventId === id),
      ...bookmarks.filter(
        ({ eventId, eventSnapshot }) =>
          eventId !== id &&
          (reportIds.has(eventId) || eventSnapshot.storyId === storyId),
      ),
    ];
  },
);

/** The current versions of the bookmarked events whose headline has changed, by event id. */
export const selectRevisedEventsById = createAppSelector(
  [selectBookmarksByEventId, selectEvents],
  (bookmarksByEventId, events) => {
    const revisedEvents = events.filter(({ id, title }) => {
      const bookmark = bookmarksByEventId.get(id);
      return bookmark !== undefined && bookmark.eventSnapshot.title !== title;
    });
    return new Map(revisedEvents.map(event => [event.id, event]));
  },
);
