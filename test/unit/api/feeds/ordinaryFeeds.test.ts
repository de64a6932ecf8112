import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { replayResponse } from '../../../../scripts/sources/replayResponse';
import { createFeedSource } from '../../../../src/api/sources/feedSource';
import { NOW } from '../../../builders';
import { startWithSources } from '../../store/thunks/startWithSources';
import { createStubClient } from '../httpStubs';

const readFeedBytes = (name: string) =>
  readFileSync(join(__dirname, `../../../fixtures/feeds/${name}.xml`));

/** Returns the stored events of a feed file, newest first. */
const replayFeed = async (name: string, query?: string) =>
  (await replayResponse('feed', readFeedBytes(name), NOW, query)).events;

it.each([
  ['atom-0.3', { publishedAt: Date.UTC(2027, 0, 8, 11) }],
  ['prefixed-atom', { url: 'https://site.example/a' }],
  ['bare-less-than', { title: 'Missile lands <5 km from Kharkiv' }],
  [
    'markup-in-title',
    { title: 'LIVE Missile strike kills 12 in Kharkiv VIDEO' },
  ],
  [
    'missing-title',
    {
      title:
        'Strong earthquake damages homes in southern Peru, rescue teams on the way.',
    },
  ],
  ['xml-base', { url: 'https://journal.example/2027/rail-line' }],
  ['relative-link', { url: 'https://feed.example/article.php?id=1' }],
  [
    'prolog-encoding',
    { title: expect.stringContaining('Bogotá'), countryCode: 'CO' },
  ],
  [
    'direction-override',
    {
      title: 'Missile strike kills 12 in Kharkiv',
      url: 'https://elpmaxe.eriw.b.example/a',
      sourceDomain: 'elpmaxe.eriw.b.example',
    },
  ],
])('stores the item of %s.xml', async (name, expectedEvent) => {
  expect(await replayFeed(name)).toMatchObject([expectedEvent]);
});

it.each(['shared-link', 'fragment-link'])(
  'stores each of the three items at one URL in %s.xml',
  async name => {
    expect(await replayFeed(name)).toHaveLength(3);
  },
);

it('locates the items of a French feed without applying English terms', async () => {
  expect(await replayFeed('french-feed')).toMatchObject([
    { category: 'breaking', countryCode: 'ML' },
    { category: 'breaking', countryCode: 'LB' },
  ]);
});

it.each([
  ['Oman', 'Storm closes port in Oman'],
  ['Mali', 'Gunmen attack convoy in Mali'],
])('finds one item for the query %s', async (query, title) => {
  expect(await replayFeed('search-substring', query)).toMatchObject([
    { title },
  ]);
});

it('dates the new incident of a retitled live blog at its fetch time', async () => {
  let name = 'live-blog-before';
  const httpClient = createStubClient(() => readFeedBytes(name).toString());
  const { refreshAll, getState } = await startWithSources(
    createFeedSource(httpClient, { id: 'dw', url: 'https://feed.example/' }),
  );
  jest.setSystemTime(Date.UTC(2027, 0, 6, 6));
  await refreshAll();
  name = 'live-blog-after';
  jest.setSystemTime(NOW);

  await refreshAll();

  expect(getState().events.items).toMatchObject([
    { title: expect.stringContaining('air strike'), publishedAt: NOW },
    { title: expect.stringContaining('ceasefire talks') },
  ]);
});
