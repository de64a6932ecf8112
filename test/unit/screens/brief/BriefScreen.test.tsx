import { act, screen } from '@testing-library/react-native';
import {
  createFakeEventSource,
  createFakeMarketSource,
} from '../../../../dev/fakes/fakeSources';
import { bookmarksSlice } from '../../../../src/store/slices/bookmarksSlice';
import { savedSearchesSlice } from '../../../../src/store/slices/savedSearchesSlice';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import {
  buildBookmark,
  buildEvent,
  buildNewsRecord,
  buildQuote,
  buildSavedSearch,
  NOW,
} from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../../../createTestDependencies';
import { advanceTime, pressButton, renderApp } from '../../../renderApp';

const CACHED_EVENT = buildEvent({
  title: 'Shelling damages bridge in Odesa',
  publishedAt: NOW - HOUR_MS,
});

const NEW_RECORD = buildNewsRecord({
  title: 'Air strike kills 20 in Khartoum',
  publishedAt: NOW + 10 * MINUTE_MS,
});

const launchApp = async ({
  items = [CACHED_EVENT],
  evaluatedAt = NOW,
  searches = [],
  bookmarks = [],
} = {}) => {
  const reply = { records: [] };
  const dependencies = createTestDependencies({
    sources: [
      createFakeEventSource('dw', reply),
      createFakeMarketSource('yahoo', { quotes: [buildQuote()] }),
    ],
  });
  await storeEvents(dependencies, { items, evaluatedAt });
  await storeSlice(dependencies.userStorage, savedSearchesSlice, {
    items: searches,
  });
  await storeSlice(dependencies.userStorage, bookmarksSlice, {
    items: bookmarks,
  });
  await renderApp(dependencies);

  const reopenAppAfter = async (absenceMs: number, records = []) => {
    act(() => dependencies.appLifecycle.setForeground(false));
    jest.setSystemTime(Date.now() + absenceMs);
    reply.records = records;
    act(() => dependencies.appLifecycle.setForeground(true));
    await advanceTime();
  };
  return { ...dependencies, reopenAppAfter };
};

const openBrief = () => pressButton(/Your brief/);

it('covers the last 24 hours on the first visit', async () => {
  await launchApp({
    items: [CACHED_EVENT, buildEvent({ publishedAt: NOW - 25 * HOUR_MS })],
  });

  await openBrief();

  expect(screen.getByText('1 new story, nothing serious.')).toBeVisible();
});

it('lists only the stories since the previous visit', async () => {
  const { reopenAppAfter } = await launchApp();
  await reopenAppAfter(HOUR_MS, [NEW_RECORD]);

  await openBrief();

  expect(screen.getByText('Since you last looked · 12:00')).toBeVisible();
  expect(screen.getByTestId('event-row')).toHaveTextContent(
    /Air strike kills 20/,
  );
});

it.each([
  [29, 'The last 24 hours'],
  [31, 'Since you last looked · 12:00'],
])(
  'after an absence of %i minutes covers "%s"',
  async (absenceMinutes, expectedPeriod) => {
    const { reopenAppAfter } = await launchApp();
    await reopenAppAfter(absenceMinutes * MINUTE_MS);

    await openBrief();

    expect(screen.getByText(expectedPeriod)).toBeVisible();
  },
);

it('does not count a visit that showed no data', async () => {
  const { reopenAppAfter } = await launchApp({ items: [], evaluatedAt: null });
  await reopenAppAfter(HOUR_MS, [NEW_RECORD]);

  await openBrief();

  expect(screen.getByText('The last 24 hours')).toBeVisible();
});

it('reports a posture that has risen since the previous visit', async () => {
  const items = Array.from({ length: 4 }, () =>
    buildEvent({ regionId: 'sudan', severity: 4 }),
  );
  const { reopenAppAfter } = await launchApp({ items });
  await reopenAppAfter(HOUR_MS, [NEW_RECORD]);

  await openBrief();

  expect(
    screen.getByRole('button', { name: 'Sudan rose to Guarded.' }),
  ).toBeVisible();
});

it('says that nothing is new after a refresh without new stories', async () => {
  const { reopenAppAfter } = await launchApp();
  await reopenAppAfter(HOUR_MS, [NEW_RECORD]);
  await reopenAppAfter(HOUR_MS, [NEW_RECORD]);

  await openBrief();

  expect(screen.getByText('You’re up to date')).toBeVisible();
});

it('does not claim that nothing is new while offline', async () => {
  const { reopenAppAfter, connectivity } = await launchApp();
  act(() => connectivity.setOnline(false));
  await reopenAppAfter(HOUR_MS);

  await openBrief();

  expect(screen.getByText('No update since your last visit.')).toBeVisible();
});

it('opens the Feed from a saved search that has new matches', async () => {
  const { reopenAppAfter } = await launchApp({
    searches: [buildSavedSearch({ name: 'Capital', query: 'khartoum' })],
  });
  await reopenAppAfter(HOUR_MS, [NEW_RECORD]);
  await openBrief();

  await pressButton(/Capital/);

  expect(screen.getByDisplayValue('khartoum')).toBeVisible();
});

it('omits a saved search without new matches', async () => {
  await launchApp({ searches: [buildSavedSearch({ name: 'Capital' })] });

  await openBrief();

  expect(screen.queryByText('Capital')).toBeNull();
});

describe('sharing', () => {
  const shareBrief = async () => {
    const { links } = await launchApp({
      bookmarks: [
        buildBookmark({ eventSnapshot: CACHED_EVENT, note: 'Private remark' }),
      ],
    });
    await openBrief();
    await pressButton('Share');
    return links.shareText.mock.calls[0][0].message;
  };

  it('gives each story its UTC time and its link', async () => {
    expect(await shareBrief()).toContain(
      `wire.example, 2027-01-08 11:00 UTC\n  ${CACHED_EVENT.url}`,
    );
  });

  it('includes the quoted conflict signals', async () => {
    expect(await shareBrief()).toContain('Brent oil: 82.00');
  });

  it('omits notes', async () => {
    expect(await shareBrief()).not.toContain('Private remark');
  });
});
