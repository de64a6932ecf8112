import { createFakeEventSource } from '../../dev/fakes/fakeSources';
import { bookmarksSlice } from '../../src/store/slices/bookmarksSlice';
import { saveBookmark } from '../../src/store/thunks/bookmarkThunks';
import { refreshAllSources } from '../../src/store/thunks/refreshSources';
import { buildBookmark, buildEvent, buildNewsRecord, NOW } from '../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../createTestDependencies';
import { startStore } from '../startStore';

const readStateAfterRestart = async (dependencies, thunk) => {
  const store = await startStore(dependencies);
  await store.dispatch(thunk);
  await store.flushStorage();
  return (await startStore(dependencies)).getState();
};

it('restores 5,000 events of 730 bytes under a 2 MB limit for each value', async () => {
  const dependencies = createTestDependencies({
    sources: [createFakeEventSource('dw', { records: [buildNewsRecord()] })],
  });
  const items = Array.from({ length: 4999 }, (_, index) =>
    buildEvent({
      summary: 'x'.repeat(340),
      publishedAt: NOW - index * 100_000,
    }),
  );
  await storeEvents(dependencies, { items });

  const { events } = await readStateAfterRestart(
    dependencies,
    refreshAllSources(),
  );

  expect(events.items).toHaveLength(5000);
});

it('restores 2,000 bookmarks with full notes under a 2 MB limit for each value', async () => {
  const note = '港'.repeat(2000);
  const dependencies = createTestDependencies();
  const items = Array.from({ length: 1999 }, () => buildBookmark({ note }));
  await storeSlice(dependencies.userStorage, bookmarksSlice, { items });

  const { bookmarks } = await readStateAfterRestart(
    dependencies,
    saveBookmark(buildEvent(), note),
  );

  expect(
    bookmarks.items.filter(bookmark => bookmark.note === note),
  ).toHaveLength(2000);
});
