import { createFakeEventSource } from '../../../../dev/fakes/fakeSources';
import { selectSourceHealth } from '../../../../src/store/selectors/sourceSelectors';
import { refreshAllSources } from '../../../../src/store/thunks/refreshSources';
import { startScheduler } from '../../../../src/store/thunks/startScheduler';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

const startWithSource = async (sourceId = 'dw', response = {}) => {
  const source = createFakeEventSource(sourceId, response);
  const fetchEvents = jest.spyOn(source, 'fetchEvents');
  const dependencies = createTestDependencies({ sources: [source] });
  const { dispatch, getState } = await startStore(dependencies);
  dispatch(startScheduler());
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...dependencies,
    dispatch,
    fetchEvents,
    getSourceState: () => selectSourceHealth(getState(), sourceId).state,
  };
};

it.each([
  ['dw', 13],
  ['the-record', 3],
  ['un-news', 2],
])(
  'requests %s %d times in the first hour',
  async (sourceId, expectedCount) => {
    const { fetchEvents } = await startWithSource(sourceId);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(fetchEvents).toHaveBeenCalledTimes(expectedCount);
  },
);

it('retries a failed hourly source after 5 minutes', async () => {
  const { fetchEvents } = await startWithSource('un-news', { status: 500 });

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(fetchEvents).toHaveBeenCalledTimes(2);
});

it('lets a manual refresh ignore the minimum interval', async () => {
  const { dispatch, fetchEvents } = await startWithSource('un-news');

  await dispatch(refreshAllSources());

  expect(fetchEvents).toHaveBeenCalledTimes(2);
});

describe.each([
  [
    'in the background',
    (dependencies, isAvailable) =>
      dependencies.appLifecycle.setForeground(isAvailable),
  ],
  [
    'offline',
    (dependencies, isAvailable) =>
      dependencies.connectivity.setOnline(isAvailable),
  ],
])('%s', (_condition, setAvailable) => {
  it('sends no request', async () => {
    const app = await startWithSource();

    setAvailable(app, false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(app.fetchEvents).toHaveBeenCalledTimes(1);
  });

  it('refreshes immediately afterwards', async () => {
    const app = await startWithSource();
    setAvailable(app, false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    setAvailable(app, true);

    expect(app.fetchEvents).toHaveBeenCalledTimes(2);
  });

  it('does not count an interrupted request as an error', async () => {
    const app = await startWithSource('dw', { delayMs: Infinity });

    setAvailable(app, false);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(app.getSourceState()).toBeNull();
  });
});

it.each([
  ['dw', 15, 'ok'],
  ['dw', 16, 'stale'],
  ['un-news', 180, 'ok'],
  ['un-news', 181, 'stale'],
])(
  'marks %s after %d minutes without a success as %s',
  async (sourceId, ageMinutes, expectedState) => {
    const { connectivity, getSourceState } = await startWithSource(sourceId);
    connectivity.setOnline(false);

    await jest.advanceTimersByTimeAsync(ageMinutes * MINUTE_MS);

    expect(getSourceState()).toBe(expectedState);
  },
);

it('ends a backoff when the clock is set back', async () => {
  const { fetchEvents } = await startWithSource('gdelt', { status: 429 });

  jest.setSystemTime(NOW - DAY_MS);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(fetchEvents).toHaveBeenCalledTimes(2);
});

it('writes the cache without its delay on leaving the foreground', async () => {
  const { appLifecycle, cacheStorage } = await startWithSource();

  appLifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(cacheStorage.entries.has('sources')).toBe(true);
});
