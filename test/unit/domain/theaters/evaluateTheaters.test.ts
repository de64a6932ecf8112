import {
  EMPTY_EVENT_CACHE,
  pruneEventCache,
} from '../../../../src/domain/events/eventCache';
import { HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import {
  buildEvents,
  buildSustainedCrisis,
  evaluateAtNow,
  evaluateEasternEurope,
  IN_KHARTOUM,
} from '../../../theaterBuilders';

describe('risk score', () => {
  it.each([
    { ageHours: 0, expectedScore: 50 },
    { ageHours: 24, expectedScore: 40 },
    { ageHours: 72, expectedScore: 25 },
    { ageHours: 168, expectedScore: 10 },
    { ageHours: 169, expectedScore: 0 },
  ])(
    'is $expectedScore for 10 severity 5 events aged $ageHours hours',
    ({ ageHours, expectedScore }) => {
      const events = buildEvents(10, { severity: 5, ageHours });

      expect(evaluateEasternEurope(events).riskScore).toBe(expectedScore);
    },
  );

  it('ignores an event that is later than the evaluation', () => {
    const events = buildEvents(1, { severity: 5, ageHours: -288 });

    expect(evaluateEasternEurope(events)).toMatchObject({
      riskScore: 0,
      eventCount7d: 0,
    });
  });

  it('ignores a breaking item', () => {
    const events = buildEvents(3, { category: 'breaking' });

    expect(evaluateEasternEurope(events)).toMatchObject({
      riskScore: 0,
      eventCount7d: 0,
    });
  });

  it('counts a pruned event that is still within the window', () => {
    const theater = evaluateEasternEurope([], {
      prunedItems: [
        {
          publishedAt: NOW - 72 * HOUR_MS,
          category: 'unrest',
          severity: 4,
          regionId: 'eastern-europe',
        },
      ],
    });

    expect(theater).toMatchObject({ riskScore: 2, eventCount7d: 1 });
  });

  it('orders theaters at the cap by their uncapped score', () => {
    const [first, second] = evaluateAtNow([
      ...buildEvents(21, { severity: 5 }),
      ...buildEvents(30, { severity: 5, ...IN_KHARTOUM }),
    ]);

    expect(first).toMatchObject({ id: 'sudan', riskScore: 100 });
    expect(second).toMatchObject({ id: 'eastern-europe', riskScore: 100 });
  });
});

describe('trend', () => {
  it.each([
    { count: 5, ageHours: 0, scoreChange: 5, trend: 'up' },
    { count: 4, ageHours: 0, scoreChange: 4, trend: 'flat' },
    { count: 20, ageHours: 24, scoreChange: -4, trend: 'flat' },
    { count: 25, ageHours: 24, scoreChange: -5, trend: 'down' },
  ])('is $trend for a change of $scoreChange', ({ count, ageHours, trend }) => {
    const events = buildEvents(count, { severity: 1, ageHours });

    expect(evaluateEasternEurope(events).trend).toBe(trend);
  });

  it('is unknown if nothing was covered a day earlier', () => {
    const theater = evaluateEasternEurope(buildEvents(10), {
      collectedHours: 23,
    });

    expect(theater.trend).toBeNull();
  });

  it('is not changed by pruning', () => {
    const events = buildSustainedCrisis();
    const { items, prunedItems } = pruneEventCache(
      { ...EMPTY_EVENT_CACHE, items: events },
      NOW,
    );

    expect(evaluateEasternEurope(items, { prunedItems })).toEqual(
      evaluateEasternEurope(events),
    );
  });
});

describe('above the cap', () => {
  it('is flat at a constant event rate', () => {
    expect(evaluateEasternEurope(buildSustainedCrisis())).toMatchObject({
      riskScore: 100,
      current: { score: 167 },
      trend: 'flat',
    });
  });

  it('rises with the uncapped score', () => {
    const events = [
      ...buildEvents(40, { severity: 4, ageHours: 1 }),
      ...buildSustainedCrisis(),
    ];

    expect(evaluateEasternEurope(events)).toMatchObject({
      riskScore: 100,
      previous: { score: 167 },
      current: { score: 325 },
      trend: 'up',
    });
  });
});

it.each([
  [2, false],
  [3, true],
])(
  'with %i disasters and 2 attacks has isDisasterDriven %s',
  (count, expected) => {
    const events = [
      ...buildEvents(count, { category: 'disaster' }),
      ...buildEvents(2),
    ];

    expect(evaluateEasternEurope(events).isDisasterDriven).toBe(expected);
  },
);
