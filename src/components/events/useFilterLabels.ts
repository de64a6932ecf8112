import { useFormatters } from '../../contexts/FormattersContext';
import { useTranslation } from '../../contexts/TranslationContext';
import {
  getRegionCountryCode,
  isTheaterRegion,
} from '../../domain/feed/feedRegions';
import type { FeedFilters, FeedRegionId } from '../../types/feed.types';
import { collapseWhitespace } from '../../utils/text';

const NO_BREAK_SPACE = '\u00a0';

export const useFilterLabels = () => {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();

  const formatRegion = (regionId: FeedRegionId | null): string => {
    if (regionId === null) {
      return t('feed.filters.allRegions');
    }
    if (isTheaterRegion(regionId)) {
      return t(`common.theaters.${regionId}`);
    }
    const countryCode = getRegionCountryCode(regionId);
    return countryCode === null
      ? t('feed.filters.watchlist')
      : formatCountry(countryCode);
  };

  /** "earthquake · Disaster" */
  const formatCriteria = (filters: FeedFilters): string =>
    [
      collapseWhitespace(filters.query),
      filters.isSeriousOnly && t('feed.filters.serious'),
      filters.categories
        .map(category => t(`common.categories.${category}`))
        .join(t('common.listSeparator')),
      filters.regionId && formatRegion(filters.regionId),
    ]
      .filter(Boolean)
      .join(' · ') || t('feed.filters.allItems');

  /** "“earthquake” · Disaster · 72 h". A query with a phrase keeps its own quotes. */
  const describeFilters = (filters: FeedFilters): string => {
    const text = filters.query.trim();
    const query =
      text === '' || /["“”]/.test(text)
        ? text
        : t('feed.filters.quotedQuery', { query: text });
    return [
      formatCriteria({ ...filters, query }),
      t(`common.windows.${filters.window}`).replace(' ', NO_BREAK_SPACE),
    ].join(' · ');
  };

  return { formatRegion, formatCriteria, describeFilters };
};
