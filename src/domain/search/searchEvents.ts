import type { WorldEvent } from '../../types/event.types';
import { foldText } from '../../utils/text';
import { isCommonWord } from './commonWords';
import {
  createTextMatcher,
  matchAny,
  type EventMatcher,
} from './eventMatchers';
import { createHazardMatcher } from './hazardNames';
import {
  createLocatedMatcher,
  createLocationMatcher,
} from './locationMatchers';
import { findCountryCodesByPrefix } from './namedLocations';
import { parseQuery, type QueryTerm } from './parseQuery';
import {
  createPhraseMatcher,
  createWordMatcher,
  toPlural,
} from './textMatchers';

/** A word also matches the countries that it starts to name, so that "ukra" already finds what "Ukraine" will. */
const createPlainMatcher = ({ text, isPhrase }: QueryTerm): EventMatcher => {
  const words = foldText(text);
  return isPhrase
    ? createTextMatcher(createPhraseMatcher([words, toPlural(words)]))
    : matchAny([
        createTextMatcher(createWordMatcher(words)),
        createLocatedMatcher(findCountryCodesByPrefix(words)),
        createHazardMatcher(words),
      ]);
};

const createTermMatcher = (term: QueryTerm): EventMatcher => {
  if (term.isExcluded) {
    const matches = createTermMatcher({ ...term, isExcluded: false });
    return event => !matches(event);
  }
  const locationMatcher = createLocationMatcher(term.text);
  if (locationMatcher === null) {
    return createPlainMatcher(term);
  }
  return isCommonWord(term.text)
    ? matchAny([createPlainMatcher(term), locationMatcher])
    : locationMatcher;
};

/** Compiles `query`, whose syntax docs/search.md describes. A blank query matches every event. */
export const createQueryMatcher = (query: string): EventMatcher => {
  const clauseMatchers = parseQuery(query).map(terms =>
    matchAny(terms.map(createTermMatcher)),
  );
  return event => clauseMatchers.every(matches => matches(event));
};

export const searchEvents = (
  events: readonly WorldEvent[],
  query: string,
): WorldEvent[] => events.filter(createQueryMatcher(query));
