import {
  createFakeEventSource,
  createFakeMarketSource,
} from '../../../../dev/fakes/fakeSources';
import { SourceError } from '../../../../src/domain/sources/SourceError';
import { MAX_LOG_ENTRY_COUNT } from '../../../../src/store/slices/logSlice';
import { refreshAllSources } from '../../../../src/store/thunks/refreshSources';
import { MINUTE_MS } from '../../../../src/utils/time';
import { buildNewsRecord, buildQuote, NOW } from '../../../builders';
import { startStore } from '../../../startStore';
import { startWithSources } from './startWithSources';

describe('errors', () => {
  it.each([
    [1, 'retrying'],
    [2, 'retrying'],
    [3, 'failing'],
  ])(
    'marks a source with no success and %d errors as %s',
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
    const response = { records: [buildNewsRecord()], status: 200 };
    const { refreshAll, getState, getHealth } = await startWithSources(
      createFakeEventSource('dw', response),
    );
    await refreshAll();
    jest.setSystemTime(NOW + MINUTE_MS);
    response.status = 500;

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

  it('does not attribute an exception of the adapter to the provider', async () => {
    const source = createFakeEventSource('dw');
    jest
      .spyOn(source, 'fetchEvents')
      .mockRejectedValue(new TypeError('x is undefined'));
    const { refreshAll, getHealth } = await startWithSources(source);

    await refreshAll();

    expect(getHealth().status.lastError.code).toBe('internal');
  });

  it('marks a source that has had a success as stale after one error', async () => {
    const response = { status: 200 };
    const { refreshAll, getHealth } = await startWithSources(
      createFakeEventSource('dw', response),
    );
    await refreshAll();
    response.status = 503;

    await refreshAll();

    expect(getHealth().state).toBe('stale');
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

  it('logs a record that every response repeats once', async () => {
    const records = [buildNewsRecord(), buildNewsRecord({ title: '' })];
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('dw', { records }),
    );

    await refreshAll();
    await refreshAll();

    expect(getState().log.entries).toHaveLength(1);
  });

  it('bounds the log', async () => {
    const response = { records: [] };
    const { refreshAll, getState } = await startWithSources(
      createFakeEventSource('dw', response),
    );

    for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index++) {
      response.records = [buildNewsRecord(), buildNewsRecord({ title: '' })];
      await refreshAll();
    }

    expect(getState().log.entries).toHaveLength(MAX_LOG_ENTRY_COUNT);
  });
});

it('keeps the record counts of the last download after a 304', async () => {
  const response = {
    records: [buildNewsRecord(), buildNewsRecord({ title: '' })],
  };
  const { refreshAll, getHealth } = await startWithSources(
    createFakeEventSource('dw', response),
  );
  await refreshAll();
  Object.assign(response, { records: [], isNotModified: true });

  await refreshAll();

  expect(getHealth().status).toMatchObject({ recordCount: 1, skippedCount: 1 });
});

it('replaces a cached quote with a changed one', async () => {
  const response = { quotes: [buildQuote({ price: 82 })] };
  const { refreshAll, getState } = await startWithSources(
    createFakeMarketSource('yahoo', response),
  );
  await refreshAll();
  response.quotes = [buildQuote({ price: 83 })];

  await refreshAll();

  expect(getState().quotes.bySymbol['BZ=F'].price).toBe(83);
});

describe('a rate limit on one batch of quotes', () => {
  const refreshPartially = async () => {
    const store = await startWithSources(
      createFakeMarketSource('yahoo', {
        quotes: [buildQuote()],
        partialError: new SourceError('rateLimited', 'HTTP status 429', 429),
      }),
    );
    await store.refreshAll();
    return store;
  };

  it('keeps the quotes of the other batch', async () => {
    const { getState } = await refreshPartially();

    expect(Object.keys(getState().quotes.bySymbol)).toEqual(['BZ=F']);
  });

  it('is not an error of the whole source', async () => {
    const { getHealth } = await refreshPartially();

    expect(getHealth()).toMatchObject({
      state: 'ok',
      status: { lastError: null, partialError: { code: 'rateLimited' } },
    });
  });

  it('is logged', async () => {
    const { getState } = await refreshPartially();

    expect(getState().log.entries).toMatchObject([
      { message: 'Partial response: HTTP status 429' },
    ]);
  });

  it('starts a backoff', async () => {
    const { getHealth } = await refreshPartially();

    expect(getHealth().status.backoffUntil).toBe(NOW + 15 * MINUTE_MS);
  });
});
