import type { WorldEvent } from '../../types/event.types';
import { isHazard } from '../events/eventPredicates';
import { MAX_STORY_GAP_MS } from './stories/canShareStory';
import { createReportIndex } from './stories/createReportIndex';
import { findRelatedEarthquake } from './stories/findRelatedEarthquake';
import {
  findEarthquakeReport,
  findReportedEarthquake,
} from './stories/findReportedEarthquake';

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
 * Returns `newEvents`, oldest first, each with the `storyId` of the stored or
 * earlier event whose story it tells.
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
  const groupedHazards = contemporaries.filter(isHazard);
  const reportIndex = createReportIndex(reports);

  const groupHazard = (hazard: WorldEvent): WorldEvent => {
    const groupedHazard = joinStory(
      hazard,
      findEarthquakeReport(hazard, disasterReports, hazards) ??
        findRelatedEarthquake(hazard, groupedHazards),
    );
    hazards[hazards.indexOf(hazard)] = groupedHazard;
    groupedHazards.push(groupedHazard);
    return groupedHazard;
  };

  const groupReport = (report: WorldEvent): WorldEvent => {
    const groupedReport = joinStory(
      report,
      findReportedEarthquake(report, hazards) ?? reportIndex.findMatch(report),
    );
    reportIndex.addReport(groupedReport);
    return groupedReport;
  };

  return [...newEvents]
    .sort((first, second) => first.publishedAt - second.publishedAt)
    .map(event => (isHazard(event) ? groupHazard(event) : groupReport(event)));
};
