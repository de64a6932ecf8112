import { readXmlFeed } from '../../../../src/api/feeds/readXmlFeed';

const PUBLISHED_AT = Date.UTC(2027, 0, 8, 11);

it.each([
  [
    '<author>Jo <jo@wire.example></author><link>https://wire.example/a</link>',
    { url: 'https://wire.example/a' },
  ],
  [
    '<a10:link href="https://wire.example/a"/>',
    { url: 'https://wire.example/a' },
  ],
  [
    '<link xml:base="https://other.example/news/" href="a"/>',
    { url: 'https://other.example/news/a' },
  ],
  [
    '<description><![CDATA[<img src="a.png">]]></description><content:encoded>Dam bursts</content:encoded>',
    { title: 'Dam bursts' },
  ],
  ['<title><![CDATA[<h1>Dam bursts]]></title>', { title: 'Dam bursts' }],
  ['<dc:language>French</dc:language>', { language: 'fr' }],
  [
    '<dcterms:available>2027-01-08T11:00Z</dcterms:available>',
    { publishedAt: PUBLISHED_AT },
  ],
  [
    '<pubDate>Jan. 8, 2027, 11:00 a.m.</pubDate>',
    { publishedAt: PUBLISHED_AT },
  ],
  [
    '<pubDate>8 Jan 2027 11:00 Etc/UTC</pubDate>',
    { publishedAt: PUBLISHED_AT },
  ],
])('reads %s', (fieldsXml, expectedFields) => {
  const { itemReaders } = readXmlFeed(
    `<rss><channel><item>${fieldsXml}</item></channel></rss>`,
    'https://wire.example/rss',
  );

  expect(itemReaders[0]().record).toMatchObject(expectedFields);
});
