import { SourceError } from '../../domain/sources/SourceError';
import { collapseWhitespace } from '../../utils/text';

const HTML_PATTERN = /<(?:!doctype html|html|head|body|meta|script)[\s>]/i;
const HTML_SEARCH_LENGTH = 2000;
const EXCERPT_LENGTH = 160;

/** Returns the start of `text` on one line, for a log message. */
export const getExcerpt = (text: string): string =>
  collapseWhitespace(text.slice(0, EXCERPT_LENGTH));

export const isHtmlPage = (body: string): boolean =>
  body.trimStart().startsWith('<') &&
  HTML_PATTERN.test(body.slice(0, HTML_SEARCH_LENGTH));

/** Creates the error for a successful response whose body is not `expectedFormat`. */
export const createBodyError = (
  body: string,
  expectedFormat: string,
): SourceError =>
  isHtmlPage(body)
    ? new SourceError(
        'htmlResponse',
        `Expected ${expectedFormat}, received an HTML page`,
      )
    : new SourceError(
        'invalidResponse',
        `Expected ${expectedFormat}, received "${getExcerpt(body)}"`,
      );
