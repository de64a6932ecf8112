import { createGdacsSource } from '../../../../src/api/sources/gdacsSource';
import { SourceError } from '../../../../src/domain/sources/SourceError';
import type { HttpClient } from '../../../../src/types/http.types';
import { DAY_MS } from '../../../../src/utils/time';
import { buildSourceRequest, NOW } from '../../../builders';
import { createStubClient, readFixture, readJsonFixture } from '../httpStubs';

const [WILDFIRE, CYCLONE] = readJsonFixture('gdacs.json').features;
const NO_CONTENT = { status: 204 };
const TIMEOUT_ERROR = new SourceError('timeout', 'No response');
const BAD_REQUEST_ERROR = new SourceError('httpStatus', 'HTTP status 400', 400);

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

const createPagingClient = (
  firePages: (string | Error)[],
  alertPage: object | string = NO_CONTENT,
) =>
  createStubClient(({ searchParams }) =>
    searchParams.get('eventlist') === 'WF'
      ? (firePages[Number(searchParams.get('pagenumber')) - 1] ?? NO_CONTENT)
      : alertPage,
  );

describe('GDACS requests', () => {
  it('searches the last week for all fires and for orange and red alerts', async () => {
    const client = createStubClient(NO_CONTENT);
    const period = { fromDate: '2027-01-01', toDate: '2027-01-09' };

    await fetchAlerts(client);

    expect(client.getQueries()).toMatchObject([
      { eventlist: 'TC;FL;VO;WF', alertlevel: 'Orange;Red', ...period },
      { eventlist: 'WF', alertlevel: 'Green;Orange;Red', ...period },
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

  it('repeats a request once after status 400', async () => {
    const client = createPagingClient([], BAD_REQUEST_ERROR);

    await fetchAlerts(client);

    expect(
      client.getQueries().filter(query => query.eventlist !== 'WF'),
    ).toHaveLength(2);
  });

  it('has a complete result if the repeated request succeeds', async () => {
    const responses = [BAD_REQUEST_ERROR];

    const { partialError } = await fetchAlerts(
      createStubClient(() => responses.pop() ?? NO_CONTENT),
    );

    expect(partialError).toBeUndefined();
  });

  it('fails if no page arrives', async () => {
    await expect(fetchAlerts(createStubClient(TIMEOUT_ERROR))).rejects.toBe(
      TIMEOUT_ERROR,
    );
  });
});

describe('a failed GDACS page', () => {
  const createFailingClient = () =>
    createPagingClient(
      [buildFullPage(0), TIMEOUT_ERROR],
      buildBody(CYCLONE, [{}]),
    );

  it('discards neither the alerts nor the earlier pages', async () => {
    const { features, hazards } = await fetchAlerts(createFailingClient());

    expect([features.length, hazards.length]).toEqual([100, 1]);
  });

  it('makes the response partial, so that it removes no cached event', async () => {
    expect(await fetchAlerts(createFailingClient())).toMatchObject({
      partialError: TIMEOUT_ERROR,
      completeSince: Infinity,
    });
  });

  it('keeps the first dates of the alerts that it lacks', async () => {
    const cursor = { 'gdacs:FL7:4': String(NOW - DAY_MS) };
    const source = createGdacsSource(createPagingClient([], TIMEOUT_ERROR));

    const response = await source.fetchFeatures(buildSourceRequest({ cursor }));

    expect(response.cursor).toEqual(cursor);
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
      { eventtype: 'VO', name: 'Eruption  Sample Peak' },
      'Red alert: Eruption of Sample Peak (Mozambique)',
    ],
    [
      { eventtype: 'FL', name: 'Flood in Chad', country: '' },
      'Red alert: Flood in Chad',
    ],
  ])('titles an event with %j', async (properties, title) => {
    expect((await fetchEvent(CYCLONE, properties)).hazards).toMatchObject([
      { title },
    ]);
  });

  it('ignores the empty entries of a country list', async () => {
    const body = readFixture('../regressions/gdacs-empty-country.json');

    const { hazards } = await fetchAlerts(createStubClient(body));

    expect(hazards.map(({ title }) => title)).toEqual([
      'Red alert: Tropical Cyclone EXAMPLE-27 (Vanuatu, Fiji)',
      'Orange alert: Flood in Zambia, Malawi',
      'Orange alert: Flood in Bolivia, Brazil',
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

  it('assigns an event in several countries to each of them', async () => {
    const { hazards } = await fetchEvent(CYCLONE, {
      country: 'Madagascar, Mozambique',
    });

    expect(hazards).toMatchObject([
      { countryCode: null, affectedCountryCodes: ['MG', 'MZ'] },
    ]);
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
