import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { pressButton, pressByRole, typeText } from '../../../renderApp';
import {
  getRowTitles,
  renderFeed,
  scrollFeed,
  toggleChip,
  typeQuery,
} from '../../../renderFeed';

describe('filters', () => {
  const events = [
    buildEvent({ title: 'Blast', severity: 4 }),
    buildEvent({
      title: 'Breach',
      category: 'cyber',
      regionId: 'baltic',
      countryCode: 'EE',
    }),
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

  it('filters by a country that is found by name', async () => {
    await pressButton('Region: All regions');
    await typeText('Find a country', 'est');
    await pressByRole('radio', 'Estonia');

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

  it('shows one row for a story', () => {
    expect(getRowTitles()).toEqual(['Port hit']);
  });

  it('shows the city, the source and the number of other publishers', () => {
    expect(screen.getByText('Odesa, Ukraine · wire.example +1')).toBeVisible();
  });

  it('counts publishers that the query does not match', async () => {
    await typeQuery('cranes');

    expect(screen.getByText(/daily.example \+1/)).toBeVisible();
  });

  it('finds a report that does not lead its story', async () => {
    await typeQuery('cranes');

    expect(getRowTitles()).toEqual(['Cranes damaged']);
  });
});

it('loads the second page when the end of the first is near', async () => {
  const events = Array.from({ length: 60 }, (_, index) =>
    buildEvent({
      title: `Item ${index + 1}`,
      countryCode: null,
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
