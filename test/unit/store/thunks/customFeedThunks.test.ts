import { createFeedSource } from '../../../../src/api/sources/feedSource';
import { SourceError } from '../../../../src/domain/sources/SourceError';
import { connectivityChanged } from '../../../../src/store/slices/runtimeSlice';
import {
  addCustomFeed,
  removeCustomFeed,
} from '../../../../src/store/thunks/customFeedThunks';
import { deleteAllData } from '../../../../src/store/thunks/deleteData';
import { refreshSource } from '../../../../src/store/thunks/refreshSources';
import { createTestDependencies } from '../../../createTestDependencies';
import { dumpStorage } from '../../../settingsFixtures';
import { startStore } from '../../../startStore';

const FEED_URL = 'https://www.notes.example/feed';
const RESPONSE_DELAY_MS = 2000;

const TITLE = '<title>Drone strike damages port in Odesa</title>';
const LINK = '<link>https://notes.example/odesa</link>';
const DATE = '<pubDate>Fri, 08 Jan 2027 11:00:00 GMT</pubDate>';
const VALID_ITEM = `<item>${TITLE}${LINK}${DATE}</item>`;

const buildRss = (content: string) =>
  `<rss><channel>${content}</channel></rss>`;

/** Starts a store whose feed adapter receives `reply`, a body or an error, after `delayMs`. */
const startFeedStore = async (
  reply: string | SourceError = buildRss(VALID_ITEM),
  delayMs = RESPONSE_DELAY_MS,
) => {
  const fetchText = jest.fn(async () => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    if (reply instanceof SourceError) {
      throw reply;
    }
    return { status: 200, headers: {}, body: reply };
  });
  const dependencies = createTestDependencies({
    createFeedSource: feed => createFeedSource({ fetchText }, feed),
  });
  const store = await startStore(dependencies);
  const addFeed = async () => {
    const result = store.dispatch(addCustomFeed(FEED_URL));
    await jest.runAllTimersAsync();
    return result;
  };
  return { ...dependencies, store, fetchText, addFeed };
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
  ])('reports %s and saves nothing', async (errorCode, reply) => {
    const { store, addFeed } = await startFeedStore(reply);

    expect(await addFeed()).toEqual({ errorCode });
    expect(store.getState().preferences.customFeeds).toEqual([]);
  });

  it('times out after 10 seconds', async () => {
    const { addFeed } = await startFeedStore(buildRss(VALID_ITEM), 10_001);

    expect(await addFeed()).toEqual({ errorCode: 'timeout' });
  });

  it('sends no request while offline', async () => {
    const { store, fetchText, addFeed } = await startFeedStore();
    store.dispatch(connectivityChanged(false));

    expect(await addFeed()).toEqual({ errorCode: 'offline' });
    expect(fetchText).not.toHaveBeenCalled();
  });

  it('saves one feed for two concurrent checks', async () => {
    const { store, addFeed } = await startFeedStore();

    store.dispatch(addCustomFeed(FEED_URL));
    await addFeed();

    expect(store.getState().preferences.customFeeds).toHaveLength(1);
  });

  it('stores nothing if all data is deleted during the check', async () => {
    const { store, userStorage, cacheStorage } = await startFeedStore();
    const result = store.dispatch(addCustomFeed(FEED_URL));

    await store.dispatch(deleteAllData());
    await jest.runAllTimersAsync();

    expect(await result).toEqual({ errorCode: 'canceled' });
    expect(dumpStorage(userStorage)).not.toContain('notes.example');
    expect(dumpStorage(cacheStorage)).not.toContain('notes.example');
  });
});

describe('removeCustomFeed', () => {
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
