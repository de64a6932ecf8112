import { MAX_FEED_ITEM_COUNT } from '../../../../src/api/limits';
import { readFixture } from '../httpStubs';
import { buildRss, parseBody, parseItem, parseRecords } from './feedHelpers';

describe('parseFeed', () => {
  it('reads an RSS 2.0 item', async () => {
    expect((await parseRecords(readFixture('rss.xml')))[0]).toMatchObject({
      url: 'https://wire.example/world/grain-terminal?utm_source=rss&page=1',
      title: "Drone strike damages Odesa's grain terminal",
      summary: 'Two silos burned, the port’s operator said.',
      publishedAt: Date.UTC(2027, 0, 8, 11, 30),
      sections: ['World', 'Ports & shipping'],
    });
  });

  it('reads an RDF item, which is a sibling of the channel', async () => {
    expect(await parseRecords(readFixture('rdf.xml'))).toMatchObject([
      {
        url: 'https://herald.example/a-71',
        title: "Protesters block 'ring road' in Belgrade",
        summary: 'Traffic stopped for three hours.',
        publishedAt: Date.UTC(2027, 0, 8, 9, 28),
        sections: ['Politics'],
      },
    ]);
  });

  it('reads an Atom entry, with its alternate link and publication time', async () => {
    expect(await parseRecords(readFixture('atom.xml'))).toMatchObject([
      {
        url: 'https://notes.example/posts/88?a=1&b=2',
        title: 'Ransomware halts Lumen & Sons plant in Norway',
        summary: 'Production stopped on Thursday.',
        publishedAt: Date.UTC(2027, 0, 8, 9, 15),
        sections: ['Incidents'],
      },
    ]);
  });

  it.each([
    ['rss.xml', 'Harbour & Hill Wire'],
    ['rdf.xml', 'Example Herald'],
    ['atom.xml', 'Example Security Notes'],
  ])('reads the title of %s', async (fileName, expectedTitle) => {
    expect((await parseBody(readFixture(fileName))).title).toBe(expectedTitle);
  });

  it('returns no items for an empty channel', async () => {
    expect(await parseRecords(buildRss())).toEqual([]);
  });

  it('leaves missing fields empty, and a missing date null', async () => {
    expect(await parseItem('')).toEqual({
      url: '',
      title: '',
      summary: '',
      publishedAt: null,
      sections: [],
    });
  });

  it('skips a malformed item and reads the others', async () => {
    const body = buildRss('<title>Not closed', '<title>Port closes</title>');

    expect(await parseBody(body)).toMatchObject({
      items: [{ record: { title: 'Port closes' } }],
      skipReasons: [expect.stringContaining('Invalid <item>')],
    });
  });

  it.each([
    '<description><![CDATA[</item><item>]]></description>',
    '<!-- </item><item> -->',
    '<media:item>Photo</media:item>',
  ])('does not split an item at %s', async itemXml => {
    expect(await parseRecords(buildRss(itemXml))).toHaveLength(1);
  });

  it('yields between the batches of a long feed', async () => {
    const yieldToEventLoop = jest.fn();

    await parseBody(buildRss(...Array(100).fill('')), yieldToEventLoop);

    expect(yieldToEventLoop.mock.calls.length).toBeGreaterThanOrEqual(5);
  });

  it('reads the fields after a description with unbalanced HTML', async () => {
    const record = await parseItem(
      '<title>Count</title><description>One<br>two <b>three</b></description><link>https://a.example/1</link>',
    );

    expect(record).toMatchObject({
      summary: 'One two three',
      url: 'https://a.example/1',
    });
  });

  it.each([
    ['a byte order mark', '\ufeff'],
    [
      'a definition of an HTML entity',
      '<!DOCTYPE rss [<!ENTITY nbsp "&#160;">]>',
    ],
    ['blank lines', '\r\n\r\n'],
    ['a server warning', '<br /><b>Warning</b>: deprecated call<br />'],
  ])('reads a feed after %s', async (_, prefix) => {
    expect(await parseRecords(prefix + readFixture('rss.xml'))).toHaveLength(2);
  });

  it('keeps the newest items of a feed that exceeds the item limit', async () => {
    const oldItems = Array(MAX_FEED_ITEM_COUNT).fill(
      '<pubDate>2027-01-01</pubDate>',
    );

    const records = await parseRecords(
      buildRss(...oldItems, '<pubDate>2027-01-08</pubDate>'),
    );

    expect(records).toHaveLength(MAX_FEED_ITEM_COUNT);
    expect(records[0].publishedAt).toBe(Date.UTC(2027, 0, 8));
  });

  it('rejects a truncated document', async () => {
    const body = readFixture('rss.xml').split('</item>')[0];

    await expect(parseRecords(body)).rejects.toThrow(
      'the document ends before </rss>',
    );
  });

  it('rejects entity definitions', async () => {
    const doctype = '<!DOCTYPE rss [<!ENTITY a "x"><!ENTITY b "&a;&a;">]>';

    await expect(
      parseRecords(doctype + buildRss('<title>&b;</title>')),
    ).rejects.toThrow('entity definitions are not supported');
  });

  it('accepts an article that quotes an entity definition', async () => {
    const { title } = await parseItem(
      '<title><![CDATA[Why <!ENTITY a "x"> is risky]]></title>',
    );

    expect(title).toBe('Why <!ENTITY a "x"> is risky');
  });
});
