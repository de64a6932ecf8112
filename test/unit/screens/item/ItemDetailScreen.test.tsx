import { act, screen } from '@testing-library/react-native';
import { cacheCleared } from '../../../../src/store/actions';
import { bookmarksSlice } from '../../../../src/store/slices/bookmarksSlice';
import type { WorldEvent } from '../../../../src/types/event.types';
import { DAY_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildBookmark, buildEvent, NOW } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../../../createTestDependencies';
import { pressButton, renderScreen } from '../../../renderApp';
import { saveNote } from '../../../renderFeed';
import { renderItem, TITLE } from './renderItem';

const NO_COORDINATES = {
  lat: null,
  lon: null,
  locationName: null,
  locationPrecision: null,
};

it('shows the summary, source, time, category and severity', async () => {
  await renderItem({
    summary: 'Two cranes are <b>damaged</b>.',
    publishedAt: NOW - 12 * MINUTE_MS,
  });

  for (const text of [
    'Two cranes are <b>damaged</b>.',
    'wire.example · Today, 11:48 · 12 min ago',
    'Conflict',
    'Severity 3 of 5',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it.each([
  ['city', /estimated from the wording/],
  ['exact', /position comes from the source/],
] as const)(
  'names the estimates for precision %s',
  async (locationPrecision, notice) => {
    await renderItem({ locationPrecision });

    expect(screen.getByText(notice)).toBeVisible();
  },
);

it.each<[string, string, Partial<WorldEvent>]>([
  ['Odesa', 'City named in the report', {}],
  [
    'Ukraine',
    'Country only, not the exact spot',
    { locationName: 'Ukraine', locationPrecision: 'country' },
  ],
  [
    'Black Sea',
    'Sea area only, not the exact spot',
    { locationName: 'Black Sea', locationPrecision: 'sea', countryCode: null },
  ],
  [
    '46.48°, 30.73°',
    'Position given by the source',
    { locationPrecision: 'exact' },
  ],
  [
    'Location unknown',
    'No place was recognised in this report',
    { ...NO_COORDINATES, countryCode: null, regionId: null },
  ],
])('describes the location as "%s: %s"', async (title, caption, overrides) => {
  await renderItem(overrides);

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByText(caption)).toBeVisible();
});

it('names a built-in publisher beside its domain', async () => {
  await renderItem({ sourceDomain: 'dw.com' });

  expect(screen.getByText(/^DW · dw.com · Today/)).toBeVisible();
});

it('gives the reason for the severity', async () => {
  await renderItem({ severity: 5, severityReason: 'massCasualties' });

  expect(
    screen.getByText(/^Severity 5: The headline reports ten or more dead/),
  ).toBeVisible();
});

it('lists each country of a hazard that affects several', async () => {
  await renderItem({
    locationPrecision: 'exact',
    affectedCountryCodes: ['UA', 'MD'],
  });

  expect(screen.getAllByText(/^(Ukraine|Moldova)$/)).toHaveLength(2);
});

it('leads to the country of the event', async () => {
  await renderItem();

  await pressButton('1 story this week');

  expect(screen.getAllByRole('heading', { name: 'Ukraine' })[0]).toBeVisible();
});

it('leads to the theater of the event', async () => {
  await renderItem();

  await pressButton(/Eastern Europe/);

  expect(screen.getByRole('heading', { name: 'Eastern Europe' })).toBeVisible();
});

it('opens the source in the browser', async () => {
  const { links } = await renderItem();

  await pressButton('Open source');

  expect(links.openUrl).toHaveBeenCalledWith('https://wire.example/port');
});

it('refuses a source link that is not http or https', async () => {
  const { links } = await renderItem({ url: 'tel:5550100' });

  await pressButton('Open source');

  expect(links.openUrl).not.toHaveBeenCalled();
  expect(screen.getByText('This link couldn’t be opened')).toBeOnTheScreen();
});

it('shares the headline, time and link without the note', async () => {
  const { links } = await renderItem();
  await saveNote('Private remark');

  await pressButton('Share');

  expect(links.shareText).toHaveBeenCalledWith({
    title: TITLE,
    message: `${TITLE}\nwire.example · 2027-01-08 12:00 UTC\nhttps://wire.example/port`,
  });
});

it('reports a failure of the share sheet', async () => {
  const { links } = await renderItem();
  links.shareText.mockRejectedValue(new Error('No activity found'));

  await pressButton('Share');

  expect(screen.getByText('Sharing didn’t work. Try again.')).toBeOnTheScreen();
});

it('keeps showing an event that leaves the cache while it is open', async () => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, {
    items: [buildEvent({ id: 'port', title: TITLE })],
  });
  const store = await renderScreen(dependencies, 'ItemDetail', {
    eventId: 'port',
  });

  await act(async () => store.dispatch(cacheCleared()));

  expect(screen.getByRole('heading', { name: TITLE })).toBeVisible();
  expect(screen.getByText('No longer in the feed')).toBeVisible();
});

describe('for an event that is not in the cache', () => {
  const snapshot = buildEvent({ title: TITLE, publishedAt: NOW - 30 * DAY_MS });
  const params = { eventId: snapshot.id };

  it('shows the snapshot of its bookmark', async () => {
    const dependencies = createTestDependencies();
    await storeSlice(dependencies.userStorage, bookmarksSlice, {
      items: [buildBookmark({ eventSnapshot: snapshot })],
    });

    await renderScreen(dependencies, 'ItemDetail', params);

    expect(screen.getByRole('heading', { name: TITLE })).toBeVisible();
  });

  it('shows the snapshot of the route, without a count of its sources', async () => {
    await renderScreen(createTestDependencies(), 'ItemDetail', {
      ...params,
      snapshot,
    });

    expect(screen.getByRole('heading', { name: TITLE })).toBeVisible();
    expect(screen.queryByText('One source')).toBeNull();
  });

  it('reports that it is unavailable if it has no snapshot', async () => {
    await renderScreen(createTestDependencies(), 'ItemDetail', params);

    expect(screen.getByText('This item is no longer available')).toBeVisible();
  });
});
