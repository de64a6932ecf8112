import { foldText } from '../../../utils/text';

/** Parallel arrays with one element for each word, number, `'s` or clause mark. */
export interface Tokens {
  /** As published, for rules that depend on capitalization. */
  texts: string[];
  /** In lower case, without diacritics. */
  words: string[];
}

const INITIALISM_PATTERN = /\b[A-Z](?:\.[A-Z]\b)+/g;
// A shorter word before a full stop is often an abbreviation: "Gen. Example".
const SENTENCE_END_PATTERN = /([a-z]{5})\. (?=[A-Z])/g;

// A hyphen or full stop only separates tokens. A word keeps an inner apostrophe ("Sana'a").
// The suffix of "F-35As" stays with its number, or it would be the word "as".
const TOKEN_PATTERN =
  /[A-Za-zÀ-ɏḀ-ỿ][A-Za-z0-9À-ɏḀ-ỿ]*(?:['’](?![sS]\b)[A-Za-z]+)?|\d+(?:[.,]\d+)*(?:st|nd|rd|th|As)?|\b['’][sS]\b|[,:;?|$%—]|–(?= )/g;

// Nearly half of all titles, and most names, can be split at their spaces.
const PLAIN_WORDS_PATTERN = /^[A-Za-z]+(?: [A-Za-z]+)*$/;

const resolveFullStops = (text: string): string =>
  text.includes('.')
    ? text
        .replace(INITIALISM_PATTERN, match => match.replace(/\./g, ''))
        .replace(SENTENCE_END_PATTERN, '$1; ')
    : text;

export const tokenize = (text: string): Tokens => {
  if (PLAIN_WORDS_PATTERN.test(text)) {
    return { texts: text.split(' '), words: text.toLowerCase().split(' ') };
  }
  const texts = resolveFullStops(text).match(TOKEN_PATTERN);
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

export const isUpperCase = (text: string): boolean =>
  text === text.toUpperCase();
