import type { WorldEvent } from '../../types/event.types';
import type { Coordinates, LocationPrecision } from '../../types/geo.types';
import { HOUR_MS } from '../../utils/time';
import { computeDistanceKm } from '../geo/distance';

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

/** What the reports of a story so far require of the next one. */
export interface StoryLimits {
  startedAt: number;
  maxDeathCount: number;
  /** The first of the most precisely located reports. */
  locatedReport: WorldEvent;
}

const getRadiusKm = ({ locationPrecision }: WorldEvent): number =>
  LOCATION_RADIUS_KM[locationPrecision ?? 'country'];

const hasToponym = (
  event: WorldEvent,
): event is WorldEvent & Coordinates & { locationName: string } =>
  event.locationName !== null &&
  event.lat !== null &&
  event.locationPrecision !== 'country';

/** Parses neither title, so it can run before they are compared. */
export const haveDistantLocations = (
  first: WorldEvent,
  second: WorldEvent,
): boolean =>
  first.locationName !== second.locationName &&
  hasToponym(first) &&
  hasToponym(second) &&
  computeDistanceKm(first, second) > getRadiusKm(first) + getRadiusKm(second) &&
  // The analysis chose one of the locations that the title names.
  !(
    first.title.includes(second.locationName) &&
    second.title.includes(first.locationName)
  );

export const createStoryLimits = (firstReport: WorldEvent): StoryLimits => ({
  startedAt: firstReport.publishedAt,
  maxDeathCount: firstReport.deathCount ?? 0,
  locatedReport: firstReport,
});

export const extendStoryLimits = (
  { startedAt, maxDeathCount, locatedReport }: StoryLimits,
  report: WorldEvent,
): StoryLimits => ({
  startedAt,
  maxDeathCount: Math.max(maxDeathCount, report.deathCount ?? 0),
  locatedReport:
    getRadiusKm(report) < getRadiusKm(locatedReport) ? report : locatedReport,
});

export const isWithinStoryLimits = (
  report: WorldEvent,
  limits: StoryLimits,
): boolean => {
  const hasLowerCount =
    report.deathCount !== null && report.deathCount < limits.maxDeathCount;
  return (
    report.publishedAt - limits.startedAt <=
      (hasLowerCount ? MAX_LOWER_COUNT_DELAY_MS : MAX_STORY_SPAN_MS) &&
    !haveDistantLocations(report, limits.locatedReport)
  );
};
