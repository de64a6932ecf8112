import type { WorldEvent } from '../../types/event.types';
import type { FeedFilters } from '../../types/feed.types';
import { isSerious } from '../events/eventPredicates';

export const DEFAULT_FILTERS: FeedFilters = {
  query: '',
  categories: [],
  regionId: null,
  window: '7d',
  isSeriousOnly: false,
};

export const hasActiveFilter = (filters: FeedFilters): boolean =>
  filters.query.trim() !== '' ||
  filters.categories.length > 0 ||
  filters.regionId !== null ||
  filters.window !== DEFAULT_FILTERS.window ||
  filters.isSeriousOnly;

/** Counts the leading events of `events`, which is newest first, published at or after `startTime`. */
export const countEventsSince = (
  events: readonly WorldEvent[],
  startTime: number,
): number => {
  const index = events.findIndex(event => event.publishedAt < startTime);
  return index === -1 ? events.length : index;
};

export const filterByAttributes = (
  events: readonly WorldEvent[],
  {
    categories,
    regionId,
    isSeriousOnly,
  }: Omit<FeedFilters, 'query' | 'window'>,
): WorldEvent[] =>
  events.filter(
    event =>
      (categories.length === 0 || categories.includes(event.category)) &&
      (regionId === null || event.regionId === regionId) &&
      (!isSeriousOnly || isSerious(event)),
  );
