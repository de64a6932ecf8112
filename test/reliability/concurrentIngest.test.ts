import { createFakeEventSource } from '../../dev/fakes/fakeSources';
import * as analysis from '../../src/domain/headlines/analyzeHeadline';
import { customFeedRemoved } from '../../src/store/actions';
import { clearCache, deleteAllData } from '../../src/store/thunks/deleteData';
import {
  refreshAllSources,
  refreshSource,
} from '../../src/store/thunks/refreshSources';
import { buildNewsRecord } from '../builders';
import { createTestDependencies } from '../createTestDependencies';
import { startStore } from '../startStore';

const RECORD_COUNT = 60;

const createDependencies = () =>
  createTestDependencies({
    sources: ['dw', 'npr'].map(id =>
      createFakeEventSource(id, {
        records: Array.from({ length: RECORD_COUNT }, () => buildNewsRecord()),
      }),
    ),
    yieldToEventLoop: jest.fn(async () => {}),
  });

/** Calls `interrupt` in the fifth pause from now, when a response is partly ingested. */
const interruptIngest = ({ yieldToEventLoop }, interrupt) => {
  yieldToEventLoop.mockClear().mockImplementation(async () => {
    if (yieldToEventLoop.mock.calls.length === 5) {
      await interrupt();
    }
  });
};

afterEach(() => jest.restoreAllMocks());

it('analyses at most 50 records between two pauses', async () => {
  const dependencies = createDependencies();
  const store = await startStore(dependencies);
  const analyzeHeadline = jest.spyOn(analysis, 'analyzeHeadline');
  const batchSizes = [];
  dependencies.yieldToEventLoop.mockImplementation(async () => {
    batchSizes.push(analyzeHeadline.mock.calls.length);
    analyzeHeadline.mockClear();
  });

  await store.dispatch(refreshAllSources());

  expect(batchSizes.filter(Boolean)).toEqual([50, 10, 50, 10]);
});

it('stores both of two responses that arrive together', async () => {
  const store = await startStore(createDependencies());

  await store.dispatch(refreshAllSources());

  expect(store.getState().events.items).toHaveLength(2 * RECORD_COUNT);
});

it('stores nothing of a response when all data is deleted during its ingest', async () => {
  const dependencies = createDependencies();
  const store = await startStore(dependencies);
  interruptIngest(dependencies, () => store.dispatch(deleteAllData()));

  await store.dispatch(refreshAllSources());
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().events.items).toEqual([]);
});

it('does not restore the events of a feed that is removed during another’s ingest', async () => {
  const dependencies = createDependencies();
  const store = await startStore(dependencies);
  await store.dispatch(refreshSource('npr'));
  interruptIngest(dependencies, () => store.dispatch(customFeedRemoved('npr')));

  await store.dispatch(refreshSource('dw'));

  expect(
    store.getState().events.items.flatMap(event => event.sourceIds),
  ).toEqual(Array(RECORD_COUNT).fill('dw'));
});

it('analyses no unchanged record after a restart', async () => {
  const dependencies = createDependencies();
  const store = await startStore(dependencies);
  await store.dispatch(refreshAllSources());
  await store.flushStorage();
  const analyzeHeadline = jest.spyOn(analysis, 'analyzeHeadline');

  await (await startStore(dependencies)).dispatch(refreshAllSources());

  expect(analyzeHeadline).not.toHaveBeenCalled();
});

it('stores unchanged records again after the cache is cleared', async () => {
  const store = await startStore(createDependencies());
  await store.dispatch(refreshAllSources());
  await store.dispatch(clearCache());

  await store.dispatch(refreshAllSources());

  expect(store.getState().events.items).toHaveLength(2 * RECORD_COUNT);
});
