import type { WorldEvent } from '../../../types/event.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { parseHeadline, parseSummary, type Headline } from '../parseHeadline';
import type { ToneClass } from '../severity/findToneTerms';
import { parseNumber } from '../text/parseNumber';
import { expandTermList, indexTermLists } from '../text/termList';
import { STOP_WORDS, SYNONYMS } from './storyTerms';

interface StoryProfile {
  /** Distinct stems, numbers and location names. */
  terms: string[];
  numbers: number[];
  /** False for a very short title, and for one in another script, of which only numbers and acronyms are read. */
  isComparable: boolean;
  countryCodes: (string | null)[];
  /** True if the title opens with a reaction or a warning, not with an incident. */
  isReaction: boolean;
}

const MAX_STEM_LENGTH = 7;
const MIN_WORD_TERM_COUNT = 3;

const REACTION_CLASSES: ToneClass[] = ['reaction', 'hypothetical'];
const OPENING_CLASSES: ToneClass[] = [
  ...REACTION_CLASSES,
  'incident',
  'killing',
  'death',
];

const getStopWords = createLazyGetter(
  () => new Set([...expandTermList(STOP_WORDS), ...',:;?|$%'.split('')]),
);
const getSynonyms = createLazyGetter(() => indexTermLists(SYNONYMS).values);

const stemWord = (word: string): string =>
  word.length > 4
    ? word.replace(/(?:ing|ed|es|e|s)$/, '').slice(0, MAX_STEM_LENGTH)
    : word;

/** Reduces a text to terms that depend little on a publisher's wording. */
const extractTerms = ({
  words,
  mentions,
}: Pick<Headline, 'words' | 'mentions'>): string[] => {
  const toponyms = mentions.filter(({ kind }) => kind !== 'actor');
  const terms = new Set(toponyms.map(({ location }) => location.name));
  const stopWords = getStopWords();
  words.forEach((word, index) => {
    if (
      !stopWords.has(word) &&
      !toponyms.some(({ start, end }) => start <= index && index < end)
    ) {
      terms.add(
        getSynonyms().get(word) ??
          parseNumber(word)?.toString() ??
          stemWord(word),
      );
    }
  });
  return Array.from(terms);
};

export const getStoryProfile = memoizeByObject(
  (event: WorldEvent): StoryProfile => {
    const headline = parseHeadline(event.title);
    const terms = extractTerms(headline);
    const numbers = terms.map(Number).filter(Number.isFinite);
    const opening = headline.toneTerms.find(({ toneClass }) =>
      OPENING_CLASSES.includes(toneClass),
    );
    return {
      terms,
      numbers,
      isComparable: terms.length - numbers.length >= MIN_WORD_TERM_COUNT,
      countryCodes: headline.mentions.map(
        ({ location }) => location.countryCode,
      ),
      isReaction:
        opening !== undefined && REACTION_CLASSES.includes(opening.toneClass),
    };
  },
);

export const getSummaryTerms = memoizeByObject((event: WorldEvent) =>
  extractTerms(parseSummary(event.summary)),
);
