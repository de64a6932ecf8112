import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { recordSnapshot } from '../../../scripts/sources/recordSnapshot';
import { replayResponse } from '../../../scripts/sources/replayResponse';
import { createHttpClient } from '../../../src/api/httpClient';
import { NOW } from '../../builders';
import { readFixture, readJsonFixture } from '../api/httpStubs';
import { startLoopbackServer } from '../api/startLoopbackServer';

const [WILDFIRE, CYCLONE] = readJsonFixture('gdacs.json').features;
const [BRENT, WHEAT] = readJsonFixture('yahoo.json').spark.result;

const BODIES_BY_URL_PART = Object.entries({
  'rss.dw.com': readFixture('rdf.xml'),
  'block.txt': readFixture('dshield.txt'),
  'gdeltproject.org': 'Please limit requests.',
  'eventlist=WF': JSON.stringify({ features: [WILDFIRE] }),
  'eventlist=TC': JSON.stringify({ features: [CYCLONE] }),
  'BZ%3DF': JSON.stringify({ spark: { result: [BRENT] } }),
  'ZW%3DF': JSON.stringify({ spark: { result: [WHEAT] } }),
});

const handleRequest: RequestListener = ({ url = '' }, response) => {
  const match = BODIES_BY_URL_PART.find(([urlPart]) => url.includes(urlPart));
  response.writeHead(match ? 200 : 503).end(match?.[1]);
};

describe('recordSnapshot', () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'recordings-'));
  const readOutput = (fileName: string) =>
    readFileSync(join(outputDirectory, fileName), 'utf8');
  let summaries: Awaited<ReturnType<typeof recordSnapshot>>;

  beforeAll(async () => {
    writeFileSync(join(outputDirectory, 'npr.xml'), 'An older recording');
    const { origin, stopServer } = await startLoopbackServer(handleRequest);
    const { fetchText } = createHttpClient();
    summaries = await recordSnapshot({
      httpClient: {
        fetchText: request =>
          fetchText({ ...request, url: `${origin}/${request.url}` }),
      },
      outputDirectory,
      now: NOW,
    }).finally(stopServer);
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('reports the status and record count of each source', () => {
    expect(summaries.slice(0, 2)).toMatchObject([
      { sourceId: 'dw', status: 'ok', recordCount: 1 },
      {
        sourceId: 'france24',
        status: 'httpStatus: HTTP status 503',
        recordCount: 0,
      },
    ]);
  });

  it('does not contact a feed that is off by default', () => {
    expect(summaries.map(({ sourceId }) => sourceId)).not.toContain('meduza');
  });

  it('saves the time of the recording', () => {
    expect(JSON.parse(readOutput('snapshot.json'))).toEqual({
      recordedAt: '2027-01-08T12:00:00.000Z',
    });
  });

  it.each([
    ['dw.xml', readFixture('rdf.xml')],
    ['dshield.txt', readFixture('dshield.txt')],
    ['gdelt.json', 'Please limit requests.'],
  ])('saves %s unchanged', (fileName, expectedBody) => {
    expect(readOutput(fileName)).toBe(expectedBody);
  });

  it('combines the searches of GDACS into one replayable file', async () => {
    expect(
      await replayResponse('gdacs', Buffer.from(readOutput('gdacs.json')), NOW),
    ).toMatchObject({
      mapFeatures: [{ id: 'gdacs:WF501' }],
      events: [{ id: 'gdacs:TC502' }],
    });
  });

  it('combines the batches of Yahoo into one replayable file', async () => {
    expect(
      await replayResponse('yahoo', Buffer.from(readOutput('yahoo.json')), NOW),
    ).toMatchObject({
      instruments: [{ symbol: 'BZ=F' }, { symbol: 'ZW=F' }],
    });
  });

  it('removes the older file of a source that did not respond', () => {
    expect(existsSync(join(outputDirectory, 'npr.xml'))).toBe(false);
  });
});
