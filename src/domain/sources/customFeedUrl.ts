import { removeControlCharacters } from '../../utils/text';
import { computeArticleId } from '../events/deduplicationKeys';

const LINE_BREAK_PATTERN = /[\r\n\t]/g;
const ENCLOSING_PATTERN = /^[\s<"'“‘«]+|[\s>"'”’»]+$/g;
const FEED_SCHEME_PATTERN = /^feed:(\/\/)?/i;
const ADDRESS_PATTERN = /^(?:([a-z]+) ?: ?\/+|\/\/)?([^/?#]*)([^#]*)/i;
// Lone surrogates are excluded because encodeURI throws on them.
const UNSAFE_CHARACTER_PATTERN = /[^!-~\ud800-\udfff]/gu;

/** Phone keyboards add a space after a period, and Chinese ones type `。` for it. */
const cleanAuthority = (authority: string): string =>
  authority
    .replace(/ *[.。] */g, '.')
    .trim()
    .toLowerCase();

/** Converts a typed or pasted address to a URL. The result is not validated. */
export const cleanFeedUrl = (input: string): string => {
  const address = removeControlCharacters(input)
    .normalize('NFKC')
    .replace(LINE_BREAK_PATTERN, '')
    .replace(ENCLOSING_PATTERN, '')
    .replace(FEED_SCHEME_PATTERN, '');
  if (address === '') {
    return '';
  }
  const [, scheme = 'https', authority = '', resource = ''] =
    ADDRESS_PATTERN.exec(address) ?? [];
  const encodedResource = resource.replace(UNSAFE_CHARACTER_PATTERN, encodeURI);
  return `${scheme.toLowerCase()}://${cleanAuthority(authority)}${encodedResource}`;
};

/** Returns one source id for all spellings of a feed's URL. */
export const computeFeedId = (url: string): string =>
  `feed-${computeArticleId(url)}`;
