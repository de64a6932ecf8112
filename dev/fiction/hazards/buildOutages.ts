import { createCountryFeature } from '../../../src/api/hazards/createCountryFeature';
import { API_SOURCES } from '../../../src/config/sources';
import type { MapFeature } from '../../../src/types/map.types';
import { subtractHours } from '../subtractHours';

/** `endAgeHours` is 0 for an ongoing outage. */
type OutageRow = [
  countryCode: string,
  dropPercent: number,
  startAgeHours: number,
  endAgeHours: number,
];

const OUTAGES: OutageRow[] = [
  ['SD', 71, 6, 0],
  ['MZ', 44, 4, 0],
  ['CU', 63, 41, 30],
  ['IQ', 88, 58, 55],
  ['MM', 37, 109, 98],
  ['GN', 52, 150, 139],
];

export const buildOutages = (now: number): MapFeature[] =>
  OUTAGES.flatMap(
    ([countryCode, dropPercent, startAgeHours, endAgeHours]) =>
      createCountryFeature(API_SOURCES.ioda, countryCode, {
        layer: 'outages',
        observedAt: subtractHours(now, endAgeHours),
        url: `https://outages.example/country/${countryCode}`,
        details: {
          kind: 'outage',
          dropPercent,
          startedAt: subtractHours(now, startAgeHours),
          isOngoing: endAgeHours === 0,
        },
      }) ?? [],
  );
