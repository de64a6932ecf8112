import { addPhrase, createPhraseIndex, type PhraseIndex } from './phraseIndex';

/**
 * Lower-case terms separated by commas or line breaks. Within a term, `a/b` is
 * either word, `drone+` adds the plural, and `attack*` adds -s, -ed and -ing.
 * Write a hyphen as a space, and a possessive as the separate word `'s`.
 * A blank line only groups related terms.
 */
export type TermList = string;

const CONSONANT_Y_PATTERN = /[^aeiou]y$/;

const pluralize = (word: string): string => {
  if (CONSONANT_Y_PATTERN.test(word)) {
    return `${word.slice(0, -1)}ies`;
  }
  return /(?:s|x|z|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
};

const conjugate = (verb: string): string[] => {
  const stem = verb.endsWith('e') ? verb.slice(0, -1) : verb;
  const pastStem = CONSONANT_Y_PATTERN.test(verb)
    ? `${verb.slice(0, -1)}i`
    : stem;
  return [verb, pluralize(verb), `${pastStem}ed`, `${stem}ing`];
};

const expandWord = (pattern: string): string[] => {
  if (pattern.endsWith('*')) {
    return conjugate(pattern.slice(0, -1));
  }
  if (pattern.endsWith('+')) {
    const singular = pattern.slice(0, -1);
    return [singular, pluralize(singular)];
  }
  return [pattern];
};

const expandTerm = (term: string): string[] =>
  term
    .split(' ')
    .map(alternatives => alternatives.split('/').flatMap(expandWord))
    .reduce((phrases, words) =>
      phrases.flatMap(phrase => words.map(word => `${phrase} ${word}`)),
    );

export const expandTermList = (termList: TermList): string[] =>
  termList
    .trim()
    .split(/[,\n]\s*/)
    .flatMap(expandTerm);

/** Indexes each phrase of `termLists` under the key of its list. A later list overrides an earlier one. */
export const indexTermLists = <Label extends string>(
  termLists: Record<Label, TermList>,
): PhraseIndex<Label> => {
  const index = createPhraseIndex<Label>();
  for (const label in termLists) {
    expandTermList(termLists[label]).forEach(phrase =>
      addPhrase(index, phrase, label),
    );
  }
  return index;
};

/** Maps each phrase of `termLists` to the key of its list. */
export const mapTermLists = <Label extends string>(
  termLists: Record<Label, TermList>,
): ReadonlyMap<string, Label> => indexTermLists(termLists).values;

/** Returns the set of the whitespace-separated tokens of `words`, without expansion. */
export const createWordSet = (words: string): ReadonlySet<string> =>
  new Set(words.trim().split(/\s+/));
