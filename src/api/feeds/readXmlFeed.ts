import { parseWebUrl } from '../../utils/url';
import { parseDate } from '../parsing/parseDate';
import { createNewsRecord, type FeedDocument, type FeedItem } from './feedItem';
import { readDescription, readPlainTitle } from './feedText';
import { convertHtmlToText, decodeEntities, decodeXml } from './markup';
import { resolveLink } from './resolveLink';
import { splitFeedXml } from './splitFeedXml';
import {
  findChildWithText,
  findText,
  getAttribute,
  getText,
  parseXmlElement,
  type XmlElement,
} from './xmlElement';

// Lower-case names without a namespace prefix, in order of preference: the time
// of an edit is not the time of publication.
const DATE_FIELDS = [
  'pubdate',
  'published',
  'issued',
  'date',
  'created',
  'available',
  'updated',
  'modified',
];
const TITLE_FIELDS = [
  'title',
  'dc:title',
  'atom:title',
  'rss:title',
  'media:title',
];
const CONTENT_FIELDS = ['content:encoded', 'content'];
const DESCRIPTION_FIELDS = [
  'description',
  'summary',
  ...CONTENT_FIELDS,
  'dc:description',
  'atom:summary',
  'media:description',
  'itunes:summary',
];

/** What an element inherits from its ancestors. */
interface Scope {
  baseUrl: string;
  languageTag: string;
}

const enterScope = (parent: Scope, element: XmlElement): Scope => {
  const base = decodeEntities(getAttribute(element, 'xml:base') ?? '');
  return {
    baseUrl: resolveLink(base, parent.baseUrl) || parent.baseUrl,
    languageTag:
      findText(element, ['language', 'dc:language']) ||
      getAttribute(element, 'xml:lang') ||
      parent.languageTag,
  };
};

/** XHTML is inline, whereas HTML is escaped or in CDATA. */
const readHtml = (element: XmlElement | undefined): string =>
  getAttribute(element, 'type')?.includes('xhtml') &&
  getText(element).startsWith('<div')
    ? getText(element)
    : decodeXml(getText(element));

const readTitle = (element: XmlElement): string => {
  const title = findChildWithText(element, TITLE_FIELDS);
  return getAttribute(title, 'type')?.includes('html')
    ? convertHtmlToText(readHtml(title))
    : readPlainTitle(getText(title));
};

const getDateRank = (name: string): number =>
  DATE_FIELDS.indexOf(name.slice(name.indexOf(':') + 1).toLowerCase());

const readDate = (item: XmlElement): number | null =>
  Object.keys(item)
    .filter(name => getDateRank(name) !== -1)
    .sort((a, b) => getDateRank(a) - getDateRank(b))
    .map(name => parseDate(decodeEntities(findText(item, [name]))))
    .find(time => time !== null) ?? null;

/** An RSS link is text, and an Atom link an attribute. */
const findAlternateLink = (
  item: XmlElement,
  scope: Scope,
): string | undefined => {
  const readHref = (link: XmlElement) => {
    const href = getAttribute(link, 'href');
    return href && getAttribute(link, 'xml:base')
      ? resolveLink(href, enterScope(scope, link).baseUrl)
      : href;
  };
  const links = ['link', 'atom:link', 'a10:link']
    .flatMap(name => item[name] ?? [])
    .filter(link => (getAttribute(link, 'rel') ?? 'alternate') === 'alternate');
  const webPageLinks = links.filter(link =>
    (getAttribute(link, 'type') ?? 'text/html').includes('html'),
  );
  return [
    ...links.map(getText),
    ...[...webPageLinks, ...links].map(readHref),
  ].find(Boolean);
};

const readGuid = (item: XmlElement): string =>
  findText(item, ['guid', 'id']) || getAttribute(item, 'rdf:about') || '';

const findPermalink = (item: XmlElement): string => {
  const guid = readGuid(item);
  const isPermalink = getAttribute(item.guid?.[0], 'isPermaLink') !== 'false';
  return isPermalink && parseWebUrl(guid) ? guid : '';
};

const readLink = (item: XmlElement, scope: Scope): string =>
  findAlternateLink(item, scope) ||
  findPermalink(item) ||
  getAttribute(item.enclosure?.[0], 'url') ||
  '';

const readSections = (item: XmlElement): string[] =>
  [...(item.category ?? []), ...(item['dc:subject'] ?? [])]
    .map(label => decodeEntities(getAttribute(label, 'term') ?? getText(label)))
    .filter(label => label !== '');

/** A field can hold only an image or an empty CDATA section. */
const readFirstDescription = (item: XmlElement): string => {
  for (const name of DESCRIPTION_FIELDS) {
    const field = findChildWithText(item, [name]);
    const description = field && readDescription(readHtml(field));
    if (description) {
      return description;
    }
  }
  return '';
};

const readItem = (itemXml: string, feedScope: Scope): FeedItem => {
  const item = parseXmlElement(itemXml);
  const scope = enterScope(feedScope, item);
  const record = createNewsRecord({
    ...scope,
    link: decodeEntities(readLink(item, scope)),
    guid: decodeEntities(readGuid(item)),
    title: readTitle(item),
    description: readFirstDescription(item),
    publishedAt: readDate(item),
    sections: readSections(item),
  });
  return { record, contentXml: findText(item, CONTENT_FIELDS) };
};

/** Reads RSS 0.9 to 2.0, RSS 1.0 (RDF), and Atom 0.3 and 1.0. */
export const readXmlFeed = (body: string, feedUrl: string): FeedDocument => {
  const { envelopeXml, itemsXml } = splitFeedXml(body);
  const root = parseXmlElement(envelopeXml);
  const channel = (root.channel ?? root['rss:channel'])?.[0];
  const rootScope = enterScope({ baseUrl: feedUrl, languageTag: '' }, root);
  const feedScope = channel ? enterScope(rootScope, channel) : rootScope;
  return {
    title: readTitle(channel ?? root),
    itemReaders: itemsXml.map(itemXml => () => readItem(itemXml, feedScope)),
  };
};
