import {
  EMPTY_EVENT_CACHE,
  pruneEventCache,
} from '../../../../src/domain/events/eventCache';
import { countCollectedDays } from '../../../../src/domain/theaters/evaluateTheaters';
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

  it('ignores an event that has a region but no coordinates', () => {
    const events = buildEvents(3, {
      category: 'breaking',
      lat: null,
      lon: null,
    });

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
  ])(
    'is $trend for a change of $scoreChange',
    ({ count, ageHours, scoreChange, trend }) => {
      const events = buildEvents(count, { severity: 1, ageHours });

      expect(evaluateEasternEurope(events)).toMatchObject({
        scoreChange,
        trend,
      });
    },
  );

  it('is unknown until news has been collected for 24 hours', () => {
    const events = buildEvents(10);

    expect(evaluateEasternEurope(events, { collectedHours: 23 })).toMatchObject(
      { scoreChange: null, trend: 'flat' },
    );
    expect(evaluateEasternEurope(events, { collectedHours: 24 }).trend).toBe(
      'up',
    );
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

describe('sustained-crisis-score', () => {
  const CAPPED_FIGURES = {
    riskScore: 100,
    posture: 'Severe',
    trend: 'flat',
    previousUncappedScore: 167,
  };

  it('stays Severe at a constant event rate', () => {
    expect(evaluateEasternEurope(buildSustainedCrisis())).toMatchObject({
      ...CAPPED_FIGURES,
      uncappedScore: 167,
    });
  });

  it('records a further surge in the uncapped score', () => {
    const events = [
      ...buildEvents(40, { severity: 4, ageHours: 1 }),
      ...buildSustainedCrisis(),
    ];

    expect(evaluateEasternEurope(events)).toMatchObject({
      ...CAPPED_FIGURES,
      uncappedScore: 325,
    });
  });
});

describe('activity', () => {
  it('is constant at a constant event rate', () => {
    const { activity } = evaluateEasternEurope(buildSustainedCrisis());

    expect(new Set(activity)).toEqual(new Set([48]));
  });

  it('ends with the severity of the last 24 hours', () => {
    const { activity } = evaluateEasternEurope(
      buildEvents(2, { severity: 4, ageHours: 1 }),
    );

    expect(activity.slice(-2)).toEqual([0, 8]);
  });
});

it.each([
  [23, 0],
  [24, 1],
  [167, 6],
  [500, 7],
])('counts %i hours of collection as %i days', (hours, expectedDayCount) => {
  const period = {
    collectionStartedAt: NOW - hours * HOUR_MS,
    evaluatedAt: NOW,
  };

  expect(countCollectedDays(period)).toBe(expectedDayCount);
});
