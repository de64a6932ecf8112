import { sum } from 'd3-array';
import { THEATERS } from '../../config/theaters';
import type { EventCache, PrunedEvent } from '../../types/event.types';
import type {
  Theater,
  TheaterDefinition,
  TheaterId,
} from '../../types/theater.types';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import { getPosture } from './posture';
import {
  capScore,
  computeWeight,
  getTrend,
  isInWindow,
  isScorable,
  SCORE_WINDOW_DAYS,
  SCORE_WINDOW_MS,
} from './riskScore';

const TREND_INTERVAL_MS = DAY_MS;
const CONFLICT_WINDOW_MS = 72 * HOUR_MS;
const BUCKET_MS = 6 * HOUR_MS;
const BUCKET_COUNT = SCORE_WINDOW_MS / BUCKET_MS;
const BUCKETS_PER_DAY = DAY_MS / BUCKET_MS;

export interface CollectionPeriod {
  collectionStartedAt: number;
  evaluatedAt: number;
}

interface Totals {
  weight: number;
  previousWeight: number;
  eventCount: number;
  conflictCount: number;
  /** Newest first. */
  severityByBucket: number[];
}

const createTotals = (): Totals => ({
  weight: 0,
  previousWeight: 0,
  eventCount: 0,
  conflictCount: 0,
  severityByBucket: new Array<number>(BUCKET_COUNT).fill(0),
});

const addEvent = (
  totals: Totals,
  { publishedAt, severity, category }: PrunedEvent,
  evaluatedAt: number,
): void => {
  const ageMs = evaluatedAt - publishedAt;
  totals.previousWeight += computeWeight(severity, ageMs - TREND_INTERVAL_MS);
  if (!isInWindow(ageMs, SCORE_WINDOW_MS)) {
    return;
  }
  totals.weight += computeWeight(severity, ageMs);
  totals.eventCount++;
  if (category === 'conflict' && ageMs <= CONFLICT_WINDOW_MS) {
    totals.conflictCount++;
  }
  const bucketIndex = Math.min(Math.floor(ageMs / BUCKET_MS), BUCKET_COUNT - 1);
  totals.severityByBucket[bucketIndex] += severity;
};

// A 7-day history of the score would need 14 days of events. Computed from the
// 8 days held, it would rise in every theater, so the sparkline plots activity.
const computeActivity = (severityByBucket: number[]): number[] =>
  Array.from({ length: BUCKET_COUNT - BUCKETS_PER_DAY + 1 }, (_, index) =>
    sum(severityByBucket.slice(index, index + BUCKETS_PER_DAY)),
  ).reverse();

const createTheater = (
  definition: TheaterDefinition,
  totals: Totals,
  { collectionStartedAt, evaluatedAt }: CollectionPeriod,
): Theater => {
  const uncappedScore = Math.round(totals.weight);
  const riskScore = capScore(uncappedScore);
  const previousUncappedScore =
    evaluatedAt - collectionStartedAt >= TREND_INTERVAL_MS
      ? Math.round(totals.previousWeight)
      : null;
  const scoreChange =
    previousUncappedScore === null
      ? null
      : riskScore - capScore(previousUncappedScore);
  return {
    ...definition,
    posture: getPosture(riskScore),
    riskScore,
    uncappedScore,
    previousUncappedScore,
    scoreChange,
    trend: getTrend(scoreChange ?? 0),
    eventCount7d: totals.eventCount,
    conflictCount72h: totals.conflictCount,
    activity: computeActivity(totals.severityByBucket),
    updatedAt: evaluatedAt,
  };
};

/** Evaluates every theater in one pass over the events. Sorted by uncapped score, highest first. */
export const evaluateTheaters = (
  { items, prunedItems }: Pick<EventCache, 'items' | 'prunedItems'>,
  period: CollectionPeriod,
): Theater[] => {
  const { evaluatedAt } = period;
  const totalsById = Object.fromEntries(
    THEATERS.map(({ id }) => [id, createTotals()]),
  ) as Record<TheaterId, Totals>;

  items.forEach(event => {
    if (isScorable(event)) {
      addEvent(totalsById[event.regionId], event, evaluatedAt);
    }
  });
  prunedItems.forEach(event =>
    addEvent(totalsById[event.regionId], event, evaluatedAt),
  );

  return [...THEATERS]
    .sort((a, b) => totalsById[b.id].weight - totalsById[a.id].weight)
    .map(theater => createTheater(theater, totalsById[theater.id], period));
};

/** Returns how many whole days of the score window lie within `period`. */
export const countCollectedDays = ({
  collectionStartedAt,
  evaluatedAt,
}: CollectionPeriod): number =>
  Math.min(
    Math.floor((evaluatedAt - collectionStartedAt) / DAY_MS),
    SCORE_WINDOW_DAYS,
  );
