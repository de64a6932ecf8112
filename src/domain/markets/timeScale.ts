import { bisectRight, cumsum, pairs } from 'd3-array';
import { isSameDay } from 'date-fns/isSameDay';
import type { HistoryRange, PricePoint } from '../../types/market.types';
import { HOUR_MS, MINUTE_MS } from '../../utils/time';
import { computeRegularStepMs } from './priceSeries';

const MIN_DAILY_STEP_MS = 23 * HOUR_MS;
const MIN_GAP_STEP_COUNT = 2;

interface TimeTick {
  t: number;
  x: number;
}

type PositionedPoint = PricePoint & TimeTick;

/** A longer step skips a period without prices, such as a night or a weekend. */
const computeMaxStepMs = (points: readonly PricePoint[]): number =>
  Math.max(MIN_GAP_STEP_COUNT * computeRegularStepMs(points), HOUR_MS);

export const hasGaps = (points: readonly PricePoint[]): boolean => {
  const maxStepMs = computeMaxStepMs(points);
  return pairs(points).some(([a, b]) => b.t - a.t > maxStepMs);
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

/** Returns each round hour, except those in a period without prices. */
const listHourTicks = (points: readonly PositionedPoint[]): TimeTick[] => {
  const maxStepMs = computeMaxStepMs(points);
  return pairs(points).flatMap(([start, end]) => {
    const t = new Date(end.t).setMinutes(0, 0, 0);
    const stepMs = end.t - start.t;
    const hasPrice = t === end.t || (t > start.t && stepMs <= maxStepMs);
    const x = start.x + ((end.x - start.x) * (t - start.t)) / stepMs;
    return hasPrice ? { t, x } : [];
  });
};

/** Returns the first point of each day. */
const listDayTicks = (points: readonly PositionedPoint[]): TimeTick[] =>
  points.filter(
    ({ t }, index) => index === 0 || !isSameDay(t, points[index - 1].t),
  );

/** Returns the hours (1D) or days that have `labelWidth` free to their right. */
export const chooseTimeTicks = (
  points: readonly PositionedPoint[],
  range: HistoryRange,
  { labelWidth, maxX }: { labelWidth: number; maxX: number },
): TimeTick[] => {
  const candidates =
    range === '1D' ? listHourTicks(points) : listDayTicks(points);
  const ticks: TimeTick[] = [];
  // Going backwards drops a short partial day, and not the full day after it.
  for (const candidate of candidates.reverse()) {
    if ((ticks[0]?.x ?? maxX) - candidate.x >= labelWidth) {
      ticks.unshift(candidate);
    }
  }
  return ticks;
};
