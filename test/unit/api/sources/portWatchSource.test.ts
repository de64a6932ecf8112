import { createPortWatchSource } from '../../../../src/api/sources/portWatchSource';
import { buildSourceRequest } from '../../../builders';
import { createStubClient, readFixture, readJsonFixture } from '../httpStubs';

const ROWS = readJsonFixture('portwatch.json').features;

const fetchJson = (json: object) =>
  createPortWatchSource(
    createStubClient(JSON.stringify(json)),
  ).fetchChokepointTraffic(buildSourceRequest());

/** Returns the response to the fixture with `attributes` changed in its newest row. */
const fetchWithNewestRow = (attributes: object) =>
  fetchJson({
    features: [
      { attributes: { ...ROWS[0].attributes, ...attributes } },
      ...ROWS.slice(1),
    ],
  });

it('requests 150 days of six chokepoints in one query', async () => {
  const client = createStubClient(readFixture('portwatch.json'));

  await createPortWatchSource(client).fetchChokepointTraffic(
    buildSourceRequest(),
  );

  expect(client.getQueries()).toEqual([
    {
      where:
        "portid IN ('chokepoint6','chokepoint4','chokepoint1','chokepoint3','chokepoint5','chokepoint11') AND date >= DATE '2026-08-11'",
      outFields: 'date,portid,n_total,n_tanker',
      orderByFields: 'date DESC',
      f: 'json',
    },
  ]);
});

it('returns the days of each listed chokepoint, oldest first', async () => {
  const { chokepoints } = await fetchJson({ features: ROWS });

  expect(chokepoints).toEqual([
    {
      id: 'chokepoint6',
      days: [
        { date: Date.UTC(2026, 11, 31), shipCount: 10, tankerCount: 5 },
        { date: Date.UTC(2027, 0, 1), shipCount: 6, tankerCount: 3 },
        { date: Date.UTC(2027, 0, 2), shipCount: 0, tankerCount: 0 },
        { date: Date.UTC(2027, 0, 3), shipCount: 4, tankerCount: 2 },
      ],
    },
  ]);
});

it('reads a date in epoch milliseconds', async () => {
  const date = Date.UTC(2027, 0, 4);

  const { chokepoints } = await fetchWithNewestRow({ date });

  expect(chokepoints[0].days[3].date).toBe(date);
});

it('counts a repeated day once', async () => {
  const { chokepoints } = await fetchJson({ features: [...ROWS, ...ROWS] });

  expect(chokepoints[0].days).toHaveLength(4);
});

it.each([
  { n_total: null },
  { n_total: -1 },
  { date: 'yesterday' },
  { date: '2027-02-01' },
])('skips a row with %j', async attributes => {
  const { chokepoints, skipReasons } = await fetchWithNewestRow(attributes);

  expect(chokepoints[0].days).toHaveLength(3);
  expect(skipReasons).toHaveLength(1);
});

it('reports a page that the server cut off as partial', async () => {
  const response = await fetchJson({
    features: ROWS,
    exceededTransferLimit: true,
  });

  expect(response).toMatchObject({
    chokepoints: [{ id: 'chokepoint6' }],
    partialError: { code: 'invalidResponse' },
  });
});

it.each([
  [{ code: 400, message: 'Invalid query parameters.' }, 'queryRejected'],
  [{ code: 429, message: 'Quota exceeded.' }, 'rateLimited'],
  [{ code: 400, message: '', details: ['Too many requests.'] }, 'rateLimited'],
])('rejects the error %j as %s', async (error, code) => {
  await expect(fetchJson({ error })).rejects.toMatchObject({ code });
});

it('fails for a response without rows', async () => {
  await expect(fetchJson({ features: [] })).rejects.toMatchObject({
    code: 'noValidRecords',
  });
});
