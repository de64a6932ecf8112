import { createFakeDependencies } from '../dev/fakes/createFakeDependencies';
import {
  createFakeBackgroundTasks,
  createFakeConnectivity,
  createFakeLifecycle,
} from '../dev/fakes/fakeDevice';
import { createFakeNotifications } from '../dev/fakes/fakeNotifications';
import {
  createMemoryStorage,
  type MemoryStorage,
} from '../dev/fakes/memoryStorage';
import { BUILT_IN_SOURCES } from '../src/config/sources';
import { writeChunkedValues } from '../src/store/persistence/chunkedStorage';
import { encodeSlice } from '../src/store/persistence/storageFormat';
import { eventsSlice } from '../src/store/slices/eventsSlice';
import { sourcesSlice } from '../src/store/slices/sourcesSlice';
import type { Period } from '../src/types/coverage.types';
import type {
  Dependencies,
  KeyValueStorage,
} from '../src/types/dependencies.types';
import type { EventCache } from '../src/types/event.types';
import { DAY_MS } from '../src/utils/time';
import { NOW } from './builders';

const MAX_READABLE_VALUE_BYTES = 2_000_000;

/** Like Android's SQLite driver, accepts a value above 2 MB and then fails to read it. */
const createTestStorage = (): MemoryStorage => {
  const storage = createMemoryStorage();
  return {
    ...storage,
    getMany: async keys => {
      const oversizedKey = keys.find(
        key =>
          Buffer.byteLength(storage.entries.get(key) ?? '') >
          MAX_READABLE_VALUE_BYTES,
      );
      if (oversizedKey) {
        throw new Error(
          `The value of "${oversizedKey}" exceeds ${MAX_READABLE_VALUE_BYTES} bytes`,
        );
      }
      return storage.getMany(keys);
    },
  };
};

/** Starts fake timers at NOW, which the clock follows, and returns controllable dependencies. */
export const createTestDependencies = (
  overrides: Partial<Dependencies> = {},
) => {
  jest.useFakeTimers({ now: NOW });
  const controllable = {
    userStorage: createTestStorage(),
    cacheStorage: createTestStorage(),
    connectivity: createFakeConnectivity(),
    appLifecycle: createFakeLifecycle(),
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    files: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
      removeTemporaryFiles: jest.fn().mockResolvedValue(undefined),
    },
    notifications: createFakeNotifications(),
    backgroundTasks: createFakeBackgroundTasks(),
  };
  return createFakeDependencies({
    ...controllable,
    ...overrides,
  }) as Dependencies & typeof controllable;
};

/** Stores a slice's state as an earlier launch would have. */
export const storeSlice = <State extends object>(
  storage: KeyValueStorage,
  slice: { name: string; getInitialState(): State },
  state: Partial<State>,
) =>
  writeChunkedValues(storage, {
    [slice.name]: encodeSlice({ ...slice.getInitialState(), ...state }),
  });

/** Builds the coverage of feeds that have all been read without a gap in `period`. */
const buildFeedCoverage = (period: Period) =>
  Object.fromEntries(
    BUILT_IN_SOURCES.filter(source => source.givesCoverage).map(({ id }) => [
      id,
      { periods: [period], newestItemAt: period.endedAt },
    ]),
  );

/** Stores an event cache whose feeds cover `collectionStartedAt` to `evaluatedAt`, by default the 8 days before NOW. */
export const storeEvents = async (
  { cacheStorage }: Dependencies,
  {
    items = [],
    evaluatedAt = NOW,
    collectionStartedAt = evaluatedAt - 8 * DAY_MS,
    ...cache
  }: Partial<EventCache> & {
    evaluatedAt?: number;
    collectionStartedAt?: number;
  },
) => {
  await storeSlice(cacheStorage, eventsSlice, {
    ...cache,
    items: [...items].sort((a, b) => b.publishedAt - a.publishedAt),
  });
  await storeSlice(cacheStorage, sourcesSlice, {
    evaluatedAt,
    collectionStartedAt,
    coverage: buildFeedCoverage({
      startedAt: collectionStartedAt,
      endedAt: evaluatedAt,
    }),
  });
};
