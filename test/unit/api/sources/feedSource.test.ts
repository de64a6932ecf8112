import { createFeedSource } from '../../../../src/api/sources/feedSource';
import { buildSourceRequest } from '../../../builders';
import { createStubClient, readFixture } from '../httpStubs';

const FEED = { id: 'wire', url: 'https://wire.example/feed' };
const LAST_MODIFIED = 'Fri, 08 Jan 2027 11:30:00 GMT';
const CURSOR = { 'If-None-Match': '"v1"' };

describe('createFeedSource', () => {
  it('returns the records and title of the feed at its URL', async () => {
    const client = createStubClient(readFixture('rss.xml'));

    const response = await createFeedSource(client, FEED).fetchEvents(
      buildSourceRequest(),
    );

    expect(client.requests).toMatchObject([{ url: FEED.url }]);
    expect(response.records).toHaveLength(2);
    expect(response.feedTitle).toBe('Harbour & Hill Wire');
  });

  it('sends the validators of one response with the next request', async () => {
    const client = createStubClient({
      body: readFixture('rss.xml'),
      headers: { etag: 'W/"v1"', 'last-modified': LAST_MODIFIED },
    });
    const source = createFeedSource(client, FEED);

    const { cursor } = await source.fetchEvents(buildSourceRequest());
    await source.fetchEvents(buildSourceRequest({ cursor }));

    expect(client.requests.map(request => request.headers)).toEqual([
      {},
      { 'If-None-Match': 'W/"v1"', 'If-Modified-Since': LAST_MODIFIED },
    ]);
  });

  it('ignores the language that a built-in feed declares', async () => {
    const client = createStubClient(
      '<rss><channel><language>ko</language><item></item></channel></rss>',
    );

    const { records } = await createFeedSource(client, {
      ...FEED,
      id: 'yonhap',
    }).fetchEvents(buildSourceRequest());

    expect(records).toMatchObject([{ language: 'en' }]);
  });

  it('resolves a link against the URL after redirects', async () => {
    const client = createStubClient({
      body: '<rss><channel><item><link>1</link></item></channel></rss>',
      finalUrl: 'https://new.example/en/feed',
    });

    const { records } = await createFeedSource(client, FEED).fetchEvents(
      buildSourceRequest(),
    );

    expect(records).toMatchObject([{ url: 'https://new.example/en/1' }]);
  });

  it('treats 304 as a success that keeps the cursor', async () => {
    const source = createFeedSource(createStubClient({ status: 304 }), FEED);

    const response = await source.fetchEvents(
      buildSourceRequest({ cursor: CURSOR }),
    );

    expect(response).toEqual({
      records: [],
      skipReasons: [],
      isNotModified: true,
      cursor: CURSOR,
    });
  });

  it('clears the cursor when a response has no validators', async () => {
    const source = createFeedSource(
      createStubClient(readFixture('rss.xml')),
      FEED,
    );

    const response = await source.fetchEvents(
      buildSourceRequest({ cursor: CURSOR }),
    );

    expect(response.cursor).toEqual({});
  });
});
