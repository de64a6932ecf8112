import { MAX_RECORD_COUNT } from '../../../../src/api/limits';
import { createUsgsSource } from '../../../../src/api/sources/usgsSource';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../../src/utils/time';
import { buildSourceRequest, NOW } from '../../../builders';
import { createStubClient, readFixture } from '../httpStubs';

const FEED_BODY = readFixture('usgs.json');

const fetchBody = (body: string) =>
  createUsgsSource(createStubClient(body)).fetchFeatures(buildSourceRequest());

const buildFeature = (
  id: string,
  properties: object = {},
  coordinates: unknown[] = [30.1, 40.2, 10],
) => ({
  id,
  properties: { mag: 5.1, place: '10 km N of X', time: NOW, ...properties },
  geometry: { coordinates },
});

const fetchFeatures = (...features: object[]) =>
  fetchBody(JSON.stringify({ features }));

const fetchEarthquake = (properties: object, coordinates?: unknown[]) =>
  fetchFeatures(buildFeature('us7000abcd', properties, coordinates));

describe('createUsgsSource', () => {
  it.each([
    ['on first launch', null, '2.5_week', null],
    ['after a gap', NOW - DAY_MS, '2.5_week', null],
    [
      'after a recent success',
      NOW - HOUR_MS,
      'all_day',
      NOW - MINUTE_MS - DAY_MS,
    ],
  ])(
    'selects the feed and its period %s',
    async (_, lastSuccessAt, feedName, completeSince) => {
      const client = createStubClient(FEED_BODY);

      const response = await createUsgsSource(client).fetchFeatures(
        buildSourceRequest({ lastSuccessAt }),
      );

      expect(client.requests[0].url).toContain(`/summary/${feedName}.geojson`);
      expect(response.completeSince).toBe(completeSince);
    },
  );

  it('maps earthquakes from M2.5, and omits other seismic events', async () => {
    const { features, skipReasons } = await fetchBody(FEED_BODY);

    expect(skipReasons).toEqual([]);
    expect(features).toMatchObject([
      {
        id: 'usgs:ex1000aaaa',
        coordinates: [[122.07, 23.98]],
        magnitude: 6.1,
        observedAt: NOW - HOUR_MS,
        eventId: 'usgs:ex1000aaaa',
        details: { kind: 'earthquake', depthKm: 22.4 },
      },
      { id: 'usgs:ex1000bbbb', magnitude: 2.5, eventId: null },
    ]);
  });

  it('creates feed records from M4.5', async () => {
    const { hazards } = await fetchBody(FEED_BODY);

    expect(hazards).toMatchObject([
      {
        id: 'usgs:ex1000aaaa',
        url: 'https://quakes.example/ex1000aaaa',
        title: 'M 6.1 earthquake, 48 km E of Hualien, Taiwan',
        summary: 'Depth 22 km. USGS impact alert: green.',
        publishedAt: NOW - HOUR_MS,
        severity: 3,
        lat: 23.98,
        lon: 122.07,
        locationName: '48 km E of Hualien',
        countryCode: 'TW',
        layer: 'earthquakes',
      },
    ]);
  });

  it.each([
    [5.4, null, 1],
    [5.5, null, 2],
    [6, 'green', 3],
    [7, null, 4],
    [7.5, null, 5],
    [5.2, 'yellow', 3],
    [5.8, 'orange', 4],
    [6.2, 'red', 5],
  ])('gives M%d with alert %s severity %i', async (mag, alert, severity) => {
    const { hazards } = await fetchEarthquake({ mag, alert });

    expect(hazards).toMatchObject([{ severity }]);
  });

  it('links to the event page when a record has no URL', async () => {
    const { hazards } = await fetchEarthquake({});

    expect(hazards[0].url).toBe(
      'https://earthquake.usgs.gov/earthquakes/eventpage/us7000abcd',
    );
  });

  it('keeps an earthquake without a location label', async () => {
    const { hazards } = await fetchEarthquake({ place: null });

    expect(hazards).toMatchObject([
      { title: 'M 5.1 earthquake', countryCode: null },
    ]);
  });

  it.each([{ mag: null }, { status: 'deleted' }])(
    'omits a record with %j',
    async properties => {
      expect(await fetchEarthquake(properties)).toMatchObject({
        features: [],
        skipReasons: [],
      });
    },
  );

  it.each([
    [{ mag: '5.1' }, 'properties.mag'],
    [{ mag: 51 }, 'properties.mag'],
    [{ time: null }, 'properties.time'],
    [{ time: NOW / 1000 }, 'properties.time'],
  ])(
    'skips a record with %j and names the field',
    async (properties, fieldName) => {
      expect(await fetchEarthquake(properties)).toMatchObject({
        features: [],
        skipReasons: [expect.stringContaining(fieldName)],
      });
    },
  );

  it.each([
    [null, null],
    ['', ' '],
    [false, false],
    [20, 140],
  ])('skips the coordinates [%j, %j]', async (lon, lat) => {
    expect(await fetchEarthquake({}, [lon, lat])).toMatchObject({
      features: [],
      skipReasons: [expect.stringContaining('coordinates')],
    });
  });

  it.each([
    [0, 51.5],
    [32.5, 0],
  ])('keeps the coordinates [%d, %d]', async (lon, lat) => {
    const { hazards } = await fetchEarthquake({}, [lon, lat]);

    expect(hazards).toMatchObject([{ lat, lon }]);
  });

  it('rejects a response that exceeds the record limit', async () => {
    const body = JSON.stringify({
      features: Array(MAX_RECORD_COUNT + 1).fill({}),
    });

    await expect(fetchBody(body)).rejects.toMatchObject({
      code: 'responseTooLarge',
    });
  });
});

