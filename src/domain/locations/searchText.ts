import { foldText } from '../../utils/text';

// A search text lists the keys of one location: "^portsudan$ sudan$" for Port Sudan.
// A key has no spaces, so "Hongkong" and "Hong Kong" are equal. The generator
// writes the texts, so that a keystroke costs only substring searches.
const NAME_START = '^';
const WORD_START = ' ';
const KEY_END = '$';

const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/u;

/** Splits `text` into words without case, diacritics or punctuation. */
export const splitIntoWords = (text: string): string[] =>
  foldText(text)
    .replace(/&/g, ' and ')
    .replace(/['.]/g, '')
    .split(SEPARATOR_PATTERN)
    .filter(word => word !== '');

/** Returns the substrings that a search text has if `key` matches it in each way. */
export const createSearchPatterns = (key: string) => ({
  wholeName: NAME_START + key + KEY_END,
  namePrefix: NAME_START + key,
  wordPrefix: WORD_START + key,
});

/** With `hasWordKeys`, each name can also be found from any of its later words on. */
export const buildSearchText = (
  names: readonly string[],
  { hasWordKeys }: { hasWordKeys: boolean },
): string => {
  const markedKeys = names.map(splitIntoWords).flatMap(words =>
    words.slice(0, hasWordKeys ? words.length : 1).map((_, index) => {
      const marker = index === 0 ? NAME_START : WORD_START;
      return marker + words.slice(index).join('') + KEY_END;
    }),
  );
  return Array.from(new Set(markedKeys)).join('');
};

export const listKeys = (searchText: string): string[] =>
  searchText.split(KEY_END).map(markedKey => markedKey.slice(1));

/** An edit inserts, deletes or replaces one character, or swaps two adjacent ones. */
export const isWithinOneEdit = (a: string, b: string): boolean => {
  if (Math.abs(a.length - b.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < a.length && a[index] === b[index]) {
    index++;
  }
  const areEqualAfter = (skippedInA: number, skippedInB: number) =>
    a.slice(index + skippedInA) === b.slice(index + skippedInB);
  const isSwap = a[index] === b[index + 1] && a[index + 1] === b[index];
  return (
    areEqualAfter(1, 1) ||
    areEqualAfter(1, 0) ||
    areEqualAfter(0, 1) ||
    (isSwap && areEqualAfter(2, 2))
  );
};
