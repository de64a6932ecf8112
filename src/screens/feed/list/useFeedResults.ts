import { useEffect, useState } from 'react';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { searchInBatches } from '../../../domain/search/searchInBatches';
import { groupStories } from '../../../domain/stories/groupStories';
import { useAppSelector } from '../../../hooks/useAppStore';
import {
  selectCandidateStories,
  selectFeedFilters,
  selectSearchCandidates,
} from '../../../store/selectors/feedSelectors';
import type { FeedResults } from '../../../types/feed.types';

/**
 * Returns the results of the Feed's filters. The search is asynchronous, so the
 * previous results stay until it ends. Null before the first results.
 */
export const useFeedResults = (): FeedResults | null => {
  const { yieldToEventLoop } = useDependencies();
  const filters = useAppSelector(selectFeedFilters);
  const candidates = useAppSelector(selectSearchCandidates);
  const candidateStories = useAppSelector(selectCandidateStories);
  const [results, setResults] = useState<FeedResults | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    // The yields keep the search out of the tasks that render the field and the rows.
    const updateResults = async () => {
      await yieldToEventLoop();
      const events = await searchInBatches(candidates, filters.query, {
        signal,
        yieldToEventLoop,
      });
      const stories =
        events === candidates ? candidateStories : groupStories(events);
      await yieldToEventLoop();
      if (!signal.aborted) {
        setResults({ filters, events, stories });
      }
    };

    updateResults();
    return () => controller.abort();
  }, [filters, candidates, candidateStories, yieldToEventLoop]);

  return results;
};
