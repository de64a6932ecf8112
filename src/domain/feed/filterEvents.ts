import type { FeedFilters } from '../../types/feed.types';
import type { LocationRef } from '../../types/location.types';
import { collapseWhitespace } from '../../utils/text';
import { isSerious } from '../events/eventPredicates';
import type { EventMatcher } from '../search/eventMatchers';
import { createQueryMatcher } from '../search/searchEvents';
import { createRegionMatcher } from './feedRegions';

export const DEFAULT_FILTERS: FeedFilters = {
  query: '',
  categories: [],
  regionId: null,
  window: '7d',
  isSeriousOnly: false,
};

export const areEqualFilters = (
  first: FeedFilters,
  second: FeedFilters,
): boolean =>
  collapseWhitespace(first.query) === collapseWhitespace(second.query) &&
  first.categories.length === second.categories.length &&
  first.categories.every(category => second.categories.includes(category)) &&
  first.regionId === second.regionId &&
  first.window === second.window &&
  first.isSeriousOnly === second.isSeriousOnly;

export const hasActiveFilter = (filters: FeedFilters): boolean =>
  !areEqualFilters(filters, DEFAULT_FILTERS);

/** Applies every filter but the time window, which the caller applies by slicing the sorted events. */
export const createFilterMatcher = (
  { query, categories, regionId, isSeriousOnly }: Omit<FeedFilters, 'window'>,
  watchlist: readonly LocationRef[],
): EventMatcher => {
  const matchesRegion = createRegionMatcher(regionId, watchlist);
  const matchesQuery = createQueryMatcher(query);
  return event =>
    (categories.length === 0 || categories.includes(event.category)) &&
    (!isSeriousOnly || isSerious(event)) &&
    matchesQuery(event) &&
    matchesRegion(event);
};
