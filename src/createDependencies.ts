import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createSources } from './api/createSources';
import { createHttpClient } from './api/httpClient';
import { createFeedSource } from './api/sources/feedSource';
import { trackNetworkErrors } from './api/trackNetworkErrors';
import { TileMap } from './components/maps/TileMap';
import { appLifecycle } from './services/appLifecycle';
import { createBackgroundTasks } from './services/backgroundTasks';
import { createConnectivity } from './services/connectivity';
import { deviceLocale } from './services/deviceLocale';
import { files } from './services/files';
import { links } from './services/links';
import { notifications } from './services/notifications';
import { setSystemAppearance } from './services/setSystemAppearance';
import { isTileMapSupported } from './services/tileMapSupport';
import type { Dependencies } from './types/dependencies.types';

const FRAME_DURATION_MS = 16;

export const createDependencies = (): Dependencies => {
  const httpClient = createHttpClient(trackNetworkErrors());
  return {
    sources: createSources(httpClient),
    createFeedSource: feed => createFeedSource(httpClient, feed),
    userStorage: createAsyncStorage('terrabrief-user'),
    cacheStorage: createAsyncStorage('terrabrief-cache'),
    clock: { getNow: () => Date.now() },
    yieldToEventLoop: (delayMs = FRAME_DURATION_MS) =>
      new Promise(resolve => setTimeout(resolve, delayMs)),
    connectivity: createConnectivity(),
    appLifecycle,
    links,
    files,
    notifications,
    backgroundTasks: createBackgroundTasks(),
    deviceLocale,
    setSystemAppearance,
    TileMap: isTileMapSupported() ? TileMap : null,
  };
};
