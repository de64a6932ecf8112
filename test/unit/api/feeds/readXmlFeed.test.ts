import { parseItem, parseRecords } from './feedHelpers';

const NINE_OCLOCK = Date.UTC(2027, 0, 8, 9);

describe('title', () => {
  it.each([
    ['<title>Sa\u0303o Paulo</title>', 'S\u00e3o Paulo'],
    [
      "<title>Turnout <30% in Haiti's vote</title>",
      "Turnout <30% in Haiti's vote",
    ],
    ['<title>When supply<demand</title>', 'When supply<demand'],
    ['<title/><dc:title>Port closes</dc:title>', 'Port closes'],
    [
      '<title type="html">&lt;b&gt;Port&lt;/b&gt; closes</title>',
      'Port closes',
    ],
    [
      '<title type="xhtml"><div>The &lt;blink&gt; tag</div></title>',
      'The <blink> tag',
    ],
  ])('is read from %j', async (itemXml, title) => {
    expect(await parseItem(itemXml)).toMatchObject({ title });
  });

  it('is the start of a long description if it is missing', async () => {
    const description = 'Ships wait outside the port. '.repeat(10).trim();

    expect(
      await parseItem(`<description>${description}</description>`),
    ).toMatchObject({
      title: expect.stringMatching(/^Ships wait.{150,190}…$/),
      summary: description,
    });
  });
});

describe('date', () => {
  it.each([
    'pubdate',
    'issued',
    'modified',
    'dcterms:created',
    'dcterms:issued',
    'dcterms:modified',
    'a10:updated',
  ])('is read from <%s>', async name => {
    const record = await parseItem(`<${name}>2027-01-08T09:00:00Z</${name}>`);

    expect(record.publishedAt).toBe(NINE_OCLOCK);
  });

  it('is the time of publication, not of an edit', async () => {
    const record = await parseItem(
      '<modified>2027-01-08T11:00:00Z</modified><issued>2027-01-08T09:00:00Z</issued>',
    );

    expect(record.publishedAt).toBe(NINE_OCLOCK);
  });

  it('comes from the next field if the first is unreadable', async () => {
    const record = await parseItem(
      '<pubDate>08/01/2027</pubDate><dc:date>2027-01-08T09:00:00Z</dc:date>',
    );

    expect(record.publishedAt).toBe(NINE_OCLOCK);
  });
});

describe('url', () => {
  it.each([
    [
      '<link>\n <![CDATA[ https://a.example/1 ]]>\n</link>',
      'https://a.example/1',
    ],
    [
      '<link>https://a.example/?a=1&copy=2</link>',
      'https://a.example/?a=1&copy=2',
    ],
    ['<link>https://a.example/a b</link>', 'https://a.example/a%20b'],
    ['<link>/world/1</link>', 'https://wire.example/world/1'],
    ['<link>//a.example/1</link>', 'https://a.example/1'],
    ['<link>../1?a=b</link>', 'https://wire.example/1?a=b'],
    ['<atom:link href="https://a.example/1"/>', 'https://a.example/1'],
    [
      '<link type="application/pdf" href="/1.pdf"/><link href="/1"/>',
      'https://wire.example/1',
    ],
    ['<link/><guid>https://a.example/1</guid>', 'https://a.example/1'],
    ['<enclosure url="https://a.example/1.mp3"/>', 'https://a.example/1.mp3'],
    ['<guid isPermaLink="false">https://a.example/?p=1</guid>', ''],
  ])('is read from %j', async (itemXml, url) => {
    expect(await parseItem(itemXml)).toMatchObject({ url });
  });

  it.each([
    [
      'https://Bücher.example/actualité?q=l’eau',
      'https://Bücher.example/actualité?q=l’eau',
    ],
    ['/a/../actualité', 'https://wire.example/a/../actualité'],
  ])(
    'keeps the spelling of %s, on which the event id depends',
    async (link, url) => {
      expect(await parseItem(`<link>${link}</link>`)).toMatchObject({ url });
    },
  );

  it('is resolved against nested xml:base attributes', async () => {
    const [{ url }] = await parseRecords(
      '<feed xml:base="https://a.example/x/"><entry xml:base="y/"><link href="1"/></entry></feed>',
    );

    expect(url).toBe('https://a.example/x/y/1');
  });
});

describe('language', () => {
  it.each([
    ['fr-FR', 'fr'],
    ['PT_br', 'pt'],
    ['English', 'en'],
    ['und', undefined],
    ['', undefined],
  ])('of a channel that declares %j is %s', async (tag, expectedLanguage) => {
    const [record] = await parseRecords(
      `<rss><channel><language>${tag}</language><item></item></channel></rss>`,
    );

    expect(record.language).toBe(expectedLanguage);
  });

  it("of an entry overrides the feed's", async () => {
    const records = await parseRecords(
      '<feed xml:lang="de"><entry></entry><entry xml:lang="en"></entry></feed>',
    );

    expect(records).toMatchObject([{ language: 'de' }, { language: 'en' }]);
  });
});
