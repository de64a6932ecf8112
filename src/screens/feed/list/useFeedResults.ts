import { useEffect, useState } from 'react';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { createFilterMatcher } from '../../../domain/feed/filterEvents';
import { groupStories } from '../../../domain/stories/groupStories';
import { useAppSelector } from '../../../hooks/useAppStore';
import {
  selectFeedFilters,
  selectSearchCandidates,
} from '../../../store/selectors/feedSelectors';
import { selectWatchlist } from '../../../store/selectors/watchlistSelectors';
import type { FeedResults } from '../../../types/feed.types';
import { filterInBatches } from '../../../utils/filterInBatches';

/**
 * Returns the results of the Feed's filters. Filtering is asynchronous, so the
 * previous results stay until it ends. Null before the first results.
 */
export const useFeedResults = (): FeedResults | null => {
  const { yieldToEventLoop } = useDependencies();
  const filters = useAppSelector(selectFeedFilters);
  const candidates = useAppSelector(selectSearchCandidates);
  const watchlist = useAppSelector(selectWatchlist);
  const [results, setResults] = useState<FeedResults | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    // The yields keep the search out of the tasks that render the field and the rows.
    const updateResults = async () => {
      await yieldToEventLoop();
      const events = await filterInBatches(
        candidates,
        createFilterMatcher(filters, watchlist),
        { signal, yieldToEventLoop },
      );
      const stories = groupStories(events);
      await yieldToEventLoop();
      if (!signal.aborted) {
        setResults({ filters, events, stories });
      }
    };

    updateResults();
    return () => controller.abort();
  }, [filters, candidates, watchlist, yieldToEventLoop]);

  return results;
};
