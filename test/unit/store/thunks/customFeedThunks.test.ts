import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { createFeedSource } from '../../../../src/api/sources/feedSource';
import { SourceError } from '../../../../src/domain/sources/SourceError';
import { connectivityChanged } from '../../../../src/store/slices/runtimeSlice';
import {
  addCustomFeed,
  checkCustomFeed,
  removeCustomFeed,
} from '../../../../src/store/thunks/customFeedThunks';
import { deleteAllData } from '../../../../src/store/thunks/deleteData';
import { refreshSource } from '../../../../src/store/thunks/refreshSources';
import { buildNewsRecord } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { dumpStorage } from '../../../settingsFixtures';
import { startStore } from '../../../startStore';
import { createStubClient } from '../../api/httpStubs';

const FEED_URL = 'https://www.notes.example/feed';
const RESPONSE_DELAY_MS = 2000;

const ARTICLE = {
  title: 'Drone strike damages port in Odesa',
  url: 'https://notes.example/odesa',
};
const TITLE = `<title>${ARTICLE.title}</title>`;
const LINK = `<link>${ARTICLE.url}</link>`;
const DATE = '<pubDate>Fri, 08 Jan 2027 11:00:00 GMT</pubDate>';
const VALID_ITEM = `<item>${TITLE}${LINK}${DATE}</item>`;

const buildRss = (content: string) =>
  `<rss><channel>${content}</channel></rss>`;

/** Starts a store whose feed adapter receives the response of `stub` after `delayMs`. */
const startFeedStore = async (
  stub: Parameters<typeof createStubClient>[0] = buildRss(VALID_ITEM),
  delayMs = RESPONSE_DELAY_MS,
) => {
  const fetchText = jest.fn(async request => {
    await request.scheduleRequest(
      () => new Promise(resolve => setTimeout(resolve, delayMs)),
    );
    return createStubClient(stub).fetchText(request);
  });
  const dependencies = createTestDependencies({
    sources: [
      createFakeEventSource('dw', { records: [buildNewsRecord(ARTICLE)] }),
    ],
    createFeedSource: feed => createFeedSource({ fetchText }, feed),
  });
  const store = await startStore(dependencies);
  const checkFeed = async (url = FEED_URL) => {
    const check = store.dispatch(checkCustomFeed(url));
    await jest.runAllTimersAsync();
    return check;
  };
  const addFeed = async () => {
    const { preview } = await checkFeed();
    store.dispatch(addCustomFeed(preview));
    await jest.runAllTimersAsync();
    return preview;
  };
  return { ...dependencies, store, fetchText, checkFeed, addFeed };
};

describe('addCustomFeed', () => {
  it('names a feed after its title', async () => {
    const { store, addFeed } = await startFeedStore(
      buildRss(`<title>Field Notes</title>${VALID_ITEM}`),
    );

    await addFeed();

    expect(store.getState().preferences.customFeeds).toMatchObject([
      { name: 'Field Notes', url: FEED_URL },
    ]);
  });

  it('names an untitled feed after its domain', async () => {
    const { addFeed } = await startFeedStore();

    expect(await addFeed()).toMatchObject({ feed: { name: 'notes.example' } });
  });

  it('stores the items of the check without a second request', async () => {
    const { store, fetchText, addFeed } = await startFeedStore();

    await addFeed();

    expect(store.getState().events.items).toHaveLength(1);
    expect(fetchText).toHaveBeenCalledTimes(1);
  });

  it('saves a preview only once', async () => {
    const { store, addFeed } = await startFeedStore();
    const preview = await addFeed();

    expect(store.dispatch(addCustomFeed(preview))).toBe('duplicate');
    expect(store.getState().preferences.customFeeds).toHaveLength(1);
  });
});

