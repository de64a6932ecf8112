import type { WorldEvent } from '../../../types/event.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { COUNTRIES } from '../../geo/countries';
import type { Mention } from '../location/findMentions';
import { parseSummary, parseTitle, type ParsedText } from '../parseHeadline';
import { parseNumber } from '../text/parseNumber';
import { indexTermLists } from '../text/termList';
import { GENERIC_TERMS, STOP_WORDS, SYNONYMS } from './storyTerms';

export interface TermSet {
  /** Distinct stems, numbers and names. */
  terms: string[];
  totalWeight: number;
}

const MAX_UNSTEMMED_LENGTH = 4;
const MAX_STEM_LENGTH = 7;
const SUFFIX_PATTERN = /(?:ing|ed|es|e|s)$/;

const NO_TERM = '';

const COUNTRY_WEIGHT = 0.3;
const GENERIC_WEIGHT = 0.5;

const getReducedWeights = createLazyGetter(() => {
  const weights = new Map<string, number>();
  COUNTRIES.forEach((_country, code) => weights.set(code, COUNTRY_WEIGHT));
  GENERIC_TERMS.forEach(term => weights.set(term, GENERIC_WEIGHT));
  return weights;
});

const sumWeights = (terms: readonly string[]): number => {
  const weights = getReducedWeights();
  let sum = 0;
  for (const term of terms) {
    sum += weights.get(term) ?? 1;
  }
  return sum;
};

const getTermsByWord = createLazyGetter(() => {
  const termsByWord = indexTermLists<string>({
    ...SYNONYMS,
    [NO_TERM]: STOP_WORDS,
  }).values;
  Array.from(',:;?|$%').forEach(mark => termsByWord.set(mark, NO_TERM));
  return termsByWord;
});

const stemWord = (word: string): string =>
  word.length > MAX_UNSTEMMED_LENGTH
    ? word.replace(SUFFIX_PATTERN, '').slice(0, MAX_STEM_LENGTH)
    : word;

const toTerm = (word: string): string => {
  const termsByWord = getTermsByWord();
  let term = termsByWord.get(word);
  if (term === undefined) {
    // Stemming is slow on Hermes, and a day of news repeats most of its words.
    term = parseNumber(word)?.toString() ?? stemWord(word);
    termsByWord.set(word, term);
  }
  return term;
};

const toNameTerm = (
  { kind, location, start }: Mention,
  words: readonly string[],
): string => {
  if (kind === 'actor') {
    return stemWord(words[start]).toUpperCase();
  }
  return location.precision === 'country' && location.countryCode
    ? location.countryCode
    : location.name;
};

/** True for the term of a country, a toponym or an actor. */
export const isNameTerm = (term: string): boolean =>
  term !== term.toLowerCase();

/** Reduces a text to terms that depend little on its wording. */
export const extractTerms = ({ words, mentions }: ParsedText): TermSet => {
  const wordTerms = words.map(toTerm);
  mentions.forEach(mention => {
    wordTerms.fill(toNameTerm(mention, words), mention.start, mention.end);
  });
  const terms: string[] = [];
  for (const term of wordTerms) {
    if (term !== NO_TERM && !terms.includes(term)) {
      terms.push(term);
    }
  }
  return { terms, totalWeight: sumWeights(terms) };
};

export const getParsedTitle = memoizeByObject((event: WorldEvent) =>
  parseTitle(event.title),
);

export const getTitleTerms = memoizeByObject((event: WorldEvent) =>
  extractTerms(getParsedTitle(event)),
);

export const getSummaryTerms = memoizeByObject((event: WorldEvent) =>
  extractTerms(parseSummary(event.summary)),
);

export const findSharedTerms = (first: TermSet, second: TermSet): string[] =>
  first.terms.filter(term => second.terms.includes(term));

/** Returns the share of their weight, from 0 to 1, that two term sets have in common. */
export const computeSimilarity = (
  first: TermSet,
  second: TermSet,
  sharedTerms = findSharedTerms(first, second),
): number =>
  sharedTerms.length === 0
    ? 0
    : sumWeights(sharedTerms) /
      Math.sqrt(first.totalWeight * second.totalWeight);
