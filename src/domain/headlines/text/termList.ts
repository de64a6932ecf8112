/**
 * Lower-case terms separated by a comma and a space, or by line breaks. Within
 * a term, `a/b` is either word, `drone+` adds the plural, and `attack*` adds
 * -s, -ed and -ing. Write a hyphen as a space, and a possessive as the separate
 * word `'s`. A blank line only groups related terms.
 */
export type TermList = string;

const SIBILANT_PATTERN = /(?:s|x|z|ch|sh)$/;

const endsInConsonantY = (word: string): boolean =>
  word.endsWith('y') && !'aeiou'.includes(word[word.length - 2]);

const pluralizeWord = (word: string): string => {
  if (endsInConsonantY(word)) {
    return `${word.slice(0, -1)}ies`;
  }
  return SIBILANT_PATTERN.test(word.slice(-2)) ? `${word}es` : `${word}s`;
};

const conjugateVerb = (verb: string): string[] => {
  const stem = verb.endsWith('e') ? verb.slice(0, -1) : verb;
  const pastStem = endsInConsonantY(verb) ? `${verb.slice(0, -1)}i` : stem;
  return [verb, pluralizeWord(verb), `${pastStem}ed`, `${stem}ing`];
};

/** Returns the forms of one word of a term. */
export const expandWord = (pattern: string): string[] => {
  if (pattern.includes('/')) {
    return pattern.split('/').flatMap(expandWord);
  }
  if (pattern.endsWith('*')) {
    return conjugateVerb(pattern.slice(0, -1));
  }
  if (pattern.endsWith('+')) {
    const singular = pattern.slice(0, -1);
    return [singular, pluralizeWord(singular)];
  }
  return [pattern];
};

export const splitTerms = (termList: TermList): string[] =>
  termList
    .split('\n')
    .flatMap(line => line.trim().split(', '))
    .filter(term => term !== '');

const expandTerm = (term: string): string[] =>
  term
    .split(' ')
    .map(expandWord)
    .reduce((phrases, words) =>
      phrases.flatMap(phrase => words.map(word => `${phrase} ${word}`)),
    );

export const expandTermList = (termList: TermList): string[] =>
  splitTerms(termList).flatMap(expandTerm);

/** Maps each phrase of `termLists` to the key of its list. */
export const mapTermLists = <Label extends string>(
  termLists: Record<Label, TermList>,
): ReadonlyMap<string, Label> => {
  const labelsByPhrase = new Map<string, Label>();
  for (const label in termLists) {
    expandTermList(termLists[label]).forEach(phrase =>
      labelsByPhrase.set(phrase, label),
    );
  }
  return labelsByPhrase;
};

/** Returns the set of the whitespace-separated tokens of `words`, without expansion. */
export const createWordSet = (words: string): ReadonlySet<string> =>
  new Set(words.trim().split(/\s+/));
