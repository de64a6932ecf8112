import { createCanadaAdvisorySource } from '../../../../src/api/sources/canadaAdvisorySource';
import { buildSourceRequest } from '../../../builders';
import { createStubClient, readJsonFixture } from '../httpStubs';

const ENTRIES = readJsonFixture('canada-advisories.json').data;

const fetchEntries = (data: object) =>
  createCanadaAdvisorySource(
    createStubClient(JSON.stringify({ data })),
  ).fetchAdvisories(buildSourceRequest());

const fetchState = (state: unknown) =>
  fetchEntries({ ...ENTRIES, AL: { ...ENTRIES.AL, 'advisory-state': state } });

it('maps an entry, with its regional advisory and English page', async () => {
  const { advisories } = await fetchEntries(ENTRIES);

  expect(advisories[1]).toEqual({
    issuerCode: 'CA',
    countryCode: 'ET',
    areaName: null,
    level: 3,
    hasRegionalAdvisory: true,
    issuedAt: Date.UTC(2027, 0, 5, 14),
    url: 'https://travel.gc.ca/destinations/ethiopia',
  });
});

it.each([
  [0, 1],
  [3, 4],
])('maps advisory-state %i to level %i', async (state, expectedLevel) => {
  expect((await fetchState(state)).advisories[0].level).toBe(expectedLevel);
});

it.each([-1, 4, 1.5, null, '2'])('skips advisory-state %j', async state => {
  expect(await fetchState(state)).toMatchObject({
    advisories: [{ countryCode: 'ET' }],
    skipReasons: [expect.any(String)],
  });
});

it('omits a destination that is not a country, without a warning', async () => {
  expect(await fetchEntries(ENTRIES)).toMatchObject({
    advisories: [{ countryCode: 'AL' }, { countryCode: 'ET' }],
    skipReasons: [],
  });
});

it('fails for an empty table, which would erase every advisory', async () => {
  await expect(fetchEntries({})).rejects.toMatchObject({
    code: 'noValidRecords',
  });
});
