import type { NewsRecord } from '../../types/source.types';
import { parseWebUrl } from '../../utils/url';

// prettier-ignore
const EXCLUDED_SECTIONS = new Set([
  'sport', 'sports', 'business', 'entertainment', 'culture',
  'opinion', 'opinions', 'commentary', 'editorial', 'editorials',
  'lifestyle', 'travel', 'food', 'fashion', 'tv-shows', 'podcasts',
  'advertorial', 'sponsored',
]);

// CNA's feed covers its whole site, whose other sections are local news and magazines.
const CNA_HOST_PATTERN = /(^|\.)channelnewsasia\.com$/;
const CNA_NEWS_PATH_PATTERN = /^\/(world|asia|east-asia|europe)\//;

/** Reads the section from the publisher's labels and from the path of the URL. */
export const isInNewsSection = ({ url, sections = [] }: NewsRecord): boolean =>
  ![...sections, ...(parseWebUrl(url)?.path.split('/') ?? [])].some(section =>
    EXCLUDED_SECTIONS.has(section.toLowerCase()),
  );

export const isInWorldSection = ({ url }: NewsRecord): boolean => {
  const { host = '', path = '' } = parseWebUrl(url) ?? {};
  return !CNA_HOST_PATTERN.test(host) || CNA_NEWS_PATH_PATTERN.test(path);
};
