import { sum } from 'd3-array';
import type { Coordinates, Position } from '../../types/geo.types';
import type { MapFeature } from '../../types/map.types';
import type { TheaterId } from '../../types/theater.types';
import { createLazyGetter } from '../../utils/createLazyGetter';
import { listWars } from '../map/conflictZones';
import { getConflictZones } from '../map/bundledLayers';
import { findTheaterId } from './findTheaterId';

const computeMeanPoint = (ring: readonly Position[]): Coordinates => ({
  lon: sum(ring, position => position[0]) / ring.length,
  lat: sum(ring, position => position[1]) / ring.length,
});

/** A zone that crosses a theater's edge belongs only to the theater that contains its center. */
export const findConflictZones = (theaterId: TheaterId): MapFeature[] =>
  getConflictZones().filter(
    zone => findTheaterId(computeMeanPoint(zone.coordinates)) === theaterId,
  );

const getWarTheaterIds = createLazyGetter(() =>
  listWars().map(({ center }) => findTheaterId(center)),
);

export const hasWar = (theaterId: TheaterId): boolean =>
  getWarTheaterIds().includes(theaterId);
