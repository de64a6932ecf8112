import {
  computeCoverage,
  computeCoveredDurationMs,
} from '../../../../src/domain/coverage/computeCoverage';
import { getScoreWindow } from '../../../../src/domain/theaters/riskScore';
import { DAY_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { buildCoverageFeed } from '../../../theaterBuilders';

const WEEK = getScoreWindow(NOW);

const buildPeriod = (maxAgeDays: number, minAgeDays = 0) => ({
  startedAt: NOW - maxAgeDays * DAY_MS,
  endedAt: NOW - minAgeDays * DAY_MS,
});

const computeWeekCoverage = (...feeds) =>
  computeCoverage(feeds.map(buildCoverageFeed), WEEK);

it.each([
  ['newest', buildPeriod(1), 0.26],
  ['oldest', buildPeriod(7, 6), 0.06],
])(
  'weights the %s day by the decay of the score',
  (_day, period, expectedShare) => {
    expect(computeWeekCoverage({ periods: [period] }).share).toBe(
      expectedShare,
    );
  },
);

it('weights each feed by its items a day', () => {
  const coverage = computeWeekCoverage(
    { itemsPerDay: 10 },
    { itemsPerDay: 90, periods: [] },
  );

  expect(coverage.share).toBe(0.1);
});

it.each([
  [4, true],
  [5, false],
])('after %i covered days has isProvisional %s', (dayCount, expected) => {
  const coverage = computeWeekCoverage({ periods: [buildPeriod(dayCount)] });

  expect(coverage.isProvisional).toBe(expected);
});

it.each([
  [49, false],
  [50, true],
])('with %i%% of the weight current has isCurrent %s', (weight, expected) => {
  const coverage = computeWeekCoverage(
    { itemsPerDay: weight },
    { itemsPerDay: 100 - weight, isCurrent: false },
  );

  expect(coverage.isCurrent).toBe(expected);
});

it('names the cause of most of the missing weight', () => {
  const coverage = computeWeekCoverage(
    { itemsPerDay: 50, periods: [buildPeriod(6)], cause: 'newInstall' },
    { itemsPerDay: 20, periods: [], cause: 'sourcesDisabled' },
  );

  expect(coverage.cause).toBe('sourcesDisabled');
});

it('averages the covered duration over the feeds without decay', () => {
  const feeds = [buildPeriod(7, 5), buildPeriod(4)].map(period =>
    buildCoverageFeed({ periods: [period] }),
  );

  expect(computeCoveredDurationMs(feeds, WEEK)).toBeCloseTo(3 * DAY_MS);
});
