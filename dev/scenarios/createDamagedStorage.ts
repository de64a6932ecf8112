import { createAppStore } from '../../src/store/createAppStore';
import { saveBookmark } from '../../src/store/thunks/bookmarkThunks';
import { refreshSource } from '../../src/store/thunks/refreshSources';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createFictionalSources } from './fictionalSources';

/** Returns user storage with five bookmarks, of which the last is cut off. */
export const createDamagedStorage = async () => {
  const userStorage = createMemoryStorage();
  const { store, rehydration, flushStorage } = createAppStore(
    createFakeDependencies({
      userStorage,
      sources: createFictionalSources({ now: Date.now() }),
    }),
  );
  await rehydration;
  await store.dispatch(refreshSource('dw'));
  for (const event of store.getState().events.items.slice(0, 5)) {
    store.dispatch(saveBookmark(event, 'Ask the regional desk.'));
  }
  await flushStorage();

  const { entries } = userStorage;
  const chunkKey = entries.get('bookmarks') ?? '';
  entries.set(chunkKey, entries.get(chunkKey)?.slice(0, -40) ?? '');
  return userStorage;
};
