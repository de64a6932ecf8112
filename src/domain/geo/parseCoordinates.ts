import type { Coordinates } from '../../types/geo.types';

const isWithin = (value: unknown, limit: number): value is number =>
  typeof value === 'number' && Math.abs(value) <= limit;

/** Returns null unless both values are numbers in range. A missing value is never 0. */
export const parseCoordinates = (
  lon: unknown,
  lat: unknown,
): Coordinates | null =>
  isWithin(lon, 180) && isWithin(lat, 90) ? { lat, lon } : null;
