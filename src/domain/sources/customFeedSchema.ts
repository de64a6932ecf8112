import { object, string } from 'yup';
import { FEED_SOURCES } from '../../config/sources';
import type { CustomFeed } from '../../types/user.types';
import { parseWebUrl } from '../../utils/url';
import { isValidUrl } from '../events/validateRecord';
import type { FeedErrorCode } from './customFeedErrors';
import { cleanFeedUrl, computeFeedId } from './customFeedUrl';

export const MAX_CUSTOM_FEED_COUNT = 20;

const CREDENTIALS_PATTERN = /^https:\/\/[^/?:@]*:[^/?@]*@/;
const HOST_PATTERN = /^[\p{L}\p{M}\d_-]+(\.[\p{L}\p{M}\d_-]+)+$/u;

export const findSyntaxError = (url: string): FeedErrorCode | null => {
  if (url === '') {
    return 'missingUrl';
  }
  if (!url.startsWith('https://')) {
    return 'notHttps';
  }
  if (CREDENTIALS_PATTERN.test(url)) {
    return 'hasCredentials';
  }
  const hasValidHost = HOST_PATTERN.test(parseWebUrl(url)?.host ?? '');
  return isValidUrl(url) && hasValidHost ? null : 'invalidUrl';
};

/** Returns why `url` cannot be added to `customFeeds`, or null if it can. */
export const findFeedConflict = (
  url: string,
  customFeeds: readonly CustomFeed[],
): FeedErrorCode | null => {
  const feedId = computeFeedId(url);
  const hasSameUrl = (feed: { url: string }) =>
    computeFeedId(feed.url) === feedId;
  if (FEED_SOURCES.some(hasSameUrl)) {
    return 'builtIn';
  }
  if (customFeeds.some(hasSameUrl)) {
    return 'duplicate';
  }
  return customFeeds.length >= MAX_CUSTOM_FEED_COUNT ? 'limitReached' : null;
};

/** Creates the schema of the form that adds a feed. Its output has the cleaned URL. */
export const createCustomFeedSchema = (
  customFeeds: readonly CustomFeed[],
  formatError: (code: FeedErrorCode) => string,
) =>
  object({
    url: string()
      .defined()
      .transform(cleanFeedUrl)
      .test('feedUrl', (url, { createError }) => {
        const code = findSyntaxError(url) ?? findFeedConflict(url, customFeeds);
        return code === null || createError({ message: formatError(code) });
      }),
  });
