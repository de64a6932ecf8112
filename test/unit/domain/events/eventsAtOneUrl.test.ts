import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { NOW } from '../../../builders';
import { ingestEvents, ingestRecords } from './ingestRecords';

const listTitles = events => events.map(event => event.title).sort();

describe('a live blog', () => {
  const TALKS = 'Live: ceasefire talks on Sudan resume';
  const STRIKE = 'Live: air strike kills 34 at market in Sudan';
  const blog = { url: 'https://desk.example/live/sudan', publishedAt: NOW };

  const retitleBlog = (
    firstTitle,
    title,
    now = NOW + 2 * DAY_MS,
    id = 'dw',
  ) => {
    const { cache, seenRecords } = ingestRecords(
      [{ ...blog, title: firstTitle }],
      { id },
    );
    return ingestRecords([{ ...blog, title }], { cache, seenRecords, now, id })
      .cache;
  };

  it('that is retitled with another incident is a new event at its fetch time', () => {
    expect(retitleBlog(TALKS, STRIKE).items).toMatchObject([
      { title: STRIKE, publishedAt: NOW + 2 * DAY_MS },
      { title: TALKS, publishedAt: NOW },
    ]);
  });

  it('keeps its format 1 id for its first event', () => {
    expect(retitleBlog(TALKS, STRIKE).items[1].id).toBe('2efdfu8af');
  });

  it('is revised when the death count of its incident rises', () => {
    const title = 'Live: air strike kills 51 at market in Sudan';

    expect(retitleBlog(STRIKE, title, NOW + HOUR_MS).items).toMatchObject([
      { title, publishedAt: NOW },
    ]);
  });

  it('is a new event when it reports a similar incident two days later', () => {
    expect(
      retitleBlog(STRIKE, 'Live: air strike kills 51 at market in Sudan').items,
    ).toHaveLength(2);
  });

  it('is dated at its fetch if its first headline was dropped', () => {
    const { items } = retitleBlog(
      'Live: Sudan’s cabinet meets',
      STRIKE,
      NOW + DAY_MS,
      'dabanga',
    );

    expect(items).toMatchObject([{ title: STRIKE, publishedAt: NOW + DAY_MS }]);
  });

  it('adds no event when its second headline is delivered again', () => {
    const cache = retitleBlog(TALKS, STRIKE);

    expect(
      ingestEvents([{ ...blog, title: STRIKE }], {
        cache,
        now: NOW + 3 * DAY_MS,
      }),
    ).toBe(cache.items);
  });
});

describe.each([
  [
    'one link and their own guids',
    index => ({ url: 'https://alerts.example/current', guid: `a-${index}` }),
  ],
  ['one link and no guids', () => ({ url: 'https://alerts.example/current' })],
  [
    'a route in the fragment',
    index => ({ url: `https://portal.example/#/story/${index}` }),
  ],
])('items with %s', (_description, buildIdentity) => {
  const records = [
    'Flood forces 400 families from homes in Malawi',
    'Wildfire closes highway in Chile',
    'Landslide kills three in Nepal',
  ].map((title, index) => ({
    title,
    publishedAt: NOW - (3 - index) * HOUR_MS,
    ...buildIdentity(index),
  }));

  it('are separate events', () => {
    expect(listTitles(ingestEvents(records))).toEqual(listTitles(records));
  });

  it('keep their own dates when each replaces the one before', () => {
    const { cache } = ingestRecords([records[0]]);

    expect(
      ingestEvents([records[1]], { cache }).map(event => event.publishedAt),
    ).toEqual([records[1].publishedAt, records[0].publishedAt]);
  });

  it('keep their ids when the first leaves the feed', () => {
    const { cache } = ingestRecords(records);

    expect(ingestEvents(records.slice(1), { cache })).toBe(cache.items);
  });
});

it('separates similar items at one link by their guids', () => {
  const records = [
    'Shelling wounds six in Kherson',
    'Shelling kills two in Kherson',
  ].map((title, index) => ({
    title,
    url: 'https://alerts.example/current',
    guid: `a-${index}`,
  }));

  expect(ingestEvents(records)).toHaveLength(2);
});

it('merges an article whose link and guid vary only by fragment', () => {
  const records = [
    'Shelling wounds six in Kherson',
    'Shelling wounds seven in Kherson',
  ].map((title, index) => {
    const url = `https://wire.example/kherson#${index}`;
    return { title, url, guid: url };
  });

  expect(ingestEvents(records)).toHaveLength(1);
});

it('separates an unmarked live blog’s new incident in the same city', () => {
  const blog = { url: 'https://desk.example/sudan', publishedAt: NOW };
  const { cache } = ingestRecords([
    { ...blog, title: 'Ceasefire talks resume in Khartoum' },
  ]);
  const strike = {
    ...blog,
    title: 'Air strike kills 34 at market in Khartoum',
  };

  expect(ingestEvents([strike], { cache, now: NOW + 2 * DAY_MS })).toHaveLength(
    2,
  );
});

it('separates articles to which a feed gives one guid', () => {
  const { cache } = ingestRecords([
    { title: 'Poland appoints a new culture minister', guid: '1' },
  ]);

  expect(
    ingestEvents([{ title: 'Chile opens a lithium mine', guid: '1' }], {
      cache,
    }),
  ).toHaveLength(2);
});

it('keeps incidents in one city that share a link and have no guid', () => {
  const records = [
    'Shelling wounds six in Kherson',
    'Drone strike kills two in Kherson',
    'Shelling damages school in Kherson',
  ].map((title, index) => ({
    title,
    url: 'https://wire.example/log',
    publishedAt: NOW - index * 3 * HOUR_MS,
  }));

  expect(ingestEvents(records)).toHaveLength(3);
});

it('keeps one event for a title that is listed again with another fragment and guid', () => {
  const records = [0, 3, 6].map(hours => ({
    title: 'Shelling wounds six in Kherson',
    url: `https://wire.example/a#${hours}`,
    guid: `item-${hours}`,
    publishedAt: NOW - hours * HOUR_MS,
  }));

  expect(ingestEvents(records)).toHaveLength(1);
});

describe('when a URL is retitled under its old date', () => {
  const retitleArticle = (titles, { ageMs, delayMs }) => {
    const [first, second] = titles.map(title => ({
      title,
      url: 'https://wire.example/a',
      publishedAt: NOW - ageMs,
    }));
    const { cache, seenRecords } = ingestRecords([first]);
    return ingestEvents([second], {
      cache,
      seenRecords,
      now: NOW + delayMs,
    }).map(({ title }) => title);
  };

  it('replaces a headline whose correction changes the category', () => {
    const titles = [
      'Airliner shot down over Sudan, 80 dead',
      'Plane crashes in Sudan, 8 dead',
    ];

    expect(retitleArticle(titles, { ageMs: 0, delayMs: HOUR_MS })).toEqual([
      titles[1],
    ]);
  });

  it('adds the strike of the next day in a live blog', () => {
    const titles = [
      'Live: Russian drone strike kills 3 in Kharkiv',
      'Live: Russian missile strike kills 8 in Kharkiv',
    ];

    expect(
      retitleArticle(titles, { ageMs: 0, delayMs: 29 * HOUR_MS }),
    ).toHaveLength(2);
  });

  it('adds the new incident of a live blog that is older than the cache', () => {
    const titles = [
      'Live: talks resume in Cairo',
      'Live: air strike kills 34 in Gaza',
    ];

    expect(
      retitleArticle(titles, { ageMs: 9 * DAY_MS, delayMs: HOUR_MS }),
    ).toEqual([titles[1]]);
  });
});
