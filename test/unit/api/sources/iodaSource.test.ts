import { createIodaSource } from '../../../../src/api/sources/iodaSource';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import { buildSourceRequest, NOW } from '../../../builders';
import { createStubClient, readJsonFixture } from '../httpStubs';

const ENVELOPE = readJsonFixture('ioda.json');
const [OPEN_DROP, ENDED_DROP, SHALLOW_DROP, GOOGLE_TRAFFIC_DROP] =
  ENVELOPE.data;
const COUNTRY_CODES = 'AR BR CL DE ES FR GH IN JP KE'.split(' ');

const fetchOutages = (data: object[] | null, now = NOW) =>
  createIodaSource(
    createStubClient(JSON.stringify({ ...ENVELOPE, data })),
  ).fetchFeatures(buildSourceRequest({ now }));

describe('createIodaSource', () => {
  it('requests a week of country events in whole seconds', async () => {
    const client = createStubClient('{"data":[]}');

    await createIodaSource(client).fetchFeatures(
      buildSourceRequest({ now: NOW + 999 }),
    );

    expect(client.getQueries()).toMatchObject([
      {
        entityType: 'country',
        orderBy: 'time/desc',
        from: String((NOW - 7 * DAY_MS) / 1000),
        until: String(NOW / 1000),
      },
    ]);
  });

  it('maps an open event with its mean drop', async () => {
    expect((await fetchOutages([OPEN_DROP])).features).toMatchObject([
      {
        id: 'ioda:SD',
        layer: 'outages',
        name: 'Sudan',
        observedAt: NOW,
        details: {
          dropPercent: 71,
          startedAt: NOW - 6 * HOUR_MS,
          isOngoing: true,
        },
      },
    ]);
  });

  it('dates an ended event at its end', async () => {
    expect((await fetchOutages([ENDED_DROP])).features).toMatchObject([
      { observedAt: NOW - 30 * HOUR_MS, details: { isOngoing: false } },
    ]);
  });

  it('keeps an event open in a response from the server cache', async () => {
    const { features } = await fetchOutages([OPEN_DROP], NOW + MINUTE_MS);

    expect(features).toMatchObject([{ details: { isOngoing: true } }]);
  });

  it('draws one marker for the latest event of a country', async () => {
    const earlierDrop = { ...ENDED_DROP, location: OPEN_DROP.location };

    const { features } = await fetchOutages([earlierDrop, OPEN_DROP]);

    expect(features).toMatchObject([{ details: { dropPercent: 71 } }]);
  });

  it.each([
    [9, 9],
    [10, 0],
  ])(
    'maps simultaneous drops in %i countries to %i markers',
    async (countryCount, expectedCount) => {
      const drops = COUNTRY_CODES.slice(0, countryCount).map(code => ({
        ...ENDED_DROP,
        location: `country/${code}`,
      }));

      expect((await fetchOutages(drops)).features).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['a drop below 10%', SHALLOW_DROP],
    ['a drop in Google traffic', GOOGLE_TRAFFIC_DROP],
    ['an event without duration', { ...OPEN_DROP, duration: 0 }],
    ['a single network', { ...OPEN_DROP, location: 'asn/64500' }],
    ['an unknown country', { ...OPEN_DROP, location: 'country/ZZ' }],
  ])('omits %s', async (_, event) => {
    expect(await fetchOutages([event])).toMatchObject({
      features: [],
      skipReasons: [],
    });
  });

  it('rejects an error envelope, whose data is null', async () => {
    await expect(fetchOutages(null)).rejects.toMatchObject({
      code: 'invalidResponse',
    });
  });
});
