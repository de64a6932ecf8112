import { sum } from 'd3-array';
import type { Coordinates, Position } from '../../types/geo.types';
import type { ConflictZone } from '../../types/map.types';
import type { TheaterId } from '../../types/theater.types';
import { groupBy } from '../../utils/collections';
import { createLazyGetter } from '../../utils/createLazyGetter';
import { getConflictZones } from '../map/bundledLayers';
import { findTheaterId } from './findTheaterId';

const computeMeanPoint = (ring: readonly Position[]): Coordinates => ({
  lon: sum(ring, position => position[0]) / ring.length,
  lat: sum(ring, position => position[1]) / ring.length,
});

const getZonesByTheater = createLazyGetter(() =>
  groupBy(getConflictZones(), zone =>
    findTheaterId(computeMeanPoint(zone.coordinates)),
  ),
);

/** A zone that crosses a theater's edge belongs only to the theater that contains its center. */
export const findConflictZones = (theaterId: TheaterId): ConflictZone[] =>
  getZonesByTheater().get(theaterId) ?? [];

export const hasWar = (theaterId: TheaterId): boolean =>
  findConflictZones(theaterId).some(zone => zone.details.isWar);
