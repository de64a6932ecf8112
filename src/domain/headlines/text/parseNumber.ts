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
  ['tens', 20],
  ['dozens', 24],
  ['scores', 40],
  ['hundreds', 200],
  ['thousand', 1000],
  ['thousands', 2000],
  ['million', 1_000_000],
  ['millions', 2_000_000],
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

const MULTIPLIERS_BY_WORD = new Map([
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1000],
  ['thousands', 1000],
  ['million', 1_000_000],
  ['millions', 1_000_000],
]);

/** Reads the number at `words[start]`, which can span words: "ninety five", "two dozen", "tens of thousands of". */
export const readNumber = (
  words: readonly string[],
  start: number,
): { value: number; end: number } | null => {
  let value = parseNumber(words[start]);
  if (value === null) {
    return null;
  }
  for (let end = start + 1; ; end++) {
    const multiplier = MULTIPLIERS_BY_WORD.get(words[end]);
    const units = NUMBERS_BY_WORD.get(words[end]);
    if (multiplier) {
      value = Math.round(value * multiplier);
    } else if (units && words[end - 1].endsWith('ty')) {
      value += units;
    } else if (words[end] !== 'of') {
      return { value, end };
    }
  }
};
