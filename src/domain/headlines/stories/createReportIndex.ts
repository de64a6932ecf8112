import type { WorldEvent } from '../../../types/event.types';
import { groupBy } from '../../../utils/collections';
import {
  areContemporary,
  canShareStory,
  haveDifferentScenes,
  MAX_STORY_GAP_MS,
} from './canShareStory';
import {
  computeSimilarity,
  findSharedTerms,
  getTitleTerms,
} from './extractTerms';
import { getStoryProfile } from './getStoryProfile';
import { scoreMatch } from './scoreMatch';

const MIN_SCORE = 0.49;
/** Below this, a report is not examined further. */
const MIN_PRELIMINARY_SCORE = 0.25;
const MIN_SHARED_TERM_COUNT = 2;
/** The fewer reports a country has on a topic, the likelier they are about one event. */
const MAX_RARITY_BONUS = 0.3;
/** Applied in proportion to the time between two reports, in full at `MAX_STORY_GAP_MS`. */
const MAX_GAP_PENALTY = 0.2;

interface ReportIndex {
  addReport(event: WorldEvent): void;
  /** Returns the indexed report that is most likely to tell the same story, if any does. */
  findMatch(event: WorldEvent): WorldEvent | null;
}

/** `breaking` is not a topic, so it relates a report to no other. */
const shareTopic = (first: WorldEvent, second: WorldEvent): boolean =>
  first.category === second.category && first.category !== 'breaking';

/** The country of a cyber report is often only that of the agency that issued it. */
const shareCountryAndTopic = (first: WorldEvent, second: WorldEvent): boolean =>
  first.countryCode === second.countryCode &&
  first.countryCode !== null &&
  first.category !== 'cyber' &&
  shareTopic(first, second);

/** Indexes reports by country. */
export const createReportIndex = (
  initialReports: readonly WorldEvent[],
): ReportIndex => {
  const reports = [...initialReports];
  const reportsByCountry = groupBy(reports, report => report.countryCode);

  const getReports = (countryCode: string | null) =>
    reportsByCountry.get(countryCode) ?? [];

  const addReport = (event: WorldEvent): void => {
    reports.push(event);
    reportsByCountry.set(
      event.countryCode,
      getReports(event.countryCode).concat(event),
    );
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
    return getReports(null)
      .filter(report => shareTopic(event, report))
      .concat(...Array.from(countryCodes, getReports));
  };

  const findMatch = (event: WorldEvent): WorldEvent | null => {
    const titleTerms = getTitleTerms(event);
    const candidates = selectCandidates(event).filter(report =>
      areContemporary(event, report),
    );
    const rarityBonus =
      MAX_RARITY_BONUS /
      Math.sqrt(
        candidates.filter(report => shareCountryAndTopic(event, report)).length,
      );
    let match: WorldEvent | null = null;
    let maxScore = MIN_SCORE;
    for (const report of candidates) {
      if (haveDifferentScenes(event, report)) {
        continue;
      }
      const reportTerms = getTitleTerms(report);
      const sharedTerms = findSharedTerms(titleTerms, reportTerms);
      if (sharedTerms.length < MIN_SHARED_TERM_COUNT) {
        continue;
      }
      const baseScore =
        (shareCountryAndTopic(event, report) ? rarityBonus : 0) -
        (MAX_GAP_PENALTY * Math.abs(event.publishedAt - report.publishedAt)) /
          MAX_STORY_GAP_MS;
      if (
        baseScore + computeSimilarity(titleTerms, reportTerms, sharedTerms) <
          MIN_PRELIMINARY_SCORE ||
        !canShareStory(event, report)
      ) {
        continue;
      }
      const score = baseScore + scoreMatch(event, report);
      if (score > maxScore) {
        match = report;
        maxScore = score;
      }
    }
    return match;
  };

  return { addReport, findMatch };
};
