import { HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { ingestEvents, ingestRecords } from './ingestRecords';

const LATER = NOW + 8 * HOUR_MS;

const original = {
  url: 'https://www.france24.com/en/depot',
  title: 'Rockets kill 4 at grain depot near Kherson',
  publishedAt: NOW - HOUR_MS,
};

const ingestRevision = (overrides, id = 'france24') => {
  const { cache } = ingestRecords([{ ...original, guid: 'a-1' }], {
    id: 'france24',
  });
  return ingestRecords([{ ...original, guid: 'a-1', ...overrides }], {
    cache,
    id,
    now: LATER,
  }).cache;
};

it('keeps the first id and time', () => {
  const [{ id }] = ingestEvents([original]);
  const title = 'Rockets kill 14 at grain depot near Kherson';

  expect(ingestRevision({ title, publishedAt: LATER }).items).toMatchObject([
    { id, publishedAt: original.publishedAt, title, severity: 5 },
  ]);
});

it.each([
  ['raises the severity', 'Rockets kill 14 near Kherson', LATER, LATER],
  ['raises the death count', 'Rockets kill 6 near Kherson', LATER, LATER],
  [
    'rewords the headline',
    'Four killed by rockets near Kherson',
    NOW,
    undefined,
  ],
])(
  'dates a revision that %s',
  (_description, title, fetchedAt, escalatedAt) => {
    expect(ingestRevision({ title }).items).toMatchObject([
      { title, fetchedAt, escalatedAt },
    ]);
  },
);

it('takes a correction that lowers the severity', () => {
  const title = 'Rockets hit grain depot near Kherson';

  expect(ingestRevision({ title }).items).toMatchObject([
    { title, severity: 3, deathCount: null },
  ]);
});

it('takes a correction that has no category and is over 6 hours old', () => {
  const title = 'Grain depot near Kherson is intact, owner says';

  expect(ingestRevision({ title }).items).toMatchObject([
    { title, category: 'breaking' },
  ]);
});

it('keeps the replaced headline', () => {
  const [event] = ingestRevision({
    title: 'Rockets kill 6 near Kherson',
  }).items;

  expect(event.earlierVersions).toEqual([
    { title: original.title, deathCount: 4, replacedAt: LATER },
  ]);
});

it('recognizes a revision by its guid when its URL follows its headline', () => {
  const revision = {
    title: 'Rockets kill 6 near Kherson',
    url: 'https://www.france24.com/en/six',
  };

  expect(ingestRevision(revision).items).toMatchObject([revision]);
});

it('takes a correction from another feed of the publisher', () => {
  const title = 'Rockets kill 2 at grain depot near Kherson';

  expect(ingestRevision({ title }, 'france24-americas').items).toMatchObject([
    { title },
  ]);
});

it('ignores a corrected headline that another feed still lists', () => {
  const title = 'Rockets hit grain depot near Kherson';
  const cache = ingestRevision({ title });

  expect(
    ingestEvents([original], { cache, id: 'france24-americas', now: LATER }),
  ).toMatchObject([{ title }]);
});

it('completes the analysis of a format 1 event without making it new', () => {
  const { cache } = ingestRecords([original]);
  const items = [
    { ...cache.items[0], severityReason: undefined, deathCount: null },
  ];

  expect(
    ingestEvents([original], { cache: { ...cache, items }, now: LATER }),
  ).toMatchObject([
    { severityReason: 'deaths', deathCount: 4, fetchedAt: NOW },
  ]);
});
