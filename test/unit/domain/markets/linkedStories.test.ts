import {
  findCoveringWindow,
  findLinkedStories,
} from '../../../../src/domain/markets/linkedStories';
import { getInstrument } from '../../../../src/domain/markets/instrumentLists';
import { groupStories } from '../../../../src/domain/stories/groupStories';
import type { WorldEvent } from '../../../../src/types/event.types';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { buildPoints } from './buildPoints';

const findLeadsOfLastDay = (events: WorldEvent[], symbol = '^VIX') =>
  findLinkedStories(
    groupStories(events),
    getInstrument(symbol),
    buildPoints(25),
  ).map(({ lead }) => lead);

it.each([
  ['before the first point', buildEvent({ publishedAt: NOW - 25 * HOUR_MS })],
  ['of another category', buildEvent({ category: 'unrest' })],
])('omits an event %s', (_description, event) => {
  expect(findLeadsOfLastDay([event])).toEqual([]);
});

it('includes an event after the last point, when the market is closed', () => {
  const event = buildEvent({ publishedAt: NOW + 1 });

  expect(findLeadsOfLastDay([event])).toEqual([event]);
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

describe('on the chart of oil', () => {
  it.each([
    [
      'the commodity',
      { title: 'Workers blockade refineries', category: 'unrest' as const },
    ],
    ['a route', { title: 'Drone boat explodes', locationName: 'Red Sea' }],
    [
      'the exports of a producer',
      { title: 'Drone hits pipeline', countryCode: 'SA' },
    ],
    [
      'a serious attack on a producer',
      {
        title: 'Air strikes hit capital',
        countryCode: 'IR',
        severity: 4 as const,
      },
    ],
  ])('links a story about %s', (_, overrides) => {
    expect(findLeadsOfLastDay([buildEvent(overrides)], 'BZ=F')).toHaveLength(1);
  });

  it.each([
    'Air strike kills 20 at school',
    'Turmoil after foiled coup',
    'Fuel tanker explodes on highway',
    'Clash at palm oil plantation',
  ])('omits %j in Myanmar', title => {
    const event = buildEvent({ title, countryCode: 'MM', severity: 5 });

    expect(findLeadsOfLastDay([event], 'BZ=F')).toEqual([]);
  });

  it('prefers a story about oil to more severe ones in a producing country', () => {
    const producerEvents = Array.from({ length: 5 }, () =>
      buildEvent({ countryCode: 'RU', severity: 5 }),
    );
    const oilEvent = buildEvent({ title: 'Drone hits oil depot', severity: 3 });

    expect(findLeadsOfLastDay([...producerEvents, oilEvent], 'BZ=F')).toContain(
      oilEvent,
    );
  });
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
