import type { WorldEvent } from '../../types/event.types';
import { createLazyGetter } from '../../utils/createLazyGetter';
import { MAX_STORY_GAP_MS } from './stories/adjustSimilarity';
import { createReportIndex } from './stories/createReportIndex';
import {
  findEarthquakeReport,
  findReportedEarthquake,
} from './stories/findReportedEarthquake';

const isHazard = (event: WorldEvent): boolean =>
  event.locationPrecision === 'exact';

const joinStory = (event: WorldEvent, match: WorldEvent | null): WorldEvent =>
  match ? { ...event, storyId: match.storyId } : event;

const selectContemporaries = (
  newEvents: readonly WorldEvent[],
  storedEvents: readonly WorldEvent[],
): WorldEvent[] => {
  const times = newEvents.map(event => event.publishedAt);
  const minTime = Math.min(...times) - MAX_STORY_GAP_MS;
  const maxTime = Math.max(...times) + MAX_STORY_GAP_MS;
  return storedEvents.filter(
    ({ publishedAt }) => publishedAt >= minTime && publishedAt <= maxTime,
  );
};

/**
 * Returns `newEvents` in order, each with the `storyId` of the stored or earlier
 * event whose story it tells. A story has at most one hazard.
 * `storedEvents` is newest first.
 */
export const assignStoryIds = (
  newEvents: readonly WorldEvent[],
  storedEvents: readonly WorldEvent[],
): WorldEvent[] => {
  const contemporaries = selectContemporaries(newEvents, storedEvents);
  const reports = contemporaries.filter(event => !isHazard(event));
  const disasterReports = reports.filter(
    ({ category }) => category === 'disaster',
  );
  const hazards = [...contemporaries, ...newEvents].filter(isHazard);
  // A batch of hazards can span the whole week, and needs no index.
  const getReportIndex = createLazyGetter(() => createReportIndex(reports));

  const groupHazard = (hazard: WorldEvent): WorldEvent => {
    const groupedHazard = joinStory(
      hazard,
      findEarthquakeReport(hazard, disasterReports, hazards),
    );
    hazards[hazards.indexOf(hazard)] = groupedHazard;
    return groupedHazard;
  };

  const groupReport = (report: WorldEvent): WorldEvent => {
    const groupedReport = joinStory(
      report,
      findReportedEarthquake(report, hazards) ??
        getReportIndex().findMatch(report),
    );
    getReportIndex().addReport(groupedReport);
    return groupedReport;
  };

  return newEvents.map(event =>
    isHazard(event) ? groupHazard(event) : groupReport(event),
  );
};
