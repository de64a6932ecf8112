import type { WorldEvent } from '../../../types/event.types';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { parseHeadline } from '../parseHeadline';
import { createLazyGetter } from '../text/createLazyGetter';
import { parseNumber } from '../text/parseNumber';
import { expandTermList, indexTermLists } from '../text/termList';
import { STOP_WORDS, SYNONYMS } from './storyTerms';

export interface StoryProfile {
  /** Distinct stems, numbers and location names. Only a location name is capitalized. */
  terms: string[];
  numbers: number[];
  countryCodes: (string | null)[];
}

const MAX_STEM_LENGTH = 7;

const getStopWords = createLazyGetter(
  () => new Set([...expandTermList(STOP_WORDS), ...',:;?|$%']),
);
const getSynonyms = createLazyGetter(() => indexTermLists(SYNONYMS).values);

const stemWord = (word: string): string =>
  word.length > 4
    ? word.replace(/(?:ing|ed|es|e|s)$/, '').slice(0, MAX_STEM_LENGTH)
    : word;

/** Reduces a title to terms that do not depend on a publisher's wording. */
export const getStoryProfile = memoizeByObject(
  (event: WorldEvent): StoryProfile => {
    const { words, mentions } = parseHeadline(event.title);
    const toponyms = mentions.filter(({ kind }) => kind !== 'actor');
    const terms = new Set(toponyms.map(({ location }) => location.name));
    const numbers: number[] = [];

    words.forEach((word, index) => {
      if (
        getStopWords().has(word) ||
        toponyms.some(({ start, end }) => start <= index && index < end)
      ) {
        return;
      }
      const number = parseNumber(word);
      if (number === null) {
        terms.add(getSynonyms().get(word) ?? stemWord(word));
      } else {
        terms.add(String(number));
        numbers.push(number);
      }
    });
    return {
      terms: Array.from(terms),
      numbers,
      countryCodes: mentions.map(({ location }) => location.countryCode),
    };
  },
);
