import {
  findCoveringWindow,
  findLinkedStories,
} from '../../../../src/domain/markets/linkedStories';
import type { WorldEvent } from '../../../../src/types/event.types';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { buildPoints } from './buildPoints';

const findLeadsOfLastDay = (events: WorldEvent[]) =>
  findLinkedStories(events, buildPoints(25)).map(({ lead }) => lead);

it.each([
  ['before the first point', buildEvent({ publishedAt: NOW - 25 * HOUR_MS })],
  ['after the last point', buildEvent({ publishedAt: NOW + 1 })],
  ['of another category', buildEvent({ category: 'unrest' })],
])('omits an event %s', (_description, event) => {
  expect(findLeadsOfLastDay([event])).toEqual([]);
});

it('counts the reports of one story once', () => {
  const events = [
    buildEvent({ storyId: 'port' }),
    buildEvent({ storyId: 'port' }),
  ];

  expect(findLeadsOfLastDay(events)).toHaveLength(1);
});

it('returns the five most severe stories, newest first', () => {
  const events = ([2, 4, 5, 1, 3, 5, 4] as const).map((severity, ageHours) =>
    buildEvent({ severity, publishedAt: NOW - ageHours * HOUR_MS }),
  );

  expect(findLeadsOfLastDay(events).map(({ severity }) => severity)).toEqual([
    4, 5, 3, 5, 4,
  ]);
});

it.each([
  [24, '24h'],
  [25, '72h'],
  [720, '7d'],
])(
  'covers a period of %i hours with the feed window %s',
  (hours, expectedWindow) => {
    expect(findCoveringWindow(NOW - hours * HOUR_MS, NOW)).toBe(expectedWindow);
  },
);
