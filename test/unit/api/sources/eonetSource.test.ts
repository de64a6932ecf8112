import { createEonetSource } from '../../../../src/api/sources/eonetSource';
import { buildSourceRequest } from '../../../builders';
import { createStubClient, readJsonFixture } from '../httpStubs';

const [WILDFIRE, PRESCRIBED_BURN, ICEBERG] =
  readJsonFixture('eonet.json').events;

const fetchEvent = (event: object) =>
  createEonetSource(
    createStubClient(JSON.stringify({ events: [event] })),
  ).fetchFeatures(buildSourceRequest());

const buildWildfire = (geometry: object) => ({
  ...WILDFIRE,
  geometry: [{ ...WILDFIRE.geometry[0], ...geometry }],
});

describe('createEonetSource', () => {
  it('requests open and closed wildfires of the last week', async () => {
    const client = createStubClient('{"events":[]}');

    await createEonetSource(client).fetchFeatures(buildSourceRequest());

    expect(client.getQueries()).toEqual([
      { category: 'wildfires', status: 'all', days: '7' },
    ]);
  });

  it('maps a wildfire at its latest position, with its area in hectares', async () => {
    expect(await fetchEvent(WILDFIRE)).toMatchObject({
      hazards: [],
      features: [
        {
          id: 'eonet:EONET_1',
          layer: 'wildfires',
          coordinates: [[-82.9, 31.5]],
          observedAt: Date.UTC(2027, 0, 7, 18),
          countryCode: 'US',
          url: 'https://fires.example/EONET_1',
          details: { areaHectares: 405, startedAt: Date.UTC(2027, 0, 6, 9) },
        },
      ],
    });
  });

  it.each([{ magnitudeValue: null }, { magnitudeUnit: 'NM^2' }])(
    'leaves the area unknown for %j',
    async geometry => {
      const { features } = await fetchEvent(buildWildfire(geometry));

      expect(features).toMatchObject([{ details: { areaHectares: null } }]);
    },
  );

  it.each([
    ['a prescribed burn', PRESCRIBED_BURN],
    ['another category', ICEBERG],
    [
      'a polygon',
      buildWildfire({ type: 'Polygon', coordinates: [[[31, -82]]] }),
    ],
    ['a fire relayed from GDACS', { ...WILDFIRE, sources: [{ id: 'GDACS' }] }],
  ])('omits %s', async (_, event) => {
    expect(await fetchEvent(event)).toMatchObject({
      features: [],
      skipReasons: [],
    });
  });

  it('does not link to IRWIN, which needs a sign-in', async () => {
    const sources = [{ id: 'IRWIN', url: 'https://fires.example/sign-in' }];

    const { features } = await fetchEvent({ ...WILDFIRE, sources });

    expect(features).toMatchObject([{ url: null }]);
  });

  it('skips a wildfire without a geometry', async () => {
    expect(await fetchEvent({ ...WILDFIRE, geometry: [] })).toMatchObject({
      features: [],
      skipReasons: [expect.stringContaining('geometry')],
    });
  });
});
