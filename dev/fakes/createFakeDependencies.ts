import type { Dependencies } from '../../src/types/dependencies.types';
import {
  createFakeBackgroundTasks,
  createFakeConnectivity,
  createFakeLifecycle,
} from './fakeDevice';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeEventSource } from './fakeSources';
import { createMemoryStorage } from './memoryStorage';

const ignoreCall = async () => {};

/** An online, English phone with empty storage and no sources. */
export const createFakeDependencies = (
  overrides: Partial<Dependencies> = {},
): Dependencies => ({
  sources: [],
  createFeedSource: ({ id }) => createFakeEventSource(id),
  userStorage: createMemoryStorage(),
  cacheStorage: createMemoryStorage(),
  clock: { getNow: () => Date.now() },
  yieldToEventLoop: () => Promise.resolve(),
  connectivity: createFakeConnectivity(),
  appLifecycle: createFakeLifecycle(),
  links: {
    openUrl: ignoreCall,
    shareText: ignoreCall,
    openSystemSettings: ignoreCall,
  },
  files: {
    shareFile: ignoreCall,
    pickFile: async () => null,
    removeTemporaryFiles: ignoreCall,
  },
  notifications: createFakeNotifications(),
  backgroundTasks: createFakeBackgroundTasks(),
  deviceLocale: {
    getLanguageTags: () => ['en-GB'],
    uses24HourClock: () => true,
  },
  setSystemAppearance: ignoreCall,
  TileMap: null,
  ...overrides,
});
