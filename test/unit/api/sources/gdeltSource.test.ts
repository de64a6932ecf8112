import { replayResponse } from '../../../../scripts/sources/replayResponse';
import { createGdeltSource } from '../../../../src/api/sources/gdeltSource';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildSourceRequest, NOW } from '../../../builders';
import { createStubClient, readFixture } from '../httpStubs';

const fetchBody = (body: string, request = buildSourceRequest()) =>
  createGdeltSource(createStubClient(body)).fetchEvents(request);

const buildBody = (overrides: object[]): string =>
  JSON.stringify({
    articles: overrides.map((fields, index) => ({
      url: `https://wire.example/${index}`,
      title: `Missile attack destroys depot ${index}`,
      seendate: '20270108T113000Z',
      ...fields,
    })),
  });

const ARTICLE_BODY = buildBody([{}]);
const REJECTION_BODY = 'That phrase is too short.';

/** Sends one request for each of `bodies` from the first launch on, and returns their parameters. */
const collectRequests = async (bodies: string[]) => {
  const client = createStubClient(() => bodies[client.requests.length - 1]);
  let request = buildSourceRequest();
  while (client.requests.length < bodies.length) {
    try {
      const { cursor } = await createGdeltSource(client).fetchEvents(request);
      request = buildSourceRequest({ lastSuccessAt: NOW, cursor });
    } catch {
      request.consecutiveErrorCount += 1;
    }
  }
  return client.getQueries();
};

/** Returns the queries that follow a successful backfill. */
const collectQueries = async (requestCount: number, body = '{}') => {
  const requests = await collectRequests([
    ARTICLE_BODY,
    ...Array(requestCount).fill(body),
  ]);
  return requests.slice(1).map(parameters => parameters.query);
};

describe('GDELT requests', () => {
  it.each([
    ['on first launch', null, '7d'],
    ['after a gap of over a day', NOW - 25 * HOUR_MS, '7d'],
    ['after a recent success', NOW - HOUR_MS, '24h'],
  ])('sets the timespan %s', async (_, lastSuccessAt, timespan) => {
    const client = createStubClient('{}');

    await createGdeltSource(client).fetchEvents(
      buildSourceRequest({ lastSuccessAt }),
    );

    expect(client.getQueries()).toMatchObject([
      { mode: 'artlist', format: 'json', maxrecords: '250', timespan },
    ]);
  });

  it('rotates through seven queries', async () => {
    const queries = await collectQueries(8);

    expect(new Set(queries).size).toBe(7);
    expect(queries[7]).toBe(queries[0]);
  });

  it('rotates after a rejected query too', async () => {
    expect(new Set(await collectQueries(7, REJECTION_BODY)).size).toBe(7);
  });

  it.each([
    ['is empty', '{}'],
    ['is rejected', REJECTION_BODY],
  ])(
    'alternates the backfill with other queries while it %s',
    async (_, body) => {
      const requests = await collectRequests([
        body,
        ...Array(4).fill(ARTICLE_BODY),
      ]);

      expect(requests.map(({ timespan }) => timespan)).toEqual([
        '7d',
        '24h',
        '7d',
        '24h',
        '24h',
      ]);
    },
  );

  it('keeps every query within 220 characters', async () => {
    const lengths = (await collectQueries(7)).map(query => query.length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(220);
  });
});

describe('GDELT responses', () => {
  it('maps English articles, without the country of the publisher', async () => {
    const { records, skipReasons } = await fetchBody(readFixture('gdelt.json'));

    expect(skipReasons).toEqual([]);
    expect(records).toHaveLength(2);
    expect(records[0]).toEqual({
      url: 'https://lakesidecourier.example/a',
      title: 'Artillery fire in Khartoum displaces 11,000',
      summary: '',
      publishedAt: Date.UTC(2027, 0, 8, 11, 30),
      queriedTone: -7,
    });
  });

  it('gives a record the category and tone of a theme query', async () => {
    const { records } = await fetchBody(
      buildBody([{}]),
      buildSourceRequest({ lastSuccessAt: NOW, cursor: { queryIndex: '1' } }),
    );

    expect(records).toMatchObject([
      { queriedCategory: 'conflict', queriedTone: -5 },
    ]);
  });

  it('skips an article without a readable date', async () => {
    const seendates = [
      '20270105T090000Z',
      '',
      null,
      'last Tuesday',
      '20261345T250000Z',
    ];

    const { records, skipReasons } = await fetchBody(
      buildBody(seendates.map(seendate => ({ seendate }))),
    );

    expect(records).toMatchObject([{ publishedAt: Date.UTC(2027, 0, 5, 9) }]);
    expect(skipReasons).toHaveLength(4);
  });

  it('ranks the earliest copy of a syndicated headline first', async () => {
    const title = 'Shelling cuts power in Kherson';
    const copies = [{ title }, { title, seendate: '20270108T080000Z' }];

    const { records } = await fetchBody(
      buildBody([...Array(40).fill({}), ...copies]),
    );

    expect(records[0]).toMatchObject({
      title,
      publishedAt: Date.UTC(2027, 0, 8, 8),
    });
  });

  it('stores 25 articles with a category, whatever ranks above them', async () => {
    const uncategorized = Array.from({ length: 60 }, (_, index) => ({
      title: `Bakery opens shop number ${index % 30}`,
    }));
    const body = buildBody([...uncategorized, ...Array(40).fill({})]);

    const { events } = await replayResponse('gdelt', Buffer.from(body), NOW);

    expect(events).toHaveLength(25);
  });

  it('reads a title with an unescaped backslash and control character', async () => {
    const body = buildBody([{ title: 'TITLE "quoted"' }]).replace(
      'TITLE',
      'Malware in C:\\Windows\tis',
    );

    const { records } = await fetchBody(body);

    expect(records[0].title).toBe('Malware in C:\\Windows is "quoted"');
  });

  it('treats an empty object as no match', async () => {
    expect(await fetchBody('{}\n')).toMatchObject({
      records: [],
      skipReasons: [],
    });
  });

  it.each([
    ['Please limit requests to one every few seconds.', 'rateLimited'],
    ['A maximum of 250 records is allowed.', 'queryRejected'],
    ['That phrase is too short.', 'queryRejected'],
    ['Content-type: text/html\n\nInvalid format.', 'queryRejected'],
    ['{"tonechart":[]}', 'invalidResponse'],
  ])('rejects the body %j as %s', async (body, code) => {
    await expect(fetchBody(body)).rejects.toMatchObject({ code });
  });
});
