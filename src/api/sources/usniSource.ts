import type { HttpClient } from '../../types/http.types';
import type { EventSource } from '../../types/source.types';
import { parseWebUrl } from '../../utils/url';
import { decodeXml } from '../feeds/markup';
import type { FeedItem } from '../feeds/feedItem';
import { parseFleetTracker } from '../usni/parseFleetTracker';
import { createFeedSource } from './feedSource';

const TRACKER_TITLE_PATTERN = /^USNI (?:News )?Fleet and Marine Tracker\b/i;

/** A result without `deployments` keeps the cached tracker. */
const readNewestTracker = (items: FeedItem[]) => {
  for (const { record, contentXml } of items) {
    const { title, url, publishedAt } = record;
    const isTracker = TRACKER_TITLE_PATTERN.test(title);
    if (isTracker && publishedAt !== null && parseWebUrl(url)) {
      const deployments = parseFleetTracker(decodeXml(contentXml), {
        reportedAt: publishedAt,
        sourceUrl: url,
      });
      return deployments
        ? { deployments, skipReasons: [] }
        : { skipReasons: ['The newest fleet tracker has no area headings'] };
    }
  }
  return { skipReasons: [] };
};

/** USNI News is a feed in which one item a week lists US Navy positions. */
export const createUsniSource = (
  httpClient: HttpClient,
  feed: { id: string; url: string },
): EventSource => createFeedSource(httpClient, feed, readNewestTracker);
