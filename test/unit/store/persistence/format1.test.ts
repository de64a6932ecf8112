import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { createMemoryStorage } from '../../../../dev/fakes/memoryStorage';
import { computeArticleId } from '../../../../src/domain/events/deduplicationKeys';
import { computeFeedId } from '../../../../src/domain/sources/customFeedUrl';
import { selectTheater } from '../../../../src/store/selectors/theaterSelectors';
import { refreshAllSources } from '../../../../src/store/thunks/refreshSources';
import { buildNewsRecord } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import databases from '../../../fixtures/storage/format1.json';
import { startStore } from '../../../startStore';

// The fixture is what release 1.0.0 stores on a phone. If a test here fails,
// add a migration. Do not edit the fixture.
const openFixture = (sources = []) =>
  startStore(
    createTestDependencies({
      sources,
      userStorage: createMemoryStorage(databases['terrabrief-user']),
      cacheStorage: createMemoryStorage(databases['terrabrief-cache']),
    }),
  );

const STORED_AT = 1799409600000;

const BOOKMARKED_EVENT = {
  id: '589lbeif5',
  storyId: '589lbeif5',
  sourceIds: ['dw'],
  deathCount: null,
  category: 'conflict',
  severity: 5,
  title: 'Rockets kill 14 at grain depot in Odesa',
  summary: 'Port workers said that two silos burned overnight.',
  sourceDomain: 'wire.example',
  url: 'https://wire.example/depot',
  publishedAt: 1799402400000,
  fetchedAt: STORED_AT,
  lat: 46.49,
  lon: 30.74,
  locationName: 'Odesa',
  locationPrecision: 'city',
  countryCode: 'UA',
  regionId: 'eastern-europe',
  layer: null,
};

// prettier-ignore
const EXPECTED_STATES = {
  bookmarks: {
    items: [{ eventId: '589lbeif5', eventSnapshot: BOOKMARKED_EVENT, note: 'Call the harbour office on Monday.\n港口 🌾', createdAt: STORED_AT }],
  },
  savedSearches: {
    items: [{ name: 'Quakes', query: 'earthquake', categories: ['disaster'], regionId: 'taiwan-strait', window: '72h', isSeriousOnly: false }],
  },
  pins: { items: [{ kind: 'theater', refId: 'sahel' }, { kind: 'instrument', refId: 'ZW=F' }] },
  preferences: {
    mapLayers: ['incidents', 'bases', 'earthquakes'],
    refreshMinutes: 15,
    language: 'de',
    appearance: 'dark',
    disabledSourceIds: ['npr'],
    customFeeds: [{ id: 'feed-saqy3n8q', url: 'https://notes.example/feed', name: 'Field notes' }],
  },
  visit: {
    current: { endedAt: STORED_AT },
    previous: { endedAt: 1799280000000, scores: { sahel: { score: 10 } } },
  },
  events: {
    items: [{ id: 'usgs:ex1000aaaa' }, BOOKMARKED_EVENT, { id: '25yzg9bwg' }, { id: 'gdacs:TC502' }],
    prunedItems: [{ publishedAt: 1798761600000, severity: 3, regionId: 'eastern-europe' }],
    deployments: [{ origin: 'headline', theaterId: 'baltic', assetType: 'fighter' }],
  },
  mapFeatures: {
    bySourceId: {
      usgs: [{ coordinates: [[122.07, 23.98]], magnitude: 6.1 }, { magnitude: 2.5 }],
      gdacs: [{ details: { kind: 'wildfire', areaHectares: 8988 } }],
    },
  },
  quotes: {
    bySymbol: { 'BZ=F': { price: 82, changePct: 2.5, updatedAt: 1799409000000 } },
    monthHistories: { 'BZ=F': { points: [{ t: 1799236800000, v: 79 }, { v: 80 }] } },
  },
  sources: {
    statuses: {
      dw: { lastSuccessAt: STORED_AT, recordCount: 2 },
      gdelt: { lastError: { code: 'rateLimited', httpStatus: 429 }, backoffUntil: 1799409900000 },
    },
    evaluatedAt: STORED_AT,
    collectionStartedAt: 1799280000000,
  },
  log: { entries: [{ level: 'error', scope: 'gdelt', message: 'HTTP status 429' }] },
};

it.each(Object.entries(EXPECTED_STATES))(
  'reads the %s of format 1',
  async (sliceName, expectedState) => {
    const { getState } = await openFixture();

    expect(getState()[sliceName]).toMatchObject(expectedState);
  },
);

it('computes scores from the events of format 1', async () => {
  const { getState } = await openFixture();

  expect(selectTheater(getState(), 'eastern-europe')).toMatchObject({
    riskScore: 5,
  });
});

it('keeps a bookmark pointing at its event when the feed delivers that again', async () => {
  const { dispatch, getState } = await openFixture([
    createFakeEventSource('dw', {
      records: [
        buildNewsRecord({
          url: BOOKMARKED_EVENT.url,
          guid: 'depot-1',
          title: BOOKMARKED_EVENT.title,
        }),
      ],
    }),
  ]);

  await dispatch(refreshAllSources());

  expect(
    getState().events.items.filter(({ url }) => url === BOOKMARKED_EVENT.url),
  ).toMatchObject([{ id: getState().bookmarks.items[0].eventId }]);
});

it.each([
  ['https://wire.example/depot', '589lbeif5'],
  ['http://www.wire.example:80/depot/?utm_source=mail#top', '589lbeif5'],
  ['https://wire.example/story?page=2&id=7', 'am9k4m8ch'],
  ['https://wire.example:8443/Повінь', 'amq0fhbk7'],
])('keeps the article id of %s', (url, expectedId) => {
  expect(computeArticleId(url)).toBe(expectedId);
});

it('keeps the id of an added feed', () => {
  expect(computeFeedId('https://notes.example/feed')).toBe('feed-saqy3n8q');
});
