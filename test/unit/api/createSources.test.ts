import fc from 'fast-check';
import { replayResponse } from '../../../scripts/sources/replayResponse';
import { createSources } from '../../../src/api/createSources';
import { BUILT_IN_SOURCES } from '../../../src/config/sources';
import { SourceError } from '../../../src/domain/sources/SourceError';
import { buildSourceRequest, NOW } from '../../builders';
import { createStubClient, readFixture } from './httpStubs';
import { mutateBody } from './mutateBody';

const FIXTURES = [
  ['npr', 'rss.xml'],
  ['dw', 'rdf.xml'],
  ['the-record', 'atom.xml'],
  ['usni', 'usni.xml'],
  ['gdelt', 'gdelt.json'],
  ['usgs', 'usgs.json'],
  ['gdacs', 'gdacs.json'],
  ['eonet', 'eonet.json'],
  ['ioda', 'ioda.json'],
  ['dshield', 'dshield.txt'],
  ['yahoo', 'yahoo.json'],
  ['coingecko', 'coingecko.json'],
  ['portwatch', 'portwatch.json'],
  ['canada-advisories', 'canada-advisories.json'],
  ['us-advisories', 'us-advisories.xml'],
];

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 50 };

/** Calls the adapter alone, since the store would contain any exception. */
const callAdapter = (sourceId: string, body: string): Promise<unknown> => {
  const [source] = createSources(createStubClient(body)).filter(
    ({ id }) => id === sourceId,
  );
  const request = buildSourceRequest();
  switch (source.kind) {
    case 'event':
      return source.fetchEvents(request);
    case 'map':
      return source.fetchFeatures(request);
    case 'market':
      return source.fetchQuotes(request);
    case 'advisory':
      return source.fetchAdvisories(request);
    case 'shipping':
      return source.fetchChokepointTraffic(request);
  }
};

const isPastTime = (time: number | null) =>
  time !== null && time > 0 && time <= NOW;

const isPosition = ([lon, lat]: (number | null)[]) =>
  typeof lon === 'number' &&
  typeof lat === 'number' &&
  Math.abs(lon) <= 180 &&
  Math.abs(lat) <= 90;

const isWebUrl = (url: string) => /^https?:\/\/\S+$/i.test(url);

const findInvalidRecords = ({
  events,
  mapFeatures,
  deployments,
  instruments,
  advisories,
  chokepoints,
}: Awaited<ReturnType<typeof replayResponse>>) => [
  ...events.filter(
    ({ title, url, publishedAt, lat, lon }) =>
      title.trim() === '' ||
      !isWebUrl(url) ||
      !isPastTime(publishedAt) ||
      (lat !== null && !isPosition([lon, lat])),
  ),
  ...mapFeatures.filter(
    ({ name, coordinates, observedAt, details }) =>
      name.trim() === '' ||
      !isPosition(coordinates[0]) ||
      !isPastTime(observedAt) ||
      Object.values(details).some(
        value => typeof value === 'number' && !Number.isFinite(value),
      ),
  ),
  ...deployments.filter(
    ({ sourceUrl, reportedAt }) =>
      !isWebUrl(sourceUrl) || !isPastTime(reportedAt),
  ),
  ...instruments.filter(
    ({ price, updatedAt, history }) =>
      !Number.isFinite(price) ||
      !isPastTime(updatedAt) ||
      history.some(({ t, v }) => !Number.isFinite(t) || !Number.isFinite(v)),
  ),
  ...advisories.filter(
    ({ level, url, issuedAt }) =>
      ![1, 2, 3, 4].includes(level) || !isWebUrl(url) || !isPastTime(issuedAt),
  ),
  ...chokepoints.filter(
    ({ changePercent, weekEndDate }) =>
      !(changePercent >= -100) || !isPastTime(weekEndDate),
  ),
];

describe('createSources', () => {
  it('creates an adapter for each built-in source', () => {
    const sources = createSources(createStubClient(''));

    expect(sources.map(({ id }) => id).sort()).toEqual(
      BUILT_IN_SOURCES.map(({ id }) => id).sort(),
    );
  });
});

describe.each(FIXTURES)('the %s adapter', (sourceId, fileName) => {
  const fixtureBody = readFixture(fileName);

  it('stores the records of its fixture', async () => {
    const { skippedCount, error, ...recordLists } = await replayResponse(
      sourceId,
      Buffer.from(fixtureBody),
      NOW,
    );

    expect({ skippedCount, error }).toEqual({ skippedCount: 0, error: null });
    expect(Object.values(recordLists).flat()).not.toEqual([]);
  });

  it.each([
    ['', 'invalidResponse'],
    ['Service busy, retry later.', 'invalidResponse'],
    ['{"error":"unknown option"}', 'invalidResponse'],
    ['null', 'invalidResponse'],
    ['<html><body>Hotel wifi sign-in</body></html>', 'htmlResponse'],
  ])('rejects the body %j as %s', async (body, code) => {
    await expect(callAdapter(sourceId, body)).rejects.toMatchObject({ code });
  });

  it('throws only SourceError for a mutated body', () =>
    fc.assert(
      fc.asyncProperty(mutateBody(fixtureBody), body =>
        callAdapter(sourceId, body).then(
          () => true,
          error => error instanceof SourceError,
        ),
      ),
      PROPERTY_OPTIONS,
    ));

  it('stores no invalid record from a mutated body', () =>
    fc.assert(
      fc.asyncProperty(mutateBody(fixtureBody), async body => {
        const result = await replayResponse(sourceId, Buffer.from(body), NOW);

        expect(findInvalidRecords(result)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    ));
});
