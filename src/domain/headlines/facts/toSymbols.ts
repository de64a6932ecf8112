import { createLazyGetter } from '../../../utils/createLazyGetter';
import type { Mention } from '../location/findMentions';
import { readNumber } from '../text/parseNumber';
import { createPhraseIndex, matchPhrase } from '../text/phraseIndex';
import { NUMBER_BANDS, REWRITES } from './grammarTerms';

/**
 * A title in the form that the fact tables match. A name becomes `@country`,
 * `@city` and so on, a number `#10`, `#100` and so on, and a sentence boundary `.`.
 */
export interface SymbolText {
  symbols: string[];
  /** Keyed by symbol index. */
  numbers: Map<number, number>;
  countryCodes: Map<number, string | null>;
}

const YEAR_PATTERN = /^(?!2000)(?:19|20)\d\d$/;
const STRAIT_PATTERN = /Strait|Canal|Bosp|Dardanelles|Mandeb/;

const getRewriteIndex = createLazyGetter(() => createPhraseIndex(REWRITES));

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

export const toSymbols = (
  words: readonly string[],
  mentions: readonly Mention[],
): SymbolText => {
  const text: SymbolText = {
    symbols: words[0] === 'the' ? ['.', 'the'] : ['.'],
    numbers: new Map(),
    countryCodes: new Map(),
  };
  const { symbols } = text;
  const rewriteIndex = getRewriteIndex();
  let mentionIndex = 0;
  let index = 0;
  while (index < words.length) {
    if (
      mentionIndex < mentions.length &&
      mentions[mentionIndex].start <= index
    ) {
      const mention = mentions[mentionIndex++];
      text.countryCodes.set(symbols.length, mention.location.countryCode);
      symbols.push(getNameSymbol(mention, words[mention.end - 1]));
      index = mention.end;
      continue;
    }
    const number = readNumber(words, index);
    const rewrite = matchPhrase(rewriteIndex, words, index);
    if (number) {
      text.numbers.set(symbols.length, number.value);
      symbols.push(getNumberSymbol(words[index], number.value));
      index = number.end;
    } else if (rewrite) {
      symbols.push(...rewrite.value);
      index = rewrite.end;
    } else {
      symbols.push(words[index++]);
    }
  }
  symbols.push('.');
  return text;
};
