import type { EventResponse } from '../../types/source.types';
import type {
  SourceErrorCode,
  SourceFailure,
} from '../../types/sourceStatus.types';
import { classifyHttpStatus } from './classifyHttpStatus';

/** Why a feed cannot be added. Screens translate it. */
export type FeedErrorCode =
  | 'missingUrl'
  | 'invalidUrl'
  | 'notHttps'
  | 'hasCredentials'
  | 'duplicate'
  | 'builtIn'
  | 'limitReached'
  | 'offline'
  | 'canceled'
  | 'timeout'
  | 'unreachable'
  | 'rateLimited'
  | 'notFound'
  | 'forbidden'
  | 'httpError'
  | 'webPage'
  | 'notFeed'
  | 'tooLarge'
  | 'noItems'
  | 'noDatedItems'
  | 'noValidItems'
  | 'internal';

const CODES_BY_SOURCE_ERROR: Record<SourceErrorCode, FeedErrorCode> = {
  timeout: 'timeout',
  network: 'unreachable',
  rateLimited: 'rateLimited',
  httpStatus: 'httpError',
  htmlResponse: 'webPage',
  invalidResponse: 'notFeed',
  queryRejected: 'forbidden',
  responseTooLarge: 'tooLarge',
  noValidRecords: 'noValidItems',
  internal: 'internal',
};

export const classifyFeedFailure = ({
  code,
  httpStatus,
}: SourceFailure): FeedErrorCode =>
  classifyHttpStatus(httpStatus) ?? CODES_BY_SOURCE_ERROR[code];

/** Returns the cause for a response that has no valid record. */
export const classifyInvalidResponse = ({
  records,
  skipReasons,
}: EventResponse): FeedErrorCode => {
  if (records.length === 0) {
    return skipReasons.length === 0 ? 'noItems' : 'noValidItems';
  }
  return records.every(({ publishedAt }) => publishedAt === null)
    ? 'noDatedItems'
    : 'noValidItems';
};
