import {
  EMPTY_EVENT_CACHE,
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
