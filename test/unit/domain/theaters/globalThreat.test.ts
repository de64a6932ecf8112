import {
  computeGlobalThreat,
  hasActiveConflict,
} from '../../../../src/domain/theaters/globalThreat';
import {
  buildEvents,
  evaluateAtNow,
  evaluateEasternEurope,
  IN_KHARTOUM,
} from '../../../theaterBuilders';

const computeThreat = (sudanScore: number, easternEuropeScore: number) =>
  computeGlobalThreat(
    evaluateAtNow([
      ...buildEvents(sudanScore, { severity: 1, ...IN_KHARTOUM }),
      ...buildEvents(easternEuropeScore, { severity: 1 }),
    ]),
    { isProvisional: false },
  );

describe('computeGlobalThreat', () => {
  it('takes the highest posture among the theaters near the maximum', () => {
    expect(computeThreat(62, 58)).toMatchObject({
      posture: 'High',
      driverIds: ['sudan'],
    });
  });

  it.each([
    [65, ['sudan', 'eastern-europe']],
    [64, ['sudan']],
  ])('with scores of 75 and %i lists the drivers %j', (score, expectedIds) => {
    expect(computeThreat(75, score).driverIds).toEqual(expectedIds);
  });

  it('lists no driver if every score is 0', () => {
    expect(computeThreat(0, 0).driverIds).toEqual([]);
  });
});

describe('hasActiveConflict', () => {
  it.each([
    { count: 3, category: 'conflict', ageHours: 72, expected: true },
    { count: 2, category: 'conflict', ageHours: 0, expected: false },
    { count: 3, category: 'conflict', ageHours: 73, expected: false },
    { count: 3, category: 'unrest', ageHours: 0, expected: false },
  ] as const)(
    'is $expected for $count $category events aged $ageHours hours',
    ({ count, expected, ...overrides }) => {
      const theater = evaluateEasternEurope(buildEvents(count, overrides));

      expect(hasActiveConflict(theater)).toBe(expected);
    },
  );
});
