import {
  EMPTY_EVENT_CACHE,
  insertEvents,
  isRetainable,
  pruneEventCache,
} from '../../../../src/domain/events/eventCache';
import { DAY_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';

const pruneEvents = items =>
  pruneEventCache({ ...EMPTY_EVENT_CACHE, items }, NOW);

it('keeps an event for exactly 7 days', () => {
  const items = [
    buildEvent({ publishedAt: NOW - 7 * DAY_MS }),
    buildEvent({ publishedAt: NOW - 7 * DAY_MS - 1 }),
  ];

  expect(pruneEvents(items).items).toEqual([items[0]]);
});

it('removes the oldest events above 5,000', () => {
  const items = Array.from({ length: 5002 }, (_, index) =>
    buildEvent({ publishedAt: NOW - index }),
  );

  expect(pruneEvents(items).items).toEqual(items.slice(0, 5000));
});

it('keeps the score inputs of a pruned event for an eighth day', () => {
  const publishedAt = NOW - 7.5 * DAY_MS;

  const { prunedItems } = pruneEvents([
    buildEvent({ publishedAt }),
    buildEvent({ publishedAt: NOW - 8.5 * DAY_MS }),
  ]);

  expect(prunedItems).toEqual([
    {
      publishedAt,
      category: 'conflict',
      severity: 3,
      regionId: 'eastern-europe',
    },
  ]);
});

it('keeps no score inputs of a pruned event without coordinates', () => {
  const event = buildEvent({ publishedAt: NOW - 7.5 * DAY_MS, lat: null });

  expect(pruneEvents([event]).prunedItems).toEqual([]);
});

it.each([
  ['headline', 7],
  ['fleetTracker', 15],
])('keeps a %s deployment for %d days', (origin, dayCount) => {
  const reportedAt = NOW - dayCount * DAY_MS;
  const deployments = [
    { origin, reportedAt },
    { origin, reportedAt: reportedAt - 1 },
  ];

  expect(
    pruneEventCache({ ...EMPTY_EVENT_CACHE, deployments }, NOW).deployments,
  ).toEqual([deployments[0]]);
});

it('does not admit an event older than all of a full cache', () => {
  const cache = { ...EMPTY_EVENT_CACHE, items: Array(5000).fill(buildEvent()) };

  expect(isRetainable(cache, NOW - 1, NOW)).toBe(false);
});

it('inserts events between the stored ones by time', () => {
  const events = [0, 1, 2, 3].map(ageMs =>
    buildEvent({ publishedAt: NOW - ageMs }),
  );

  expect(insertEvents([events[0], events[2]], [events[3], events[1]])).toEqual(
    events,
  );
});
