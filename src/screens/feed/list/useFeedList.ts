import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import {
  buildFeedRows,
  type FeedRow,
} from '../../../domain/feed/buildFeedRows';
import { hasActiveFilter } from '../../../domain/feed/filterEvents';
import { withholdNewEvents } from '../../../domain/feed/withholdNewEvents';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectPreviousVisitEndedAt } from '../../../store/selectors/userSelectors';
import type { FeedResults } from '../../../types/feed.types';
import { toggleItem } from '../../../utils/collections';
import { useMarkSearchRead } from './useMarkSearchRead';

/** Up to this scroll offset, in points, the first card is fully visible. */
const MAX_TOP_OFFSET = 72;

/** Pages and folds the stories of `results`, and withholds new ones for as long as the list is scrolled. */
export const useFeedList = (results: FeedResults) => {
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const previousVisitEndedAt = useAppSelector(selectPreviousVisitEndedAt);
  const [pageCount, setPageCount] = useState(1);
  const [expandedFoldKeys, setExpandedFoldKeys] = useState<string[]>([]);
  // The results at the time when the list left the top. Null at the top.
  const [baseline, setBaseline] = useState<FeedResults | null>(null);
  const { filters } = results;
  const baselineEvents = (baseline?.filters === filters ? baseline : results)
    .events;
  const foldsGroups = !hasActiveFilter(filters);

  const { stories, pendingStoryCount } = useMemo(
    () => withholdNewEvents(results, baselineEvents),
    [results, baselineEvents],
  );
  const { rows, hasNextPage } = useMemo(
    () =>
      buildFeedRows(stories, {
        pageCount,
        previousVisitEndedAt,
        foldsGroups,
        expandedFoldKeys,
      }),
    [stories, pageCount, previousVisitEndedAt, foldsGroups, expandedFoldKeys],
  );
  const isEmpty = stories.length === 0;

  const resetList = useCallback(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setBaseline(null);
    setPageCount(1);
  }, []);

  const toggleFold = useCallback(
    (key: string) => setExpandedFoldKeys(keys => toggleItem(keys, key)),
    [],
  );

  // A layout effect would also run each time the navigator unfreezes the screen.
  useEffect(resetList, [resetList, filters, isEmpty]);
  useScrollToTop(listRef);
  useMarkSearchRead(pendingStoryCount === 0 ? stories : null);

  return {
    listRef,
    rows,
    storyCount: stories.length,
    pendingStoryCount,
    hasNextPage,
    isAtTop: baseline === null,
    toggleFold,
    showPendingStories: resetList,
    loadNextPage: () => {
      if (hasNextPage) {
        setPageCount(pageCount + 1);
      }
    },
    handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setBaseline(
        nativeEvent.contentOffset.y > MAX_TOP_OFFSET
          ? (baseline ?? results)
          : null,
      ),
  };
};
