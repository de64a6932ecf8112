import {
  createFakeEventSource,
  createFakeMapSource,
  createFakeMarketSource,
} from '../../../../dev/fakes/fakeSources';
import { saveBookmark } from '../../../../src/store/thunks/bookmarkThunks';
import {
  clearCache,
  deleteAllData,
} from '../../../../src/store/thunks/deleteData';
import { refreshAllSources } from '../../../../src/store/thunks/refreshSources';
import { MINUTE_MS, SECOND_MS } from '../../../../src/utils/time';
import {
  buildEvent,
  buildMapFeature,
  buildNewsRecord,
  buildQuote,
} from '../../../builders';
import { createTestDependencies } from '../../../createTestDependencies';
import { startStore } from '../../../startStore';
import { startWithSources } from './startWithSources';

describe('clearCache', () => {
  it('removes map features and quotes', async () => {
    const { dispatch, getState, refreshAll } = await startWithSources(
      createFakeMapSource('usgs', { features: [buildMapFeature()] }),
      createFakeMarketSource('yahoo', { quotes: [buildQuote()] }),
    );
    await refreshAll();

    await dispatch(clearCache());

    expect(getState().mapFeatures.bySourceId).toEqual({});
    expect(getState().quotes.bySymbol).toEqual({});
  });

  it('keeps a rate-limit backoff', async () => {
    const source = createFakeMarketSource('yahoo', { status: 429 });
    const fetchQuotes = jest.spyOn(source, 'fetchQuotes');
    const { dispatch } = await startWithSources(source);
    await dispatch(refreshAllSources());

    await dispatch(clearCache());
    await dispatch(refreshAllSources());

    expect(fetchQuotes).toHaveBeenCalledTimes(1);
  });

  it('resets the last success and the cursor of a rate-limited source', async () => {
    const response = { status: 200, cursor: { etag: 'v1' } };
    const { dispatch, getState } = await startWithSources(
      createFakeEventSource('dw', response),
    );
    await dispatch(refreshAllSources());
    response.status = 429;
    await dispatch(refreshAllSources());

    await dispatch(clearCache());

    const { statuses, cursors } = getState().sources;
    expect(statuses.dw.lastSuccessAt).toBeNull();
    expect(cursors).toEqual({});
  });

  it('keeps the log across a restart', async () => {
    const dependencies = createTestDependencies({
      sources: [createFakeEventSource('dw', { status: 503 })],
    });
    const { dispatch, flushStorage } = await startStore(dependencies);
    await dispatch(refreshAllSources()).then(flushStorage);

    await dispatch(clearCache());

    const { getState } = await startStore(dependencies);
    expect(getState().log.entries).toHaveLength(1);
  });
});

describe('deleteAllData', () => {
  it('reports no storage failure once the database works again', async () => {
    const dependencies = createTestDependencies();
    const { dispatch, getState } = await startStore(dependencies);
    jest
      .spyOn(dependencies.userStorage, 'removeMany')
      .mockRejectedValueOnce(new Error('Database is locked'));

    await dispatch(deleteAllData());

    expect(getState().storage.failuresBySliceName).toEqual({});
  });

  it('discards a refresh whose write is still scheduled', async () => {
    const dependencies = createTestDependencies({
      sources: [createFakeEventSource('dw', { records: [buildNewsRecord()] })],
    });
    const { dispatch } = await startStore(dependencies);
    await dispatch(refreshAllSources());
    await jest.advanceTimersByTimeAsync(SECOND_MS / 2);

    await dispatch(deleteAllData());
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(dependencies.cacheStorage.entries.size).toBe(0);
  });

  it('removes keys that only a newer version writes', async () => {
    const dependencies = createTestDependencies();
    dependencies.userStorage.entries.set('tags/1/0', 'Private tag');
    const { dispatch } = await startStore(dependencies);

    await dispatch(deleteAllData());

    expect(dependencies.userStorage.entries.size).toBe(0);
  });

  it('makes a slice whose stored value was corrupt writable again', async () => {
    const dependencies = createTestDependencies();
    dependencies.userStorage.entries.set('bookmarks', 'bookmarks/1/0');
    const { dispatch, flushStorage } = await startStore(dependencies);

    await dispatch(deleteAllData());
    dispatch(saveBookmark(buildEvent(), 'Ask about wheat'));
    await flushStorage();

    const { getState } = await startStore(dependencies);
    expect(getState().bookmarks.items).toHaveLength(1);
  });
});
