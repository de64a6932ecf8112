import { parseFeed } from '../../../../src/api/feeds/parseFeed';
import { MAX_FEED_ITEM_COUNT } from '../../../../src/api/limits';
import { readFixture } from '../httpStubs';

const FEED_URL = 'https://wire.example/news/feed';

const parseRecords = (body: string) =>
  parseFeed(body, FEED_URL).items.map(item => item.record);

const buildRss = (...itemsXml: string[]): string =>
  `<rss><channel>${itemsXml.map(xml => `<item>${xml}</item>`).join('')}</channel></rss>`;

const parseItem = (itemXml: string) => parseRecords(buildRss(itemXml))[0];

describe('parseFeed', () => {
  it('reads an RSS 2.0 item', () => {
    expect(parseRecords(readFixture('rss.xml'))[0]).toEqual({
      url: 'https://wire.example/world/grain-terminal?utm_source=rss&page=1',
      title: "Drone strike damages Odesa's grain terminal",
      summary: 'Two silos burned, the port’s operator said.',
      publishedAt: Date.UTC(2027, 0, 8, 11, 30),
      sections: ['World', 'Ports & shipping'],
    });
  });

  it('reads an RDF item, which is a sibling of the channel', () => {
    expect(parseRecords(readFixture('rdf.xml'))).toEqual([
      {
        url: 'https://herald.example/a-71',
        title: "Protesters block 'ring road' in Belgrade",
        summary: 'Traffic stopped for three hours.',
        publishedAt: Date.UTC(2027, 0, 8, 9, 28),
        sections: ['Politics'],
      },
    ]);
  });

  it('reads an Atom entry, with its alternate link and publication time', () => {
    expect(parseRecords(readFixture('atom.xml'))).toEqual([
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
  ])('reads the title of %s', (fileName, expectedTitle) => {
    expect(parseFeed(readFixture(fileName), FEED_URL).title).toBe(
      expectedTitle,
    );
  });

  it('returns no items for an empty channel', () => {
    expect(parseRecords(buildRss())).toEqual([]);
  });

  it('leaves missing fields empty, and a missing date null', () => {
    expect(parseItem('')).toEqual({
      url: '',
      title: '',
      summary: '',
      publishedAt: null,
      sections: [],
    });
  });

  it('composes a letter and its combining accent', () => {
    expect(parseItem('<title>Sa\u0303o Paulo</title>').title).toBe(
      'S\u00e3o Paulo',
    );
  });

  it('uses the next date field if the first is unreadable', () => {
    const { publishedAt } = parseItem(
      '<pubDate>08/01/2027</pubDate><dc:date>2027-01-08T09:00:00Z</dc:date>',
    );

    expect(publishedAt).toBe(Date.UTC(2027, 0, 8, 9));
  });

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
    ['<link/><guid>https://a.example/1</guid>', 'https://a.example/1'],
    ['<guid isPermaLink="false">https://a.example/?p=1</guid>', ''],
  ])('reads the URL of %j', (itemXml, expectedUrl) => {
    expect(parseItem(itemXml).url).toBe(expectedUrl);
  });

  it('reads the fields after a description with unbalanced HTML', () => {
    const record = parseItem(
      '<description>One<br>two <b>three</b></description><link>https://a.example/1</link>',
    );

    expect(record).toMatchObject({
      summary: 'One two three',
      url: 'https://a.example/1',
    });
  });

  it.each([
    ['a byte order mark', '\ufeff'],
    ['blank lines', '\r\n\r\n'],
    ['a server warning', '<br /><b>Warning</b>: deprecated call<br />'],
  ])('reads a feed after %s', (_, prefix) => {
    expect(parseRecords(prefix + readFixture('rss.xml'))).toHaveLength(2);
  });

  it('keeps the newest items of a feed that exceeds the item limit', () => {
    const oldItems = Array(MAX_FEED_ITEM_COUNT).fill(
      '<pubDate>2027-01-01</pubDate>',
    );

    const records = parseRecords(
      buildRss(...oldItems, '<pubDate>2027-01-08</pubDate>'),
    );

    expect(records).toHaveLength(MAX_FEED_ITEM_COUNT);
    expect(records[0].publishedAt).toBe(Date.UTC(2027, 0, 8));
  });

  it('rejects a truncated document', () => {
    const body = readFixture('rss.xml').split('</item>')[0];

    expect(() => parseRecords(body)).toThrow('the document ends before </rss>');
  });

  it('rejects entity definitions', () => {
    const doctype = '<!DOCTYPE rss [<!ENTITY a "x"><!ENTITY b "&a;&a;">]>';

    expect(() =>
      parseRecords(doctype + buildRss('<title>&b;</title>')),
    ).toThrow('entity definitions are not supported');
  });

  it('accepts an article that quotes an entity definition', () => {
    const { title } = parseItem(
      '<title><![CDATA[Why <!ENTITY a "x"> is risky]]></title>',
    );

    expect(title).toBe('Why <!ENTITY a "x"> is risky');
  });
});
