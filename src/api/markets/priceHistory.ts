import type { HistoryRange, PricePoint } from '../../types/market.types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time';

/** Removes the float32 noise of Yahoo's prices, as in 4168.39990234375. */
const SIGNIFICANT_DIGIT_COUNT = 7;

// Each step gives at most about 290 points, which is enough for a phone's width.
const RANGES: Record<HistoryRange, { durationMs: number; stepMs: number }> = {
  '1D': { durationMs: DAY_MS, stepMs: 5 * MINUTE_MS },
  '1W': { durationMs: 7 * DAY_MS, stepMs: HOUR_MS },
  '1M': { durationMs: 31 * DAY_MS, stepMs: 6 * HOUR_MS },
};

const isFiniteNumber = (value: unknown): value is number =>
  Number.isFinite(value);

/**
 * Returns the points that have a time and a price, oldest first. A type guard
 * replaces a schema here, since one refresh has thousands of points.
 */
export const createPricePoints = (
  candidates: { t: unknown; v: unknown }[],
): PricePoint[] => {
  const points: PricePoint[] = [];
  for (const { t, v } of candidates) {
    if (isFiniteNumber(t) && isFiniteNumber(v)) {
      points.push({ t, v: Number(v.toPrecision(SIGNIFICANT_DIGIT_COUNT)) });
    }
  }
  return points.sort((a, b) => a.t - b.t);
};

/** Keeps the last point of each step, so a session's closing price remains. */
const downsamplePoints = (points: PricePoint[], stepMs: number): PricePoint[] =>
  points.filter(
    (point, index) =>
      index === points.length - 1 ||
      Math.floor(point.t / stepMs) !== Math.floor(points[index + 1].t / stepMs),
  );

const getRangeStart = (points: PricePoint[], range: HistoryRange): number =>
  (points[points.length - 1]?.t ?? 0) - RANGES[range].durationMs;

/** Returns the period of `range` that ends at the last of `points`. */
export const createRangeHistory = (
  points: PricePoint[],
  range: HistoryRange,
): PricePoint[] => {
  const rangeStart = getRangeStart(points, range);
  return downsamplePoints(
    points.filter(point => point.t >= rangeStart),
    RANGES[range].stepMs,
  );
};

/** Returns the last day of `points` in full, and hourly points before it. */
export const createQuoteHistory = (points: PricePoint[]): PricePoint[] => {
  const dayStart = getRangeStart(points, '1D');
  return [
    ...downsamplePoints(
      points.filter(point => point.t < dayStart),
      RANGES['1W'].stepMs,
    ),
    ...createRangeHistory(points, '1D'),
  ];
};
