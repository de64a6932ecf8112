import { parseBody, parseRecords } from './feedHelpers';

const ITEM = {
  id: 7,
  url: '/port',
  title: 'Port closes',
  content_html: '<p>Ships &amp; barges wait.</p>',
  date_published: '2027-01-08T10:00:00+01:00',
  tags: ['World'],
};

const buildJsonFeed = (...items: unknown[]) =>
  JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title: 'Wire',
    language: 'en-GB',
    items,
  });

it('reads an item', async () => {
  expect(await parseRecords(buildJsonFeed(ITEM))).toEqual([
    {
      url: 'https://wire.example/port',
      guid: '7',
      title: 'Port closes',
      summary: 'Ships & barges wait.',
      publishedAt: Date.UTC(2027, 0, 8, 9),
      sections: ['World'],
      language: 'en',
    },
  ]);
});

it('titles a microblog post from its text', async () => {
  const post = { id: 'https://a.example/1', content_text: 'Depth\n<5 km' };

  expect(await parseRecords(buildJsonFeed(post))).toMatchObject([
    { url: 'https://a.example/1', title: 'Depth <5 km', summary: '' },
  ]);
});

it.each([null, 'text', { ...ITEM, title: {} }])(
  'skips only the malformed item %j',
  async item => {
    expect(await parseBody(buildJsonFeed(item, ITEM))).toMatchObject({
      items: [{ record: { guid: '7' } }],
      skipReasons: [expect.any(String)],
    });
  },
);

it('rejects other JSON', async () => {
  await expect(parseBody('{"items":[]}')).rejects.toMatchObject({
    code: 'invalidResponse',
  });
});
