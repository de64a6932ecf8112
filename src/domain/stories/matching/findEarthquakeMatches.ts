import type { WorldEvent } from '../../../types/event.types';
import { DAY_MS } from '../../../utils/time';
import {
  isHazard,
  isIncident,
  isMinorEarthquake,
  hasCoordinates,
} from '../../events/eventPredicates';
import { computeDistanceKm } from '../../geo/distance';
import { MAX_STORY_SPAN_MS } from '../storyLimits';
import { hasTerm } from './extractTerms';
import { getReportProfile, getTitleTerms } from './reportProfile';

const MAX_SWARM_DISTANCE_KM = 150;
const MAX_SWARM_SPAN_MS = DAY_MS;

/** Agencies publish slightly different magnitudes for one earthquake. */
const MAGNITUDE_TOLERANCE = 0.35;

/** The title of a measured earthquake starts with its magnitude. */
const readTitleMagnitude = (earthquake: WorldEvent): number =>
  getReportProfile(earthquake).numbers[0];

/** Only a swarm's first earthquake is compared, so that the swarm cannot drift. */
const continuesSwarm = (earthquake: WorldEvent, first: WorldEvent): boolean =>
  earthquake.publishedAt - first.publishedAt <= MAX_SWARM_SPAN_MS &&
  first.storyId === first.id &&
  isMinorEarthquake(first) &&
  isMinorEarthquake(earthquake) &&
  hasCoordinates(first) &&
  hasCoordinates(earthquake) &&
  computeDistanceKm(first, earthquake) <= MAX_SWARM_DISTANCE_KM;

/** A report without a magnitude is about the strongest earthquake, and never about a minor one. */
const findReportedEarthquakes = (
  report: WorldEvent,
  earthquakes: readonly WorldEvent[],
): WorldEvent[] => {
  const candidates = earthquakes.filter(
    ({ countryCode, publishedAt }) =>
      countryCode === report.countryCode &&
      report.publishedAt - publishedAt <= MAX_STORY_SPAN_MS,
  );
  if (candidates.length === 0 || !hasTerm(getTitleTerms(report), 'quake')) {
    return [];
  }
  const magnitude = getReportProfile(report).numbers.find(
    number => !Number.isInteger(number),
  );
  return candidates
    .filter(earthquake =>
      magnitude === undefined
        ? !isMinorEarthquake(earthquake)
        : Math.abs(readTitleMagnitude(earthquake) - magnitude) <
          MAGNITUDE_TOLERANCE,
    )
    .sort(
      (first, second) => readTitleMagnitude(second) - readTitleMagnitude(first),
    );
};

/** Returns those of the earlier `earthquakes` that `event` reports, or whose swarm it continues. */
export const findEarthquakeMatches = (
  event: WorldEvent,
  earthquakes: readonly WorldEvent[],
): WorldEvent[] => {
  if (isHazard(event)) {
    return earthquakes.filter(first => continuesSwarm(event, first));
  }
  return event.category === 'disaster' &&
    event.countryCode !== null &&
    isIncident(event)
    ? findReportedEarthquakes(event, earthquakes)
    : [];
};
