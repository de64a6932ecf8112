import { MAX_EVENT_COUNT } from '../../src/config/events';
import type {
  Dependencies,
  KeyValueStorage,
} from '../../src/types/dependencies.types';
import { HOUR_MS } from '../../src/utils/time';
import { createFakeConnectivity } from '../fakes/fakeDevice';
import { createFakeEventSource, type FakeBehavior } from '../fakes/fakeSources';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { generateNewsRecords } from '../fiction/generateNewsRecords';
import { createDamagedStorage } from './createDamagedStorage';
import descriptions from './descriptions.json';
import { createFictionalSources } from './fictionalSources';
import { loadRecordings } from './recordedSources';

interface Scenario {
  /** Starts from the storage of a week of earlier visits. */
  hasHistory?: boolean;
  maxNewsAgeMs?: number;
  isPersistent?: boolean;
  /** The system denies notifications and background activity. */
  isRestricted?: boolean;
  getBehavior?(sourceId: string, index: number): FakeBehavior;
  createOverrides?(
    devServerUrl: string,
  ): Partial<Dependencies> | Promise<Partial<Dependencies>>;
}

const FEED_DEPTH_MS = 30 * HOUR_MS;

const DEGRADED_STATUSES: Record<string, number> = {
  gdelt: 429,
  ioda: 503,
  dw: 500,
  yahoo: 429,
};

const createOfflineOverrides = () => ({
  connectivity: createFakeConnectivity(false),
});

const createFullStorage = (): KeyValueStorage => ({
  ...createMemoryStorage(),
  setMany: () => Promise.reject(new Error('The disk is full')),
});

const CrashingMap = () => {
  throw new Error('Rendering error of the "crash" scenario');
};

const createLargeSources = () => {
  const now = Date.now();
  const records = generateNewsRecords({ count: MAX_EVENT_COUNT, now, seed: 1 });
  return createFictionalSources({ now }).map(source =>
    source.id === 'dw' ? createFakeEventSource('dw', { records }) : source,
  );
};

const SCENARIOS: Record<keyof typeof descriptions, Scenario> = {
  default: {
    hasHistory: true,
    isPersistent: true,
  },
  'first-launch': {
    maxNewsAgeMs: FEED_DEPTH_MS,
    getBehavior: (_id, index) => ({ delayMs: 300 + index * 60 }),
  },
  slow: {
    maxNewsAgeMs: FEED_DEPTH_MS,
    getBehavior: (_id, index) => ({ delayMs: 6000 + index * 130 }),
  },
  offline: { hasHistory: true, createOverrides: createOfflineOverrides },
  'offline-first-launch': { createOverrides: createOfflineOverrides },
  degraded: {
    hasHistory: true,
    getBehavior: id => ({ status: DEGRADED_STATUSES[id] }),
  },
  stale: { hasHistory: true, getBehavior: () => ({ status: 503 }) },
  failing: { getBehavior: () => ({ status: 503 }) },
  'tile-failure': { createOverrides: () => ({ TileMap: () => null }) },
  'disk-full': {
    createOverrides: () => ({ cacheStorage: createFullStorage() }),
  },
  restricted: { hasHistory: true, isRestricted: true },
  'damaged-storage': {
    createOverrides: async () => ({
      userStorage: await createDamagedStorage(),
    }),
  },
  crash: { createOverrides: () => ({ TileMap: CrashingMap }) },
  large: { createOverrides: () => ({ sources: createLargeSources() }) },
  recorded: { createOverrides: loadRecordings },
};

const isScenarioName = (name: string): name is keyof typeof SCENARIOS =>
  name in SCENARIOS;

export const getScenario = (name: string): Scenario => {
  if (!isScenarioName(name)) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(descriptions).join(', ')}`,
    );
  }
  return SCENARIOS[name];
};
