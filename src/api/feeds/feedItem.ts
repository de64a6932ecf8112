import type { NewsRecord } from '../../types/source.types';
import { truncateText, foldText } from '../../utils/text';
import { cleanSummary } from './feedText';
import { resolveLink } from './resolveLink';

const MAX_DERIVED_TITLE_LENGTH = 200;

const ENGLISH_PATTERN = /^eng(lish)?\b/i;
// prettier-ignore
const SUBTAGS_BY_LANGUAGE_NAME = new Map(Object.entries({
  french: 'fr', francais: 'fr', spanish: 'es', espanol: 'es', german: 'de', deutsch: 'de', chinese: 'zh',
  arabic: 'ar', dutch: 'nl', italian: 'it', italiano: 'it', portuguese: 'pt', portugues: 'pt', russian: 'ru',
}));
// `und`, `mul` and `zxx` name no language.
const PRIMARY_SUBTAG_PATTERN = /^(?!und|mul|zxx)[a-z]{2,3}(?=$|[-_,; ])/i;

export interface FeedItem {
  record: NewsRecord;
  /** The inner XML of the full article. Empty when the feed has none. */
  contentXml: string;
}

/** A feed whose items have not been read yet. */
export interface FeedDocument {
  title: string;
  /** One for each item. A reader throws if its item is malformed. */
  itemReaders: (() => FeedItem)[];
}

/** What every feed format supplies, as plain text. */
interface ItemFields {
  link: string;
  baseUrl: string;
  guid: string;
  title: string;
  description: string;
  publishedAt: number | null;
  sections: string[];
  languageTag: string;
}

const readPrimarySubtag = (languageTag: string): string | undefined =>
  ENGLISH_PATTERN.test(languageTag)
    ? 'en'
    : (SUBTAGS_BY_LANGUAGE_NAME.get(foldText(languageTag)) ??
      PRIMARY_SUBTAG_PATTERN.exec(languageTag)?.[0].toLowerCase());

/** An item without a title, such as a microblog post, is titled from its description. */
export const createNewsRecord = (fields: ItemFields): NewsRecord => {
  const summary = cleanSummary(fields.description, fields.title);
  const title = fields.title || truncateText(summary, MAX_DERIVED_TITLE_LENGTH);
  return {
    url: resolveLink(fields.link, fields.baseUrl),
    guid: fields.guid || undefined,
    title,
    summary: summary === title ? '' : summary,
    publishedAt: fields.publishedAt,
    sections: fields.sections,
    language: readPrimarySubtag(fields.languageTag),
  };
};
