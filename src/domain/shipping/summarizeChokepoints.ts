import { range } from 'd3-array';
import { CHOKEPOINTS } from '../../config/chokepoints';
import type { PricePoint } from '../../types/market.types';
import type {
  Chokepoint,
  ChokepointDefinition,
  ChokepointTraffic,
  DailyTransits,
} from '../../types/shipping.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { DAY_MS } from '../../utils/time';

const WEEK_DAY_COUNT = 7;
/** Daily counts vary too much for fewer days to stand for a week. */
const MIN_WEEK_DAY_COUNT = 4;
const TREND_STEP_DAY_COUNT = 5;

const computeMean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** Returns the published days of the week that ends with `days[index]`. A missing day is not a 0. */
const getWeek = (days: readonly DailyTransits[], index: number) =>
  days
    .slice(Math.max(0, index + 1 - WEEK_DAY_COUNT), index + 1)
    .filter(({ date }) => days[index].date - date < WEEK_DAY_COUNT * DAY_MS);

const computeShipMean = (days: readonly DailyTransits[]): number =>
  computeMean(days.map(day => day.shipCount));

/** Returns the trailing 7-day mean of ships for each of `days`. */
export const computeWeekMeans = (
  days: readonly DailyTransits[],
): PricePoint[] =>
  days.map(({ date }, index) => ({
    t: date,
    v: computeShipMean(getWeek(days, index)),
  }));

/** Returns evenly spaced 7-day means for a sparkline, ending with the latest. */
export const getTrendValues = memoizeByObject(({ days }: Chokepoint) =>
  range(days.length - 1, -1, -TREND_STEP_DAY_COUNT)
    .reverse()
    .map(index => computeShipMean(getWeek(days, index))),
);

const summarizeChokepoint = (
  definition: ChokepointDefinition,
  days: DailyTransits[],
): Chokepoint | null => {
  const week = getWeek(days, days.length - 1);
  if (week.length < MIN_WEEK_DAY_COUNT) {
    return null;
  }
  const weekEndDate = week[week.length - 1].date;
  const weekMeanShipsPerDay = computeShipMean(week);
  const tankerCounts = week.flatMap(day => day.tankerCount ?? []);
  return {
    ...definition,
    days,
    weekEndDate,
    weekMeanShipsPerDay,
    weekMeanTankersPerDay:
      tankerCounts.length > 0 ? computeMean(tankerCounts) : null,
    changePercent:
      (weekMeanShipsPerDay / definition.referenceMeanShipsPerDay - 1) * 100,
  };
};

/** Returns the chokepoints that have a week of traffic data, with the largest fall first. */
export const summarizeChokepoints = (
  traffic: readonly ChokepointTraffic[],
): Chokepoint[] =>
  CHOKEPOINTS.flatMap(definition => {
    const days = traffic.find(({ id }) => id === definition.id)?.days ?? [];
    return summarizeChokepoint(definition, days) ?? [];
  }).sort((a, b) => a.changePercent - b.changePercent);
