import { SourceError } from '../../domain/sources/SourceError';
import { createBodyError, isHtmlPage } from '../parsing/createBodyError';
import { decodeEntities } from './markup';

const ROOT_PATTERN = /<((?:[\w-]+:)?(?:rss|RDF|feed))[\s>]/;
const ENTITY_DEFINITION_PATTERN = /<!ENTITY\s+([^\s%]+)/g;
const SECTION_TERMINATORS: Partial<Record<string, string>> = {
  '<![CDATA[': ']]>',
  '<!--': '-->',
};

const createXmlError = (reason: string): SourceError =>
  new SourceError('invalidResponse', `Invalid feed: ${reason}`);

/** Definitions are never expanded, so only those of HTML's own entities are harmless. */
const hasCustomEntity = (prolog: string): boolean =>
  Array.from(prolog.matchAll(ENTITY_DEFINITION_PATTERN)).some(
    ([, name]) => decodeEntities(`&${name};`) === `&${name};`,
  );

const sliceRootElement = (body: string): string => {
  const root = ROOT_PATTERN.exec(body);
  const prolog = body.slice(0, root?.index);
  if (!root || isHtmlPage(prolog)) {
    throw createBodyError(body, 'an RSS, Atom or JSON feed');
  }
  if (hasCustomEntity(prolog)) {
    throw createXmlError('entity definitions are not supported');
  }
  const endTag = `</${root[1]}>`;
  const endIndex = body.lastIndexOf(endTag);
  if (endIndex < root.index) {
    throw createXmlError(`the document ends before ${endTag}`);
  }
  return body.slice(root.index, endIndex + endTag.length);
};

/**
 * Separates the items of an RSS, RDF or Atom document from the rest, so that they
 * can be parsed in batches, and so that a malformed one does not affect the others.
 */
export const splitFeedXml = (
  body: string,
): { envelopeXml: string; itemsXml: string[] } => {
  const xml = sliceRootElement(body);
  const tokenPattern =
    /<(?:!\[CDATA\[|!--|\/?(?:[\w-]+:)?(?:item|entry)(?:\s[^<>]*)?>)/g;
  const itemsXml: string[] = [];
  let envelopeXml = '';
  let segmentStartIndex = 0;
  let itemEndTag: string | null = null;

  for (let match; (match = tokenPattern.exec(xml));) {
    const [token] = match;
    const terminator = SECTION_TERMINATORS[token];
    if (terminator) {
      const sectionEndIndex = xml.indexOf(terminator, match.index);
      if (sectionEndIndex === -1) {
        throw createXmlError(`${token} is not closed`);
      }
      tokenPattern.lastIndex = sectionEndIndex;
    } else if (token === itemEndTag) {
      itemsXml.push(xml.slice(segmentStartIndex, tokenPattern.lastIndex));
      segmentStartIndex = tokenPattern.lastIndex;
      itemEndTag = null;
    } else if (itemEndTag === null && !/^<\/|\/>$/.test(token)) {
      envelopeXml += xml.slice(segmentStartIndex, match.index);
      segmentStartIndex = match.index;
      itemEndTag = `</${token.slice(1, token.search(/[\s>]/))}>`;
    }
  }
  if (itemEndTag !== null) {
    throw createXmlError(`the document ends before ${itemEndTag}`);
  }
  return { envelopeXml: envelopeXml + xml.slice(segmentStartIndex), itemsXml };
};
