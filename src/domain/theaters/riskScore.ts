import type { Period } from '../../types/coverage.types';
import type { Severity, WorldEvent } from '../../types/event.types';
import type { Coordinates } from '../../types/geo.types';
import type { TheaterId, Trend } from '../../types/theater.types';
import { DAY_MS, HOUR_MS } from '../../utils/time';

export const MAX_RISK_SCORE = 100;
export const SCORE_WINDOW_DAYS = 7;
export const SCORE_WINDOW_MS = SCORE_WINDOW_DAYS * DAY_MS;

const HALF_LIFE_MS = 72 * HOUR_MS;
const MIN_TREND_CHANGE = 5;

export type ScorableEvent = WorldEvent & Coordinates & { regionId: TheaterId };

/** False for a breaking item, which can have a region but lies inside no bounds. */
export const isScorable = (event: WorldEvent): event is ScorableEvent =>
  event.regionId !== null && event.lat !== null;

/** False for a negative `ageMs`, whose decay factor would exceed 1. */
export const isInWindow = (ageMs: number, windowMs: number): boolean =>
  ageMs >= 0 && ageMs <= windowMs;

export const computeDecay = (ageMs: number): number =>
  0.5 ** (ageMs / HALF_LIFE_MS);

/** Returns the unrounded points that an event adds to its theater's score. */
export const computeWeight = (severity: Severity, ageMs: number): number =>
  isInWindow(ageMs, SCORE_WINDOW_MS) ? severity * computeDecay(ageMs) : 0;

export const getScoreWindow = (endedAt: number): Period => ({
  startedAt: endedAt - SCORE_WINDOW_MS,
  endedAt,
});

export const capScore = (uncappedScore: number): number =>
  Math.min(uncappedScore, MAX_RISK_SCORE);

export const getTrend = (scoreChange: number): Trend => {
  if (Math.abs(scoreChange) < MIN_TREND_CHANGE) {
    return 'flat';
  }
  return scoreChange > 0 ? 'up' : 'down';
};
