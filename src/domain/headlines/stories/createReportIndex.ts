import type { WorldEvent } from '../../../types/event.types';
import { HOUR_MS } from '../../../utils/time';
import { canShareStory } from './canShareStory';
import { getStoryProfile } from './getStoryProfile';
import { GENERIC_TERMS } from './storyTerms';

export const MAX_STORY_GAP_MS = 24 * HOUR_MS;

const MIN_SIMILARITY = 0.38;
/** Subtracted in proportion to the time between two reports, in full at `MAX_STORY_GAP_MS`. */
const MAX_GAP_PENALTY = 0.12;
/** A publisher rarely reports one story twice, but often reuses its own phrasing. */
const SAME_PUBLISHER_PENALTY = 0.1;
/** For each level of difference. A reaction or an explainer is less severe than its incident. */
const SEVERITY_PENALTY = 0.05;
const GENERIC_TERM_FACTOR = 0.7;
/** A term in this many reports has a sixth of the weight of a term in two. */
const COMMON_TERM_FREQUENCY = 130;

interface ReportIndex {
  addReport(event: WorldEvent): void;
  /** Returns the indexed report that is most likely to tell the same story, if any does. */
  findMatch(event: WorldEvent): WorldEvent | null;
}

const computePenalty = (first: WorldEvent, second: WorldEvent): number => {
  const gapRatio =
    Math.abs(first.publishedAt - second.publishedAt) / MAX_STORY_GAP_MS;
  if (gapRatio > 1) {
    return Infinity;
  }
  return (
    gapRatio * MAX_GAP_PENALTY +
    Math.abs(first.severity - second.severity) * SEVERITY_PENALTY +
    (first.sourceDomain === second.sourceDomain ? SAME_PUBLISHER_PENALTY : 0)
  );
};

/** Creates an inverted index. Similarity is the share of term weight that two titles have in common. */
export const createReportIndex = (): ReportIndex => {
  const reportsByTerm = new Map<string, WorldEvent[]>();

  const weighTerm = (term: string): number => {
    const frequency = (reportsByTerm.get(term)?.length ?? 0) + 1;
    return (
      Math.log(1 + COMMON_TERM_FREQUENCY / frequency) *
      (GENERIC_TERMS.has(term) ? GENERIC_TERM_FACTOR : 1)
    );
  };

  const weighReport = (event: WorldEvent): number =>
    getStoryProfile(event).terms.reduce(
      (sum, term) => sum + weighTerm(term),
      0,
    );

  const sumSharedWeights = (event: WorldEvent): Map<WorldEvent, number> => {
    const sharedWeights = new Map<WorldEvent, number>();
    getStoryProfile(event).terms.forEach(term => {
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
    getStoryProfile(event).terms.forEach(term => {
      const reports = reportsByTerm.get(term);
      if (reports) {
        reports.push(event);
      } else {
        reportsByTerm.set(term, [event]);
      }
    });

  const findMatch = (event: WorldEvent): WorldEvent | null => {
    const eventWeight = weighReport(event);
    let match: WorldEvent | null = null;
    let maxSimilarity = MIN_SIMILARITY;
    sumSharedWeights(event).forEach((sharedWeight, report) => {
      // The upper bound of the similarity, reached if `report` has no other terms.
      if (Math.sqrt(sharedWeight / eventWeight) <= maxSimilarity) {
        return;
      }
      const similarity =
        sharedWeight / Math.sqrt(eventWeight * weighReport(report)) -
        computePenalty(event, report);
      if (similarity > maxSimilarity && canShareStory(event, report)) {
        match = report;
        maxSimilarity = similarity;
      }
    });
    return match;
  };

  return { addReport, findMatch };
};
