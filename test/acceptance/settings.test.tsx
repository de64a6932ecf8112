import { screen } from '@testing-library/react-native';
import {
  createFakeMapSource,
  createFakeMarketSource,
} from '../../dev/fakes/fakeSources';
import { MINUTE_MS } from '../../src/utils/time';
import {
  buildEvent,
  buildMapFeature,
  buildNewsRecord,
  buildQuote,
} from '../builders';
import { createTestDependencies, storeEvents } from '../createTestDependencies';
import {
  advanceTime,
  openTab,
  pressButton,
  pullToRefresh,
  renderApp,
  restartApp,
} from '../renderApp';
import {
  buildCustomFeeds,
  createSpySource,
  dumpStorage,
  storePreferences,
  storeUserRecords,
} from '../settingsFixtures';

const HEADLINE = 'Missile strike hits port in Odesa';

/** A string from each kind of stored data. */
const STORED_STRINGS = [
  'Ask about wheat',
  'Quakes',
  'theater:sahel',
  'notes.example',
  'wire.example',
  'Maragheh',
  'BZ=F',
  'lastSuccessAt',
  'HTTP status 503',
];

const launchWithData = async (newsDelayMs = 0) => {
  const newsSource = createSpySource('dw', {
    records: [buildNewsRecord({ title: HEADLINE })],
    delayMs: newsDelayMs,
  });
  const dependencies = createTestDependencies({
    sources: [
      newsSource,
      createFakeMapSource('usgs', { features: [buildMapFeature()] }),
      createFakeMapSource('ioda', { status: 503 }),
      createFakeMarketSource('yahoo', { quotes: [buildQuote()] }),
    ],
  });
  await storeUserRecords(dependencies);
  await storePreferences(dependencies, { customFeeds: buildCustomFeeds(1) });
  await storeEvents(dependencies, { items: [buildEvent()] });
  await renderApp(dependencies);
  // Cache writes are throttled.
  await advanceTime(4000);

  const findStoredStrings = () => {
    const { userStorage, cacheStorage } = dependencies;
    const storedText = dumpStorage(userStorage) + dumpStorage(cacheStorage);
    return STORED_STRINGS.filter(text => storedText.includes(text));
  };
  return { dependencies, newsSource, findStoredStrings };
};

const deleteAllData = async () => {
  await pressButton('Settings');
  await pressButton(/Delete all my data/);
  await pressButton('Delete everything');
  await pressButton('Back');
};

it.each([
  ['Bookmarks', 'No bookmarks yet'],
  ['Saved searches', 'No saved searches yet'],
])(
  'check 12: deleting all data empties %s',
  async (screenTitle, emptyMessage) => {
    await launchWithData();

    await deleteAllData();

    await openTab('Feed');
    await pressButton(screenTitle);
    expect(screen.getByText(emptyMessage)).toBeVisible();
  },
);

it('check 12: deleting all data leaves no pin after a restart', async () => {
  const { dependencies } = await launchWithData();
  await openTab('Theaters');
  expect(screen.getByRole('button', { name: 'Unpin Sahel' })).toBeOnTheScreen();

  await deleteAllData();
  await restartApp(dependencies);
  await advanceTime();

  await openTab('Theaters');
  expect(
    screen.getAllByRole('button', { name: /^(Unp|P)in / })[0],
  ).toHaveAccessibleName(/^Pin /);
});

it('check 12: deleting all data keeps the cache empty until a pull to refresh', async () => {
  await launchWithData();
  await openTab('Feed');

  await deleteAllData();
  await advanceTime(6 * MINUTE_MS);
  expect(screen.getByText('No data yet. Pull to refresh.')).toBeOnTheScreen();

  await pullToRefresh();
  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

it('check 12: deleting all data removes every kind of data from both databases', async () => {
  const { findStoredStrings } = await launchWithData();
  expect(findStoredStrings()).toEqual(STORED_STRINGS);

  await deleteAllData();

  expect(findStoredStrings()).toEqual([]);
});

it('check 12: deleting all data aborts a request in flight and does not store its late response', async () => {
  const { newsSource, findStoredStrings } = await launchWithData(9000);
  const [{ scheduleRequest }] = newsSource.fetchEvents.mock.calls[0];
  const sendRequest = jest.fn(() => new Promise(() => {}));
  scheduleRequest(sendRequest).catch(() => {});

  await deleteAllData();
  await advanceTime(MINUTE_MS);

  expect(sendRequest.mock.lastCall[0].signal.aborted).toBe(true);
  expect(findStoredStrings()).toEqual([]);
});
