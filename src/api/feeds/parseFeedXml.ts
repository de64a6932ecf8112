import { XMLParser } from 'fast-xml-parser';
import { SourceError } from '../../domain/sources/SourceError';
import {
  createBodyError,
  getExcerpt,
  isHtmlPage,
} from '../parsing/createBodyError';

/** Text and attribute values are not decoded. */
export type XmlElement = {
  '#text'?: string;
  '#attributes'?: Record<string, string | undefined>;
} & { [childName: string]: XmlElement[] | undefined };

const ROOT_PATTERN = /<(rss|rdf:RDF|feed)[\s>]/;
const ITEM_PATHS = ['rss.channel.item', 'rdf:RDF.item', 'feed.entry'];
const MARKUP_FIELDS = [
  'title',
  'description',
  'summary',
  'content',
  'content:encoded',
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributesGroupName: '#attributes',
  attributeNamePrefix: '',
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  parseTagValue: false,
  processEntities: false,
  jPath: false,
  // These elements keep their inner XML, since publishers put unescaped and
  // unbalanced HTML in them.
  stopNodes: ITEM_PATHS.flatMap(path =>
    MARKUP_FIELDS.map(field => `${path}.${field}`),
  ),
});

const createXmlError = (reason: string): SourceError =>
  new SourceError('invalidResponse', `Invalid feed: ${reason}`);

/** Returns the root element of an RSS, RDF or Atom document. */
export const parseFeedXml = (body: string): XmlElement => {
  const root = ROOT_PATTERN.exec(body);
  const prolog = body.slice(0, root?.index);
  if (!root || isHtmlPage(prolog)) {
    throw createBodyError(body, 'an RSS or Atom feed');
  }
  if (prolog.includes('<!ENTITY')) {
    throw createXmlError('entity definitions are not supported');
  }
  const rootName = root[1];
  const endTag = `</${rootName}>`;
  const endIndex = body.lastIndexOf(endTag);
  if (endIndex < root.index) {
    throw createXmlError(`the document ends before ${endTag}`);
  }
  try {
    return parser.parse(body.slice(root.index, endIndex) + endTag)[rootName][0];
  } catch (error) {
    throw createXmlError(getExcerpt(String(error)));
  }
};
