import { createFakeEventSource } from '../../dev/fakes/fakeSources';
import * as analysis from '../../src/domain/headlines/analyzeHeadline';
import { customFeedRemoved } from '../../src/store/actions';
import { clearCache, deleteAllData } from '../../src/store/thunks/deleteData';
import {
  cancelRefresh,
  refreshAllSources,
  refreshSource,
} from '../../src/store/thunks/refreshSources';
import { buildEvent, buildNewsRecord } from '../builders';
import { createTestDependencies, storeEvents } from '../createTestDependencies';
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

/** Calls `interrupt` once, at the first yield after a record has been analysed. */
const interruptIngest = ({ yieldToEventLoop }, interrupt) => {
  const analyzeHeadline = jest.spyOn(analysis, 'analyzeHeadline');
  yieldToEventLoop.mockImplementation(async () => {
    if (analyzeHeadline.mock.calls.length > 0) {
      yieldToEventLoop.mockImplementation(async () => {});
      await interrupt();
    }
  });
};

/** With a stored event, responses wait for each other. */
const startWithStoredEvent = async dependencies => {
  await storeEvents(dependencies, {
    items: [buildEvent({ sourceIds: ['cna'] })],
  });
  return startStore(dependencies);
};

const listSourceIds = store =>
  new Set(store.getState().events.items.flatMap(event => event.sourceIds));

afterEach(() => jest.restoreAllMocks());

it('analyses at most 50 records between two yields', async () => {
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

it('changes the events once for responses that arrive together', async () => {
  const store = await startWithStoredEvent(createDependencies());
  const eventCounts = new Set();
  store.subscribe(() => eventCounts.add(store.getState().events.items.length));

  await store.dispatch(refreshAllSources());

  expect([...eventCounts]).toEqual([1, 1 + 2 * RECORD_COUNT]);
});

it('omits the response of a source that is canceled during its batch', async () => {
  const dependencies = createDependencies();
  const store = await startWithStoredEvent(dependencies);
  interruptIngest(dependencies, () => store.dispatch(cancelRefresh('dw')));

  await store.dispatch(refreshAllSources());

  expect(listSourceIds(store)).toEqual(new Set(['cna', 'npr']));
});

it('stores the rest of a batch in which one response throws', async () => {
  const store = await startWithStoredEvent(createDependencies());
  jest.spyOn(analysis, 'analyzeHeadline').mockImplementationOnce(() => {
    throw new Error('Analysis failed');
  });

  await store.dispatch(refreshAllSources());

  expect(listSourceIds(store)).toEqual(new Set(['cna', 'npr']));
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
