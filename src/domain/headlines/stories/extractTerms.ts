import type { WorldEvent } from '../../../types/event.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { parseSummary, parseTitle, type ParsedText } from '../parseHeadline';
import { parseNumber } from '../text/parseNumber';
import { indexTermLists } from '../text/termList';
import { STOP_WORDS, SYNONYMS } from './storyTerms';

const MAX_UNSTEMMED_LENGTH = 4;
const MAX_STEM_LENGTH = 7;
const SUFFIX_PATTERN = /(?:ing|ed|es|e|s)$/;

const NO_TERM = '';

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

/** Reduces a text to distinct stems, numbers and location names, which depend little on its wording. */
export const extractTerms = ({
  words,
  mentions,
}: ParsedText): ReadonlySet<string> => {
  const terms = words.map(toTerm);
  mentions.forEach(({ kind, location, start, end }) => {
    if (kind !== 'actor') {
      terms.fill(location.name, start, end);
    }
  });
  const distinctTerms = new Set(terms);
  distinctTerms.delete(NO_TERM);
  return distinctTerms;
};

export const getTitleTerms = memoizeByObject((event: WorldEvent) =>
  extractTerms(parseTitle(event.title)),
);

export const getSummaryTerms = memoizeByObject((event: WorldEvent) =>
  extractTerms(parseSummary(event.summary)),
);
