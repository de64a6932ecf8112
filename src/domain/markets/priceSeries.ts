import { pairs, quantile, range as createRange } from 'd3-array';
import type { HistoryRange, PricePoint, Quote } from '../../types/market.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { DAY_MS, HOUR_MS } from '../../utils/time';

export const MIN_CHART_POINT_COUNT = 2;

const MAX_SPARKLINE_VALUE_COUNT = 32;

const RANGE_DURATION_MS: Record<HistoryRange, number> = {
  '1D': DAY_MS,
  '1W': 7 * DAY_MS,
  '1M': 31 * DAY_MS,
};

/** Above the finer steps of a week's last day, and below nights and weekends. */
const REGULAR_STEP_QUANTILE = 2 / 3;

/** Returns the usual time between two points while the market trades. */
export const computeRegularStepMs = (points: readonly PricePoint[]): number =>
  quantile(
    pairs(points, (a, b) => b.t - a.t),
    REGULAR_STEP_QUANTILE,
  ) ?? 0;

/** A day that changes to summer time has 23 hours. */
export const isDailySeries = (points: readonly PricePoint[]): boolean =>
  computeRegularStepMs(points) >= 23 * HOUR_MS;

const trimToRange = (points: readonly PricePoint[], range: HistoryRange) =>
  points.filter(
    ({ t }) => points[points.length - 1].t - t <= RANGE_DURATION_MS[range],
  );

/** A quote inside the last bar replaces it, since that bar's close was provisional. */
const appendQuote = (
  points: PricePoint[],
  { price, updatedAt }: Quote,
): PricePoint[] => {
  const elapsedMs = updatedAt - (points[points.length - 1]?.t ?? 0);
  if (elapsedMs < 0) {
    return points;
  }
  const isInLastBar =
    elapsedMs === 0 || elapsedMs < computeRegularStepMs(points);
  return [
    ...(isInLastBar ? points.slice(0, -1) : points),
    { t: updatedAt, v: price },
  ];
};

/** Returns the period of `range` that ends at the latest known price. */
export const createPriceSeries = (
  history: readonly PricePoint[],
  quote: Quote,
  range: HistoryRange,
): PricePoint[] =>
  trimToRange(appendQuote(trimToRange(history, range), quote), range);

/** Returns evenly spaced prices of the quote's last day, with the first and the last. */
export const getSparklineValues = memoizeByObject((quote: Quote): number[] => {
  const points = createPriceSeries(quote.history, quote, '1D');
  const valueCount = Math.min(points.length, MAX_SPARKLINE_VALUE_COUNT);
  const stride = (points.length - 1) / Math.max(valueCount - 1, 1);
  return createRange(valueCount).map(
    index => points[Math.round(index * stride)].v,
  );
});
