import fc from 'fast-check';
import { cleanFeedUrl } from '../../../../src/domain/sources/customFeedUrl';

it.each([
  'https://notes.example/feed',
  '  https://notes.example/feed \n',
  'notes.example/feed',
  '//notes.example/feed',
  'HTTPS://NOTES.Example/feed',
  'https:/notes.example/feed',
  'https:// notes. example /feed',
  'feed://notes.example/feed',
  'FEED:https://notes.example/feed',
  '<https://notes.example/feed>',
  '“notes.example/feed”',
  '\u200ehttps://notes.example/\nfeed\u200b',
  'ｈｔｔｐｓ：／／notes。example／feed',
  'https://notes.example/feed#latest',
])('cleans %j', input => {
  expect(cleanFeedUrl(input)).toBe('https://notes.example/feed');
});

it('keeps the case of the path and query', () => {
  expect(cleanFeedUrl('Notes.example/RSS?Key=aB')).toBe(
    'https://notes.example/RSS?Key=aB',
  );
});

it('does not take a host with a port for a scheme', () => {
  expect(cleanFeedUrl('notes.example:8443/feed')).toBe(
    'https://notes.example:8443/feed',
  );
});

it('does not upgrade an explicit http scheme', () => {
  expect(cleanFeedUrl('feed:HTTP://notes.example')).toBe(
    'http://notes.example',
  );
});

it('encodes spaces and accents without encoding an escape twice', () => {
  expect(cleanFeedUrl('notes.example/côte?q=red sea%2C')).toBe(
    'https://notes.example/c%C3%B4te?q=red%20sea%2C',
  );
});

it('does not throw on any sequence of UTF-16 code units', () => {
  fc.assert(
    fc.property(fc.uint16Array(), codeUnits => {
      const input = `notes.example/${String.fromCharCode(...codeUnits)}`;

      expect(cleanFeedUrl(input)).toMatch(/^https:\/\/notes\.example\//);
    }),
    {
      seed: 1,
      examples: [[Uint16Array.of(0xd83d)], [Uint16Array.of(0x61, 0xdc00)]],
    },
  );
});
