import { defineCustomFeed } from '../../config/sources';
import type { WorldEvent } from '../../types/event.types';
import type { EventResponse } from '../../types/source.types';
import type { CustomFeed } from '../../types/user.types';
import { cleanText, truncateText } from '../../utils/text';
import { getDomain } from '../../utils/url';
import { EMPTY_EVENT_CACHE } from '../events/eventCache';
import { ingestNews } from '../events/ingestNews';
import { isAnalyzedLanguage } from '../headlines/analyzeHeadline';
import { computeFeedId } from './customFeedUrl';

const MAX_FEED_NAME_LENGTH = 60;
const SAMPLE_EVENT_COUNT = 3;

type OmissionReason = 'uncategorized' | 'expired' | 'undated' | 'invalid';

/** What adding a feed would store. */
export interface FeedPreview {
  feed: CustomFeed;
  /** Kept so that adding the feed needs no second download. */
  response: EventResponse;
  itemCount: number;
  validCount: number;
  keptCount: number;
  /** The reasons that apply to at least one item. */
  omissions: { reason: OmissionReason; count: number }[];
  sampleEvents: WorldEvent[];
  hasUnsupportedLanguage: boolean;
}

export const createFeedPreview = (
  url: string,
  response: EventResponse,
  now: number,
): FeedPreview => {
  const { records, feedTitle = '' } = response;
  const feed: CustomFeed = {
    id: computeFeedId(url),
    url,
    name: truncateText(
      cleanText(feedTitle) || getDomain(url),
      MAX_FEED_NAME_LENGTH,
    ),
  };
  const { cache, validCount, keptCount, expiredCount, uncategorizedCount } =
    ingestNews(EMPTY_EVENT_CACHE, response, {
      source: defineCustomFeed(feed),
      now,
    });
  const itemCount = records.length + response.skipReasons.length;
  const undatedCount = records.filter(
    ({ publishedAt }) => publishedAt === null,
  ).length;
  const omissions = [
    { reason: 'uncategorized', count: uncategorizedCount },
    { reason: 'expired', count: expiredCount },
    { reason: 'undated', count: undatedCount },
    { reason: 'invalid', count: itemCount - validCount - undatedCount },
  ] as const;

  return {
    feed,
    response,
    itemCount,
    validCount,
    keptCount,
    omissions: omissions.filter(({ count }) => count > 0),
    sampleEvents: cache.items.slice(0, SAMPLE_EVENT_COUNT),
    hasUnsupportedLanguage: records.some(
      ({ language }) => !isAnalyzedLanguage(language),
    ),
  };
};
