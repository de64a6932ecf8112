import { findMentions, type Mention } from './location/findMentions';
import { findToneTerms, type ToneTerm } from './severity/findToneTerms';
import { tokenize } from './text/tokenize';

export interface ParsedText {
  words: string[];
  mentions: Mention[];
}

/** What every rule reads, computed once for a title. */
export interface Headline extends ParsedText {
  toneTerms: ToneTerm[];
  /** The largest number of dead in the title, or 0 if it gives none. */
  deathCount: number;
  /** True if the title only quotes someone, with or without a label before the quotation. */
  isQuotation: boolean;
}

const MAX_LEAD_LENGTH = 200;

/** Where the reporter is: "SEOUL, Jan. 8 (Agency) -- ", "KYIV, Ukraine — ", "ISLAMABAD: ". */
const DATELINE_PATTERN =
  /^(?:[^()]{2,50}\([^()]{2,30}\) ?[-–—]+|[A-Z][A-Z /]{3,40}(?:,[^–—:]{2,25})?(?:[–—:]| -+)) ?/;

const QUOTATION_PATTERN = /^(?:[^:]{1,40}: ?)?['‘"“][^:]+['’"”]$/;

/** GDELT's titles are page titles, which often end in "| Stockton Times". */
const removeSiteName = (title: string): string => {
  const separatorIndex = title.lastIndexOf(' | ');
  return separatorIndex > title.length / 2
    ? title.slice(0, separatorIndex)
    : title;
};

const parseText = (text: string): ParsedText => {
  const tokens = tokenize(text);
  return { words: tokens.words, mentions: findMentions(tokens) };
};

export const parseTitle = (title: string): ParsedText =>
  parseText(removeSiteName(title));

export const parseHeadline = (
  title: string,
  { words, mentions } = parseTitle(title),
): Headline => {
  const toneTerms = findToneTerms(words);
  const deathCount = toneTerms.reduce(
    (maxCount, term) => Math.max(maxCount, term.deathCount),
    0,
  );
  return {
    words,
    mentions,
    toneTerms,
    deathCount,
    isQuotation: QUOTATION_PATTERN.test(title),
  };
};

/** Reads only the lead of `summary`, because later sentences give background. */
export const parseSummary = (summary: string): ParsedText => {
  const body = summary.replace(DATELINE_PATTERN, '');
  return parseText(
    body.length > MAX_LEAD_LENGTH
      ? body.slice(0, body.lastIndexOf(' ', MAX_LEAD_LENGTH) + 1)
      : body,
  );
};
