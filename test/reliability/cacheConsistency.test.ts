import {
  createFakeEventSource,
  createFakeMapSource,
  createFakeMarketSource,
} from '../../dev/fakes/fakeSources';
import { refreshAllSources } from '../../src/store/thunks/refreshSources';
import { SECOND_MS } from '../../src/utils/time';
import {
  buildEvent,
  buildMapFeature,
  buildNewsRecord,
  buildQuote,
} from '../builders';
import { createTestDependencies, storeEvents } from '../createTestDependencies';
import { startStore } from '../startStore';

const HEADLINE = 'Shelling hits Kherson market';

const createDependencies = () =>
  createTestDependencies({
    sources: [
      createFakeEventSource('dw', {
        records: [buildNewsRecord({ title: HEADLINE })],
        cursor: { etag: 'v1' },
      }),
      createFakeMapSource('usgs', { features: [buildMapFeature()] }),
      createFakeMarketSource('yahoo', { quotes: [buildQuote()] }),
    ],
  });

const refreshAndFlush = async dependencies => {
  const { dispatch, flushStorage } = await startStore(dependencies);
  await dispatch(refreshAllSources());
  await flushStorage();
};

const readStoredState = async dependencies =>
  (await startStore(dependencies)).getState();

it('stores a refresh within 3 s, without a flush', async () => {
  const dependencies = createDependencies();
  const { dispatch } = await startStore(dependencies);

  await dispatch(refreshAllSources());
  await jest.advanceTimersByTimeAsync(3 * SECOND_MS);

  expect((await readStoredState(dependencies)).events.items).toHaveLength(1);
});

it('writes the events once for responses that arrive 1 s apart', async () => {
  const dependencies = createTestDependencies({
    sources: [
      createFakeEventSource('dw', { records: [buildNewsRecord()] }),
      createFakeEventSource('npr', {
        records: [buildNewsRecord()],
        delayMs: SECOND_MS,
      }),
    ],
  });
  const { dispatch } = await startStore(dependencies);

  dispatch(refreshAllSources());
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

  expect(dependencies.cacheStorage.entries.get('events')).toBe('events/1/0');
});

it('stores no cursor when the disk has no space for its events', async () => {
  const dependencies = createDependencies();
  await storeEvents(dependencies, { items: [buildEvent()] });
  const { setMany } = dependencies.cacheStorage;
  jest
    .spyOn(dependencies.cacheStorage, 'setMany')
    .mockImplementation(entries =>
      Object.values(entries).some(value => value.includes(HEADLINE))
        ? Promise.reject(new Error('Disk is full'))
        : setMany(entries),
    );

  await refreshAndFlush(dependencies);

  expect((await readStoredState(dependencies)).sources.cursors).toEqual({});
});

it('stores the records and the source statuses in one transaction', async () => {
  const dependencies = createDependencies();
  const setMany = jest.spyOn(dependencies.cacheStorage, 'setMany');

  await refreshAndFlush(dependencies);

  expect(setMany).toHaveBeenLastCalledWith({
    events: 'events/1/0',
    mapFeatures: 'mapFeatures/1/0',
    quotes: 'quotes/1/0',
    seenRecords: 'seenRecords/1/0',
    sources: 'sources/1/0',
  });
});

describe.each(['events', 'mapFeatures', 'quotes'])(
  'when the stored %s are corrupt',
  sliceName => {
    const createCorruptDependencies = async () => {
      const dependencies = createDependencies();
      await refreshAndFlush(dependencies);
      dependencies.cacheStorage.entries.set(`${sliceName}/1/0`, '{"vers');
      return dependencies;
    };

    it('restores no source status', async () => {
      const dependencies = await createCorruptDependencies();

      const { sources } = await readStoredState(dependencies);

      expect(sources.statuses).toEqual({});
    });

    it('stores the next refresh, even if it does not change them', async () => {
      const dependencies = await createCorruptDependencies();

      await refreshAndFlush({
        ...dependencies,
        sources: [createFakeEventSource('npr')],
      });

      const { sources } = await readStoredState(dependencies);
      expect(Object.keys(sources.statuses)).toEqual(['npr']);
    });
  },
);

it('keeps the events when the stored log is corrupt', async () => {
  const dependencies = createDependencies();
  await refreshAndFlush(dependencies);

  dependencies.cacheStorage.entries.set('log', 'log/1/0');

  expect((await readStoredState(dependencies)).events.items).toHaveLength(1);
});

it('does not overwrite the events after a failed read', async () => {
  const dependencies = createDependencies();
  await refreshAndFlush(dependencies);

  await refreshAndFlush({
    ...dependencies,
    sources: [createFakeEventSource('npr', { records: [buildNewsRecord()] })],
    cacheStorage: {
      ...dependencies.cacheStorage,
      getMany: () => Promise.reject(new Error('Database is locked')),
    },
  });

  const { events } = await readStoredState(dependencies);
  expect(events.items).toMatchObject([{ title: HEADLINE }]);
});
