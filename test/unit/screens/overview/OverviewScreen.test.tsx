import { act, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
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
import {
  getTab,
  pressButton,
  pullToRefresh,
  renderApp,
  restartApp,
} from '../../../renderApp';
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

  it('shows rising theaters as unknown on the first day', async () => {
    await renderWithSources([createNewsSource()]);

    expect(screen.getByLabelText('Theaters rising: –')).toBeVisible();
  });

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

  it('future-date: scores a slightly early record at age 0 and skips a distant one', async () => {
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
      screen.getByLabelText(/^Eastern Europe\. Low\. Risk score 5\./),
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

  it('counts the outlets of a story whatever the severity of their reports', async () => {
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

    expect(screen.getByTestId('event-row')).toHaveAccessibleName(
      /1 other outlet/,
    );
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

describe('status line', () => {
  it('counts the sources that have answered while others are pending', async () => {
    await renderWithSources([
      createNewsSource(),
      createFakeEventSource('npr', { delayMs: 5000 }),
    ]);

    expect(screen.getByText('Checking sources · 1 of 28')).toBeVisible();
  });

  it('shows the update time without waiting for GDELT', async () => {
    await renderWithSources([
      createNewsSource(),
      createFakeEventSource('gdelt', { delayMs: 20_000 }),
    ]);

    expect(
      screen.getByText(
        `Last updated ${format(NOW, 'HH:mm')} · 1 of 28 sources`,
      ),
    ).toBeVisible();
  });

  it('shows the clock when every news source is stale', async () => {
    const reply = { records: [buildNewsRecord()], status: 200 };
    await renderWithSources([createFakeEventSource('dw', reply)]);
    reply.status = 503;

    await pullToRefresh();

    expect(screen.getByText(/News is out of date$/)).toBeVisible();
    expect(screen.getByLabelText('Source is out of date')).toBeVisible();
  });
});

describe('without news', () => {
  it.each([
    ['status 400', new SourceError('httpStatus', 'HTTP status 400', 400)],
    ['plain text', 'Service busy, retry later.'],
    ['a sign-in page', '<html><body>Hotel wifi sign-in</body></html>'],
  ])(
    'failure-as-zero-risk: shows no level and no count after %s',
    async (_name, response) => {
      await renderWithSources(createSources(createStubClient(response)));

      expect(screen.getByText('No data yet. Pull to refresh.')).toBeVisible();
      expect(
        screen.getByText('No news received · 0 of 28 sources'),
      ).toBeVisible();
      expect(
        screen.getByLabelText('Global threat level: No data'),
      ).toBeVisible();
      expect(screen.getByLabelText('Levant. No data')).toBeVisible();
      expect(screen.queryByLabelText(/^Active conflicts/)).toBeNull();
    },
  );

  it('shows neither a level nor the empty message while loading', async () => {
    await renderWithSources([createFakeEventSource('dw', { delayMs: 5000 })]);

    expect(screen.getByText('Checking sources · 0 of 28')).toBeVisible();
    expect(screen.queryByLabelText(/^Global threat level:/)).toBeNull();
    expect(screen.queryByText('No data yet. Pull to refresh.')).toBeNull();
  });

  it('lists a severe hazard, but derives no level from it', async () => {
    const hazard = buildHazardRecord({ severity: 5, layer: null });

    await renderWithSources([
      createFakeMapSource('gdacs', { hazards: [hazard] }),
    ]);

    expect(screen.getByText(hazard.title)).toBeVisible();
    expect(screen.getByLabelText('Global threat level: No data')).toBeVisible();
  });

  it('still shows prices', async () => {
    await renderWithSources([
      createFakeMarketSource('yahoo', { quotes: [buildQuote()] }),
    ]);

    expect(screen.getByText('$82.00')).toBeVisible();
  });
});
