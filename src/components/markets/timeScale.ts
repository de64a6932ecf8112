import { bisectRight, cumsum, pairs } from 'd3-array';
import { isSameDay } from 'date-fns/isSameDay';
import type { PricePoint } from '../../types/market.types';
import { HOUR_MS } from '../../utils/time';
import { computeRegularStepMs } from '../../domain/markets/priceSeries';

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

const getUtcMonth = (time: number): number => new Date(time).getUTCMonth();

/** Returns the first point of each month, except that of the partial first month. */
const listMonthTicks = (points: readonly PositionedPoint[]): TimeTick[] =>
  pairs(points).flatMap(([start, end]) =>
    getUtcMonth(start.t) === getUtcMonth(end.t) ? [] : end,
  );

const TICK_LISTERS = {
  hour: listHourTicks,
  day: listDayTicks,
  month: listMonthTicks,
};

export type TickUnit = keyof typeof TICK_LISTERS;

/** Returns the ticks that have `labelWidth` free to their right. */
export const chooseTimeTicks = (
  points: readonly PositionedPoint[],
  unit: TickUnit,
  { labelWidth, maxX }: { labelWidth: number; maxX: number },
): TimeTick[] => {
  const candidates = TICK_LISTERS[unit](points);
  const ticks: TimeTick[] = [];
  // Going backwards drops a short partial day, and not the full day after it.
  for (const candidate of candidates.reverse()) {
    if ((ticks[0]?.x ?? maxX) - candidate.x >= labelWidth) {
      ticks.unshift(candidate);
    }
  }
  return ticks;
};
