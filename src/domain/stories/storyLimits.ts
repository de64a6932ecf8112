import type { WorldEvent } from '../../types/event.types';
import type { Coordinates, LocationPrecision } from '../../types/geo.types';
import { HOUR_MS } from '../../utils/time';
import { computeDistanceKm, KM_PER_DEGREE } from '../geo/distance';

export const MAX_STORY_SPAN_MS = 36 * HOUR_MS;

/** Publishers report a rising count at different stages, but not for longer than this. */
const MAX_LOWER_COUNT_DELAY_MS = 12 * HOUR_MS;

/** How far from its coordinates a report's incident can be. */
const LOCATION_RADIUS_KM: Record<LocationPrecision, number> = {
  city: 25,
  region: 150,
  exact: 300,
  sea: 500,
  country: Infinity,
};

type ToponymEvent = WorldEvent &
  Coordinates & { locationName: string; locationPrecision: LocationPrecision };

const hasToponym = (event: WorldEvent): event is ToponymEvent =>
  event.locationName !== null && event.locationPrecision !== 'country';

/** Parses neither title, so it can run before they are compared. */
export const haveDistantLocations = (
  first: WorldEvent,
  second: WorldEvent,
): boolean => {
  if (
    first.locationName === second.locationName ||
    !hasToponym(first) ||
    !hasToponym(second)
  ) {
    return false;
  }
  const maxDistanceKm =
    LOCATION_RADIUS_KM[first.locationPrecision] +
    LOCATION_RADIUS_KM[second.locationPrecision];
  // The latitudes decide most pairs without trigonometry.
  const isDistant =
    Math.abs(first.lat - second.lat) * KM_PER_DEGREE > maxDistanceKm ||
    computeDistanceKm(first, second) > maxDistanceKm;
  // Of the two locations in each title, the analysis can have chosen either.
  return (
    isDistant &&
    !(
      first.title.includes(second.locationName) &&
      second.title.includes(first.locationName)
    )
  );
};

/** Applies the limits on a story's duration, death count and area. `earlierReports` is oldest first. */
export const canJoinStory = (
  report: WorldEvent,
  earlierReports: readonly WorldEvent[],
): boolean => {
  const delayMs = report.publishedAt - earlierReports[0].publishedAt;
  if (delayMs > MAX_STORY_SPAN_MS) {
    return false;
  }
  const { deathCount } = report;
  const hasLateLowerCount =
    delayMs > MAX_LOWER_COUNT_DELAY_MS &&
    deathCount !== null &&
    earlierReports.some(earlier => (earlier.deathCount ?? 0) > deathCount);
  // Without this, a report that names only the country would link two cities.
  const firstCityReport = earlierReports.find(
    earlier => earlier.locationPrecision === 'city',
  );
  return (
    !hasLateLowerCount &&
    !(firstCityReport && haveDistantLocations(report, firstCityReport))
  );
};
