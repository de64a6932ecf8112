import type { TravelAdvisory } from '../src/types/advisory.types';
import type {
  ChokepointId,
  ChokepointTraffic,
} from '../src/types/shipping.types';
import { DAY_MS } from '../src/utils/time';
import { NOW } from './builders';

export const buildAdvisory = (
  overrides: Partial<TravelAdvisory> = {},
): TravelAdvisory => ({
  issuerCode: 'US',
  countryCode: 'LB',
  areaName: null,
  level: 3,
  hasRegionalAdvisory: false,
  issuedAt: NOW - 10 * DAY_MS,
  url: 'https://travel.example/advisory',
  ...overrides,
});

/** `shipCounts` is oldest first, and null stands for a day without a row. Half of the ships are tankers. */
export const buildTraffic = (
  id: ChokepointId,
  shipCounts: (number | null)[],
  lastDate = Date.UTC(2027, 0, 3),
): ChokepointTraffic => ({
  id,
  days: shipCounts.flatMap((shipCount, index) =>
    shipCount === null
      ? []
      : {
          date: lastDate - (shipCounts.length - 1 - index) * DAY_MS,
          shipCount,
          tankerCount: shipCount / 2,
        },
  ),
});
