import { EMPTY_EVENT_CACHE } from '../../../../src/domain/events/eventCache';
import { ingestNews } from '../../../../src/domain/events/ingestNews';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildNewsRecord, NOW } from '../../../builders';

const UNCATEGORIZED_TITLE = 'Poland appoints a new culture minister';

const ingestRecords = (
  records,
  { cache = EMPTY_EVENT_CACHE, id = 'dw', group = 'world', now = NOW } = {},
) =>
  ingestNews(
    cache,
    { records: records.map(buildNewsRecord) },
    { source: { id, group }, now },
  );

const ingestEvents = (records, options?) =>
  ingestRecords(records, options).cache.items;

describe('analysis', () => {
  it('derives category, country and theater from the headline', () => {
    const [event] = ingestEvents([
      { title: 'Artillery fire reported in Khartoum' },
    ]);

    expect(event).toMatchObject({
      category: 'conflict',
      countryCode: 'SD',
      regionId: 'sudan',
      locationPrecision: 'city',
    });
  });

  it('leaves an unknown location null', () => {
    const [event] = ingestEvents([
      { title: 'Ransomware gang leaks shipping records' },
    ]);

    expect(event).toMatchObject({
      countryCode: null,
      lat: null,
      lon: null,
      regionId: null,
      layer: null,
    });
  });

  it('assigns a located cyber report to the cyber layer', () => {
    const [event] = ingestEvents([
      { title: 'Ransomware halts terminal in Rotterdam' },
    ]);

    expect(event.layer).toBe('cyber');
  });

  it('orders events newest first', () => {
    const events = ingestEvents([
      { publishedAt: NOW - 2 },
      { publishedAt: NOW },
      { publishedAt: NOW - 1 },
    ]);

    expect(events.map(event => NOW - event.publishedAt)).toEqual([0, 1, 2]);
  });
});

describe('a headline without a category', () => {
  it('is breaking news with a region but no coordinates', () => {
    const [event] = ingestEvents([{ title: UNCATEGORIZED_TITLE }]);

    expect(event).toMatchObject({
      category: 'breaking',
      severity: 1,
      countryCode: 'PL',
      regionId: 'eastern-europe',
      lat: null,
    });
  });

  it('is dropped at 6 hours old', () => {
    expect(
      ingestEvents([
        { title: UNCATEGORIZED_TITLE, publishedAt: NOW - 6 * HOUR_MS },
      ]),
    ).toEqual([]);
  });

  it('is dropped from a regional feed', () => {
    expect(
      ingestEvents([{ title: UNCATEGORIZED_TITLE }], { group: 'regional' }),
    ).toEqual([]);
  });

  it.each([
    { sections: ['Sports'] },
    { url: 'https://wire.example/business/minister' },
  ])('is dropped from the excluded section in %j', overrides => {
    expect(
      ingestEvents([{ title: UNCATEGORIZED_TITLE, ...overrides }]),
    ).toEqual([]);
  });
});

describe('validation', () => {
  it.each([
    ['url', { url: 'intent://scan' }],
    ['title', { title: '  ' }],
    ['title', { title: 'x'.repeat(501) }],
    ['publishedAt', { publishedAt: null }],
    ['publishedAt', { publishedAt: NaN }],
    ['publishedAt', { publishedAt: NOW + 12 * DAY_MS }],
  ])(
    'skips a record with an invalid %s and names the field (%#)',
    (field, overrides) => {
      const result = ingestRecords([overrides, {}]);

      expect(result.cache.items).toHaveLength(1);
      expect(result.skipReasons).toEqual([expect.stringContaining(field)]);
    },
  );

  it('clamps a date a few minutes ahead to the fetch time', () => {
    expect(
      ingestEvents([{ publishedAt: NOW + 4 * MINUTE_MS }])[0].publishedAt,
    ).toBe(NOW);
  });

  it('drops a record older than 7 days without reporting it as invalid', () => {
    expect(ingestRecords([{ publishedAt: NOW - 8 * DAY_MS }])).toMatchObject({
      cache: { items: [] },
      skipReasons: [],
    });
  });

  it('truncates a long summary', () => {
    expect(
      ingestEvents([{ summary: 'x'.repeat(5000) }])[0].summary,
    ).toHaveLength(600);
  });
});

describe('deduplication', () => {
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

  it('does not merge non-Latin titles whose URLs differ only in the query', () => {
    const events = ingestEvents([
      { url: 'https://example.org/story?id=8', title: 'Повінь у Карпатах' },
      { url: 'https://example.org/story?id=9', title: 'Протест у Львові' },
    ]);

    expect(events).toHaveLength(2);
  });

  it('takes a revised headline of higher severity and keeps the first id and time', () => {
    const { cache } = ingestRecords([original]);
    const title = 'Rockets kill 14 at grain depot near Kherson';

    const events = ingestEvents([{ ...original, title, publishedAt: NOW }], {
      cache,
    });

    expect(events).toEqual([
      expect.objectContaining({
        id: cache.items[0].id,
        publishedAt: original.publishedAt,
        title,
        severity: 5,
      }),
    ]);
  });

  it('takes a revised headline of equal severity', () => {
    const { cache } = ingestRecords([
      { ...original, title: 'Rockets kill 14 near Kherson' },
    ]);
    const title = 'Rockets kill 31 near Kherson';

    expect(ingestEvents([{ ...original, title }], { cache })).toEqual([
      { ...cache.items[0], title },
    ]);
  });

  it('keeps the headline of the highest severity', () => {
    const { cache } = ingestRecords([
      { ...original, title: 'Rockets kill 14 near Kherson' },
    ]);

    expect(ingestEvents([original], { cache })).toBe(cache.items);
  });

  it('takes only the higher severity from another source', () => {
    const { cache } = ingestRecords([original]);

    const events = ingestEvents([{ ...original, queriedTone: -7 }], {
      cache,
      id: 'gdelt',
      group: 'aggregator',
    });

    expect(events).toEqual([{ ...cache.items[0], severity: 5 }]);
  });

  it('returns the same list when a response has nothing new', () => {
    const { cache } = ingestRecords([original]);

    expect(ingestEvents([original], { cache, now: NOW + HOUR_MS })).toBe(
      cache.items,
    );
  });
});

it('records one deployment for two reports of one movement', () => {
  const { cache } = ingestRecords([
    { title: 'Spain deploys fighter jets to Lithuania' },
    { title: 'Spanish fighter jets arrive in Lithuania' },
  ]);

  expect(cache.deployments).toEqual([
    expect.objectContaining({ assetType: 'fighter', theaterId: 'baltic' }),
  ]);
});
