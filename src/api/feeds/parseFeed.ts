import type { NewsRecord } from '../../types/source.types';
import { parseWebUrl } from '../../utils/url';
import { MAX_FEED_ITEM_COUNT } from '../limits';
import { parseDate } from '../parsing/parseDate';
import { readPlainTitle, readSummary } from './feedText';
import { convertHtmlToText, decodeEntities, decodeXml } from './markup';
import { parseFeedXml, type XmlElement } from './parseFeedXml';

export interface FeedItem {
  record: NewsRecord;
  /** The inner XML of the full article. Empty when the feed has none. */
  contentXml: string;
}

interface Feed {
  title: string;
  /** Newest first. */
  items: FeedItem[];
}

// In order of preference: the time of an edit is not the time of publication.
const DATE_FIELDS = [
  'pubDate',
  'pubdate',
  'published',
  'dc:date',
  'updated',
  'atom:updated',
  'a10:updated',
];
const CONTENT_FIELDS = ['content:encoded', 'content'];
const SUMMARY_FIELDS = ['description', 'summary', ...CONTENT_FIELDS];

/** Returns the undecoded text of the first of `childNames` that has any. */
const findText = (element: XmlElement, childNames: string[]): string => {
  for (const name of childNames) {
    const text = element[name]?.[0]['#text']?.trim();
    if (text) {
      return text;
    }
  }
  return '';
};

const readTitle = (element: XmlElement): string => {
  const xml = findText(element, ['title']);
  const isHtml = element.title?.[0]['#attributes']?.type?.endsWith('html');
  return isHtml ? convertHtmlToText(decodeXml(xml)) : readPlainTitle(xml);
};

const readDate = (item: XmlElement): number | null =>
  DATE_FIELDS.filter(name => name in item)
    .map(name => parseDate(decodeEntities(findText(item, [name]))))
    .find(time => time !== null) ?? null;

const findAtomLink = (item: XmlElement): string | undefined =>
  item.link
    ?.map(link => link['#attributes'] ?? {})
    .find(({ rel = 'alternate' }) => rel === 'alternate')?.href;

const findPermalink = (item: XmlElement): string => {
  const id = findText(item, ['guid', 'id']);
  const isPermalink = item.guid?.[0]['#attributes']?.isPermaLink !== 'false';
  return isPermalink && parseWebUrl(id) ? id : '';
};

/** Resolves a link that starts with `/` or `//` against the feed's own URL. */
const resolveLink = (link: string, feedUrl: string): string => {
  const base = link.startsWith('/') ? parseWebUrl(feedUrl) : null;
  if (!base) {
    return link;
  }
  const authority = base.port ? `${base.host}:${base.port}` : base.host;
  return link.startsWith('//')
    ? `${base.scheme}:${link}`
    : `${base.scheme}://${authority}${link}`;
};

const readUrl = (item: XmlElement, feedUrl: string): string => {
  const link =
    findText(item, ['link']) || findAtomLink(item) || findPermalink(item);
  return resolveLink(decodeEntities(link), feedUrl).replace(/ /g, '%20');
};

const readSections = (item: XmlElement): string[] =>
  [...(item.category ?? []), ...(item['dc:subject'] ?? [])]
    .map(label => label['#attributes']?.term ?? label['#text'] ?? '')
    .map(label => decodeEntities(label).trim())
    .filter(label => label !== '');

/** Parses RSS 2.0, RSS 1.0 (RDF) or Atom. A missing field is empty or null. */
export const parseFeed = (body: string, feedUrl: string): Feed => {
  const root = parseFeedXml(body);
  const channel = root.channel?.[0] ?? root;
  const items = (channel.item ?? root.item ?? root.entry ?? [])
    .map(item => ({
      item,
      publishedAt: readDate(item),
    }))
    .sort((a, b) => (b.publishedAt ?? 0) - (a.publishedAt ?? 0))
    .slice(0, MAX_FEED_ITEM_COUNT)
    .map(({ item, publishedAt }) => {
      const title = readTitle(item);
      const summary = readSummary(findText(item, SUMMARY_FIELDS), title);
      return {
        record: {
          url: readUrl(item, feedUrl),
          // A decomposed accent would split a toponym into two words.
          title: title.normalize(),
          summary: summary.normalize(),
          publishedAt,
          sections: readSections(item),
        },
        contentXml: findText(item, CONTENT_FIELDS),
      };
    });
  return { title: readTitle(channel), items };
};
