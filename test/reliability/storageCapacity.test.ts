import { createFakeEventSource } from '../../dev/fakes/fakeSources';
import { runEarlierLaunch } from '../../dev/scenarios/simulateVisits';
import { bookmarksSlice } from '../../src/store/slices/bookmarksSlice';
import { saveBookmark } from '../../src/store/thunks/bookmarkThunks';
import { refreshAllSources } from '../../src/store/thunks/refreshSources';
import { buildBookmark, buildEvent, buildNewsRecord, NOW } from '../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../createTestDependencies';
import { dumpStorage } from '../settingsFixtures';
import { startStore } from '../startStore';

const readStateAfterRestart = async (dependencies, ...thunks) => {
  await runEarlierLaunch(dependencies, thunks);
  return (await startStore(dependencies)).getState();
};

describe('regression storage-value-overflow: 5,000 events of 730 bytes', () => {
  const NOTE = 'Call the harbour office on Monday.';

  const fillStorage = async () => {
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
    const state = await readStateAfterRestart(
      dependencies,
      refreshAllSources(),
      saveBookmark(items[0], NOTE),
    );
    return { ...dependencies, state };
  };

  it('are restored with a note under a 2 MB limit for each value', async () => {
    const { state } = await fillStorage();

    expect(state.events.items).toHaveLength(5000);
    expect(state.bookmarks.items).toMatchObject([{ note: NOTE }]);
  });

  it('take under 6 MB after a rewrite', async () => {
    const { cacheStorage } = await fillStorage();

    expect(Buffer.byteLength(dumpStorage(cacheStorage))).toBeLessThan(6e6);
  });

  it('share no database with the note', async () => {
    const { cacheStorage } = await fillStorage();

    expect(dumpStorage(cacheStorage).includes(NOTE)).toBe(false);
  });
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
