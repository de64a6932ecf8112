import type { Coverage } from '../../types/coverage.types';
import type { CoveredScore, Trend } from '../../types/theater.types';
import {
  hasTooLittleData,
  MIN_COMPLETE_SHARE,
} from '../coverage/computeCoverage';

const MIN_TREND_CHANGE = 5;
const MEAN_EVENT_POINTS = 2;
/** A smaller share comes from the slowest feeds alone, which are no sample of the news. */
const MIN_SAMPLE_SHARE = 0.15;

export type CompareScores = (previous: number, current: number) => Trend;

interface ScorePair {
  previous: CoveredScore;
  current: CoveredScore;
  coverage: Coverage;
}

const compareByPoints: CompareScores = (previous, current) => {
  if (Math.abs(current - previous) < MIN_TREND_CHANGE) {
    return 'flat';
  }
  return current > previous ? 'up' : 'down';
};

/** The standard error of `score / coverageShare`, if the collected events are a random sample. */
const estimateError = ({ score, coverageShare }: CoveredScore): number =>
  Math.sqrt(
    MEAN_EVENT_POINTS * (score + MEAN_EVENT_POINTS) * (1 - coverageShare),
  ) / coverageShare;

/** The amount by which the events that happen to be missing can move an adjusted score. */
const computeMargin = (...scores: CoveredScore[]): number =>
  Math.max(
    0,
    ...scores
      .filter(({ coverageShare }) => coverageShare < MIN_COMPLETE_SHARE)
      .map(estimateError),
  );

/** Returns null if missing news could explain the result of `compareScores`. */
export const computeTrend = (
  { previous, current, coverage }: ScorePair,
  compareScores: CompareScores = compareByPoints,
): Trend | null => {
  if (
    Math.min(previous.coverageShare, current.coverageShare) < MIN_SAMPLE_SHARE
  ) {
    return null;
  }
  const trend = compareScores(previous.score, current.score);
  if (trend === 'flat') {
    return coverage.isProvisional ? null : trend;
  }
  // While the feeds deliver nothing, a score decays, or keeps the change of its last update.
  if (hasTooLittleData(coverage)) {
    return null;
  }
  const margin = computeMargin(previous, current) * (trend === 'up' ? 1 : -1);
  const adjustedTrend = compareScores(
    previous.score / previous.coverageShare,
    Math.max(0, current.score / current.coverageShare - margin),
  );
  return adjustedTrend === trend ? trend : null;
};
