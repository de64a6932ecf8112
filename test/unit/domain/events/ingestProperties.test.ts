import fc from 'fast-check';
import {
  EMPTY_EVENT_CACHE,
  pruneEventCache,
} from '../../../../src/domain/events/eventCache';
import { ingestNews } from '../../../../src/domain/events/ingestNews';
import { HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';

const TITLES = [
  'Rockets hit depot near Kherson',
  'ROCKETS HIT DEPOT NEAR KHERSON!',
  'Rockets kill 14 near Kherson',
  'Floods kill three in Kenya',
  'Minister opens library',
];

const recordsArbitrary = fc.array(
  fc.record({
    url: fc.oneof(
      {
        weight: 9,
        arbitrary: fc.nat(5).map(index => `https://wire.example/${index}`),
      },
      { weight: 1, arbitrary: fc.string() },
    ),
    title: fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...TITLES) },
      { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    ),
    summary: fc.string(),
    publishedAt: fc.option(
      fc
        .constantFrom(-20, -1, 0, 1, 2, 3, 5, 100, 200)
        .map(ageHours => NOW - ageHours * HOUR_MS),
    ),
  }),
);

const ingestRecords = (cache, records) =>
  pruneEventCache(
    ingestNews(
      cache,
      { records },
      { source: { id: 'dw', suppliesBreaking: true }, now: NOW },
    ).cache,
    NOW,
  );

const assertProperty = predicate =>
  fc.assert(fc.property(recordsArbitrary, predicate), {
    seed: 1,
    numRuns: 500,
  });

it('gives the same cache when a response is ingested twice', () => {
  assertProperty(records => {
    const cache = ingestRecords(EMPTY_EVENT_CACHE, records);

    expect(ingestRecords(cache, records)).toEqual(cache);
  });
});

it('never stores two events with one id', () => {
  assertProperty(records => {
    const ids = ingestRecords(EMPTY_EVENT_CACHE, records).items.map(
      event => event.id,
    );

    expect(new Set(ids).size).toBe(ids.length);
  });
});

it('never stores an event with a missing or future time', () => {
  assertProperty(records => {
    const { items } = ingestRecords(EMPTY_EVENT_CACHE, records);

    expect(
      items.filter(
        event => !(event.publishedAt > 0 && event.publishedAt <= NOW),
      ),
    ).toEqual([]);
  });
});
