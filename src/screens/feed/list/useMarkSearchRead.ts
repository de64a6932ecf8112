import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectIsForeground } from '../../../store/selectors/runtimeSelectors';
import { selectOpenSearch } from '../../../store/selectors/savedSearchSelectors';
import { markSearchRead } from '../../../store/thunks/savedSearchThunks';
import type { Story } from '../../../types/story.types';

/**
 * Marks the open saved search as read whenever the reader can see new `shownStories`.
 * `shownStories` is null while some results are withheld or not yet available.
 */
export const useMarkSearchRead = (shownStories: readonly Story[] | null) => {
  const dispatch = useAppDispatch();
  const searchId = useAppSelector(state => selectOpenSearch(state)?.id);
  const isForeground = useAppSelector(selectIsForeground);

  useFocusEffect(
    useCallback(() => {
      if (searchId !== undefined && shownStories !== null && isForeground) {
        dispatch(markSearchRead(searchId));
      }
    }, [dispatch, searchId, shownStories, isForeground]),
  );
};
