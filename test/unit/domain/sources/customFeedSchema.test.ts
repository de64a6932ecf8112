import { createCustomFeedSchema } from '../../../../src/domain/sources/customFeedSchema';
import type { CustomFeed } from '../../../../src/types/user.types';
import { buildCustomFeeds } from '../../../settingsFixtures';

const validateUrl = (url: string, customFeeds: CustomFeed[] = []) =>
  createCustomFeedSchema(customFeeds, code => code).validateSync({ url }).url;

it('returns the cleaned URL', () => {
  expect(validateUrl(' Notes.example/feed ')).toBe(
    'https://notes.example/feed',
  );
});

it.each(['https://notes.example/@writer.rss', 'https://münchen.example/feed'])(
  'accepts %s',
  url => {
    expect(validateUrl(url)).toBe(url);
  },
);

it.each([
  ['  ', 'missingUrl'],
  ['http://notes.example/feed', 'notHttps'],
  ['ftp://notes.example/feed', 'notHttps'],
  ['https://reader:secret@notes.example/feed', 'hasCredentials'],
  ['reader@notes.example', 'invalidUrl'],
  ['field notes', 'invalidUrl'],
  ['notes', 'invalidUrl'],
  ['notes,example/feed', 'invalidUrl'],
  ['https://', 'invalidUrl'],
])('rejects %j as %s', (url, expectedCode) => {
  expect(() => validateUrl(url)).toThrow(expectedCode);
});

it.each([
  'NOTES.example/feed-1',
  'https://www.notes.example/feed-1/',
  'notes.example:443/feed-1?utm_source=share',
])('rejects %s as a duplicate', url => {
  expect(() => validateUrl(url, buildCustomFeeds(1))).toThrow('duplicate');
});

it('accepts a URL that differs only in its query', () => {
  const url = 'https://notes.example/feed-1?section=asia';

  expect(validateUrl(url, buildCustomFeeds(1))).toBe(url);
});

it('rejects another spelling of a built-in feed', () => {
  expect(() => validateUrl('France24.com/en/rss/')).toThrow('builtIn');
});

it('accepts the 20th feed', () => {
  expect(validateUrl('other.example', buildCustomFeeds(19))).toBe(
    'https://other.example',
  );
});

it('rejects the 21st feed', () => {
  expect(() => validateUrl('other.example', buildCustomFeeds(20))).toThrow(
    'limitReached',
  );
});
