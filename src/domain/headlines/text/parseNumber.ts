const SMALL_NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS_WORDS =
  'ten twenty thirty forty fifty sixty seventy eighty ninety hundred';

const enumerateWords = (words: string, step: number): [string, number][] =>
  words.split(' ').map((word, index) => [word, (index + 1) * step]);

/** A vague quantity has its smallest value. */
const NUMBERS_BY_WORD = new Map([
  ...enumerateWords(SMALL_NUMBER_WORDS, 1),
  ...enumerateWords(TENS_WORDS, 10),
  ['dozen', 12],
  ['dozens', 24],
  ['scores', 40],
  ['hundreds', 200],
  ['thousands', 2000],
]);

/** Some European publishers write "1.200" in English too. */
const THOUSANDS_SEPARATOR_PATTERN = /,|\.(?=\d{3}\b)/g;

/** Returns the value of a token such as "1,200", "6.4" or "twelve", and otherwise null. */
export const parseNumber = (word: string): number | null => {
  if (word[0] < '0' || word[0] > '9') {
    return NUMBERS_BY_WORD.get(word) ?? null;
  }
  const value = Number(word.replace(THOUSANDS_SEPARATOR_PATTERN, ''));
  return Number.isNaN(value) ? null : value;
};
