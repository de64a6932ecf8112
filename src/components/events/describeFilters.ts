import type { TFunction } from 'i18next';
import type { FeedFilters } from '../../types/feed.types';
import { collapseWhitespace } from '../../utils/text';

const NO_BREAK_SPACE = '\u00a0';

/** "“earthquake” · Disaster · 72 h" */
export const describeFilters = (t: TFunction, filters: FeedFilters): string => {
  const query = collapseWhitespace(filters.query);
  const criteria = [
    query && t('feed.filters.quotedQuery', { query }),
    filters.isSeriousOnly && t('feed.filters.serious'),
    filters.categories
      .map(category => t(`common.categories.${category}`))
      .join(t('common.listSeparator')),
    filters.regionId && t(`common.theaters.${filters.regionId}`),
  ].filter(Boolean);
  return [
    ...(criteria.length > 0 ? criteria : [t('feed.filters.allItems')]),
    t(`common.windows.${filters.window}`).replace(' ', NO_BREAK_SPACE),
  ].join(' · ');
};
