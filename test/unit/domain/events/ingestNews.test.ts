import { isScoredEvent } from '../../../../src/domain/events/eventPredicates';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { ingestEvents, ingestRecords } from './ingestRecords';

const UNCATEGORIZED_TITLE = 'Poland appoints a new culture minister';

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
  it('is breaking news with a region', () => {
    const [event] = ingestEvents([{ title: UNCATEGORIZED_TITLE }]);

    expect(event).toMatchObject({
      category: 'breaking',
      severity: 1,
      countryCode: 'PL',
      regionId: 'eastern-europe',
    });
  });

  it('is not scored', () => {
    const [event] = ingestEvents([{ title: UNCATEGORIZED_TITLE }]);

    expect(isScoredEvent(event)).toBe(false);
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
      ingestEvents([{ title: UNCATEGORIZED_TITLE }], { id: 'yonhap' }),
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

describe('a regional feed’s headline without a category', () => {
  const BEIRUT = {
    kind: 'city',
    name: 'Beirut',
    countryCode: 'LB',
    lat: 33.89,
    lon: 35.5,
    radiusKm: 25,
  };
  const LEBANON = { kind: 'country', countryCode: 'LB' };

  it.each([
    ['kept in a watched country', 'Banks stay shut in Lebanon', LEBANON, 0, 1],
    ['kept in a watched city', 'Banks stay shut in Beirut', BEIRUT, 0, 1],
    [
      'dropped if it names only the city’s country',
      'Banks stay shut in Lebanon',
      BEIRUT,
      0,
      0,
    ],
    ['dropped at 6 hours old', 'Banks stay shut in Beirut', BEIRUT, 6, 0],
  ])('is %s', (_description, title, location, ageHours, expectedCount) => {
    const record = { title, publishedAt: NOW - ageHours * HOUR_MS };

    expect(
      ingestEvents([record], { id: 'al-monitor', watchlist: [location] }),
    ).toHaveLength(expectedCount);
  });
});

describe('validation', () => {
  it.each([
    ['url', { url: 'intent://scan' }],
    ['title', { title: '  ' }],
    ['title', { title: 'x'.repeat(501) }],
    ['publishedAt', { publishedAt: null }],
    ['publishedAt', { publishedAt: NaN }],
    ['publishedAt', { publishedAt: NOW + 12 * HOUR_MS + 1 }],
  ])(
    'skips a record with an invalid %s and names the field (%#)',
    (field, overrides) => {
      const result = ingestRecords([overrides, {}]);

      expect(result.cache.items).toHaveLength(1);
      expect(result.skipReasons).toEqual([expect.stringContaining(field)]);
    },
  );

  it('clamps a date 12 hours ahead to the fetch time', () => {
    expect(
      ingestEvents([{ publishedAt: NOW + 12 * HOUR_MS }])[0].publishedAt,
    ).toBe(NOW);
  });

  it('drops a record older than 7 days without reporting it as invalid', () => {
    expect(ingestRecords([{ publishedAt: NOW - 8 * DAY_MS }])).toMatchObject({
      cache: { items: [] },
      expiredCount: 1,
      skipReasons: [],
    });
  });

  it('truncates a long summary', () => {
    expect(
      ingestEvents([{ summary: 'x'.repeat(5000) }])[0].summary,
    ).toHaveLength(600);
  });
});