describe('checkCustomFeed', () => {
  const servePage = (href: string) => (url: URL) =>
    url.pathname === '/'
      ? `<html><link rel="alternate" type="application/rss+xml" href="${href}">`
      : buildRss(VALID_ITEM);

  it('stores nothing', async () => {
    const { store, checkFeed } = await startFeedStore();
    const initialState = store.getState();

    await checkFeed();

    expect(store.getState()).toEqual(initialState);
  });

  it('counts the items that would not appear, by reason', async () => {
    const { checkFeed } = await startFeedStore(
      buildRss(`${VALID_ITEM}
        <item><title>Library opens</title><link>/a</link><pubDate>2027-01-07</pubDate></item>
        <item>${TITLE}<link>/b</link><pubDate>2026-12-01</pubDate></item>
        <item>${TITLE}<link>/c</link></item>
        <item>${TITLE}${DATE}</item>`),
    );

    expect((await checkFeed()).preview).toMatchObject({
      itemCount: 5,
      keptCount: 1,
      omissions: ['uncategorized', 'expired', 'undated', 'invalid'].map(
        reason => ({ reason, count: 1 }),
      ),
    });
  });

  it('previews the feed that a page advertises', async () => {
    const { checkFeed } = await startFeedStore(
      servePage('//feeds.example/notes'),
    );

    const { preview } = await checkFeed('https://notes.example');

    expect(preview.feed.url).toBe('https://feeds.example/notes');
  });

  it('does not request an advertised feed that is built in', async () => {
    const { checkFeed, fetchText } = await startFeedStore(
      servePage('https://meduza.io/rss/en/all'),
    );

    expect(await checkFeed('https://notes.example')).toMatchObject({
      errorCode: 'builtIn',
    });
    expect(fetchText).toHaveBeenCalledTimes(1);
  });

  it('stops at a page that advertises itself', async () => {
    const { checkFeed } = await startFeedStore(servePage('/'));

    expect(await checkFeed('https://notes.example')).toMatchObject({
      errorCode: 'webPage',
    });
  });

  it.each([
    ['webPage', '<!doctype html><html><body>Welcome</body></html>'],
    ['notFeed', '{"items":[]}'],
    ['noItems', buildRss('<title>Field Notes</title>')],
    ['noDatedItems', buildRss(`<item>${TITLE}${LINK}</item>`)],
    ['noValidItems', buildRss(`<item>${TITLE}${DATE}</item>`)],
    ['notFound', new SourceError('httpStatus', 'HTTP status 404', 404)],
    ['forbidden', new SourceError('httpStatus', 'HTTP status 403', 403)],
    ['httpError', new SourceError('httpStatus', 'HTTP status 500', 500)],
    ['rateLimited', new SourceError('rateLimited', 'HTTP status 429', 429)],
    ['tooLarge', new SourceError('responseTooLarge', 'Response too large')],
    ['unreachable', new SourceError('network', 'Network Error')],
  ])('reports %s', async (errorCode, response) => {
    const { checkFeed } = await startFeedStore(response);

    expect(await checkFeed()).toMatchObject({ errorCode });
  });

  it('times out after 10 seconds', async () => {
    const { checkFeed } = await startFeedStore(buildRss(VALID_ITEM), 10_001);

    expect(await checkFeed()).toEqual({ errorCode: 'timeout' });
  });

  it('sends no request while offline', async () => {
    const { store, fetchText, checkFeed } = await startFeedStore();
    store.dispatch(connectivityChanged(false));

    expect(await checkFeed()).toEqual({ errorCode: 'offline' });
    expect(fetchText).not.toHaveBeenCalled();
  });

  it('is canceled when all data is deleted', async () => {
    const { store } = await startFeedStore();
    const check = store.dispatch(checkCustomFeed(FEED_URL));

    await store.dispatch(deleteAllData());

    expect(await check).toEqual({ errorCode: 'canceled' });
  });
});

describe('removeCustomFeed', () => {
  it('keeps an article that a built-in source also delivered', async () => {
    const { store, addFeed } = await startFeedStore();
    const { feed } = await addFeed();
    await store.dispatch(refreshSource('dw'));

    store.dispatch(removeCustomFeed(feed.id));

    expect(store.getState().events.items).toMatchObject([ARTICLE]);
  });

  it('removes the deployments that the feed reported', async () => {
    const title = '<title>Spain deploys fighter jets to Lithuania</title>';
    const { store, addFeed } = await startFeedStore(
      buildRss(`<item>${title}${LINK}${DATE}</item>`),
    );
    const { feed } = await addFeed();
    expect(store.getState().events.deployments).toHaveLength(1);

    store.dispatch(removeCustomFeed(feed.id));

    expect(store.getState().events.deployments).toEqual([]);
  });

  it('discards the response of a request in flight', async () => {
    const { store, cacheStorage, addFeed } = await startFeedStore();
    await addFeed();
    const [{ id }] = store.getState().preferences.customFeeds;
    store.dispatch(refreshSource(id));

    store.dispatch(removeCustomFeed(id));
    await jest.runAllTimersAsync();

    expect(dumpStorage(cacheStorage)).not.toContain(id);
  });
});
