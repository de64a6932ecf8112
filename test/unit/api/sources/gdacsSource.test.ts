import { createGdacsSource } from '../../../../src/api/sources/gdacsSource';
import { SourceError } from '../../../../src/domain/sources/SourceError';
import type { HttpClient } from '../../../../src/types/http.types';
import { DAY_MS } from '../../../../src/utils/time';
import { buildSourceRequest, NOW } from '../../../builders';
import { createStubClient, readJsonFixture } from '../httpStubs';

const [WILDFIRE, CYCLONE] = readJsonFixture('gdacs.json').features;
const NO_CONTENT = { status: 204 };

const fetchAlerts = (client: HttpClient) =>
  createGdacsSource(client).fetchFeatures(buildSourceRequest());

const buildBody = (event: { properties: object }, overrides: object[]) =>
  JSON.stringify({
    features: overrides.map(properties => ({
      ...event,
      properties: { ...event.properties, ...properties },
    })),
  });

const fetchEvent = (event: { properties: object }, properties = {}) =>
  fetchAlerts(createStubClient(buildBody(event, [properties])));

const buildFullPage = (firstId: number): string =>
  buildBody(
    WILDFIRE,
    Array.from({ length: 100 }, (_, index) => ({ eventid: firstId + index })),
  );

const createPagingClient = (firePages: string[]) =>
  createStubClient(({ searchParams }) =>
    searchParams.get('eventlist') === 'WF'
      ? (firePages[Number(searchParams.get('pagenumber')) - 1] ?? NO_CONTENT)
      : NO_CONTENT,
  );

describe('GDACS requests', () => {
  it('searches the last week for all fires and for orange and red alerts', async () => {
    const client = createStubClient(NO_CONTENT);
    const period = { fromDate: '2027-01-01', toDate: '2027-01-09' };

    await fetchAlerts(client);

    expect(client.getQueries()).toMatchObject([
      { eventlist: 'WF', alertlevel: 'Green;Orange;Red', ...period },
      { eventlist: 'TC;FL;VO;WF', alertlevel: 'Orange;Red', ...period },
    ]);
  });

  it('treats 204 as an empty success', async () => {
    expect(await fetchAlerts(createStubClient(NO_CONTENT))).toEqual({
      features: [],
      hazards: [],
      completeSince: null,
      skipReasons: [],
      cursor: {},
    });
  });

  it('counts a fire that is on two pages once', async () => {
    const client = createPagingClient([buildFullPage(0), buildFullPage(90)]);

    expect((await fetchAlerts(client)).features).toHaveLength(190);
  });

  it('stops after four pages', async () => {
    const client = createPagingClient(
      [0, 100, 200, 300, 400].map(buildFullPage),
    );

    expect((await fetchAlerts(client)).features).toHaveLength(400);
  });

  it('fails if one search fails, since a partial result would erase cached alerts', async () => {
    const error = new SourceError('httpStatus', 'HTTP status 400', 400);
    const client = createStubClient(({ searchParams }) =>
      searchParams.get('eventlist') === 'WF' ? error : NO_CONTENT,
    );

    await expect(fetchAlerts(client)).rejects.toBe(error);
  });
});

