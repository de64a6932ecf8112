import { bisector, least, range, ticks, tickStep } from 'd3-array';
import type { PricePoint } from '../../types/market.types';
import { createTimeScale } from './timeScale';

export const PLOT_HEIGHT = 196;
export const MARK_SIZE = 22;
/** Four marks block at most 8 × MIN_MARK_DISTANCE of PLOT_HEIGHT, so a fifth always fits. */
export const MAX_MARK_COUNT = 5;

const MIN_MARK_DISTANCE = MARK_SIZE + 1;
const PRICE_TICK_COUNT = 4;
const PRICE_PADDING_RATIO = 0.08;
/** The axis spans at least this share of the price, so that noise does not look like a trend. */
const MIN_PRICE_SPAN_RATIO = 0.002;

interface Position {
  x: number;
  y: number;
}

export type ChartPoint = PricePoint & Position;

export interface ChartMark extends Position {
  /** Where the price line crosses `x`. Differs from `y` if the mark was moved. */
  lineY: number;
}

/** Returns round tick values, and a scale that fits `prices` into PLOT_HEIGHT. */
export const createPriceAxis = (prices: readonly number[]) => {
  const low = Math.min(...prices);
  const high = Math.max(...prices);
  const span = Math.max(high - low, Math.abs(high) * MIN_PRICE_SPAN_RATIO) || 1;
  const paddedSpan = span * (1 + 2 * PRICE_PADDING_RATIO);
  const min = (low + high - paddedSpan) / 2;
  const max = min + paddedSpan;
  const step = tickStep(min, max, PRICE_TICK_COUNT);
  return {
    tickValues: ticks(min, max, PRICE_TICK_COUNT),
    // A step of 0.5 still has two digits, as prices do.
    fractionDigits: step >= 1 ? 0 : Math.max(2, -Math.floor(Math.log10(step))),
    getY: (price: number) => (PLOT_HEIGHT * (max - price)) / paddedSpan,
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

/** Moves a mark only vertically, so that it still shows the time of its story. */
const findFreeY = ({ x, y }: Position, marks: readonly Position[]): number => {
  const freeYs = [y, ...range(PLOT_HEIGHT)].filter(candidateY =>
    marks.every(
      mark => Math.hypot(mark.x - x, mark.y - candidateY) >= MIN_MARK_DISTANCE,
    ),
  );
  return least(freeYs, freeY => Math.abs(freeY - y)) ?? y;
};

/** Positions two or more points, and a mark on their line for each of `markTimes`. */
export const computeChartLayout = (
  series: readonly PricePoint[],
  markTimes: readonly number[],
  { width, getY }: { width: number; getY(price: number): number },
) => {
  const getX = createTimeScale(series, width);
  const points = series.map(({ t, v }) => ({ t, v, x: getX(t), y: getY(v) }));
  const marks: ChartMark[] = [];
  for (const x of markTimes.map(getX)) {
    const lineY = interpolateY(points, x);
    marks.push({ x, y: findFreeY({ x, y: lineY }, marks), lineY });
  }
  return { points, marks };
};
