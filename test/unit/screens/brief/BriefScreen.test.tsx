import { act, screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildNewsRecord, buildSavedSearch, NOW } from '../../../builders';
import { pressButton, pressByRole } from '../../../renderApp';
import { buildEvents, IN_KHARTOUM } from '../../../theaterBuilders';
import { CACHED_EVENT, renderBrief, WATCHED_SUDAN } from './renderBrief';

const NEW_RECORD = buildNewsRecord({
  title: 'Air strike kills 20 in Khartoum',
  publishedAt: NOW + 10 * MINUTE_MS,
});

describe('period', () => {
  const items = [CACHED_EVENT, ...buildEvents(1, { ageHours: 25 })];

  it('is the last 24 hours on the first visit', async () => {
    await renderBrief({ items });

    expect(screen.getByText('1 story, nothing serious.')).toBeVisible();
  });

  it('can be changed to 7 days', async () => {
    await renderBrief({ items });

    await pressByRole('radio', '7 d');

    expect(screen.getByText('2 stories, nothing serious.')).toBeVisible();
  });

  it.each([
    [29, 'The last 24 hours'],
    [31, 'Since you last looked · 12:00'],
  ])(
    'after an absence of %i minutes is "%s"',
    async (absenceMinutes, expectedPeriod) => {
      const { reopenAppAfter } = await renderBrief();

      await reopenAppAfter(absenceMinutes * MINUTE_MS);

      expect(screen.getByText(expectedPeriod)).toBeVisible();
    },
  );
});

it('lists only the stories since the previous visit', async () => {
  const { reopenAppAfter } = await renderBrief();

  await reopenAppAfter(HOUR_MS, [NEW_RECORD]);

  expect(screen.getByTestId('event-row')).toHaveTextContent(
    /Air strike kills 20/,
  );
});

it('lists the other stories by country on request', async () => {
  await renderBrief({
    items: [
      ...buildEvents(8),
      ...buildEvents(1, { ...IN_KHARTOUM, severity: 2, title: 'Talks resume' }),
    ],
  });

  await pressButton(/^2 more stories in 2 countries/);

  expect(screen.getByRole('heading', { name: 'Ukraine' })).toBeVisible();
});

it('reports a posture that has risen since the previous visit', async () => {
  const { reopenAppAfter } = await renderBrief({
    items: buildEvents(4, { regionId: 'sudan', severity: 4 }),
  });

  await reopenAppAfter(HOUR_MS, [NEW_RECORD]);

  expect(
    screen.getByRole('button', { name: 'Sudan rose to Guarded.' }),
  ).toBeVisible();
});

it('is up to date after a refresh of every source without new stories', async () => {
  const { reopenAppAfter } = await renderBrief();

  await reopenAppAfter(HOUR_MS);

  expect(screen.getByText('You’re up to date')).toBeVisible();
});

it('is not up to date while offline', async () => {
  const { reopenAppAfter, connectivity } = await renderBrief();
  act(() => connectivity.setOnline(false));

  await reopenAppAfter(HOUR_MS);

  expect(screen.getByText('Waiting for news')).toBeVisible();
});

describe('a watched location', () => {
  const watchlist = [WATCHED_SUDAN];

  it('precedes more prominent stories', async () => {
    await renderBrief({
      watchlist,
      items: [
        ...buildEvents(1, { severity: 5 }),
        ...buildEvents(1, { ...IN_KHARTOUM, title: 'Bridge closes' }),
      ],
    });

    expect(screen.getAllByTestId('event-row')[0]).toHaveTextContent(
      /Bridge closes/,
    );
  });

  it('is not presented as safe without reports', async () => {
    await renderBrief({ watchlist });

    expect(screen.getByText(/not an all-clear/)).toBeVisible();
  });

  it('shows a change of travel advice', async () => {
    const change = {
      id: 'change-1',
      issuerCode: 'CA',
      countryCode: 'SD',
      areaName: null,
      previousLevel: 3,
      level: 4,
      issuedAt: NOW,
      fetchedAt: NOW,
    };

    await renderBrief({ watchlist, advisoryChanges: [change] });

    expect(screen.getByText('Canada now says: Avoid all travel')).toBeVisible();
  });
});

describe('a saved search', () => {
  const searches = [buildSavedSearch({ name: 'Capital', query: 'khartoum' })];

  it('opens in the Feed', async () => {
    await renderBrief({ searches, items: buildEvents(1, IN_KHARTOUM) });

    await pressButton(/Capital/);

    expect(screen.getByDisplayValue('khartoum')).toBeVisible();
  });

  it('does not repeat its count at the next visit', async () => {
    const { reopenAppAfter } = await renderBrief({ searches });
    await reopenAppAfter(HOUR_MS, [NEW_RECORD]);

    await reopenAppAfter(HOUR_MS);

    expect(screen.queryByText('Capital')).toBeNull();
  });
});