describe('GDACS events', () => {
  it('maps a green fire until the end of its last day, without a feed record', async () => {
    expect(await fetchEvent(WILDFIRE)).toMatchObject({
      hazards: [],
      features: [
        {
          id: 'gdacs:WF501',
          layer: 'wildfires',
          coordinates: [[136.7, -16.2]],
          countryCode: 'AU',
          observedAt: Date.UTC(2027, 0, 7),
          eventId: null,
          details: {
            areaHectares: 8988,
            alertLevel: 'green',
            startedAt: Date.UTC(2027, 0, 3),
          },
        },
      ],
    });
  });

  it('links an orange fire to its feed record', async () => {
    expect(await fetchEvent(WILDFIRE, { alertlevel: 'Orange' })).toMatchObject({
      features: [{ eventId: 'gdacs:WF501' }],
      hazards: [
        {
          id: 'gdacs:WF501',
          severity: 4,
          layer: 'wildfires',
          summary: expect.stringContaining('8,988 hectares'),
        },
      ],
    });
  });

  it('creates only a feed record for a red cyclone, dated at its start', async () => {
    expect(await fetchEvent(CYCLONE)).toMatchObject({
      features: [],
      hazards: [
        {
          title: 'Red alert: Tropical Cyclone SAMPLE-27 (Mozambique)',
          summary: expect.stringContaining('Peak wind speed 194 km/h.'),
          publishedAt: Date.UTC(2027, 0, 5, 6),
          severity: 5,
          countryCode: 'MZ',
          layer: null,
        },
      ],
    });
  });

  it.each([
    ['2027-01-07T01:00:00', Date.UTC(2027, 0, 7, 1)],
    ['2027-01-10T01:00:00', NOW],
  ])(
    'dates a long-running event with todate %s at most now',
    async (todate, publishedAt) => {
      const { hazards } = await fetchEvent(CYCLONE, {
        fromdate: '2026-12-04T23:00:00',
        todate,
      });

      expect(hazards).toMatchObject([
        {
          publishedAt,
          summary: expect.stringContaining('Active since 4 Dec 2026'),
        },
      ]);
    },
  );

  it.each([
    [
      'Eruption  Sample Peak',
      'Red alert: Eruption of Sample Peak (Mozambique)',
    ],
    ['Flood in Chad, , Niger, ', 'Red alert: Flood in Chad, Niger'],
  ])('normalizes the name %j', async (name, title) => {
    expect((await fetchEvent(CYCLONE, { name })).hazards).toMatchObject([
      { title },
    ]);
  });

  it('names at most three countries in the title of a cyclone', async () => {
    const { hazards } = await fetchEvent(CYCLONE, {
      country: 'Cuba, Haiti, Jamaica, Bahamas, Canada',
    });

    expect(hazards[0].title).toBe(
      'Red alert: Tropical Cyclone SAMPLE-27 (Cuba, Haiti, Jamaica and 2 more)',
    );
  });

  it('gives no country to an event in several', async () => {
    const { hazards } = await fetchEvent(CYCLONE, {
      country: 'Madagascar, Mozambique',
    });

    expect(hazards).toMatchObject([{ countryCode: null }]);
  });

  it.each([
    { alertlevel: 'Green' },
    { eventtype: 'EQ' },
    { eventtype: 'DR' },
    { fromdate: '2026-12-01T00:00:00', todate: '2026-12-20T00:00:00' },
  ])('omits an event with %j', async properties => {
    expect(await fetchEvent(CYCLONE, properties)).toMatchObject({
      hazards: [],
      skipReasons: [],
    });
  });

  it('skips an event with an unreadable date', async () => {
    expect(await fetchEvent(CYCLONE, { fromdate: 'soon' })).toMatchObject({
      hazards: [],
      skipReasons: [expect.stringContaining('fromdate "soon"')],
    });
  });
});

describe('a GDACS alert that is still active 8 days later', () => {
  const LATER_TIME = NOW + 8 * DAY_MS;

  const fetchLater = async (alertlevel: string) => {
    const { cursor } = await fetchEvent(CYCLONE, { alertlevel: 'Orange' });
    const client = createStubClient(
      buildBody(CYCLONE, [{ alertlevel, todate: '2027-01-20T00:00:00' }]),
    );
    const { hazards } = await createGdacsSource(client).fetchFeatures(
      buildSourceRequest({ now: LATER_TIME, cursor }),
    );
    return hazards[0];
  };

  it('keeps its first date, so that it does not return as new', async () => {
    expect((await fetchLater('Orange')).publishedAt).toBe(
      Date.UTC(2027, 0, 5, 6),
    );
  });

  it('is dated again when its alert level changes', async () => {
    expect((await fetchLater('Red')).publishedAt).toBe(LATER_TIME);
  });
});
