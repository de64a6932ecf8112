import { BUILT_IN_SOURCES } from '../src/config/sources';
import type { CoverageFeed } from '../src/domain/coverage/coverageFeeds';
import { evaluateTheaters } from '../src/domain/theaters/evaluateTheaters';
import { sumTheaterEvents } from '../src/domain/theaters/sumTheaterEvents';
import type { WorldEvent, PrunedEvent } from '../src/types/event.types';
import type { Deployment } from '../src/types/deployment.types';
import { HOUR_MS } from '../src/utils/time';
import { buildEvent, NOW } from './builders';

export const IN_KHARTOUM: Partial<WorldEvent> = {
  lat: 15.55,
  lon: 32.53,
  locationName: 'Khartoum',
  countryCode: 'SD',
  regionId: 'sudan',
};

/** Builds `count` events that are `ageHours` old at NOW, by default in Eastern Europe. */
export const buildEvents = (
  count: number,
  {
    ageHours = 0,
    ...overrides
  }: Partial<WorldEvent> & { ageHours?: number } = {},
): WorldEvent[] =>
  Array.from({ length: count }, () =>
    buildEvent({ publishedAt: NOW - ageHours * HOUR_MS, ...overrides }),
  );

/** A severity 4 event every 2 hours for 30 days, the newest 1 hour old. */
export const buildSustainedCrisis = (): WorldEvent[] =>
  Array.from({ length: 360 }, (_, index) =>
    buildEvent({ severity: 4, publishedAt: NOW - (1 + 2 * index) * HOUR_MS }),
  );

export const buildDeployment = (
  overrides: Partial<Deployment> = {},
): Deployment => ({
  id: 'deployment-1',
  origin: 'headline',
  theaterId: 'eastern-europe',
  assetType: 'airDefense',
  unitName: null,
  operatorCode: null,
  locationName: 'Lviv',
  countryCode: 'UA',
  lat: 49.84,
  lon: 24.03,
  reportedAt: NOW,
  sourceUrl: 'https://defence.example/battery',
  ...overrides,
});

/** Builds a current world feed that covers all time. */
export const buildCoverageFeed = (
  overrides: Partial<CoverageFeed> = {},
): CoverageFeed => ({
  definition: BUILT_IN_SOURCES.find(({ id }) => id === 'dw'),
  itemsPerDay: 25,
  periods: [{ startedAt: 0, endedAt: Infinity }],
  isCurrent: true,
  cause: 'newInstall',
  ...overrides,
});

interface EvaluationOptions {
  prunedItems?: PrunedEvent[];
  collectedHours?: number;
}

export const evaluateAtNow = (
  items: WorldEvent[],
  { prunedItems = [], collectedHours = 192 }: EvaluationOptions = {},
) =>
  evaluateTheaters(sumTheaterEvents({ items, prunedItems }, NOW), {
    feeds: [
      buildCoverageFeed({
        periods: [{ startedAt: NOW - collectedHours * HOUR_MS, endedAt: NOW }],
      }),
    ],
    evaluatedAt: NOW,
    now: NOW,
  });

export const evaluateEasternEurope = (
  items: WorldEvent[],
  options?: EvaluationOptions,
) =>
  evaluateAtNow(items, options).filter(({ id }) => id === 'eastern-europe')[0];
