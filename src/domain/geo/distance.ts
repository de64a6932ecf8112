import type { Coordinates } from '../../types/geo.types';

export const KM_PER_DEGREE = 111.195;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the length of one degree of longitude at `lat`, as a share of one at the equator. */
export const computeLongitudeScale = (lat: number): number =>
  Math.cos(lat * RADIANS_PER_DEGREE);

const computeHaversine = (degrees: number): number =>
  Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;

/** Returns the great-circle distance on a spherical Earth. */
export const computeDistanceKm = (a: Coordinates, b: Coordinates): number => {
  const haversine =
    computeHaversine(b.lat - a.lat) +
    computeLongitudeScale(a.lat) *
      computeLongitudeScale(b.lat) *
      computeHaversine(b.lon - a.lon);
  const radians = 2 * Math.asin(Math.min(1, Math.sqrt(haversine)));
  return (radians / RADIANS_PER_DEGREE) * KM_PER_DEGREE;
};
