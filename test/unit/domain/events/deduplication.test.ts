import { EMPTY_EVENT_CACHE } from '../../../../src/domain/events/eventCache';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import { ingestEvents, ingestRecords } from './ingestRecords';

const original = {
  url: 'https://example.com/depot',
  title: 'Rockets hit grain depot near Kherson',
  publishedAt: NOW - 3 * HOUR_MS,
};

it('merges spellings of one URL', () => {
  const copy = {
    url: 'http://www.example.com/depot/?utm_source=mail#top',
    title: 'Grain depot near Kherson hit, officials say',
  };

  expect(ingestEvents([original, copy])).toEqual([
    expect.objectContaining(original),
  ]);
});

it('merges titles that differ in case and punctuation within 2 hours', () => {
  const copy = {
    title: 'ROCKETS HIT GRAIN DEPOT NEAR KHERSON!',
    publishedAt: original.publishedAt + 2 * HOUR_MS,
  };

  expect(ingestEvents([original, copy])).toHaveLength(1);
});

it('does not merge equal titles more than 2 hours apart', () => {
  expect(
    ingestEvents([original, { title: original.title, publishedAt: NOW }]),
  ).toHaveLength(2);
});

it('merges a title whose possessive ending GDELT has removed', () => {
  expect(
    ingestEvents([
      { title: 'Drones hit Sudan’s main port' },
      { title: 'Drones hit Sudan main port' },
    ]),
  ).toHaveLength(1);
});

it('merges non-Latin titles that differ in punctuation', () => {
  expect(
    ingestEvents([
      { title: 'Повінь у Карпатах' },
      { title: '«Повінь» у Карпатах!' },
    ]),
  ).toHaveLength(1);
});

it('takes only the higher severity from another source', () => {
  const { cache } = ingestRecords([original]);

  const events = ingestEvents([{ ...original, queriedTone: -7 }], {
    cache,
    id: 'gdelt',
  });

  expect(events).toMatchObject([{ title: original.title, severity: 5 }]);
});

it('returns the same list when a response has nothing new', () => {
  const { cache } = ingestRecords([original]);

  expect(ingestEvents([original], { cache, now: NOW + HOUR_MS })).toBe(
    cache.items,
  );
});

it('regression syndicated-duplicates: merges by URL and by title in one response', () => {
  // prettier-ignore
  const records = [
    ['https://example.com/depot', 'Rockets hit grain depot near Kherson', '11:00'],
    ['http://www.example.com/depot/?utm_source=mail#top', 'Grain depot near Kherson hit, officials say', '11:10'],
    ['https://example.org/story?id=7', 'ROCKETS HIT GRAIN DEPOT NEAR KHERSON!', '11:45'],
    ['https://example.org/story?id=8', 'Повінь у Карпатах', '11:45'],
    ['https://example.org/story?id=9', 'Протест у Львові', '11:50'],
  ].map(([url, title, time]) => ({ url, title, publishedAt: Date.parse(`2027-01-08T${time}Z`) }));

  expect(ingestEvents(records)).toMatchObject([
    records[4],
    records[3],
    records[0],
  ]);
});

it('ignores the headline that another feed gives to the same URL', () => {
  const { cache } = ingestRecords([original]);
  const copy = { ...original, title: 'Rockets hit depot near Kherson' };

  expect(ingestEvents([copy], { cache, id: 'npr' })).toMatchObject([original]);
});

it('does not merge an article into a hazard with the same title', () => {
  const hazard = buildEvent({ ...original, locationPrecision: 'exact' });
  const cache = { ...EMPTY_EVENT_CACHE, items: [hazard] };

  expect(ingestEvents([original], { cache })).toHaveLength(2);
});

it.each([
  ['URL', original],
  ['title', { ...original, url: 'https://example.org/copy' }],
])('lists each source that delivered the same %s', (_description, copy) => {
  const { cache } = ingestRecords([original]);

  expect(ingestEvents([copy], { cache, id: 'npr' })).toMatchObject([
    { sourceIds: ['dw', 'npr'] },
  ]);
});
