import { createFakeEventSource } from '../dev/fakes/fakeSources';
import type { MemoryStorage } from '../dev/fakes/memoryStorage';
import { bookmarksSlice } from '../src/store/slices/bookmarksSlice';
import { pinsSlice } from '../src/store/slices/pinsSlice';
import { preferencesSlice } from '../src/store/slices/preferencesSlice';
import { savedSearchesSlice } from '../src/store/slices/savedSearchesSlice';
import type { Dependencies } from '../src/types/dependencies.types';
import type { CustomFeed, Preferences } from '../src/types/user.types';
import { buildBookmark, buildSavedSearch, NOW } from './builders';
import { storeSlice } from './createTestDependencies';

/** Builds "Notes 1" at https://notes.example/feed-1, and so on. */
export const buildCustomFeeds = (feedCount: number): CustomFeed[] =>
  Array.from({ length: feedCount }, (_, index) => ({
    id: `feed-${index + 1}`,
    url: `https://notes.example/feed-${index + 1}`,
    name: `Notes ${index + 1}`,
  }));

export const storePreferences = (
  { userStorage }: Dependencies,
  preferences: Partial<Preferences>,
) => storeSlice(userStorage, preferencesSlice, preferences);

/** Stores a bookmark with the note "Ask about wheat", the search "Quakes" and a pin on the Sahel. */
export const storeUserRecords = async ({ userStorage }: Dependencies) => {
  await storeSlice(userStorage, bookmarksSlice, {
    items: [buildBookmark({ note: 'Ask about wheat' })],
  });
  await storeSlice(userStorage, savedSearchesSlice, {
    items: [buildSavedSearch({ name: 'Quakes' })],
  });
  await storeSlice(userStorage, pinsSlice, {
    items: [
      { id: 'theater:sahel', kind: 'theater', refId: 'sahel', createdAt: NOW },
    ],
  });
};

/** Returns every stored value as one string. */
export const dumpStorage = ({ entries }: MemoryStorage): string =>
  [...entries.values()].join('\n');

/** Creates a fake source whose `fetchEvents` records its calls. */
export const createSpySource = (
  ...args: Parameters<typeof createFakeEventSource>
) => {
  const source = createFakeEventSource(...args);
  return { ...source, fetchEvents: jest.fn(source.fetchEvents) };
};
