import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { pressButton, pressByRole } from '../../../renderApp';
import {
  getRowTitles,
  renderFeed,
  scrollFeed,
  toggleChip,
  typeQuery,
} from '../../../renderFeed';

afterEach(() => {
  jest.spyOn(Dimensions, 'get').mockRestore();
});

describe('filters', () => {
  const events = [
    buildEvent({ title: 'Blast', severity: 4 }),
    buildEvent({ title: 'Breach', category: 'cyber', regionId: 'baltic' }),
    buildEvent({
      title: 'March',
      category: 'unrest',
      publishedAt: NOW - 30 * HOUR_MS,
    }),
  ];

  beforeEach(() => renderFeed({ events }));

  it('lists the items of every selected category', async () => {
    await toggleChip('Cyber');
    await toggleChip('Unrest');

    expect(getRowTitles()).toEqual(['Breach', 'March']);
  });

  it('lists only high-severity items under the Serious chip', async () => {
    await toggleChip('Serious');

    expect(getRowTitles()).toEqual(['Blast']);
  });

  it('filters by region', async () => {
    await pressButton('Region: All regions');
    await pressByRole('radio', 'Baltic');

    expect(getRowTitles()).toEqual(['Breach']);
  });

  it('filters by time window', async () => {
    await pressButton(/^Time window/);
    await pressByRole('radio', 'Last 24 h');

    expect(getRowTitles()).toEqual(['Blast', 'Breach']);
  });

  it('keeps the other filters when the query is cleared', async () => {
    await toggleChip('Cyber');
    await typeQuery('volcano');

    await pressButton('Clear search');

    expect(getRowTitles()).toEqual(['Breach']);
  });

  it('offers to clear every filter when nothing matches', async () => {
    await toggleChip('Cyber');
    await typeQuery('volcano');
    expect(screen.getByText('No items match these filters')).toBeVisible();

    await pressButton('Clear');

    expect(getRowTitles()).toHaveLength(events.length);
  });
});

describe('stories', () => {
  const events = [
    buildEvent({ storyId: 'port', title: 'Port hit', severity: 4 }),
    buildEvent({
      storyId: 'port',
      title: 'Cranes damaged',
      sourceDomain: 'daily.example',
    }),
  ];

  beforeEach(() => renderFeed({ events }));

  it('shows one row for a story, with its count of other outlets', () => {
    expect(getRowTitles()).toEqual(['Port hit']);
    expect(screen.getByText('+1')).toBeVisible();
  });

  it('finds a report that does not lead its story', async () => {
    await typeQuery('cranes');

    expect(getRowTitles()).toEqual(['Cranes damaged']);
  });
});

describe('states', () => {
  const failingSource = createFakeEventSource('dw', { status: 503 });

  it('shows a skeleton until the first source answers', async () => {
    await renderFeed({
      sources: [createFakeEventSource('dw', { delayMs: Infinity })],
    });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('reports no data, and does not blame the filters, when the cache is empty', async () => {
    await renderFeed({ sources: [failingSource] });

    await typeQuery('volcano');

    expect(screen.getByText('No data yet. Pull to refresh.')).toBeVisible();
  });

  it('says that the sources failed when that is why the cache is empty', async () => {
    await renderFeed({ sources: [failingSource] });

    expect(
      screen.getByText(/No news source gave a usable answer/),
    ).toBeVisible();
  });

  it('marks only the items of a failed source as out of date', async () => {
    await renderFeed({
      events: [
        buildEvent({ sourceId: 'dw', title: 'Blast' }),
        buildEvent({ sourceId: 'npr', title: 'March' }),
      ],
      sources: [failingSource, createFakeEventSource('npr')],
    });

    expect(
      screen.getByRole('button', { name: /Source is out of date/ }),
    ).toHaveTextContent(/Blast/);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('states the time of its data when every news source has failed', async () => {
    await renderFeed({ events: [buildEvent()], sources: [failingSource] });

    expect(
      screen.getByText('Couldn’t update news — showing data from 12:00'),
    ).toBeVisible();
  });
});

it('loads the second page when the end of the first is near', async () => {
  const events = Array.from({ length: 60 }, (_, index) =>
    buildEvent({
      title: `Item ${index + 1}`,
      publishedAt: NOW - index * MINUTE_MS,
    }),
  );
  await renderFeed({ events });
  expect(screen.queryByText('60 items in total')).toBeNull();

  await scrollFeed(4200);
  await scrollFeed(5200);

  expect(getRowTitles()).toContain('Item 60');
  expect(screen.getByText('60 items in total')).toBeOnTheScreen();
});

it('keeps the country and the source of a row on a narrow phone', async () => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 320, height: 640, scale: 2, fontScale: 1 });

  await renderFeed({ events: [buildEvent()] });

  expect(screen.getByText('wire.example')).toBeVisible();
  expect(screen.getByTestId('event-row')).toHaveTextContent(/Ukraine/);
});
