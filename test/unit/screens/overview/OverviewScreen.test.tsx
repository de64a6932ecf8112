import { act, screen } from '@testing-library/react-native';
import {
  createFakeEventSource,
  createFakeMapSource,
  createFakeMarketSource,
} from '../../../../dev/fakes/fakeSources';
import { createSources } from '../../../../src/api/createSources';
import { SourceError } from '../../../../src/domain/sources/SourceError';
import type { Source } from '../../../../src/types/source.types';
import { DAY_MS, MINUTE_MS } from '../../../../src/utils/time';
import {
  buildHazardRecord,
  buildNewsRecord,
  buildQuote,
  NOW,
} from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { getTab, pressButton, renderApp, restartApp } from '../../../renderApp';
import { buildEvents, IN_KHARTOUM } from '../../../theaterBuilders';
import { createStubClient } from '../../api/httpStubs';
import { renderWithEvents } from '../theaters/renderWithEvents';

const renderWithSources = (sources: Source[]) =>
  renderApp(createTestDependencies({ sources }));

const createNewsSource = () =>
  createFakeEventSource('dw', { records: [buildNewsRecord()] });

describe('figures', () => {
  it.each(['Active conflicts: 2', 'Serious, 24 h: 1', 'Theaters rising: 1'])(
    'shows "%s" for a new story and an older conflict',
    async expectedLabel => {
      await renderWithEvents({
        items: [
          ...buildEvents(3, { severity: 4, storyId: 'port' }),
          ...buildEvents(3, { severity: 4, ageHours: 30, ...IN_KHARTOUM }),
        ],
      });

      expect(screen.getByLabelText(expectedLabel)).toBeVisible();
    },
  );

  it.each(['Active conflicts', 'Serious, 24 h', 'Theaters rising'])(
    'shows a provisional 0 of "%s" as a dash',
    async label => {
      await renderWithSources([createNewsSource()]);

      expect(screen.getByLabelText(`${label}: –`)).toBeVisible();
    },
  );

  it('names two drivers of the threat level and counts the others', async () => {
    await renderWithEvents({
      items: [
        ...buildEvents(9, IN_KHARTOUM),
        ...buildEvents(8),
        ...buildEvents(7, { regionId: 'baltic' }),
      ],
    });

    expect(screen.getByText('Sudan, Eastern Europe +1')).toBeVisible();
  });

  it('does not lower the scores during five days offline', async () => {
    const dependencies = await renderWithEvents({
      items: buildEvents(18, { severity: 5 }),
    });
    act(() => dependencies.connectivity.setOnline(false));
    jest.setSystemTime(NOW + 5 * DAY_MS);

    await restartApp(dependencies);

    expect(
      screen.getByLabelText(/^Eastern Europe\. Severe\. Risk score 90/),
    ).toBeVisible();
  });

  it('scores a slightly early record at age 0 and skips a distant one', async () => {
    const records = [
      {
        title: 'Missile strike kills 60 in Odesa',
        publishedAt: NOW + 4 * MINUTE_MS,
      },
      {
        title: 'Air strike kills 70 in Kharkiv',
        publishedAt: NOW + 12 * DAY_MS,
      },
    ].map(buildNewsRecord);

    await renderWithSources([createFakeEventSource('dw', { records })]);

    expect(
      screen.getByLabelText(/^Eastern Europe\..* Risk score 5\./),
    ).toBeVisible();
  });
});

describe('top developments', () => {
  it('lists the five newest high-severity stories', async () => {
    const seriousEvents = [1, 2, 3, 4, 5, 6].flatMap(ageHours =>
      buildEvents(2, {
        severity: 4,
        ageHours,
        storyId: `story-${ageHours}`,
        title: `Story ${ageHours}`,
      }),
    );

    await renderWithEvents({
      items: [...buildEvents(1, { severity: 3 }), ...seriousEvents],
    });

    const rows = screen.getAllByTestId('event-row');
    expect(rows).toHaveLength(5);
    expect(rows[0]).toHaveAccessibleName(/^Story 1/);
    expect(rows[4]).toHaveAccessibleName(/^Story 5/);
  });

  it('counts the publishers of a story whatever the severity of their reports', async () => {
    await renderWithEvents({
      items: [
        ...buildEvents(1, { storyId: 'port', severity: 4 }),
        ...buildEvents(1, {
          storyId: 'port',
          severity: 2,
          sourceDomain: 'daily.example',
        }),
      ],
    });

    expect(screen.getByTestId('event-row')).toHaveTextContent(/2 publishers/);
  });

  it('leads to the high-severity items of the Feed', async () => {
    await renderWithEvents({
      items: [
        ...buildEvents(1, { severity: 4 }),
        ...buildEvents(1, { severity: 3 }),
      ],
    });

    await pressButton('See all: Top developments');

    expect(getTab('Feed')).toBeSelected();
    expect(screen.getByTestId('event-row')).toHaveAccessibleName(/Severity 4/);
  });
});

