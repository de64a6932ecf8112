import type { WorldEvent } from '../../../types/event.types';
import { adjustSimilarity } from './adjustSimilarity';
import { canShareStory } from './canShareStory';
import { getTitleTerms } from './extractTerms';
import { GENERIC_TERMS } from './storyTerms';

const MIN_SIMILARITY = 0.38;
/** Below this, a report is not examined further. */
const MIN_TITLE_SIMILARITY = 0.25;
/** A cheap first filter, which rejects most reports that share only a country. */
const MIN_SHARED_WEIGHT_RATIO = 0.2;

const GENERIC_TERM_FACTOR = 0.7;
/** A term in this many reports has a sixth of the weight of a term in two. */
const COMMON_TERM_FREQUENCY = 130;

interface ReportIndex {
  addReport(event: WorldEvent): void;
  /** Returns the indexed report that is most likely to tell the same story, if any does. */
  findMatch(event: WorldEvent): WorldEvent | null;
}

/** Creates an inverted index. Similarity is the share of term weight that two titles have in common. */
export const createReportIndex = (
  initialReports: readonly WorldEvent[],
): ReportIndex => {
  const reportsByTerm = new Map<string, WorldEvent[]>();

  const weighTerm = (term: string): number => {
    const frequency = (reportsByTerm.get(term)?.length ?? 0) + 1;
    return (
      Math.log(1 + COMMON_TERM_FREQUENCY / frequency) *
      (GENERIC_TERMS.has(term) ? GENERIC_TERM_FACTOR : 1)
    );
  };

  const weighReport = (event: WorldEvent): number => {
    let sum = 0;
    getTitleTerms(event).forEach(term => {
      sum += weighTerm(term);
    });
    return sum;
  };

  const sumSharedWeights = (event: WorldEvent): Map<WorldEvent, number> => {
    const sharedWeights = new Map<WorldEvent, number>();
    getTitleTerms(event).forEach(term => {
      const weight = weighTerm(term);
      reportsByTerm
        .get(term)
        ?.forEach(report =>
          sharedWeights.set(report, (sharedWeights.get(report) ?? 0) + weight),
        );
    });
    return sharedWeights;
  };

  const addReport = (event: WorldEvent): void =>
    getTitleTerms(event).forEach(term => {
      const reports = reportsByTerm.get(term) ?? [];
      reports.push(event);
      reportsByTerm.set(term, reports);
    });

  const findMatch = (event: WorldEvent): WorldEvent | null => {
    const eventWeight = weighReport(event);
    let match: WorldEvent | null = null;
    let maxSimilarity = MIN_SIMILARITY;
    sumSharedWeights(event).forEach((sharedWeight, report) => {
      if (sharedWeight < eventWeight * MIN_SHARED_WEIGHT_RATIO) {
        return;
      }
      const titleSimilarity =
        sharedWeight / Math.sqrt(eventWeight * weighReport(report));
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

  initialReports.forEach(addReport);
  return { addReport, findMatch };
};
