import {
  createFakeEventSource,
  createFakeMapSource,
  createFakeMarketSource,
} from '../../../../dev/fakes/fakeSources';
import { selectSourceHealth } from '../../../../src/store/selectors/sourceSelectors';
import { MAX_LOG_ENTRY_COUNT } from '../../../../src/store/slices/logSlice';
import { refreshAllSources } from '../../../../src/store/thunks/refreshSources';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../../src/utils/time';
import {
  buildHazardRecord,
  buildNewsRecord,
  buildQuote,
  NOW,
} from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

const startWithSources = async (...sources) => {
  const dependencies = createTestDependencies({ sources });
  const store = await startStore(dependencies);
  return {
    ...store,
    dependencies,
    refreshAll: () => store.dispatch(refreshAllSources()),
    getHealth: () => selectSourceHealth(store.getState(), sources[0].id),
  };
};

it('stores a response without waiting for a slower source', async () => {
  const { refreshAll, getState } = await startWithSources(
    createFakeEventSource('dw', { delayMs: 5 * SECOND_MS }),
    createFakeEventSource('npr', { records: [buildNewsRecord()] }),
  );

  refreshAll();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().events.items).toHaveLength(1);
});

it('keeps the events of two sources that answer at the same time', async () => {
  const { refreshAll, getState } = await startWithSources(
    createFakeEventSource('dw', { records: [buildNewsRecord()] }),
    createFakeMapSource('usgs', { hazards: [buildHazardRecord()] }),
  );

  await refreshAll();

  expect(getState().events.items).toHaveLength(2);
});

it.each([
  ['dw', 10],
  ['gdelt', 30],
])('times out %s after %d s', async (sourceId, timeoutSeconds) => {
  const { refreshAll, getHealth } = await startWithSources(
    createFakeEventSource(sourceId, { delayMs: Infinity }),
  );

  refreshAll();
  await jest.advanceTimersByTimeAsync(timeoutSeconds * SECOND_MS - 1);
  expect(getHealth().status.lastError).toBeNull();

  await jest.advanceTimersByTimeAsync(1);
  expect(getHealth().status.lastError.code).toBe('timeout');
});

it('resolves while GDELT is still pending', async () => {
  const { refreshAll, getState } = await startWithSources(
    createFakeEventSource('gdelt', { delayMs: 14 * SECOND_MS }),
  );

  await refreshAll();

  expect(getState().runtime.pendingSourceIds).toEqual(['gdelt']);
});

it('sends one request for overlapping refreshes', async () => {
  const source = createFakeEventSource('dw', { delayMs: SECOND_MS });
  jest.spyOn(source, 'fetchEvents');
  const { refreshAll } = await startWithSources(source);

  refreshAll();
  refreshAll();

  expect(source.fetchEvents).toHaveBeenCalledTimes(1);
});

it('passes the cursor of the last success to the next request', async () => {
  const source = createFakeEventSource('dw', { cursor: { etag: 'v1' } });
  jest.spyOn(source, 'fetchEvents');
  const { refreshAll } = await startWithSources(source);

  await refreshAll();
  await refreshAll();

  expect(source.fetchEvents).toHaveBeenLastCalledWith(
    expect.objectContaining({ cursor: { etag: 'v1' } }),
  );
});

it('does not rewrite stored events when a refresh has nothing new', async () => {
  const { refreshAll, flushStorage, dependencies } = await startWithSources(
    createFakeEventSource('dw', { records: [buildNewsRecord()] }),
  );
  await refreshAll().then(flushStorage);
  const manifest = dependencies.cacheStorage.entries.get('events');

  await refreshAll().then(flushStorage);

  expect(manifest).toBeDefined();
  expect(dependencies.cacheStorage.entries.get('events')).toBe(manifest);
});

describe('errors', () => {
  it.each([
    [1, 'stale'],
    [2, 'stale'],
    [3, 'failing'],
  ])(
    'marks a source with %d consecutive errors as %s',
    async (errorCount, expectedState) => {
      const { refreshAll, getHealth } = await startWithSources(
        createFakeEventSource('dw', { status: 503 }),
      );

      for (let index = 0; index < errorCount; index++) {
        await refreshAll();
      }

      expect(getHealth().state).toBe(expectedState);
    },
  );

  it('keeps cached events and the time of the last success', async () => {
    const reply = { records: [buildNewsRecord()], status: 200 };
    const { refreshAll, getState, getHealth } = await startWithSources(
      createFakeEventSource('dw', reply),
    );
    await refreshAll();
    jest.setSystemTime(NOW + MINUTE_MS);
    reply.status = 500;

    await refreshAll();

    expect(getState().events.items).toHaveLength(1);
    expect(getHealth().status.lastSuccessAt).toBe(NOW);
  });

  it('treats a response with only invalid records as an error', async () => {
    const { refreshAll, getHealth } = await startWithSources(
      createFakeEventSource('dw', {
        records: [buildNewsRecord({ publishedAt: null })],
      }),
    );

    await refreshAll();

    expect(getHealth().status).toMatchObject({
      lastSuccessAt: null,
      lastError: { code: 'noValidRecords' },
    });
  });

  it('obeys a rate-limit backoff on a manual refresh after a restart', async () => {
    const source = createFakeMarketSource('yahoo', { status: 429 });
    jest.spyOn(source, 'fetchQuotes');
    const { refreshAll, flushStorage, dependencies } =
      await startWithSources(source);
    await refreshAll().then(flushStorage);
    jest.setSystemTime(NOW + 14 * MINUTE_MS);

    await (await startStore(dependencies)).dispatch(refreshAllSources());

    expect(source.fetchQuotes).toHaveBeenCalledTimes(1);
  });
});

describe('invalid records', () => {
  it('logs an invalid quote and stores the others', async () => {
    const quotes = [buildQuote({ symbol: 'GC=F', price: null }), buildQuote()];
    const { refreshAll, getState } = await startWithSources(
      createFakeMarketSource('yahoo', { quotes }),
    );

    await refreshAll();

    expect(Object.keys(getState().quotes.bySymbol)).toEqual(['BZ=F']);
    expect(getState().log.entries).toEqual([
      expect.objectContaining({
        scope: 'yahoo',
        message: expect.stringContaining('GC=F'),
      }),
    ]);
  });

  it('bounds the log', async () => {
    const reply = { records: [] };
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('dw', reply),
    );

    for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index++) {
      reply.records = [buildNewsRecord(), buildNewsRecord({ title: '' })];
      await refreshAll();
    }

    expect(getState().log.entries).toHaveLength(MAX_LOG_ENTRY_COUNT);
  });
});

describe('evaluation time', () => {
  it('is not set by a cyber feed', async () => {
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('the-record', { records: [buildNewsRecord()] }),
    );

    await refreshAll();

    expect(getState().sources.evaluatedAt).toBeNull();
  });

  it('restarts the collection period after a gap of three days', async () => {
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('dw', { records: [buildNewsRecord()] }),
    );
    await refreshAll();
    jest.setSystemTime(NOW + 3 * DAY_MS);

    await refreshAll();

    expect(getState().sources.collectionStartedAt).toBe(NOW + 3 * DAY_MS);
  });
});
