import type { WorldEvent } from '../../../types/event.types';
import { MAX_STORY_GAP_MS } from './canShareStory';
import { getTitleTerms } from './extractTerms';
import { isEarthquake } from './findRelatedEarthquake';
import { getStoryProfile } from './getStoryProfile';

/** Agencies publish slightly different magnitudes for one earthquake. */
const MAGNITUDE_TOLERANCE = 0.35;

/** A report without a magnitude is not about a minor earthquake. A hazard's title starts with its magnitude. */
const matchesMagnitude = (report: WorldEvent, hazard: WorldEvent): boolean => {
  const reportedMagnitude = getStoryProfile(report).numbers.find(
    number => !Number.isInteger(number),
  );
  return reportedMagnitude === undefined
    ? hazard.severity > 1
    : Math.abs(reportedMagnitude - getStoryProfile(hazard).numbers[0]) <
        MAGNITUDE_TOLERANCE;
};

const couldDescribe = (report: WorldEvent, hazard: WorldEvent): boolean =>
  report.countryCode === hazard.countryCode &&
  report.countryCode !== null &&
  report.publishedAt >= hazard.publishedAt &&
  report.publishedAt - hazard.publishedAt <= MAX_STORY_GAP_MS &&
  isEarthquake(hazard) &&
  getTitleTerms(report).terms.includes('quake') &&
  matchesMagnitude(report, hazard);

/** Returns the measured earthquake that `report` describes, unless those of several stories could be meant. */
export const findReportedEarthquake = (
  report: WorldEvent,
  hazards: readonly WorldEvent[],
): WorldEvent | null => {
  if (report.category !== 'disaster') {
    return null;
  }
  const candidates = hazards.filter(hazard => couldDescribe(report, hazard));
  const storyIds = new Set(candidates.map(({ storyId }) => storyId));
  return storyIds.size === 1 ? candidates[0] : null;
};

/** Returns a report about `hazard` whose story has no hazard yet. `hazards` includes `hazard`. */
export const findEarthquakeReport = (
  hazard: WorldEvent,
  reports: readonly WorldEvent[],
  hazards: readonly WorldEvent[],
): WorldEvent | null =>
  reports.find(
    report =>
      couldDescribe(report, hazard) &&
      findReportedEarthquake(report, hazards) === hazard &&
      !hazards.some(({ storyId }) => storyId === report.storyId),
  ) ?? null;
