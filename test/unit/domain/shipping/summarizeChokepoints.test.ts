import {
  computeWeekMeans,
  summarizeChokepoints,
} from '../../../../src/domain/shipping/summarizeChokepoints';
import { buildTraffic } from '../../../providerBuilders';

const summarizeHormuz = (shipCounts: (number | null)[]) =>
  summarizeChokepoints([buildTraffic('chokepoint6', shipCounts)])[0];

it('averages the last 7 published days', () => {
  expect(summarizeHormuz([90, 2, 4, 6, 8, 10, 12, 14])).toMatchObject({
    weekMeanShipsPerDay: 8,
    weekMeanTankersPerDay: 4,
    weekEndDate: Date.UTC(2027, 0, 3),
  });
});

it('shows a closure that has lasted for the whole series', () => {
  expect(summarizeHormuz(Array(140).fill(2)).changePercent).toBeCloseTo(-97.66);
});

it('does not count a missing day as 0 ships', () => {
  const { weekMeanShipsPerDay } = summarizeHormuz([
    9,
    80,
    null,
    80,
    null,
    80,
    80,
    80,
  ]);

  expect(weekMeanShipsPerDay).toBe(80);
});

it('omits a chokepoint with fewer than 4 days in its last week', () => {
  expect(summarizeHormuz([80, 80, 80])).toBeUndefined();
});

it('lists the largest fall first', () => {
  const chokepoints = summarizeChokepoints([
    buildTraffic('chokepoint6', Array(7).fill(80)),
    buildTraffic('chokepoint11', Array(7).fill(80)),
  ]);

  expect(chokepoints.map(({ id }) => id)).toEqual([
    'chokepoint11',
    'chokepoint6',
  ]);
});

it('computes the trailing mean of each day', () => {
  const { days } = buildTraffic('chokepoint6', [14, 0, 0, 0, 0, 0, 0, 7]);

  expect(
    computeWeekMeans(days)
      .slice(-2)
      .map(({ v }) => v),
  ).toEqual([2, 1]);
});
