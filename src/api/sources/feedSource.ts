import { findBuiltInSource } from '../../config/sources';
import { SourceError, WebPageError } from '../../domain/sources/SourceError';
import type { HttpClient, HttpResponse } from '../../types/http.types';
import type {
  EventResponse,
  EventSource,
  SourceCursor,
} from '../../types/source.types';
import type { FeedItem } from '../feeds/feedItem';
import { findAdvertisedFeeds } from '../feeds/findAdvertisedFeeds';
import { parseFeed } from '../feeds/parseFeed';

/** Reads what a publisher's items hold besides news. */
type FeedExtension = (
  items: FeedItem[],
) => Pick<EventResponse, 'deployments' | 'skipReasons'>;

/** A feed's cursor is the set of conditional headers for its next request. */
const createCursor = ({ headers }: HttpResponse): SourceCursor => {
  const { etag, 'last-modified': lastModified } = headers;
  return {
    ...(etag && { 'If-None-Match': etag }),
    ...(lastModified && { 'If-Modified-Since': lastModified }),
  };
};

/** Rejects with a `WebPageError` if `body` is an HTML page. */
const parseFeedResponse: typeof parseFeed = (body, url, yieldToEventLoop) =>
  parseFeed(body, url, yieldToEventLoop).catch((error: unknown) => {
    throw error instanceof SourceError && error.code === 'htmlResponse'
      ? new WebPageError(error.message, findAdvertisedFeeds(body, url))
      : error;
  });

export const createFeedSource = (
  httpClient: HttpClient,
  { id, url }: { id: string; url: string },
  readExtension?: FeedExtension,
): EventSource => ({
  kind: 'event',
  id,
  async fetchEvents({ scheduleRequest, yieldToEventLoop, cursor }) {
    const response = await httpClient.fetchText({
      url,
      scheduleRequest,
      headers: cursor,
    });
    if (response.status === 304) {
      return { records: [], skipReasons: [], isNotModified: true, cursor };
    }
    const { title, items, skipReasons } = await parseFeedResponse(
      response.body,
      response.finalUrl ?? url,
      yieldToEventLoop,
    );
    const extension = readExtension?.(items);
    // Every built-in feed is in English, even if it declares its publisher's main language.
    const isEnglish = findBuiltInSource(id) !== undefined;
    return {
      ...extension,
      records: items.map(({ record }) =>
        isEnglish ? { ...record, language: 'en' } : record,
      ),
      skipReasons: [...skipReasons, ...(extension?.skipReasons ?? [])],
      feedTitle: title || undefined,
      cursor: createCursor(response),
    };
  },
});
