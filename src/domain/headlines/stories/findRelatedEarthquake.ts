import type { WorldEvent } from '../../../types/event.types';
import { areContemporary } from './canShareStory';

const MAX_SWARM_DISTANCE_KM = 150;
const KM_PER_DEGREE = 111.2;

/** The title of a measured earthquake always has this word. */
export const isEarthquake = (hazard: WorldEvent): boolean =>
  hazard.title.includes('earthquake');

/** Treats the ground as flat, which is accurate enough for a few hundred kilometers. */
const computeDistanceKm = (first: WorldEvent, second: WorldEvent): number => {
  if (
    first.lat === null ||
    first.lon === null ||
    second.lat === null ||
    second.lon === null
  ) {
    return Infinity;
  }
  const lonDifference = Math.abs(first.lon - second.lon);
  const eastDegrees =
    Math.min(lonDifference, 360 - lonDifference) *
    Math.cos((first.lat * Math.PI) / 180);
  return Math.hypot(first.lat - second.lat, eastDegrees) * KM_PER_DEGREE;
};

/** USGS can list one bulletin of a contributing network under two ids. */
const isDuplicate = (first: WorldEvent, second: WorldEvent): boolean =>
  first.publishedAt === second.publishedAt && first.title === second.title;

/** Only the earthquake that opened a story is compared, so that a story cannot drift or last all week. */
const opensSwarmOf = (opener: WorldEvent, hazard: WorldEvent): boolean =>
  opener.storyId === opener.id &&
  opener.severity === 1 &&
  hazard.severity === 1 &&
  areContemporary(opener, hazard) &&
  computeDistanceKm(opener, hazard) <= MAX_SWARM_DISTANCE_KM &&
  isEarthquake(opener);

/** Returns the earthquake in `hazards` that `hazard` duplicates, or whose swarm of minor earthquakes it continues. */
export const findRelatedEarthquake = (
  hazard: WorldEvent,
  hazards: readonly WorldEvent[],
): WorldEvent | null =>
  isEarthquake(hazard)
    ? (hazards.find(
        other => isDuplicate(other, hazard) || opensSwarmOf(other, hazard),
      ) ?? null)
    : null;
