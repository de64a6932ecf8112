import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import {
  buildFeedRows,
  FEED_PAGE_SIZE,
  type FeedRow,
} from '../../../domain/feed/buildFeedRows';
import { withholdNewEvents } from '../../../domain/feed/withholdNewEvents';
import { useAppSelector } from '../../../hooks/useAppStore';
import {
  selectFeedEvents,
  selectFeedFilters,
} from '../../../store/selectors/feedSelectors';
import { selectPreviousVisitEndedAt } from '../../../store/selectors/userSelectors';
import type { WorldEvent } from '../../../types/event.types';

/** Up to this scroll offset, in points, the first card is fully visible. */
const MAX_TOP_OFFSET = 24;

/** Pages the matching stories, and withholds new ones for as long as the list is scrolled. */
export const useFeedList = () => {
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const filters = useAppSelector(selectFeedFilters);
  const events = useAppSelector(selectFeedEvents);
  const previousVisitEndedAt = useAppSelector(selectPreviousVisitEndedAt);
  const [pageCount, setPageCount] = useState(1);
  // The matching events at the time when the list left the top. Null at the top.
  const [baselineEvents, setBaselineEvents] = useState<WorldEvent[] | null>(
    null,
  );

  const { stories, pendingStoryCount } = useMemo(
    () => withholdNewEvents(events, baselineEvents ?? events),
    [events, baselineEvents],
  );
  const rows = useMemo(
    () => buildFeedRows(stories, { pageCount, previousVisitEndedAt }),
    [stories, pageCount, previousVisitEndedAt],
  );
  const isEmpty = stories.length === 0;
  const hasNextPage = stories.length > pageCount * FEED_PAGE_SIZE;

  const resetList = useCallback(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setBaselineEvents(null);
    setPageCount(1);
  }, []);

  // A layout effect would also run each time the navigator unfreezes the screen.
  useEffect(resetList, [resetList, filters, isEmpty]);
  useScrollToTop(listRef);

  return {
    listRef,
    rows,
    storyCount: stories.length,
    pendingStoryCount,
    hasNextPage,
    showPendingStories: resetList,
    loadNextPage: () => {
      if (hasNextPage) {
        setPageCount(pageCount + 1);
      }
    },
    handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setBaselineEvents(
        nativeEvent.contentOffset.y > MAX_TOP_OFFSET
          ? (baselineEvents ?? events)
          : null,
      ),
  };
};
