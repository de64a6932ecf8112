import { useMemo, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectBookmark } from '../../../store/selectors/bookmarkSelectors';
import { selectEvents } from '../../../store/selectors/eventSelectors';

/**
 * Finds an event in the cache, or else in its bookmark. Once found, it stays
 * available to the calling component even if it is removed from both.
 */
export const useDetailEvent = (eventId: string) => {
  const events = useAppSelector(selectEvents);
  const bookmark = useAppSelector(state => selectBookmark(state, eventId));
  const cachedEvent = useMemo(
    () => events.find(({ id }) => id === eventId),
    [events, eventId],
  );
  const storedEvent = cachedEvent ?? bookmark?.eventSnapshot;
  const [event, setEvent] = useState(storedEvent);
  if (storedEvent && storedEvent !== event) {
    setEvent(storedEvent);
  }

  const storyId = event?.storyId;
  const relatedReports = useMemo(
    () =>
      events.filter(
        report => report.storyId === storyId && report.id !== eventId,
      ),
    [events, storyId, eventId],
  );

  return {
    event,
    bookmark,
    relatedReports,
    isCached: cachedEvent !== undefined,
  };
};
