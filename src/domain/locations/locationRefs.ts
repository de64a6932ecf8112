import type { WorldEvent } from '../../types/event.types';
import type {
  CityRef,
  CountryRef,
  LocationRef,
  RadiusKm,
} from '../../types/location.types';

export const MAX_WATCHED_LOCATION_COUNT = 50;

export const RADIUS_OPTIONS_KM: readonly RadiusKm[] = [25, 50, 100, 250];
const DEFAULT_RADIUS_KM: RadiusKm = 50;

/** "country:SD" or "city:LB:Beirut". The radius is not part of a city's identity. */
export const getLocationId = (location: LocationRef): string =>
  location.kind === 'country'
    ? `country:${location.countryCode}`
    : `city:${location.countryCode}:${location.name}`;

/** Identifies the area of `location`, so it includes a city's radius. */
export const getLocationAreaKey = (location: LocationRef): string =>
  location.kind === 'city'
    ? `${getLocationId(location)}:${location.radiusKm}`
    : getLocationId(location);

/** Keeps the position of each location's first occurrence. */
export const deduplicateLocations = (
  locations: readonly LocationRef[],
): LocationRef[] =>
  Array.from(
    new Map(
      locations.map(location => [getLocationId(location), location]),
    ).values(),
  );

export const createCountryRef = (countryCode: string): CountryRef => ({
  kind: 'country',
  countryCode,
});

export const createCityRef = (
  city: Omit<CityRef, 'kind' | 'radiusKm'>,
): CityRef => ({ kind: 'city', ...city, radiusKm: DEFAULT_RADIUS_KM });

/** Returns the city that `event` names, or else its country. */
export const toLocationRef = ({
  countryCode,
  locationPrecision,
  locationName: name,
  lat,
  lon,
}: Pick<
  WorldEvent,
  'countryCode' | 'locationPrecision' | 'locationName' | 'lat' | 'lon'
>): LocationRef | null => {
  if (countryCode === null) {
    return null;
  }
  return locationPrecision === 'city' &&
    name !== null &&
    lat !== null &&
    lon !== null
    ? createCityRef({ name, countryCode, lat, lon })
    : createCountryRef(countryCode);
};
