import { collapseWhitespace } from '../../utils/text';
import { isKnownName } from './namedLocations';

export interface QueryTerm {
  /** As typed, without the surrounding punctuation. */
  text: string;
  /** True for quoted text and for a name of several words. */
  isPhrase: boolean;
  isExcluded: boolean;
}

/** An event must satisfy at least one term of every clause. */
type QueryClause = QueryTerm[];

const MAX_NAME_WORD_COUNT = 8;

const DOUBLE_QUOTE_PATTERN = /[“”„«»「」]/g;
const SINGLE_QUOTE_PATTERN = /[‘’‚]/g;
const DASH_PATTERN = /[‐–—−]/g;
const TOKEN_PATTERN = /(-?)(?:"([^"]*)"|'([^']*)'(?!\S)|(\S+))/g;
const OUTER_PUNCTUATION_PATTERN =
  /^[\s"'()[\]{}.,;:!?¿¡*+&|-]+|[\s"'()[\]{}.,;:!?*+&|-]+$/g;

const tokenizeQuery = (query: string): QueryTerm[] =>
  Array.from(
    query
      .replace(DOUBLE_QUOTE_PATTERN, '"')
      .replace(SINGLE_QUOTE_PATTERN, "'")
      .replace(DASH_PATTERN, '-')
      .matchAll(TOKEN_PATTERN),
    ([, minus, doubleQuoted, singleQuoted, word]) => ({
      text: collapseWhitespace(doubleQuoted ?? singleQuoted ?? word).replace(
        OUTER_PUNCTUATION_PATTERN,
        '',
      ),
      isPhrase: word === undefined,
      isExcluded: minus !== '',
    }),
  ).filter(({ text }) => text !== '');

const isPlainWord = ({ isPhrase, isExcluded }: QueryTerm): boolean =>
  !isPhrase && !isExcluded;

const joinTexts = (tokens: readonly QueryTerm[]): string =>
  tokens.map(({ text }) => text).join(' ');

/** Counts the words of the longest name that `tokens` starts with. At least 1. */
const countNameWords = (tokens: readonly QueryTerm[]): number => {
  for (let count = tokens.length; count > 1 && !tokens[0].isPhrase; count--) {
    const words = tokens.slice(0, count);
    if (words.slice(1).every(isPlainWord) && isKnownName(joinTexts(words))) {
      return count;
    }
  }
  return 1;
};

/** Makes one term of the words of a name, so that `Red Sea OR Suez` needs no quotes. */
const joinNames = (tokens: readonly QueryTerm[]): QueryTerm[] => {
  const terms: QueryTerm[] = [];
  let index = 0;
  while (index < tokens.length) {
    const candidates = tokens.slice(index, index + MAX_NAME_WORD_COUNT);
    const wordCount = countNameWords(candidates);
    terms.push({
      text: joinTexts(candidates.slice(0, wordCount)),
      isPhrase: candidates[0].isPhrase || wordCount > 1,
      isExcluded: candidates[0].isExcluded,
    });
    index += wordCount;
  }
  return terms;
};

/** Accepts lower case, since the search field does not capitalize. */
const isOrOperator = (term: QueryTerm): boolean =>
  isPlainWord(term) && term.text.toUpperCase() === 'OR';

const isOperator = (term: QueryTerm): boolean =>
  isOrOperator(term) || (isPlainWord(term) && term.text === 'AND');

/**
 * Parses words, "phrases", OR and -exclusions. A stray quote or operator is
 * ignored, and a query of nothing else is one literal term.
 */
export const parseQuery = (query: string): QueryClause[] => {
  const clauses: QueryClause[] = [];
  joinNames(tokenizeQuery(query)).forEach((term, index, terms) => {
    if (isOperator(term)) {
      return;
    }
    if (clauses.length > 0 && isOrOperator(terms[index - 1])) {
      clauses[clauses.length - 1].push(term);
    } else {
      clauses.push([term]);
    }
  });
  const text = collapseWhitespace(query);
  return clauses.length === 0 && text !== ''
    ? [[{ text, isPhrase: false, isExcluded: false }]]
    : clauses;
};
