import { THEATERS } from '../../config/theaters';
import type { Bounds, Coordinates } from '../../types/geo.types';
import type { TheaterId } from '../../types/theater.types';

const computeArea = ({ minLat, minLon, maxLat, maxLon }: Bounds): number =>
  (maxLat - minLat) * (maxLon - minLon);

const THEATERS_BY_AREA = [...THEATERS].sort(
  (a, b) => computeArea(a.bounds) - computeArea(b.bounds),
);

/** Returns the smallest theater that contains the point, since theaters can overlap. */
export const findTheaterId = ({ lat, lon }: Coordinates): TheaterId | null =>
  THEATERS_BY_AREA.find(
    ({ bounds }) =>
      lat >= bounds.minLat &&
      lat < bounds.maxLat &&
      lon >= bounds.minLon &&
      lon < bounds.maxLon,
  )?.id ?? null;
