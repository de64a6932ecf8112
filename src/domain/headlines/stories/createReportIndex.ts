import type { WorldEvent } from '../../../types/event.types';
import { groupBy } from '../../../utils/collections';
import { adjustSimilarity } from './adjustSimilarity';
import { canShareStory, haveDifferentScenes } from './canShareStory';
import { createTermWeights } from './createTermWeights';
import { getStoryProfile } from './getStoryProfile';

const MIN_SIMILARITY = 0.38;
/** Below this, a report is not examined further. */
const MIN_TITLE_SIMILARITY = 0.25;

/** Enough to tell common terms from rare ones, without reading every stored title after a launch. */
const MAX_SAMPLE_SIZE = 300;

interface ReportIndex {
  addReport(event: WorldEvent): void;
  /** Returns the indexed report that is most likely to tell the same story, if any does. */
  findMatch(event: WorldEvent): WorldEvent | null;
}

/** `breaking` is not a topic, so it relates a report to no other. */
const shareTopic = (first: WorldEvent, second: WorldEvent): boolean =>
  first.category === second.category && first.category !== 'breaking';

/** Indexes reports by country. `initialReports` is newest first. */
export const createReportIndex = (
  initialReports: readonly WorldEvent[],
): ReportIndex => {
  const reports = [...initialReports];
  const reportsByCountry = groupBy(reports, report => report.countryCode);
  const { countTerms, createComparer } = createTermWeights();
  reports.slice(0, MAX_SAMPLE_SIZE).forEach(countTerms);

  const getReports = (countryCode: string | null) =>
    reportsByCountry.get(countryCode) ?? [];

  const addReport = (event: WorldEvent): void => {
    reports.push(event);
    reportsByCountry.set(event.countryCode, [
      ...getReports(event.countryCode),
      event,
    ]);
    countTerms(event);
  };

  /** Returns the reports of the countries that `event` names, and of its topic where either has no country. */
  const selectCandidates = (event: WorldEvent): WorldEvent[] => {
    if (event.countryCode === null) {
      return event.category === 'breaking'
        ? getReports(null)
        : reports.filter(report => shareTopic(event, report));
    }
    const countryCodes = new Set([
      event.countryCode,
      ...getStoryProfile(event).countryCodes,
    ]);
    return [
      ...Array.from(countryCodes).flatMap(getReports),
      ...getReports(null).filter(report => shareTopic(event, report)),
    ];
  };

  const findMatch = (event: WorldEvent): WorldEvent | null => {
    const compareTitle = createComparer(event);
    let match: WorldEvent | null = null;
    let maxSimilarity = MIN_SIMILARITY;
    selectCandidates(event).forEach(report => {
      const titleSimilarity = haveDifferentScenes(event, report)
        ? 0
        : compareTitle(report);
      if (
        titleSimilarity < MIN_TITLE_SIMILARITY ||
        !canShareStory(event, report)
      ) {
        return;
      }
      const similarity = adjustSimilarity(titleSimilarity, event, report);
      if (similarity > maxSimilarity) {
        match = report;
        maxSimilarity = similarity;
      }
    });
    return match;
  };

  return { addReport, findMatch };
};
