import type { PricePoint } from '../../types/market.types';
import { DAY_MS, HOUR_MS } from '../../utils/time';

/** Removes the float32 noise of Yahoo's prices, as in 4168.39990234375. */
const SIGNIFICANT_DIGIT_COUNT = 7;

// Each step gives at most about 170 points, which is enough for a phone's width.
const WEEK_STEP_MS = HOUR_MS;
const MONTH_STEP_MS = 6 * HOUR_MS;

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
    // Yahoo sends 0 as well as null for a bar without a trade.
    if (isFiniteNumber(t) && isFiniteNumber(v) && v !== 0) {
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

export const createMonthHistory = (points: PricePoint[]): PricePoint[] =>
  downsamplePoints(points, MONTH_STEP_MS);

/** Returns the last day of `points` in full, and hourly points before it. */
export const createQuoteHistory = (points: PricePoint[]): PricePoint[] => {
  const dayStartTime = (points[points.length - 1]?.t ?? 0) - DAY_MS;
  return [
    ...downsamplePoints(
      points.filter(point => point.t < dayStartTime),
      WEEK_STEP_MS,
    ),
    ...points.filter(point => point.t >= dayStartTime),
  ];
};
