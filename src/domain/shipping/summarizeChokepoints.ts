import { CHOKEPOINTS } from '../../config/chokepoints';
import type {
  Chokepoint,
  ChokepointDefinition,
  ChokepointTraffic,
  DailyTransits,
} from '../../types/shipping.types';
import { DAY_MS } from '../../utils/time';

const WEEK_MS = 7 * DAY_MS;

const computeMean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** Returns the published days of the week that ends on `endDate`. A missing day is not a 0. */
const getWeek = (days: readonly DailyTransits[], endDate: number) =>
  days.filter(({ date }) => date <= endDate && date > endDate - WEEK_MS);

const summarizeChokepoint = (
  definition: ChokepointDefinition,
  days: DailyTransits[],
): Chokepoint => {
  const weekEndDate = days[days.length - 1].date;
  const week = getWeek(days, weekEndDate);
  const weekMeanShipsPerDay = computeMean(week.map(day => day.shipCount));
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

/** Returns the chokepoints that have traffic data, with the largest fall first. */
export const summarizeChokepoints = (
  traffic: readonly ChokepointTraffic[],
): Chokepoint[] =>
  CHOKEPOINTS.flatMap(definition => {
    const days = traffic.find(({ id }) => id === definition.id)?.days;
    return days ? summarizeChokepoint(definition, days) : [];
  }).sort((a, b) => a.changePercent - b.changePercent);
