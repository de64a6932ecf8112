import type { Bounds, Coordinates } from '../../types/geo.types';
import type { LocationRef } from '../../types/location.types';
import { getCountryPoint } from '../geo/countries';
import { computeLongitudeScale, KM_PER_DEGREE } from '../geo/distance';

type Extent = [minLon: number, minLat: number, maxLon: number, maxLat: number];

/** For a territory that has no outline of its own, such as Gibraltar. */
const FALLBACK_RADIUS_KM = 100;
/** In Mercator, the Arctic islands of Canada and Russia would fill most of a view. */
const MAX_COUNTRY_LAT = 74;
/** At a pole, any distance spans every longitude. */
const MAX_LON_RADIUS = 80;
const WORLD_BOUNDS = { minLat: -56, minLon: -180, maxLat: 74, maxLon: 180 };

/** The longitudes can exceed ±180 near the antimeridian. */
export const getRadiusBounds = (
  { lat, lon }: Coordinates,
  radiusKm: number,
): Bounds => {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const lonRadius = Math.min(
    latRadius / computeLongitudeScale(lat),
    MAX_LON_RADIUS,
  );
  return {
    minLat: lat - latRadius,
    minLon: lon - lonRadius,
    maxLat: lat + latRadius,
    maxLon: lon + lonRadius,
  };
};

const getCountryBounds = (countryCode: string): Bounds => {
  const file: {
    extents: Partial<Record<string, Extent>>;
  } = require('../../assets/geo/countryBounds.json');
  const extent = file.extents[countryCode];
  if (extent) {
    const [minLon, minLat, maxLon, maxLat] = extent;
    return {
      minLat,
      minLon,
      maxLat: Math.min(maxLat, MAX_COUNTRY_LAT),
      maxLon,
    };
  }
  const point = getCountryPoint(countryCode);
  return point ? getRadiusBounds(point, FALLBACK_RADIUS_KM) : WORLD_BOUNDS;
};

/** Returns the area that a map shows for `location`. A country's omits its distant territories. */
export const getLocationBounds = (location: LocationRef): Bounds =>
  location.kind === 'city'
    ? getRadiusBounds(location, location.radiusKm)
    : getCountryBounds(location.countryCode);
