import type { HttpClient, HttpResponse } from '../../types/http.types';
import type {
  EventResponse,
  EventSource,
  SourceCursor,
} from '../../types/source.types';
import { parseFeed, type FeedItem } from '../feeds/parseFeed';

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

export const createFeedSource = (
  httpClient: HttpClient,
  { id, url }: { id: string; url: string },
  readExtension?: FeedExtension,
): EventSource => ({
  kind: 'event',
  id,
  async fetchEvents({ scheduleRequest, cursor }) {
    const response = await httpClient.fetchText({
      url,
      scheduleRequest,
      headers: cursor,
    });
    if (response.status === 304) {
      return { records: [], skipReasons: [], isNotModified: true, cursor };
    }
    const { title, items } = parseFeed(response.body, url);
    return {
      records: items.map(item => item.record),
      skipReasons: [],
      feedTitle: title || undefined,
      cursor: createCursor(response),
      ...readExtension?.(items),
    };
  },
});
