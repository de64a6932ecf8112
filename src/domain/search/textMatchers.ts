import { greatest } from 'd3-array';

export type TextMatcher = (text: string) => boolean;

/** A shorter word is too often part of an unrelated one: "riot" of "Patriot". */
const MIN_INFIX_LENGTH = 5;

const SEPARATOR_PATTERN = /[ '-]+/;
const SEPARATOR_SOURCE = "[ .'-]+";
const SPECIAL_CHARACTER_PATTERN = /[\\^$.*+?()[\]{}|]/g;

/** False for a script that `\b` does not delimit, such as Chinese. */
export const isShortWord = (word: string): boolean =>
  word.length < MIN_INFIX_LENGTH && /^\w/.test(word);

export const toPlural = (phrase: string): string =>
  phrase + (/(?:s|x|ch|sh)$/.test(phrase) ? 'es' : 's');

const splitWords = (phrase: string): string[] =>
  phrase.split(SEPARATOR_PATTERN);

/** Hermes runs `includes` several times faster than a pattern, so this word is looked for first. */
const findLongestWord = (phrase: string): string =>
  greatest(splitWords(phrase), word => word.length) || phrase;

const toSource = (phrase: string): string =>
  splitWords(phrase)
    .map(word => word.replace(SPECIAL_CHARACTER_PATTERN, '\\$&'))
    .join(SEPARATOR_SOURCE);

const toWholeWordSource = (phrase: string): string => {
  const start = /^\w/.test(phrase) ? '\\b' : '';
  const end = /\w$/.test(phrase) ? '\\b' : '';
  return start + toSource(phrase) + end;
};

/** Matches `word` at the start of a word, and also inside one unless it is short. */
export const createWordMatcher = (word: string): TextMatcher => {
  const keyword = findLongestWord(word);
  const pattern = new RegExp((isShortWord(word) ? '\\b' : '') + toSource(word));
  return text => text.includes(keyword) && pattern.test(text);
};

/** Matches any of `phrases` as whole words, except as part of one of `unrelatedPhrases`. */
export const createPhraseMatcher = (
  phrases: readonly string[],
  unrelatedPhrases: readonly string[] = [],
): TextMatcher => {
  const keywords = Array.from(new Set(phrases.map(findLongestWord))).filter(
    (word, _index, words) =>
      !words.some(other => other !== word && word.includes(other)),
  );
  // A pattern takes its first matching alternative, so the longest comes first.
  const anyPhrasePattern = new RegExp(
    [...phrases, ...unrelatedPhrases]
      .sort((first, second) => second.length - first.length)
      .map(toWholeWordSource)
      .join('|'),
    'g',
  );
  const phrasePattern = new RegExp(`^(?:${phrases.map(toSource).join('|')})$`);
  const isPhrase = (match: string) => phrasePattern.test(match);

  return text =>
    keywords.some(keyword => text.includes(keyword)) &&
    (text.match(anyPhrasePattern)?.some(isPhrase) ?? false);
};
