import {
  chooseTimeTicks,
  createTimeScale,
  hasGaps,
} from '../../../../src/components/markets/timeScale';
import type { PricePoint } from '../../../../src/types/market.types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { buildPoints } from '../../domain/markets/buildPoints';

const TWO_SESSIONS = [
  ...buildPoints(5, { endTime: NOW - DAY_MS }),
  ...buildPoints(6),
];

describe('createTimeScale', () => {
  it('gives a night the width of one regular step', () => {
    const getX = createTimeScale(TWO_SESSIONS, 100);

    expect([getX(NOW - DAY_MS), getX(NOW - 5 * HOUR_MS)]).toEqual([40, 50]);
  });

  it('positions a time in the night between its two sessions', () => {
    expect(createTimeScale(TWO_SESSIONS, 100)(NOW - 14.5 * HOUR_MS)).toBe(45);
  });

  it('does not widen a period that has finer steps', () => {
    const points = [
      ...buildPoints(10, { endTime: NOW - HOUR_MS }),
      ...buildPoints(4, { stepMs: 15 * MINUTE_MS }),
    ];

    expect(createTimeScale(points, 100)(NOW - HOUR_MS)).toBe(90);
  });
});

describe('hasGaps', () => {
  it('is true for two sessions', () => {
    expect(hasGaps(TWO_SESSIONS)).toBe(true);
  });

  it('is false for continuous trading', () => {
    expect(hasGaps(buildPoints(48))).toBe(false);
  });
});

describe('chooseTimeTicks', () => {
  const chooseHourTicks = (series: PricePoint[]) =>
    chooseTimeTicks(
      series.map((point, index) => ({ ...point, x: index * 10 })),
      'hour',
      { labelWidth: 1, maxX: Infinity },
    );

  it('positions a round hour between two points', () => {
    const series = buildPoints(2, { endTime: NOW + 30 * MINUTE_MS });

    expect(chooseHourTicks(series)).toEqual([{ t: NOW, x: 5 }]);
  });

  it('omits a round hour at which the market was closed', () => {
    const series = [-DAY_MS, 0].flatMap(offsetMs =>
      buildPoints(3, { endTime: NOW + offsetMs + 30 * MINUTE_MS }),
    );

    const ageHours = chooseHourTicks(series).map(
      ({ t }) => (NOW - t) / HOUR_MS,
    );

    expect(ageHours).toEqual([25, 24, 1, 0]);
  });

  it('omits a partial day that is narrower than its label', () => {
    // One pixel an hour, from 22:00 on 5 January.
    const points = buildPoints(63).map((point, x) => ({ ...point, x }));

    const ticks = chooseTimeTicks(points, 'day', { labelWidth: 20, maxX: 80 });

    expect(ticks.map(({ x }) => x)).toEqual([2, 26, 50]);
  });
});
