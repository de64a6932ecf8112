import { sum } from 'd3-array';
import { startOfDay } from 'date-fns/startOfDay';
import fc from 'fast-check';
import { indexStories } from '../../../../src/domain/stories/groupStories';
import {
  computeRiskBreakdown,
  findLargestContributions,
} from '../../../../src/domain/theaters/riskBreakdown';
import type { WorldEvent } from '../../../../src/types/event.types';
import { DAY_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { buildEvents, evaluateEasternEurope } from '../../../theaterBuilders';

const eventArbitrary = fc
  .record({
    category: fc.constantFrom('conflict', 'unrest', 'cyber', 'disaster'),
    severity: fc.constantFrom(1, 2, 3, 4, 5),
    publishedAt: fc.integer({ min: NOW - 7 * DAY_MS, max: NOW }),
  })
  .map(buildEvent);

const assertForAnyEvents = (assertion: (events: WorldEvent[]) => void) =>
  fc.assert(
    fc.property(
      fc.array(eventArbitrary, { maxLength: 150, size: 'max' }),
      assertion,
    ),
    { seed: 1 },
  );

const computeBreakdown = (events: WorldEvent[]) =>
  computeRiskBreakdown(evaluateEasternEurope(events), events);

it('keeps the score of any events an integer from 0 to 100', () => {
  assertForAnyEvents(events => {
    const { riskScore } = evaluateEasternEurope(events);

    expect(Number.isInteger(riskScore)).toBe(true);
    expect(riskScore).toBeGreaterThanOrEqual(0);
    expect(riskScore).toBeLessThanOrEqual(100);
  });
});

describe.each(['days', 'categories'] as const)('the points of the %s', key => {
  it('add up to the uncapped score', () => {
    assertForAnyEvents(events => {
      const points = computeBreakdown(events)[key].map(part => part.points);

      expect(sum(points)).toBe(evaluateEasternEurope(events).current.score);
    });
  });

  it('differ from their weights by less than 1', () => {
    assertForAnyEvents(events => {
      for (const { points, weight } of computeBreakdown(events)[key]) {
        expect(Math.abs(points - weight)).toBeLessThan(1);
      }
    });
  });
});

it('divides days at local midnight', () => {
  const midnight = startOfDay(NOW).getTime();

  const { days } = computeBreakdown([
    buildEvent({ category: 'cyber', publishedAt: midnight }),
    buildEvent({ category: 'unrest', publishedAt: midnight - 1 }),
  ]);

  expect(days.slice(-2)).toMatchObject([
    { categories: [{ category: 'unrest' }] },
    { categories: [{ category: 'cyber' }], startsAt: midnight },
  ]);
});

it('ranks stories by the summed weight of their reports', () => {
  const events = [
    ...buildEvents(1, { storyId: 'single', severity: 5 }),
    ...buildEvents(3, { storyId: 'repeated', severity: 2 }),
    ...buildEvents(2, { storyId: 'old', severity: 4, ageHours: 72 }),
  ];

  const contributions = findLargestContributions(
    events,
    indexStories(events),
    NOW,
  );

  expect(contributions.map(({ story, points }) => [story.id, points])).toEqual([
    ['repeated', 6],
    ['single', 5],
    ['old', 4],
  ]);
});
