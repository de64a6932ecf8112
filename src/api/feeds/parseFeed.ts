import { validateEach } from '../../domain/sources/validateEach';
import { MAX_FEED_ITEM_COUNT } from '../limits';
import type { FeedItem } from './feedItem';
import { readJsonFeed } from './readJsonFeed';
import { readXmlFeed } from './readXmlFeed';

const BATCH_ITEM_COUNT = 20;

interface Feed {
  title: string;
  /** Newest first. A missing field is empty or null. */
  items: FeedItem[];
  /** One message for each malformed item. */
  skipReasons: string[];
}

/** Parses an RSS, Atom or JSON feed, and calls `yieldToEventLoop` before each batch of items. */
export const parseFeed = async (
  body: string,
  feedUrl: string,
  yieldToEventLoop: () => Promise<void>,
): Promise<Feed> => {
  // Decoding a large response is a long task already.
  await yieldToEventLoop();
  const readFeed = /^\s*\{/.test(body) ? readJsonFeed : readXmlFeed;
  const { title, itemReaders } = readFeed(body, feedUrl);
  const items: FeedItem[] = [];
  const skipReasons: string[] = [];
  for (let index = 0; index < itemReaders.length; index += BATCH_ITEM_COUNT) {
    await yieldToEventLoop();
    const batch = validateEach(
      itemReaders.slice(index, index + BATCH_ITEM_COUNT),
      readItem => readItem(),
    );
    items.push(...batch.validRecords);
    skipReasons.push(...batch.skipReasons);
  }
  items.sort(
    (a, b) => (b.record.publishedAt ?? 0) - (a.record.publishedAt ?? 0),
  );
  return { title, items: items.slice(0, MAX_FEED_ITEM_COUNT), skipReasons };
};
