import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeMapSource } from '../../../../dev/fakes/fakeSources';
import type { WorldEvent } from '../../../../src/types/event.types';
import { DAY_MS, MINUTE_MS } from '../../../../src/utils/time';
import {
  buildBookmark,
  buildEvent,
  buildHazardRecord,
  NOW,
} from '../../../builders';
import { advanceTime, pressButton } from '../../../renderApp';
import { renderFeed, saveNote } from '../../../renderFeed';

const TITLE = 'Port closed after strike';
const ROW_NAME = new RegExp(`^${TITLE}`);
const NO_COORDINATES = {
  lat: null,
  lon: null,
  locationName: null,
  locationPrecision: null,
};

const openDetail = async (
  overrides: Partial<WorldEvent> = {},
  otherEvents: WorldEvent[] = [],
) => {
  const event = buildEvent({ id: 'port', title: TITLE, ...overrides });
  const dependencies = await renderFeed({ events: [event, ...otherEvents] });
  await pressButton(ROW_NAME);
  return dependencies;
};

it('shows the summary, source, time, category and severity', async () => {
  await openDetail({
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
  ['city', /estimated from the headline/],
  ['exact', /position comes from the source/],
] as const)(
  'says what is estimated for precision %s',
  async (locationPrecision, notice) => {
    await openDetail({ locationPrecision });

    expect(screen.getByText(notice)).toBeVisible();
  },
);

it.each<[string, string, Partial<WorldEvent>]>([
  ['Odesa, Ukraine', 'City named in the report', {}],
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
  ['Ukraine', 'The report relates to this area', NO_COORDINATES],
  [
    'Location unknown',
    'No place was recognised in this report',
    { ...NO_COORDINATES, countryCode: null, regionId: null },
  ],
])('describes the location as "%s: %s"', async (title, caption, overrides) => {
  await openDetail(overrides);

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByText(caption)).toBeVisible();
});

it('leads to the theater of the event', async () => {
  await openDetail();

  await pressButton(/Eastern Europe/);

  expect(screen.getByRole('heading', { name: 'Eastern Europe' })).toBeVisible();
});

it('opens the source in the browser', async () => {
  const { links } = await openDetail();

  await pressButton('Open source');

  expect(links.openUrl).toHaveBeenCalledWith('https://wire.example/port');
});

it('refuses a source link that is not http or https', async () => {
  const { links } = await openDetail({ url: 'tel:5550100' });

  await pressButton('Open source');

  expect(links.openUrl).not.toHaveBeenCalled();
  expect(screen.getByText('This link couldn’t be opened')).toBeOnTheScreen();
});

it('shares the headline, time and link without the note', async () => {
  const { links } = await openDetail();
  await saveNote('Private remark');

  await pressButton('Share');

  expect(links.shareText).toHaveBeenCalledWith({
    title: TITLE,
    message: `${TITLE}\nwire.example · 2027-01-08 12:00 UTC\nhttps://wire.example/port`,
  });
});

it('reports a failure of the share sheet', async () => {
  const { links } = await openDetail();
  links.shareText.mockRejectedValue(new Error('No activity found'));

  await pressButton('Share');

  expect(screen.getByText('Sharing didn’t work. Try again.')).toBeOnTheScreen();
});

describe('related reports', () => {
  const reports = [1, 2, 3, 4].map(number =>
    buildEvent({
      storyId: 'port',
      title: `Report ${number}`,
      publishedAt: NOW - number * MINUTE_MS,
    }),
  );

  beforeEach(() =>
    openDetail({}, [...reports, buildEvent({ title: 'Report 9' })]),
  );

  it('lists three reports of the story, and the rest on request', async () => {
    expect(screen.getAllByText(/^Report \d/)).toHaveLength(3);

    await pressButton(/All 4/);

    expect(screen.getAllByText(/^Report \d/)).toHaveLength(4);
  });

  it('opens a report once on a double tap', async () => {
    const row = screen.getByRole('button', { name: /Report 2/ });
    await act(async () => {
      fireEvent.press(row);
      fireEvent.press(row);
    });

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: TITLE })).toBeVisible();
  });

  it('opens the detail of a report', async () => {
    await pressButton(/Report 2/);

    expect(screen.getByRole('heading', { name: 'Report 2' })).toBeVisible();
  });
});

it('keeps showing an event that leaves the cache while it is open', async () => {
  const hazards = [buildHazardRecord({ title: TITLE })];
  await renderFeed({ sources: [createFakeMapSource('usgs', { hazards })] });
  await pressButton(ROW_NAME);

  hazards.pop();
  await advanceTime(6 * MINUTE_MS);

  expect(screen.getByRole('heading', { name: TITLE })).toBeVisible();
  expect(screen.getByText('No longer in the feed')).toBeVisible();
});

describe('for a bookmark whose event has left the cache', () => {
  const NOTE = 'Check wheat on Monday.';

  beforeEach(async () => {
    const eventSnapshot = buildEvent({
      title: TITLE,
      publishedAt: NOW - 30 * DAY_MS,
    });
    await renderFeed({
      bookmarks: [buildBookmark({ eventSnapshot, note: NOTE })],
    });
    await pressButton('Bookmarks');
    await pressButton(ROW_NAME);
  });

  it('shows the snapshot and the note', () => {
    expect(screen.getByRole('heading', { name: TITLE })).toBeVisible();
    expect(screen.getByText(NOTE)).toBeVisible();
  });

  it('keeps showing the snapshot after the bookmark is removed', async () => {
    await pressButton('Remove bookmark');

    expect(screen.getByRole('heading', { name: TITLE })).toBeVisible();
    expect(screen.queryByText(NOTE)).toBeNull();
  });

  it.each(['Undo', 'Bookmark'])(
    'restores the note of a removed bookmark on %s',
    async buttonName => {
      await pressButton('Remove bookmark');

      await pressButton(buttonName);

      expect(screen.getByText(NOTE)).toBeVisible();
    },
  );

  it('accepts a new note after the bookmark is removed', async () => {
    await pressButton('Remove bookmark');

    await saveNote('Second note');

    expect(screen.getByText('Second note')).toBeVisible();
  });
});
