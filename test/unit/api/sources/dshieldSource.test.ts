import { createDshieldSource } from '../../../../src/api/sources/dshieldSource';
import { buildSourceRequest } from '../../../builders';
import { createStubClient, readFixture } from '../httpStubs';

const BLOCK_LIST = readFixture('dshield.txt');

const fetchBody = (body: string) =>
  createDshieldSource(createStubClient(body)).fetchFeatures(
    buildSourceRequest(),
  );

describe('createDshieldSource', () => {
  it('counts the networks of each known country', async () => {
    expect(await fetchBody(BLOCK_LIST)).toMatchObject({
      hazards: [],
      skipReasons: [],
      features: [
        {
          id: 'dshield:US',
          layer: 'cyber',
          details: { kind: 'scanOrigin', networkCount: 2 },
        },
        {
          id: 'dshield:NL',
          layer: 'cyber',
          details: { kind: 'scanOrigin', networkCount: 1 },
        },
      ],
    });
  });

  it('dates a marker at the update time of the list', async () => {
    const { features } = await fetchBody(BLOCK_LIST);

    expect(features[0].observedAt).toBe(Date.UTC(2027, 0, 8, 11, 0, 54, 169));
  });

  it('reads CRLF line endings', async () => {
    expect(await fetchBody(BLOCK_LIST.replaceAll('\n', '\r\n'))).toEqual(
      await fetchBody(BLOCK_LIST),
    );
  });

  it('skips a truncated row', async () => {
    const { features, skipReasons } = await fetchBody(
      `${BLOCK_LIST}192.0.2.0\t192.0`,
    );

    expect(features).toHaveLength(2);
    expect(skipReasons).toEqual([expect.stringContaining('countryCode')]);
  });

  it('rejects a list without rows', async () => {
    await expect(
      fetchBody('# updated: 2027-01-08T11:00:00\n'),
    ).rejects.toMatchObject({ code: 'invalidResponse' });
  });
});
