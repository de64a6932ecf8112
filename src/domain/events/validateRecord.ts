import type { NewsRecord } from '../../types/source.types';
import { cleanText, truncateText } from '../../utils/text';
import { HOUR_MS } from '../../utils/time';
import { parseWebUrl } from '../../utils/url';

export const MAX_TITLE_LENGTH = 500;
const MAX_SUMMARY_LENGTH = 600;
const MAX_URL_LENGTH = 2000;

/** UN News stamps every item at noon UTC, which is up to 12 hours ahead. */
const MAX_FUTURE_OFFSET_MS = 12 * HOUR_MS;

export type DatedRecord<Input extends NewsRecord = NewsRecord> = Input & {
  publishedAt: number;
};

export const isValidUrl = (url: unknown): boolean =>
  typeof url === 'string' &&
  url.length <= MAX_URL_LENGTH &&
  parseWebUrl(url) !== null;

export const isValidTitle = (title: unknown): boolean =>
  typeof title === 'string' &&
  title.length <= MAX_TITLE_LENGTH &&
  title.trim() !== '';

export const isValidTime = (time: unknown, now: number): time is number =>
  typeof time === 'number' && time > 0 && time <= now + MAX_FUTURE_OFFSET_MS;

/** Returns `record` with clean text and a date that is not in the future. Throws if it is invalid. */
export const validateRecord = <Input extends NewsRecord>(
  record: Input,
  now: number,
): DatedRecord<Input> => {
  const { url, title, summary, publishedAt } = record;
  if (!isValidUrl(url)) {
    throw new Error(`url is not an http or https URL: ${url}`);
  }
  if (!isValidTitle(title)) {
    throw new Error(
      `title must have 1 to ${MAX_TITLE_LENGTH} characters: ${url}`,
    );
  }
  if (!isValidTime(publishedAt, now)) {
    throw new Error(
      `publishedAt is missing, unreadable or over 12 hours ahead: ${url}`,
    );
  }
  return {
    ...record,
    title: cleanText(title),
    summary: truncateText(cleanText(summary), MAX_SUMMARY_LENGTH),
    publishedAt: Math.min(publishedAt, now),
  };
};
