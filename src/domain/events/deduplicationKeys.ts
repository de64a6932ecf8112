import type { WorldEvent } from '../../types/event.types';
import type { NewsRecord } from '../../types/source.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { foldText, isAscii } from '../../utils/text';
import { getDomain, parseWebUrl } from '../../utils/url';

const TRACKING_PARAMETER_PATTERN =
  /^(utm_\w+|at_\w+|maca|traffic_source|xtor|fbclid|gclid)(=|$)/i;
/** A single-page site addresses its articles as `#/story/51` or `#!story/51`. */
const ROUTE_PATTERN = /#[/!].+/;
const VARIANT_SEPARATOR = '+';
const DEFAULT_PORTS = ['', '80', '443'];

// The largest prime below 2^45, so that every intermediate value is a safe integer.
const HASH_MODULUS = 2 ** 45 - 55;
const HASH_BASE = 251;

const normalizeUrl = (url: string): string => {
  const parts = parseWebUrl(url);
  if (!parts) {
    return url;
  }
  const host = parts.host.replace(/^www\./, '');
  const port = DEFAULT_PORTS.includes(parts.port) ? '' : `:${parts.port}`;
  const query = parts.query
    .split('&')
    .filter(pair => pair !== '' && !TRACKING_PARAMETER_PATTERN.test(pair))
    .sort()
    .join('&');
  return `${host}${port}${parts.path.replace(/\/$/, '')}?${query}`;
};

export const hashText = (text: string): string => {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
};

/** Drops whitespace and possessive endings as well as punctuation, because GDELT alters both. */
const computeTitleKey = (title: string): string => {
  const text = foldText(title);
  // Hermes matches the Unicode classes 6 times more slowly.
  return isAscii(text)
    ? text.replace(/'s\b|[^a-z\d]/g, '')
    : text.replace(/'s\b|[^\p{L}\p{N}\p{M}]/gu, '');
};

export const getTitleKey = memoizeByObject(({ title }: { title: string }) =>
  computeTitleKey(title),
);

/** Returns one id for all spellings of an article's URL. Bookmarks store it, so it must not change. */
export const computeArticleId = (url: string): string =>
  hashText(normalizeUrl(url));

/** Returns the id of a later, distinct event at the URL of `event`. */
export const computeVariantId = ({
  id,
  itemKey = '',
  title,
}: WorldEvent): string =>
  `${id}${VARIANT_SEPARATOR}${hashText(itemKey + computeTitleKey(title))}`;

/** Returns the id of the first event at the URL of `event`. */
export const getArticleId = ({ id }: WorldEvent): string => {
  const separatorIndex = id.indexOf(VARIANT_SEPARATOR);
  return separatorIndex < 0 ? id : id.slice(0, separatorIndex);
};

/** Ignores a guid that is a spelling of the URL, as in `https://news.example/a#0`. */
export const computeItemKey = ({
  guid,
  url,
}: NewsRecord): string | undefined => {
  const identifier =
    guid && guid !== url && normalizeUrl(guid) !== normalizeUrl(url)
      ? guid
      : ROUTE_PATTERN.exec(url)?.[0];
  return identifier && hashText(`${getDomain(url)} ${identifier}`);
};
