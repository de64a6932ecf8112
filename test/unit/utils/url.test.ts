import { getDomain, parseWebUrl } from '../../../src/utils/url';

it.each([
  ['https://WWW.Example.com/a', 'example.com'],
  ['HTTPS://example.com/a', 'example.com'],
  ['https://blog.example/@user/post', 'blog.example'],
  ['http://example.com:8080?q=100%', 'example.com'],
])('reads the domain of %s as %s', (url, expectedDomain) => {
  expect(getDomain(url)).toBe(expectedDomain);
});

it.each([
  'not a url',
  'ftp://example.com/a',
  'tel:112',
  '/relative',
  'https://',
  'https://trusted.example@other.example/',
])('rejects %s', url => {
  expect(parseWebUrl(url)).toBeNull();
});
