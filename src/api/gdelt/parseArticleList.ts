import { array, object } from 'yup';
import { SourceError } from '../../domain/sources/SourceError';
import { getExcerpt, isHtmlPage } from '../parsing/createBodyError';
import { parseJson } from '../parsing/parseJson';
import { validateEnvelope } from '../parsing/validation';

const REJECTION_PATTERN =
  /maximum of \d+ records|too (?:short|long|common)|must be surrounded|may only|illegal character|invalid/i;

// GDELT does not escape backslashes or control characters in titles. The first
// alternative matches a valid escape sequence, which must stay unchanged.
const ESCAPE_PATTERN = /\\(?:["\\/bfnrt]|u[\da-fA-F]{4})|\\/g;
const CONTROL_CHARACTER_PATTERN = /[^ -\uffff]/g;

const envelopeSchema = object({ articles: array().required() });

const repairJson = (body: string): string =>
  body
    .replace(ESCAPE_PATTERN, match => (match === '\\' ? '\\\\' : match))
    .replace(CONTROL_CHARACTER_PATTERN, ' ');

/** GDELT reports a rate limit or a rejected query as text with status 200. */
const assertNoTextError = (text: string): void => {
  if (text.startsWith('{') || isHtmlPage(text)) {
    return;
  }
  const message = getExcerpt(text.slice(text.lastIndexOf('\n') + 1));
  if (text.startsWith('Please limit requests')) {
    throw new SourceError('rateLimited', 'GDELT rate limit exceeded');
  }
  if (REJECTION_PATTERN.test(message)) {
    throw new SourceError('queryRejected', `Query rejected: ${message}`);
  }
};

/** Returns the unvalidated articles of an `artlist` response. */
export const parseArticleList = (body: string): unknown[] => {
  const text = body.trim();
  assertNoTextError(text);
  // A query without a match returns an empty object.
  if (/^\{\s*\}$/.test(text)) {
    return [];
  }
  return validateEnvelope(parseJson(repairJson(text)), envelopeSchema).articles;
};
