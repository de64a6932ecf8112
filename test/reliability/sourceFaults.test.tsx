import { act, screen } from '@testing-library/react-native';
import { createFakeEventSource } from '../../dev/fakes/fakeSources';
import { createSources } from '../../src/api/createSources';
import { SourceError } from '../../src/domain/sources/SourceError';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/utils/time';
import { buildEvent, buildNewsRecord, NOW } from '../builders';
import { createTestDependencies, storeEvents } from '../createTestDependencies';
import {
  advanceTime,
  openTab,
  pullToRefresh,
  renderApp,
  renderTab,
} from '../renderApp';

const CACHED_AT = NOW - HOUR_MS;

/** Launches over a cache whose global threat level is Elevated. */
const launchWithCache = async sources => {
  const dependencies = createTestDependencies({ sources });
  const items = Array.from({ length: 10 }, () =>
    buildEvent({ severity: 5, publishedAt: CACHED_AT }),
  );
  await storeEvents(dependencies, { items, evaluatedAt: CACHED_AT });
  await renderApp(dependencies);
  return dependencies;
};

const getThreatBadge = () => screen.getByLabelText(/^Global threat level/);

describe.each([
  [
    'fails',
    () => Promise.reject(new SourceError('httpStatus', 'HTTP status 503', 503)),
  ],
  [
    'hangs',
    ({ scheduleRequest }) => scheduleRequest(() => new Promise(() => {})),
  ],
  [
    'returns a sign-in page',
    async () => ({
      status: 200,
      headers: {},
      body: '<html><body>Hotel wifi sign-in</body></html>',
    }),
  ],
])('when every source %s', (_fault, fetchText) => {
  beforeEach(async () => {
    await launchWithCache(createSources({ fetchText }));
    await advanceTime(30 * SECOND_MS);
  });

  it('keeps the cached threat level with its original time', () => {
    expect(getThreatBadge()).toHaveAccessibleName(/Elevated/);
    expect(screen.getByText(/Last updated 11:00/)).toBeVisible();
  });

  it('marks cached items as out of date', async () => {
    await openTab('Feed');

    expect(screen.getAllByTestId('event-row')[0]).toHaveAccessibleName(
      /Source is out of date/,
    );
  });
});

it.each([
  ['forward', 30 * DAY_MS],
  ['back', -30 * DAY_MS],
  ['back', -2 * DAY_MS],
])(
  'keeps the threat level when the clock jumps %s (%d ms)',
  async (_direction, offsetMs) => {
    await launchWithCache([
      createFakeEventSource('dw', { isNotModified: true }),
    ]);

    jest.setSystemTime(NOW + offsetMs);
    await advanceTime(MINUTE_MS);

    expect(getThreatBadge()).toHaveAccessibleName(/Elevated/);
  },
);

describe('with a source that responds after 3 s', () => {
  const launchOnFeed = async () => {
    const source = createFakeEventSource('dw', {
      delayMs: 3 * SECOND_MS,
      records: [buildNewsRecord()],
    });
    const dependencies = createTestDependencies({ sources: [source] });
    await renderTab(dependencies, 'Feed');
    return dependencies;
  };

  it('loads its item after connectivity has flapped', async () => {
    const { connectivity } = await launchOnFeed();

    for (const isOnline of [false, true, false, true, false, true]) {
      act(() => connectivity.setOnline(isOnline));
      await advanceTime(SECOND_MS);
    }
    await advanceTime(3 * SECOND_MS);

    expect(screen.getByTestId('event-row')).not.toHaveAccessibleName(
      /out of date/,
    );
  });

  it('lists its item once after overlapping refreshes', async () => {
    await launchOnFeed();

    await pullToRefresh();
    await pullToRefresh();
    await advanceTime(5 * SECOND_MS);

    expect(screen.getAllByTestId('event-row')).toHaveLength(1);
  });
});
