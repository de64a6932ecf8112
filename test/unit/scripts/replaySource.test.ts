import { spawnSync } from 'node:child_process';
import { replayResponse } from '../../../scripts/sources/replayResponse';
import { NOW } from '../../builders';
import { getFixturePath, readFixture } from '../api/httpStubs';

const runReplay = (
  sourceId: string,
  fileName: string,
  now: string,
  ...options: string[]
) =>
  spawnSync(
    process.execPath,
    [
      '--import=tsx',
      'scripts/replaySource.ts',
      sourceId,
      getFixturePath(fileName),
      `--now=${now}`,
      ...options,
    ],
    { encoding: 'utf8' },
  );

const replayText = (sourceId: string, body: string, now: number) =>
  replayResponse(sourceId, Buffer.from(body), now);

describe('sources:replay', () => {
  it('prints the stored records with ISO times', () => {
    const { status, stdout } = runReplay(
      'yahoo',
      'yahoo.json',
      '2027-01-08T12:00:00Z',
    );

    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toEqual({
      events: [],
      mapFeatures: [],
      deployments: [],
      instruments: expect.arrayContaining([
        {
          symbol: 'BZ=F',
          sourceId: 'yahoo',
          name: 'Brent oil',
          group: 'commodity',
          price: 82,
          changePct: 2.5,
          history: [
            { t: '2027-01-08T11:15:00.000Z', v: 81.4 },
            { t: '2027-01-08T11:45:00.000Z', v: 82 },
          ],
          isConflictSignal: true,
          updatedAt: '2027-01-08T11:50:00.000Z',
        },
      ]),
      advisories: [],
      chokepoints: [],
      skippedCount: 0,
      error: null,
    });
  });

  it('accepts a --query that starts with a minus sign', () => {
    const { stdout } = runReplay(
      'feed',
      'atom.xml',
      '2027-01-08T12:00:00Z',
      '--query',
      '-ransomware',
    );

    expect(JSON.parse(stdout)).toMatchObject({ events: [], error: null });
  });

  it('exits with 1 and names an invalid --now', () => {
    expect(runReplay('feed', 'rss.xml', 'yesterday')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--now "yesterday"'),
    });
  });
});

describe('replayResponse', () => {
  it('reads a custom feed under the id feed', async () => {
    const { events } = await replayText('feed', readFixture('atom.xml'), NOW);

    expect(events).toMatchObject([
      { sourceId: 'feed', category: 'cyber', countryCode: 'NO' },
    ]);
  });

  it('starts the error of a failed source with its code', async () => {
    expect(await replayText('dw', '<html></html>', NOW)).toMatchObject({
      events: [],
      error: expect.stringMatching(/^htmlResponse: /),
    });
  });

  it('counts a record that ingest skips', async () => {
    const body = readFixture('rss.xml').replace(
      'Thu, 07 Jan 2027',
      'Yesterday',
    );

    expect(await replayText('npr', body, NOW)).toMatchObject({
      skippedCount: 1,
      error: null,
    });
  });

  it("locates a GDELT article by its headline, not by its publisher's country", async () => {
    const { events } = await replayText(
      'gdelt',
      readFixture('gdelt.json'),
      NOW,
    );

    expect(events).toMatchObject([
      { countryCode: 'SD' },
      { countryCode: null, lat: null, lon: null, regionId: null },
    ]);
  });

  it('stores no fleet tracker that is dated in the future', async () => {
    const { deployments } = await replayText(
      'usni',
      readFixture('usni.xml').replace('04 Jan 2027', '20 Jan 2027'),
      NOW,
    );

    expect(deployments).not.toContainEqual(
      expect.objectContaining({ origin: 'fleetTracker' }),
    );
  });

  it('rejects an unknown source id', async () => {
    await expect(replayText('unknown', '', NOW)).rejects.toThrow(
      'SOURCE_ID "unknown" is not one of: dw,',
    );
  });
});
