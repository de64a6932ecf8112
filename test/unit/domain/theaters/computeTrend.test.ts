import { computeTrend } from '../../../../src/domain/theaters/computeTrend';

const COMPLETE = { isProvisional: false, isCurrent: true };
const PROVISIONAL = { isProvisional: true, isCurrent: true };
const OUTDATED = { isProvisional: true, isCurrent: false };

const toScore = ([score, coverageShare]: number[]) => ({
  score,
  coverageShare,
});

// prettier-ignore
it.each([
  ['a rise with complete coverage', 'up', [20, 1], [30, 1], COMPLETE],
  ['a rise that growing coverage explains', null, [20, 0.4], [30, 0.6], PROVISIONAL],
  ['a rise beyond growing coverage', 'up', [20, 0.4], [50, 0.6], PROVISIONAL],
  ['a fall that a gap explains', null, [40, 1], [30, 0.75], PROVISIONAL],
  ['a fall beyond a gap', 'down', [40, 1], [20, 0.75], PROVISIONAL],
  ['a fall while most feeds are out of date', null, [40, 1], [20, 0.75], OUTDATED],
  ['a rise while most feeds are out of date', null, [20, 1], [60, 0.75], OUTDATED],
  ['no change with complete coverage', 'flat', [20, 0.9], [21, 1], COMPLETE],
  ['no change with provisional coverage', null, [0, 0.3], [0, 0.5], PROVISIONAL],
])('rates %s as %s', (_description, expectedTrend, previous, current, coverage) => {
  const scores = { previous: toScore(previous), current: toScore(current), coverage };

  expect(computeTrend(scores)).toBe(expectedTrend);
});
