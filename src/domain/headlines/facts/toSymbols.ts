import type { Mention } from '../location/findMentions';
import { readNumber } from '../text/parseNumber';
import { FILLER_WORDS, NUMBER_BANDS, SENTENCE_MARKS } from './grammarTerms';

/**
 * A title in the form that the fact tables match. A name becomes `@country`,
 * `@city` and so on, a number `#10`, `#100` and so on, and a sentence boundary `.`.
 */
export interface SymbolText {
  symbols: string[];
  /** Sparse arrays, by symbol index. */
  numbers: (number | undefined)[];
  countryCodes: (string | null | undefined)[];
}

const YEAR_PATTERN = /^(?!2000)(?:19|20)\d\d$/;
const STRAIT_PATTERN = /Strait|Canal|Bosp|Dardanelles|Mandeb/;

const getNameSymbol = ({ kind, isLeader, location }: Mention): string => {
  if (kind !== 'prominent' && kind !== 'ambiguous') {
    return isLeader ? '@leader' : `@${kind}`;
  }
  return STRAIT_PATTERN.test(location.name)
    ? '@strait'
    : `@${location.precision}`;
};

const getNumberSymbol = (word: string, value: number): string =>
  YEAR_PATTERN.test(word)
    ? '#year'
    : `#${NUMBER_BANDS.find(minValue => value >= minValue)}`;

export const toSymbols = (
  words: readonly string[],
  mentions: readonly Mention[],
): SymbolText => {
  const text: SymbolText = { symbols: ['.'], numbers: [], countryCodes: [] };
  const { symbols, numbers, countryCodes } = text;
  let mentionIndex = 0;
  let index = 0;
  while (index < words.length) {
    const word = words[index];
    const mention = mentions[mentionIndex];
    const number = readNumber(words, index);
    if (mention && mention.start <= index) {
      countryCodes[symbols.length] = mention.location.countryCode;
      // "Crimean Bridge" is a toponym, and the rules need the structure.
      symbols.push(
        words[mention.end - 1] === 'bridge' ? 'bridge' : getNameSymbol(mention),
      );
      mentionIndex++;
      index = mention.end;
    } else if (number) {
      numbers[symbols.length] = number.value;
      symbols.push(getNumberSymbol(word, number.value));
      index = number.end;
    } else {
      if (!FILLER_WORDS.has(word) && words[index + 1] !== 'least') {
        symbols.push(SENTENCE_MARKS.has(word) ? '.' : word);
      }
      index++;
    }
  }
  symbols.push('.');
  return text;
};
