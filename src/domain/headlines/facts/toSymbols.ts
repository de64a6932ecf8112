import { createLazyGetter } from '../../../utils/createLazyGetter';
import type { Mention } from '../location/findMentions';
import { readNumber } from '../text/parseNumber';
import { findPhrases, indexTermLists } from '../text/phraseIndex';
import { FILLER_TERMS, NUMBER_BANDS, SENTENCE_MARKS } from './grammarTerms';

/**
 * A title in the form that the fact tables match. A name becomes `@country`,
 * `@city` and so on, a number `#10`, `#100` and so on, and a sentence boundary `.`.
 */
export interface SymbolText {
  symbols: string[];
  /** Sparse arrays, by symbol index. */
  numbers: number[];
  countryCodes: (string | null)[];
}

const YEAR_PATTERN = /^(?!2000)(?:19|20)\d\d$/;
const STRAIT_PATTERN = /Strait|Canal|Bosp|Dardanelles|Mandeb/;

const getFillerIndex = createLazyGetter(() =>
  indexTermLists({ filler: FILLER_TERMS }),
);

const getNameSymbol = (
  { kind, isLeader, location }: Mention,
  lastWord: string,
): string => {
  if (kind !== 'prominent' && kind !== 'ambiguous') {
    return isLeader ? '@leader' : `@${kind}`;
  }
  // "Crimean Bridge" is a name of the Kerch Strait.
  if (lastWord === 'bridge') {
    return lastWord;
  }
  return STRAIT_PATTERN.test(location.name)
    ? '@strait'
    : `@${location.precision}`;
};

const getNumberSymbol = (word: string, value: number): string =>
  YEAR_PATTERN.test(word)
    ? '#year'
    : `#${NUMBER_BANDS.find(minValue => value >= minValue)}`;

/** News omits articles, so one at the start of a sentence is a cue. */
const isOpeningArticle = (word: string, symbols: string[]): boolean =>
  word === 'the' && symbols[symbols.length - 1] === '.';

export const toSymbols = (
  words: readonly string[],
  mentions: readonly Mention[],
): SymbolText => {
  const text: SymbolText = { symbols: ['.'], numbers: [], countryCodes: [] };
  const { symbols, numbers, countryCodes } = text;
  const fillerEnds: number[] = [];
  findPhrases(getFillerIndex(), words).forEach(({ start, end }) => {
    fillerEnds[start] = end;
  });
  let mentionIndex = 0;
  let index = 0;
  while (index < words.length) {
    const word = words[index];
    const mention = mentions[mentionIndex];
    const number = readNumber(words, index);
    if (mention && mention.start <= index) {
      countryCodes[symbols.length] = mention.location.countryCode;
      symbols.push(getNameSymbol(mention, words[mention.end - 1]));
      mentionIndex++;
      index = mention.end;
    } else if (number) {
      numbers[symbols.length] = number.value;
      symbols.push(getNumberSymbol(word, number.value));
      index = number.end;
    } else if (fillerEnds[index] && !isOpeningArticle(word, symbols)) {
      index = fillerEnds[index];
    } else {
      symbols.push(SENTENCE_MARKS.has(word) ? '.' : word);
      index++;
    }
  }
  symbols.push('.');
  return text;
};
