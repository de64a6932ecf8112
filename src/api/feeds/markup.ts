import { decode } from 'html-entities';
import { cleanText } from '../../utils/text';

// An unterminated section matches to the end of the input, so that matching
// takes linear time.
const CDATA_PATTERN = /<!\[CDATA\[([^]*?)(?:\]\]>|$)/;
const NON_PROSE_PATTERN =
  /<!--[^]*?(?:-->|$)|<(script|style|figcaption)\b[^]*?(?:<\/\1>|$)/gi;
const BLOCK_TAG_PATTERN =
  /<\/?(?:p|div|br|hr|li|ul|ol|h[1-6]|tr|td|th|blockquote|figure|img)\b[^<>]*>/gi;
const TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;

/** Decodes once. The semicolon is required, so `?a=1&copy=2` is unchanged. */
export const decodeEntities = (text: string): string =>
  text.includes('&') ? decode(text, { scope: 'strict' }) : text;

/** Returns the character data of an element's inner XML. CDATA is literal. */
export const decodeXml = (xml: string): string =>
  xml.includes('<![CDATA[')
    ? xml
        .split(CDATA_PATTERN)
        .map((part, index) => (index % 2 === 0 ? decodeEntities(part) : part))
        .join('')
    : decodeEntities(xml);

/** Removes comments, scripts, style sheets and captions, with their contents. */
export const removeNonProse = (html: string): string =>
  html.replace(NON_PROSE_PATTERN, ' ');

/** Replaces each block-level tag by a space, and removes the other tags. */
export const removeTags = (html: string): string =>
  html.replace(BLOCK_TAG_PATTERN, ' ').replace(TAG_PATTERN, '');

export const convertHtmlToText = (html: string): string =>
  cleanText(
    decodeEntities(
      html.includes('<') ? removeTags(removeNonProse(html)) : html,
    ),
  );
