import type { Period } from '../../types/coverage.types';
import type { Severity } from '../../types/event.types';
import { DAY_MS, HOUR_MS } from '../../utils/time';

export const MAX_RISK_SCORE = 100;
export const SCORE_WINDOW_DAYS = 7;
export const SCORE_WINDOW_MS = SCORE_WINDOW_DAYS * DAY_MS;

const HALF_LIFE_MS = 72 * HOUR_MS;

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
