import { XMLParser } from 'fast-xml-parser';
import { SourceError } from '../../domain/sources/SourceError';
import { getErrorMessage } from '../../utils/errors';
import { getExcerpt } from '../parsing/createBodyError';

/** Text and attribute values are not decoded. */
export type XmlElement = {
  '#text'?: string;
  '#attributes'?: Record<string, string | undefined>;
} & { [childName: string]: XmlElement[] | undefined };

const START_TAG_PATTERN = /^<([\w-]+:)?(\w+)/;
const BARE_LESS_THAN_PATTERN = /<(?![/!?]|[a-zA-Z_][^<>]*>)/g;

const MARKUP_FIELDS = [
  'title',
  'description',
  'summary',
  'content',
  'content:encoded',
  'author',
  'dc:creator',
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
  stopNodes: MARKUP_FIELDS.map(field => `*.${field}`),
});

/** Parses one element. Its own namespace prefix is removed from its descendants too. */
export const parseXmlElement = (xml: string): XmlElement => {
  const [, prefix, localName] = START_TAG_PATTERN.exec(xml) ?? [];
  const unprefixedXml = prefix
    ? xml.replaceAll(`<${prefix}`, '<').replaceAll(`</${prefix}`, '</')
    : xml;
  try {
    const escapedXml = unprefixedXml.replace(BARE_LESS_THAN_PATTERN, '&lt;');
    return parser.parse(escapedXml)[localName][0];
  } catch (error) {
    throw new SourceError(
      'invalidResponse',
      `Invalid <${localName}>: ${getExcerpt(getErrorMessage(error))}`,
    );
  }
};

/** Returns the first child that has text, in the order of `childNames`. */
export const findChildWithText = (
  element: XmlElement,
  childNames: readonly string[],
): XmlElement | undefined => {
  for (const name of childNames) {
    const child = element[name]?.find(candidate => candidate['#text']?.trim());
    if (child) {
      return child;
    }
  }
  return undefined;
};

export const getText = (element: XmlElement | undefined): string =>
  element?.['#text']?.trim() ?? '';

export const findText = (
  element: XmlElement,
  childNames: readonly string[],
): string => getText(findChildWithText(element, childNames));

export const getAttribute = (
  element: XmlElement | undefined,
  name: string,
): string | undefined => element?.['#attributes']?.[name];
