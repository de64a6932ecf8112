import { createUsAdvisorySource } from '../../../../src/api/sources/usAdvisorySource';
import { buildSourceRequest } from '../../../builders';
import { createStubClient, readFixture } from '../httpStubs';

const FEED_BODY = readFixture('us-advisories.xml');

const fetchBody = (body: string) =>
  createUsAdvisorySource(createStubClient(body)).fetchAdvisories(
    buildSourceRequest(),
  );

it('takes the country from the title, and not from its FIPS tag', async () => {
  const { advisories } = await fetchBody(FEED_BODY);

  expect(advisories[0]).toEqual({
    issuerCode: 'US',
    countryCode: 'NE',
    areaName: null,
    level: 4,
    hasRegionalAdvisory: false,
    issuedAt: Date.UTC(2026, 11, 15),
    url: 'https://travel.example/destination.ner.html',
  });
});

it('marks a country in which some areas have a higher risk', async () => {
  const { advisories } = await fetchBody(FEED_BODY);

  expect(advisories[1].hasRegionalAdvisory).toBe(true);
});

it.each([
  ['Burma (Myanmar)', 'MM'],
  ['The Kyrgyz Republic', 'KG'],
  ['Mexico Travel Advisory', 'MX'],
  ['Côte d’Ivoire', 'CI'],
  ['St. Kitts &amp; Nevis', 'KN'],
  ['Republic of Congo', 'CG'],
  ['Democratic Republic of the Congo', 'CD'],
  ['Israel - Level 4: Do Not Travel', 'IL'],
])('resolves the destination %j', async (destination, countryCode) => {
  const { advisories } = await fetchBody(
    FEED_BODY.replace('Niger', destination),
  );

  expect(advisories[0]).toMatchObject({ countryCode, level: 4 });
});

it('lists Gaza and the West Bank separately', async () => {
  const { advisories } = await fetchBody(
    FEED_BODY.replace('Niger', 'Gaza').replace('Peru', 'West Bank'),
  );

  expect(advisories).toMatchObject([
    { countryCode: 'PS', areaName: 'Gaza', level: 4 },
    { countryCode: 'PS', areaName: 'West Bank', level: 2 },
  ]);
});

it('keeps the newer item of a country that is listed twice', async () => {
  const { advisories } = await fetchBody(FEED_BODY.replace('Peru', 'Niger'));

  expect(advisories).toMatchObject([{ countryCode: 'NE', level: 4 }]);
});

it.each([
  ['an unknown destination', 'Niger', 'Atlantis'],
  ['no level', 'Level 4: ', ''],
  ['a level above 4', 'Level 4', 'Level 5'],
  ['a future date', 'Dec 2026', 'Dec 2027'],
])('skips an item with %s', async (_, original, replacement) => {
  const response = await fetchBody(FEED_BODY.replaceAll(original, replacement));

  expect(response).toMatchObject({
    advisories: [{ countryCode: 'PE' }],
    skipReasons: [expect.any(String)],
  });
});

it('fails for a feed without items, which would erase every advisory', async () => {
  await expect(
    fetchBody('<rss><channel><title>Empty</title></channel></rss>'),
  ).rejects.toMatchObject({ code: 'noValidRecords' });
});
