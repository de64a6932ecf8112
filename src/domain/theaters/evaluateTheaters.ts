import { THEATERS } from '../../config/theaters';
import type {
  Theater,
  TheaterDefinition,
  TheaterId,
} from '../../types/theater.types';
import { computeCoverage } from '../coverage/computeCoverage';
import { reportsOnTheater, type CoverageFeed } from '../coverage/coverageFeeds';
import { computeTrend } from './computeTrend';
import { hasWar } from './findConflictZones';
import { getPosture } from './posture';
import { capScore, getScoreWindow } from './riskScore';
import { TREND_INTERVAL_MS, type TheaterTotals } from './sumTheaterEvents';

interface EvaluationContext {
  feeds: readonly CoverageFeed[];
  evaluatedAt: number;
  /** Later than `evaluatedAt` while no news arrives, which makes the scores provisional. */
  now: number;
}

const createTheater = (
  definition: TheaterDefinition,
  totals: TheaterTotals,
  { feeds, evaluatedAt, now }: EvaluationContext,
): Theater => {
  const theaterFeeds = feeds.filter(feed =>
    reportsOnTheater(feed, definition.id),
  );
  const computeCoverageAt = (time: number) =>
    computeCoverage(theaterFeeds, getScoreWindow(time));
  const createScore = (weight: number, time: number) => ({
    score: Math.round(weight),
    coverageShare: computeCoverageAt(time).share,
  });
  const scores = {
    current: createScore(totals.weight, evaluatedAt),
    previous: createScore(
      totals.previousWeight,
      evaluatedAt - TREND_INTERVAL_MS,
    ),
    coverage: computeCoverageAt(now),
  };
  const riskScore = capScore(scores.current.score);
  return {
    ...definition,
    ...scores,
    riskScore,
    posture: getPosture(riskScore),
    trend: computeTrend(scores),
    hasWar: hasWar(definition.id),
    eventCount7d: totals.eventCount,
    conflictCount72h: totals.conflictCount,
    isDisasterDriven: totals.disasterWeight > totals.weight / 2,
    updatedAt: evaluatedAt,
  };
};

/** Sorted by uncapped score, highest first. */
export const evaluateTheaters = (
  totalsById: Record<TheaterId, TheaterTotals>,
  context: EvaluationContext,
): Theater[] =>
  [...THEATERS]
    .sort((a, b) => totalsById[b.id].weight - totalsById[a.id].weight)
    .map(theater => createTheater(theater, totalsById[theater.id], context));
