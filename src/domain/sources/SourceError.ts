import type { AdvertisedFeed } from '../../types/source.types';
import type {
  SourceErrorCode,
  SourceFailure,
} from '../../types/sourceStatus.types';

/** A failed request. Screens translate `code`; `message` goes to the local log. */
export class SourceError extends Error {
  readonly code: SourceErrorCode;
  readonly httpStatus: number | null;

  constructor(
    code: SourceErrorCode,
    message: string,
    httpStatus: number | null = null,
  ) {
    super(message);
    this.name = 'SourceError';
    this.code = code;
    this.httpStatus = httpStatus;
  }
}

/** The address of a feed returned a web page. */
export class WebPageError extends SourceError {
  readonly advertisedFeeds: AdvertisedFeed[];

  constructor(message: string, advertisedFeeds: AdvertisedFeed[]) {
    super('htmlResponse', message);
    this.advertisedFeeds = advertisedFeeds;
  }
}

export const toSourceFailure = (error: unknown): SourceFailure =>
  error instanceof SourceError
    ? { code: error.code, httpStatus: error.httpStatus }
    : { code: 'internal', httpStatus: null };
