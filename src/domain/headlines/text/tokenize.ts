import { foldText } from '../../../utils/text';

/** Parallel arrays with one element for each word, number, `'s` or clause mark. */
export interface Tokens {
  /** As published, for rules that depend on capitalization. */
  texts: string[];
  /** In lower case, without diacritics. */
  words: string[];
}

// GDELT puts spaces around punctuation: "U . S .", "6 . 4", "1 , 200".
const INITIALISM_PATTERN = /\b[A-Z](?: ?\. ?[A-Z]\b)+/g;
const SPACED_NUMBER_PATTERN = /\d (?:\. \d|, \d{3}\b)/g;

// A hyphen or full stop only separates tokens, so "cease-fire" and GDELT's
// "cease - fire" are the same phrase. A word keeps an inner apostrophe ("Sana'a").
// The suffix of "F-35As" stays with its number, or it would be the word "as".
const TOKEN_PATTERN =
  /[A-Za-zÀ-ɏḀ-ỿ][A-Za-z0-9À-ɏḀ-ỿ]*(?:['’](?![sS]\b)[A-Za-z]+)?|\d+(?:[.,]\d+)*(?:st|nd|rd|th|As)?|\b['’][sS]\b|[,:;?|$%]/g;

const joinDottedTokens = (text: string): string =>
  text.includes('.') || text.includes(' , ')
    ? text
        .replace(INITIALISM_PATTERN, match => match.replace(/[ .]/g, ''))
        .replace(SPACED_NUMBER_PATTERN, match => match.replace(/ /g, ''))
    : text;

export const tokenize = (text: string): Tokens => {
  const texts = joinDottedTokens(text).match(TOKEN_PATTERN);
  // One foldText call for the whole text is much faster than one for each token.
  return texts
    ? { texts, words: foldText(texts.join(' ')).split(' ') }
    : { texts: [], words: [] };
};

/** Returns the form of `name` that the tables are keyed by. A name in a non-Latin script is only trimmed. */
export const toPhrase = (name: string): string =>
  tokenize(name).words.join(' ') || name.trim();

export const isCapitalized = (text: string): boolean =>
  text[0] !== text[0].toLowerCase();
