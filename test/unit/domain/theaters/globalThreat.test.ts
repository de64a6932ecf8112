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
  );

describe('computeGlobalThreat', () => {
  it('takes the highest posture among the theaters near the maximum', () => {
    expect(computeThreat(62, 58)).toEqual({
      level: 'High',
      maxScore: 62,
      driverIds: ['sudan'],
    });
  });

  it('lists as drivers only the theaters within 10 of the maximum', () => {
    expect(computeThreat(75, 65).driverIds).toEqual([
      'sudan',
      'eastern-europe',
    ]);
    expect(computeThreat(75, 64).driverIds).toEqual(['sudan']);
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
