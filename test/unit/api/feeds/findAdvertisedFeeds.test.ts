import { findAdvertisedFeeds } from '../../../../src/api/feeds/findAdvertisedFeeds';

const buildLink = (href: string) =>
  `<link rel="alternate" type="application/rss+xml" href="${href}">`;

const findFeeds = (head: string) =>
  findAdvertisedFeeds(
    `<html><head>${head}</head></html>`,
    'https://wire.example/world/',
  );

it.each([
  [buildLink('rss?a=1&amp;b=2'), 'https://wire.example/world/rss?a=1&b=2'],
  [buildLink('http://feeds.example/wire'), 'https://feeds.example/wire'],
  [`<base href="/en/">${buildLink('rss')}`, 'https://wire.example/en/rss'],
  [
    "<LINK HREF='/atom'\n TYPE='application/atom+xml' REL='Alternate' />",
    'https://wire.example/atom',
  ],
  [
    '<link rel=alternate type=application/feed+json href=/feed.json>',
    'https://wire.example/feed.json',
  ],
])('finds the feed in %j', (head, url) => {
  expect(findFeeds(head)).toMatchObject([{ url }]);
});

it.each([
  ['a translation', '<link rel="alternate" hreflang="fr" href="/fr">'],
  ['an API', '<link rel="alternate" type="application/json" href="/wp-json">'],
  ["readers' comments", buildLink('/comments/feed/')],
  ['an HTML comment', `<!-- ${buildLink('/feed')} -->`],
  ['another scheme', buildLink('ftp://wire.example/feed')],
])('ignores %s', (_, head) => {
  expect(findFeeds(head)).toEqual([]);
});

it('lists a repeated feed once', () => {
  expect(findFeeds(buildLink('/feed').repeat(2))).toHaveLength(1);
});
