import { extractFacts } from './facts/extractFacts';
import type { Fact } from './facts/facts.types';
import { findMentions, type Mention } from './location/findMentions';
import { tokenize } from './text/tokenize';

export interface ParsedText {
  words: string[];
  mentions: Mention[];
}

/** What every rule reads, computed once for a title. */
export interface Headline extends ParsedText {
  facts: Fact[];
}

const MAX_LEAD_LENGTH = 200;

/** Where the reporter is: "SEOUL, Jan. 8 (Agency) -- ", "KYIV, Ukraine — ", "ISLAMABAD: ". */
const DATELINE_PATTERN =
  /^(?:[^()]{2,50}\([^()]{2,30}\) ?[-–—]+|[^()]{2,40} \d{1,2} \([^()]{2,30}\)|[A-Z][A-Z /]{3,40}(?:,[^–—:]{2,25})?(?:[–—:]| -+)) ?/;

export const parseTitle = (title: string): ParsedText => {
  const tokens = tokenize(title);
  return { words: tokens.words, mentions: findMentions(tokens) };
};

export const parseHeadline = (title: string): Headline => {
  const { words, mentions } = parseTitle(title);
  return { words, mentions, facts: extractFacts(words, mentions) };
};

/** Reads only the lead of `summary`, because later sentences give background. */
export const parseSummary = (summary: string): ParsedText => {
  const body = summary.replace(DATELINE_PATTERN, '');
  return parseTitle(
    body.length > MAX_LEAD_LENGTH
      ? body.slice(0, body.lastIndexOf(' ', MAX_LEAD_LENGTH) + 1)
      : body,
  );
};
