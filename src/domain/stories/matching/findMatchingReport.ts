import type { WorldEvent } from '../../../types/event.types';
import { DAY_MS } from '../../../utils/time';
import { isMajorEvent } from '../../events/eventPredicates';
import { haveDistantLocations, MAX_STORY_SPAN_MS } from '../storyLimits';
import { areDistinctStories } from './areDistinctStories';
import { computeSimilarity } from './extractTerms';
import {
  getReportProfile,
  getTitleTerms,
  type ReportProfile,
} from './reportProfile';
import { scoreMatch } from './scoreMatch';

/** Scoring a pair costs far more than comparing its titles. */
const MAX_SCORED_COUNT = 4;
const MIN_TITLE_SIMILARITY = 0.1;
const SIMILARITY_LOSS_PER_DAY = 0.15;

interface Match {
  report: WorldEvent;
  similarity: number;
}

/** `matches` is best first, and keeps at most `MAX_SCORED_COUNT`. Of equals, the last inserted wins. */
const insertMatch = (
  matches: Match[],
  report: WorldEvent,
  similarity: number,
): void => {
  let index = matches.length;
  while (index > 0 && matches[index - 1].similarity <= similarity) {
    index--;
  }
  if (index < MAX_SCORED_COUNT) {
    matches.splice(index, 0, { report, similarity });
    matches.length = Math.min(matches.length, MAX_SCORED_COUNT);
  }
};

const findSimilarTitles = (
  event: WorldEvent,
  candidates: readonly WorldEvent[],
): Match[] => {
  const terms = getTitleTerms(event);
  // Two reports of a major event can share little more than its type or death count.
  const minSimilarity = isMajorEvent(event) ? -Infinity : MIN_TITLE_SIMILARITY;
  const matches: Match[] = [];
  candidates.forEach(report => {
    const gapMs = event.publishedAt - report.publishedAt;
    if (gapMs > MAX_STORY_SPAN_MS || haveDistantLocations(event, report)) {
      return;
    }
    const similarity =
      computeSimilarity(terms, getTitleTerms(report)) -
      (SIMILARITY_LOSS_PER_DAY * gapMs) / DAY_MS;
    if (similarity >= minSimilarity) {
      insertMatch(matches, report, similarity);
    }
  });
  return matches;
};

const isMatch = (earlier: ReportProfile, later: ReportProfile): boolean =>
  !areDistinctStories(earlier, later) && scoreMatch(earlier, later) > 0;

/** Returns the most similar of the earlier `candidates` that matches `event` and satisfies `isAcceptable`. */
export const findMatchingReport = (
  event: WorldEvent,
  candidates: readonly WorldEvent[],
  isAcceptable: (report: WorldEvent) => boolean,
): WorldEvent | undefined =>
  findSimilarTitles(event, candidates).find(
    ({ report }) =>
      isAcceptable(report) &&
      isMatch(getReportProfile(report), getReportProfile(event)),
  )?.report;
