import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { getSearchText } from '../../../domain/feed/searchEvents';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectEvents } from '../../../store/selectors/eventSelectors';

const EVENTS_PER_FRAME = 250;

/** Folds the cached events over several frames while the screen is focused, so that the first keystroke need not. */
export const usePrecomputedSearchText = (): void => {
  const events = useAppSelector(selectEvents);

  useFocusEffect(
    useCallback(() => {
      let frameId: number;
      const scheduleBatch = (startIndex: number) => {
        frameId = requestAnimationFrame(() => {
          const endIndex = startIndex + EVENTS_PER_FRAME;
          events.slice(startIndex, endIndex).forEach(getSearchText);
          if (endIndex < events.length) {
            scheduleBatch(endIndex);
          }
        });
      };
      scheduleBatch(0);
      return () => cancelAnimationFrame(frameId);
    }, [events]),
  );
};
