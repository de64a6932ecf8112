import { bisectRight, cumsum, pairs } from 'd3-array';
import type { HistoryRange, PricePoint } from '../../types/market.types';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import { computeRegularStepMs } from './priceSeries';

const MIN_DAILY_STEP_MS = 23 * HOUR_MS;
const MIN_GAP_STEP_COUNT = 2;

interface TimeTick {
  t: number;
  x: number;
}

/** True if the series skips a period, such as a night or a weekend. */
export const hasGaps = (points: readonly PricePoint[]): boolean => {
  const minGapMs = Math.max(
    MIN_GAP_STEP_COUNT * computeRegularStepMs(points),
    HOUR_MS,
  );
  return pairs(points).some(([a, b]) => b.t - a.t > minGapMs);
};

export const isDailySeries = (points: readonly PricePoint[]): boolean =>
  computeRegularStepMs(points) >= MIN_DAILY_STEP_MS;

/** A daily bar's trading day is its UTC date. Returns a time with that date in the phone's zone. */
export const toTradingDate = (time: number): number =>
  time + new Date(time).getTimezoneOffset() * MINUTE_MS;

/**
 * Maps a time within `points` to `[0, width]`. A period without prices is as
 * wide as one regular step, so it does not look like a steady price.
 */
export const createTimeScale = (
  points: readonly PricePoint[],
  width: number,
) => {
  const times = points.map(({ t }) => t);
  const regularStepMs = computeRegularStepMs(points);
  const stepsMs = pairs(times, (a, b) => Math.min(b - a, regularStepMs));
  const offsetsMs = cumsum([0, ...stepsMs]);
  const totalMs = offsetsMs[stepsMs.length] || 1;

  return (time: number): number => {
    const index = bisectRight(times, time, 1, stepsMs.length) - 1;
    const stepFraction =
      (time - times[index]) / (times[index + 1] - times[index] || 1);
    return (
      (width * (offsetsMs[index] + stepFraction * stepsMs[index])) / totalMs
    );
  };
};

/** Returns the first point of each hour (1D) or day that has `labelWidth` free to its right. */
export const chooseTimeTicks = (
  points: readonly TimeTick[],
  range: HistoryRange,
  { labelWidth, maxX }: { labelWidth: number; maxX: number },
): TimeTick[] => {
  const unitStarts = points.map(({ t }) =>
    range === '1D'
      ? new Date(t).setMinutes(0, 0, 0)
      : new Date(t).setHours(0, 0, 0, 0),
  );
  const ticks: TimeTick[] = [];
  // Going backwards drops a short partial day, and not the full day after it.
  for (let index = points.length - 1; index >= 0; index -= 1) {
    const freeWidth = (ticks[0]?.x ?? maxX) - points[index].x;
    if (
      unitStarts[index] !== unitStarts[index - 1] &&
      freeWidth >= labelWidth
    ) {
      ticks.unshift(points[index]);
    }
  }
  return ticks;
};
