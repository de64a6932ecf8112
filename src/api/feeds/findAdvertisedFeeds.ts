import type { AdvertisedFeed } from '../../types/source.types';
import { cleanText } from '../../utils/text';
import { parseWebUrl } from '../../utils/url';
import { decodeEntities, removeNonProse } from './markup';
import { resolveLink } from './resolveLink';

const FEED_TYPE_PATTERN = /^application\/((rss|atom|rdf)\+xml|feed\+json)/i;
const ATTRIBUTE_PATTERN = /\s([\w-]+)\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/g;
const COMMENTS_PATTERN = /\bcomments\b/i;

type Attributes = Partial<Record<string, string>>;

/** Returns the attributes of each element named `tagName`. */
const findTags = (html: string, tagName: string): Attributes[] =>
  (html.match(new RegExp(`<${tagName}\\s[^<>]*>`, 'gi')) ?? []).map(tag =>
    Object.fromEntries(
      Array.from(tag.matchAll(ATTRIBUTE_PATTERN), ([, name, ...values]) => [
        name.toLowerCase(),
        decodeEntities(values.join('')),
      ]),
    ),
  );

/** Returns the feeds in a page's `<link rel="alternate">` elements, except those of readers' comments. */
export const findAdvertisedFeeds = (
  page: string,
  pageUrl: string,
): AdvertisedFeed[] => {
  const html = removeNonProse(page);
  const baseHref = findTags(html, 'base')[0]?.href ?? '';
  const baseUrl = resolveLink(baseHref, pageUrl) || pageUrl;
  const feeds = findTags(html, 'link')
    .filter(
      ({ rel = '', type = '' }) =>
        /\balternate\b/i.test(rel) && FEED_TYPE_PATTERN.test(type),
    )
    .map(({ href = '', title = '' }) => ({
      // The platforms refuse cleartext requests, and the page itself came over https.
      url: resolveLink(href, baseUrl).replace(/^http:/i, 'https:'),
      title: cleanText(title),
    }))
    .filter(({ url }) => parseWebUrl(url) && !COMMENTS_PATTERN.test(url));
  return Array.from(new Map(feeds.map(feed => [feed.url, feed])).values());
};