describe('a nuclear explosion', () => {
  it.each([
    [6.3, 'M 6.3 nuclear explosion, 10 km N of X'],
    [2.1, 'M 2.1 nuclear explosion, 10 km N of X'],
    [null, 'Nuclear explosion, 10 km N of X'],
  ])(
    'of magnitude %s is a conflict event of severity 5',
    async (mag, title) => {
      const { hazards } = await fetchEarthquake({
        type: 'nuclear explosion',
        mag,
      });

      expect(hazards).toMatchObject([
        { title, category: 'conflict', severity: 5 },
      ]);
    },
  );

  it('is not on the earthquake layer', async () => {
    expect(await fetchEarthquake({ type: 'nuclear explosion' })).toMatchObject({
      features: [],
      hazards: [{ layer: null }],
    });
  });

  it('outranks a later solution that lists it as an earthquake', async () => {
    const { hazards } = await fetchFeatures(
      buildFeature('us1', { type: 'nuclear explosion' }),
      buildFeature('pt1', { updated: NOW + MINUTE_MS }),
    );

    expect(hazards).toMatchObject([{ category: 'conflict' }]);
  });
});

describe('two records', () => {
  it.each([
    ['one network repeats a solution', buildFeature('us2')],
    [
      'two networks differ by 10 s',
      buildFeature('pt1', { time: NOW - 10 * SECOND_MS }, [30.4, 40.4]),
    ],
    [
      'they share an id',
      buildFeature(
        'pt1',
        { time: NOW - MINUTE_MS, ids: ',pt1,us1,' },
        [33, 42],
      ),
    ],
  ])('are one row and one marker if %s', async (_, other) => {
    const { features, hazards } = await fetchFeatures(
      buildFeature('us1'),
      other,
    );

    expect([features.length, hazards.length]).toEqual([1, 1]);
  });

  it.each([
    [
      'one network locates them 5 s apart',
      buildFeature('us2', { time: NOW - 5 * SECOND_MS }),
    ],
    [
      'they are 30 s apart',
      buildFeature('pt1', { time: NOW - 30 * SECOND_MS }),
    ],
    ['they are 200 km apart', buildFeature('pt1', {}, [30.1, 42])],
  ])('stay separate if %s', async (_, other) => {
    const { hazards } = await fetchFeatures(buildFeature('us1'), other);

    expect(hazards).toHaveLength(2);
  });

  it('merge into the later update, with the other id as an alias', async () => {
    const { hazards } = await fetchFeatures(
      buildFeature('pt1'),
      buildFeature('us1', { updated: NOW + MINUTE_MS }),
    );

    expect(hazards).toMatchObject([{ id: 'usgs:us1', aliasIds: ['usgs:pt1'] }]);
  });
});
