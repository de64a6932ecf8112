import { array, mixed, object, string, type InferType } from 'yup';
import { cleanText } from '../../utils/text';
import { parseWebUrl } from '../../utils/url';
import { parseDate } from '../parsing/parseDate';
import { parseJson } from '../parsing/parseJson';
import { validateEnvelope } from '../parsing/validation';
import { createNewsRecord, type FeedDocument, type FeedItem } from './feedItem';
import { readDescription, readPlainTitle } from './feedText';

const optionalText = string().nullable();

const feedSchema = object({
  version: string().required(),
  title: optionalText,
  language: optionalText,
  items: array().required(),
});

const itemSchema = object({
  // The specification requires a string, and has readers accept a number.
  id: mixed().nullable(),
  url: optionalText,
  external_url: optionalText,
  title: optionalText,
  summary: optionalText,
  content_text: optionalText,
  content_html: optionalText,
  date_published: optionalText,
  date_modified: optionalText,
  language: optionalText,
  tags: array().nullable(),
});

const readItem = (
  value: unknown,
  feed: InferType<typeof feedSchema>,
  feedUrl: string,
): FeedItem => {
  const item = validateEnvelope(value, itemSchema);
  const guid = String(item.id ?? '');
  const record = createNewsRecord({
    link: item.url || item.external_url || (parseWebUrl(guid) ? guid : ''),
    baseUrl: feedUrl,
    guid,
    title: readPlainTitle(item.title ?? ''),
    description:
      cleanText(item.summary || item.content_text || '') ||
      readDescription(item.content_html ?? ''),
    publishedAt:
      parseDate(item.date_published ?? '') ??
      parseDate(item.date_modified ?? ''),
    sections: item.tags?.map(String) ?? [],
    languageTag: item.language || feed.language || '',
  });
  return { record, contentXml: '' };
};

/** Reads JSON Feed 1.0 and 1.1. */
export const readJsonFeed = (body: string, feedUrl: string): FeedDocument => {
  const feed = validateEnvelope(parseJson(body), feedSchema);
  return {
    title: readPlainTitle(feed.title ?? ''),
    itemReaders: feed.items.map(item => () => readItem(item, feed, feedUrl)),
  };
};
