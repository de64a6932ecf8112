import type { MapFeature } from '../../../src/types/map.types';
import { subtractHours } from '../subtractHours';

/** `endAgeHours` is 0 for an ongoing outage. */
type OutageRow = [
  name: string,
  countryCode: string,
  lat: number,
  lon: number,
  dropPercent: number,
  startAgeHours: number,
  endAgeHours: number,
];

const OUTAGES: OutageRow[] = [
  ['Sudan', 'SD', 16.3, 29.3, 71, 6, 0],
  ['Mozambique', 'MZ', -17.5, 35.8, 44, 4, 0],
  ['Cuba', 'CU', 21.9, -79.0, 63, 41, 30],
  ['Iraq', 'IQ', 33.1, 43.3, 88, 58, 55],
  ['Myanmar', 'MM', 21.6, 95.8, 37, 109, 98],
  ['Guinea', 'GN', 10.6, -10.9, 52, 150, 139],
];

export const buildOutages = (now: number): MapFeature[] =>
  OUTAGES.map(
    ([
      name,
      countryCode,
      lat,
      lon,
      dropPercent,
      startAgeHours,
      endAgeHours,
    ]) => ({
      id: `ioda:${countryCode}`,
      layer: 'outages',
      geometryType: 'point',
      coordinates: [[lon, lat]],
      name,
      magnitude: null,
      observedAt: subtractHours(now, endAgeHours),
      source: 'IODA',
      url: `https://outages.example/country/${countryCode}`,
      countryCode,
      eventId: null,
      details: {
        kind: 'outage',
        dropPercent,
        startedAt: subtractHours(now, startAgeHours),
        isOngoing: endAgeHours === 0,
      },
    }),
  );