describe('lead story', () => {
  it('is a widely reported story rather than a newer serious one', async () => {
    const reports = ['a', 'b', 'c', 'd'].flatMap(name =>
      buildEvents(1, {
        storyId: 'port',
        title: 'Port closes',
        sourceDomain: `${name}.example`,
        ageHours: 1,
      }),
    );

    await renderWithEvents({
      items: [...reports, ...buildEvents(1, { severity: 4, ...IN_KHARTOUM })],
    });

    expect(screen.getByTestId('lead-story')).toHaveTextContent(
      /Developing4 publishers in 1 hPort closes/,
    );
  });

  it('is absent if there is only a minor story from one publisher', async () => {
    await renderWithEvents({ items: buildEvents(1) });

    expect(screen.queryByTestId('lead-story')).toBeNull();
  });

  it('opens Item detail', async () => {
    await renderWithEvents({
      items: buildEvents(1, { severity: 4, summary: 'Two cranes fell.' }),
    });

    await pressButton(/^Top story/);

    expect(screen.getByText('Two cranes fell.')).toBeVisible();
  });
});

describe('source indicator', () => {
  it('shows progress while a source is pending', async () => {
    await renderWithSources([
      createNewsSource(),
      createFakeEventSource('npr', { delayMs: 5000 }),
    ]);

    expect(screen.getByText(/^Checking sources/)).toBeVisible();
  });

  it('counts the current sources without waiting for GDELT', async () => {
    await renderWithSources([
      createNewsSource(),
      createFakeEventSource('gdelt', { delayMs: 20_000 }),
    ]);

    expect(screen.getByText(/^1 of \d+ sources$/)).toBeVisible();
  });

  it('opens Sources', async () => {
    await renderWithSources([]);

    await pressButton('Sources');

    expect(screen.getByText('France 24')).toBeVisible();
  });
});

it('shows the clock beside the update time while the news is stale', async () => {
  await renderWithEvents({ evaluatedAt: NOW - DAY_MS });

  expect(screen.getByLabelText('Source is out of date')).toBeVisible();
});

describe('without news', () => {
  it.each([
    ['status 400', new SourceError('httpStatus', 'HTTP status 400', 400)],
    ['plain text', 'Service busy, retry later.'],
    ['a sign-in page', '<html><body>Hotel wifi sign-in</body></html>'],
  ])('shows no level and no count after %s', async (_name, response) => {
    await renderWithSources(createSources(createStubClient(response)));

    expect(screen.getByText('No data yet. Pull to refresh.')).toBeVisible();
    expect(screen.getByText(/^0 of \d+ sources$/)).toBeVisible();
    expect(screen.getByLabelText('Global threat level: No data')).toBeVisible();
    expect(screen.getByLabelText('Levant. No data')).toBeVisible();
    expect(screen.queryByLabelText(/^Active conflicts/)).toBeNull();
  });

  it('shows neither a level nor the empty message while loading', async () => {
    await renderWithSources([createFakeEventSource('dw', { delayMs: 5000 })]);

    expect(screen.queryByLabelText(/^Global threat level:/)).toBeNull();
    expect(screen.queryByText('No data yet. Pull to refresh.')).toBeNull();
  });

  it('lists a severe hazard, but derives no level from it', async () => {
    const hazard = buildHazardRecord({ severity: 5, layer: null });

    await renderWithSources([
      createFakeMapSource('gdacs', { hazards: [hazard] }),
    ]);

    expect(screen.getByTestId('event-row')).toBeVisible();
    expect(screen.getByLabelText('Global threat level: No data')).toBeVisible();
  });

  it('does not ask for a pull to refresh while offline', async () => {
    const { connectivity } = await renderWithEvents({ evaluatedAt: null });

    act(() => connectivity.setOnline(false));

    expect(screen.getByText('No data yet. Connect to load it.')).toBeVisible();
  });

  it('still shows prices', async () => {
    await renderWithSources([
      createFakeMarketSource('yahoo', { quotes: [buildQuote()] }),
    ]);

    expect(screen.getByText('$82.00')).toBeVisible();
  });
});
