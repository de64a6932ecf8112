import { createLazyGetter } from '../../../utils/createLazyGetter';
import type { Mention } from '../../headlines/location/findMentions';
import type { ParsedText } from '../../headlines/parseHeadline';
import { parseNumber } from '../../headlines/text/parseNumber';
import { expandTermList, mapTermLists } from '../../headlines/text/termList';
import {
  DISASTER_KINDS,
  GENERIC_TERMS,
  STOP_WORDS,
  SYNONYMS,
} from './storyTerms';

type TermKind =
  'country' | 'actor' | 'toponym' | 'number' | 'generic' | 'specific';

export interface TermSet {
  /** Distinct, in the order of the text. */
  terms: string[];
  kindsByTerm: Map<string, TermKind>;
  totalWeight: number;
}

const TERM_WEIGHTS: Record<TermKind, number> = {
  country: 0.3,
  actor: 0.5,
  generic: 0.5,
  toponym: 1,
  number: 1,
  specific: 1,
};

const MAX_UNSTEMMED_LENGTH = 4;
const MAX_STEM_LENGTH = 7;
const SUFFIXES = ['ing', 'ed', 'es', 'e', 's'];

export const getStoryVocabulary = createLazyGetter(() => ({
  stopWords: new Set(expandTermList(STOP_WORDS)),
  synonyms: mapTermLists(SYNONYMS),
  disasterKinds: mapTermLists(DISASTER_KINDS),
}));

const stemWord = (word: string): string => {
  if (word.length <= MAX_UNSTEMMED_LENGTH) {
    return word;
  }
  const suffix = SUFFIXES.find(candidate => word.endsWith(candidate)) ?? '';
  return word.slice(0, Math.min(word.length - suffix.length, MAX_STEM_LENGTH));
};

const createTermSet = (): TermSet => ({
  terms: [],
  kindsByTerm: new Map(),
  totalWeight: 0,
});

const addTerm = (termSet: TermSet, term: string, kind: TermKind): void => {
  if (!termSet.kindsByTerm.has(term)) {
    termSet.terms.push(term);
    termSet.kindsByTerm.set(term, kind);
    termSet.totalWeight += TERM_WEIGHTS[kind];
  }
};

const addMention = (
  termSet: TermSet,
  { kind, location }: Mention,
  firstWord: string,
): void => {
  if (kind === 'actor') {
    addTerm(termSet, stemWord(firstWord), 'actor');
  } else if (location.precision === 'country' && location.countryCode) {
    addTerm(termSet, location.countryCode, 'country');
  } else {
    addTerm(termSet, location.name, 'toponym');
  }
};

const addWord = (termSet: TermSet, word: string): void => {
  const { stopWords, synonyms } = getStoryVocabulary();
  if (stopWords.has(word)) {
    return;
  }
  const number = parseNumber(word);
  if (number !== null) {
    addTerm(termSet, String(number), 'number');
  } else if (word.length > 1) {
    const term = synonyms.get(word) ?? stemWord(word);
    addTerm(termSet, term, GENERIC_TERMS.has(term) ? 'generic' : 'specific');
  }
};

/** Reduces the first `wordCount` words of a text to terms that depend little on its wording. */
export const extractTerms = (
  { words, mentions }: ParsedText,
  wordCount = words.length,
): TermSet => {
  const termSet = createTermSet();
  let mentionIndex = 0;
  let wordIndex = 0;
  while (wordIndex < wordCount) {
    const mention: Mention | undefined = mentions[mentionIndex];
    if (mention && mention.start <= wordIndex) {
      addMention(termSet, mention, words[mention.start]);
      mentionIndex++;
      wordIndex = mention.end;
    } else {
      addWord(termSet, words[wordIndex++]);
    }
  }
  return termSet;
};

export const mergeTerms = (first: TermSet, second: TermSet): TermSet => {
  if (second.terms.length === 0) {
    return first;
  }
  const merged = createTermSet();
  first.kindsByTerm.forEach((kind, term) => addTerm(merged, term, kind));
  second.kindsByTerm.forEach((kind, term) => addTerm(merged, term, kind));
  return merged;
};

export const listTerms = (
  { terms, kindsByTerm }: TermSet,
  kind: TermKind,
): string[] => terms.filter(term => kindsByTerm.get(term) === kind);

export const hasTerm = ({ kindsByTerm }: TermSet, term: string): boolean =>
  kindsByTerm.has(term);

/** Returns the kind of each term that both sets have. */
export const listSharedKinds = (first: TermSet, second: TermSet): TermKind[] =>
  first.terms
    .map(term => second.kindsByTerm.get(term))
    .filter(kind => kind !== undefined);

/** Returns the share of their weight, from 0 to 1, that two term sets have in common. */
export const computeSimilarity = (first: TermSet, second: TermSet): number => {
  const { terms } = first;
  let sharedWeight = 0;
  for (let index = 0; index < terms.length; index++) {
    const kind = second.kindsByTerm.get(terms[index]);
    if (kind !== undefined) {
      sharedWeight += TERM_WEIGHTS[kind];
    }
  }
  return sharedWeight === 0
    ? 0
    : sharedWeight / Math.sqrt(first.totalWeight * second.totalWeight);
};
