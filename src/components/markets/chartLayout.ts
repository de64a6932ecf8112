import { bisector, ticks, tickStep } from 'd3-array';
import type { PricePoint } from '../../types/market.types';
import { createTimeScale } from './timeScale';

export const PLOT_HEIGHT = 208;
export const MARK_SIZE = 20;
/** The top of the plot is reserved for the marks, so that they never cover the price line. */
export const MARK_ROW_HEIGHT = 32;

const MARK_SPACING = MARK_SIZE + 3;
const PLOT_PADDING = 10;
const VALUE_TICK_COUNT = 4;
/** The axis spans at least this share of the highest value, so that noise does not look like a trend. */
const MIN_SPAN_RATIO = 0.002;

interface Position {
  x: number;
  y: number;
}

export type ChartPoint = PricePoint & Position;

/** `x` and `y` are on the price line. `labelX` is the center of the number in the mark row. */
export interface ChartMark extends Position {
  labelX: number;
}

/** Returns round tick values, and a scale that fits `values` between `top` and PLOT_HEIGHT. */
export const createValueAxis = (values: readonly number[], top: number) => {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const span = Math.max(high - low, Math.abs(high) * MIN_SPAN_RATIO) || 1;
  const min = (low + high - span) / 2;
  const max = min + span;
  const step = tickStep(min, max, VALUE_TICK_COUNT);
  const height = PLOT_HEIGHT - top - 2 * PLOT_PADDING;
  return {
    tickValues: ticks(min, max, VALUE_TICK_COUNT),
    // A step of 0.5 still has two digits, as prices do.
    fractionDigits: step >= 1 ? 0 : Math.max(2, -Math.floor(Math.log10(step))),
    getY: (value: number) =>
      top + PLOT_PADDING + (height * (max - value)) / span,
  };
};

const xBisector = bisector((point: Position) => point.x);

export const findNearestIndex = (
  points: readonly ChartPoint[],
  x: number,
): number => xBisector.center(points, x);

const interpolateY = (points: readonly ChartPoint[], x: number): number => {
  const index = xBisector.right(points, x, 1, points.length - 1);
  const [start, end] = [points[index - 1], points[index]];
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x || 1);
};

/** Positions two or more points, and a mark for each of `markTimes`, which is newest first. */
export const computeChartLayout = (
  series: readonly PricePoint[],
  markTimes: readonly number[],
  { width, getY }: { width: number; getY(value: number): number },
) => {
  const getX = createTimeScale(series, width);
  const points = series.map(({ t, v }) => ({ t, v, x: getX(t), y: getY(v) }));

  // Each number stays left of the newer one, and leaves room for the older ones.
  let maxLabelX = width;
  const marks = markTimes.map(getX).map((x, index): ChartMark => {
    const olderMarkCount = markTimes.length - 1 - index;
    const minLabelX = MARK_SIZE / 2 + olderMarkCount * MARK_SPACING;
    const labelX = Math.max(minLabelX, Math.min(x, maxLabelX));
    maxLabelX = labelX - MARK_SPACING;
    return { x, y: interpolateY(points, x), labelX };
  });
  return { points, marks };
};
