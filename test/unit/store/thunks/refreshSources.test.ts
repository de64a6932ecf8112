import {
  createFakeEventSource,
  createFakeMapSource,
  createFakeMarketSource,
} from '../../../../dev/fakes/fakeSources';
import { refreshSources } from '../../../../src/store/thunks/refreshSources';
import { toggleSource } from '../../../../src/store/thunks/toggleSource';
import { SECOND_MS } from '../../../../src/utils/time';
import { buildHazardRecord, buildNewsRecord } from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';
import { startWithSources } from './startWithSources';

it('stores a response without waiting for a slower source', async () => {
  const { refreshAll, getState } = await startWithSources(
    createFakeEventSource('dw', { delayMs: 5 * SECOND_MS }),
    createFakeEventSource('npr', { records: [buildNewsRecord()] }),
  );

  refreshAll();
  await jest.advanceTimersByTimeAsync(0);

  expect(getState().events.items).toHaveLength(1);
});

it('keeps the events of two sources that respond at the same time', async () => {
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
  ['gdacs', 30],
  ['eonet', 30],
  ['ioda', 30],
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

it('resolves refreshSources only when a slow source has settled', async () => {
  const { dispatch, getHealth } = await startWithSources(
    createFakeEventSource('gdelt', { delayMs: 14 * SECOND_MS }),
  );

  const finalState = dispatch(refreshSources(() => true)).then(
    () => getHealth().state,
  );
  await jest.advanceTimersByTimeAsync(14 * SECOND_MS);

  expect(await finalState).toBe('ok');
});

it('resolves a manual refresh while GDELT is still pending', async () => {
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

it('discards the response of a source that is disabled during its request', async () => {
  const { refreshAll, dispatch, getState } = await startWithSources(
    createFakeEventSource('dw', {
      records: [buildNewsRecord()],
      delayMs: SECOND_MS,
    }),
  );
  refreshAll();

  dispatch(toggleSource('dw'));
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(getState().events.items).toEqual([]);
});

it('does not request a disabled source', async () => {
  const source = createFakeEventSource('dw');
  jest.spyOn(source, 'fetchEvents');
  const { refreshAll, dispatch } = await startWithSources(source);
  dispatch(toggleSource('dw'));

  await refreshAll();

  expect(source.fetchEvents).not.toHaveBeenCalled();
});

it('discards a response that is canceled during ingest', async () => {
  const dependencies = createTestDependencies({
    sources: [
      createFakeEventSource('dw', {
        records: Array.from({ length: 60 }, () => buildNewsRecord()),
      }),
    ],
    yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve, 10)),
  });
  const { dispatch, getState } = await startStore(dependencies);
  dispatch(refreshSources(() => true));
  await jest.advanceTimersByTimeAsync(5);

  dispatch(toggleSource('dw'));
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(getState().events.items).toEqual([]);
});

describe('a fallback source', () => {
  it.each([
    [200, false],
    [503, true],
  ])(
    'after status %d from its primary source, is requested: %s',
    async (status, isRequested) => {
      const { refreshAll, getHealth } = await startWithSources(
        createFakeMarketSource('coingecko'),
        createFakeMarketSource('yahoo', { status }),
      );

      await refreshAll();

      expect(getHealth().status.lastAttemptAt !== null).toBe(isRequested);
    },
  );

  it('is requested while its primary source is disabled', async () => {
    const { refreshAll, dispatch, getHealth } = await startWithSources(
      createFakeMarketSource('coingecko'),
    );
    dispatch(toggleSource('yahoo'));

    await refreshAll();

    expect(getHealth().state).toBe('ok');
  });
});
