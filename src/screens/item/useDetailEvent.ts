import { useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBookmark } from '../../store/selectors/bookmarkSelectors';
import { selectEvents } from '../../store/selectors/eventSelectors';
import { selectStoryById } from '../../store/selectors/storySelectors';
import type { RootStackParamList } from '../../types/navigation.types';

/**
 * Finds an event in the cache, or else in its bookmark or in `snapshot`. Once
 * found, it stays available to the calling component. Only a cached event has a story.
 */
export const useDetailEvent = ({
  eventId,
  snapshot,
}: RootStackParamList['ItemDetail']) => {
  const events = useAppSelector(selectEvents);
  const bookmark = useAppSelector(state => selectBookmark(state, eventId));
  const cachedEvent = useMemo(
    () => events.find(({ id }) => id === eventId),
    [events, eventId],
  );
  const story = useAppSelector(
    state => cachedEvent && selectStoryById(state, cachedEvent.storyId),
  );

  const storedEvent = cachedEvent ?? bookmark?.eventSnapshot ?? snapshot;
  const [lastEvent, setLastEvent] = useState(storedEvent);
  if (storedEvent && storedEvent !== lastEvent) {
    setLastEvent(storedEvent);
  }

  // A notification can replace the parameters of the open screen.
  return { event: lastEvent?.id === eventId ? lastEvent : undefined, story };
};
