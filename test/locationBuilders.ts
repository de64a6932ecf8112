import { listCountryCodes } from '../src/domain/locations/countryProfiles';
import {
  createCityRef,
  createCountryRef,
  getLocationId,
} from '../src/domain/locations/locationRefs';
import type { TravelAdvisory } from '../src/types/advisory.types';
import type { LocationRef, WatchedLocation } from '../src/types/location.types';
import { buildMapFeature, NOW } from './builders';

export const LEBANON = createCountryRef('LB');
export const SUDAN = createCountryRef('SD');
export const BEIRUT = createCityRef({
  name: 'Beirut',
  countryCode: 'LB',
  lat: 33.89,
  lon: 35.5,
});

const buildCityFields = (
  locationName: string,
  countryCode: string,
  lat: number,
  lon: number,
) => ({ locationName, countryCode, lat, lon, regionId: 'levant' }) as const;

// Overrides for `buildEvent`.
export const IN_BEIRUT = buildCityFields('Beirut', 'LB', 33.89, 35.5);
/** 39 km from Beirut. */
export const IN_SIDON = buildCityFields('Sidon', 'LB', 33.56, 35.37);
/** 74 km from Beirut. */
export const IN_TYRE = buildCityFields('Tyre', 'LB', 33.27, 35.19);
/** 85 km from Beirut. */
export const IN_DAMASCUS = buildCityFields('Damascus', 'SY', 33.51, 36.29);
/** Lebanon's label point is 31 km from Beirut. */
export const IN_LEBANON_ONLY = {
  ...buildCityFields('Lebanon', 'LB', 33.83, 35.83),
  locationPrecision: 'country',
} as const;

export const LEBANON_ADVISORY: TravelAdvisory = {
  issuerCode: 'CA',
  countryCode: 'LB',
  areaName: null,
  level: 4,
  hasRegionalAdvisory: false,
  issuedAt: Date.UTC(2027, 0, 2, 12),
  url: 'https://advice.example/lebanon',
};

export const LEBANON_OUTAGE = buildMapFeature({
  layer: 'outages',
  source: 'IODA',
  countryCode: 'LB',
  details: { kind: 'outage', dropPercent: 60, startedAt: NOW, isOngoing: true },
});

export const buildWatchedLocation = (
  location: LocationRef,
  overrides: Partial<WatchedLocation> = {},
) =>
  ({
    ...location,
    id: getLocationId(location),
    alertLevel: 'off',
    createdAt: NOW,
    ...overrides,
  }) as WatchedLocation;

/** Builds a watchlist of the first `count` countries by name, from Afghanistan on. */
export const buildWatchlist = (count: number): WatchedLocation[] =>
  listCountryCodes('en')
    .slice(0, count)
    .map(countryCode => buildWatchedLocation(createCountryRef(countryCode)));
