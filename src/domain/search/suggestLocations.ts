import type { LocationRef } from '../../types/location.types';
import type { Language } from '../../types/user.types';
import { collapseWhitespace } from '../../utils/text';
import { findToponyms } from '../headlines/location/gazetteer';
import { findLocations } from '../locations/findLocations';
import { getLocationName } from '../locations/locationNames';
import { createCityRef, createCountryRef } from '../locations/locationRefs';
import { isCommonWord } from './commonWords';
import { findCountryCodes, isKnownName, toNameKey } from './namedLocations';

export interface LocationSuggestion {
  location: LocationRef;
  /** The query with its last words replaced by the name of `location`. */
  completedQuery: string;
}

const MAX_SUGGESTION_COUNT = 4;
const MIN_FRAGMENT_LENGTH = 2;

// Neither pattern includes a leading quote or minus.
const LAST_WORD_PATTERN = /[^\s"“-][^\s"“”]*$/;
const LAST_TWO_WORDS_PATTERN = /[^\s"“-][^\s"“”]* [^\s"“”]*$/;

/** Returns the English name if the search would not recognize the translated one. */
const getSearchableName = (location: LocationRef, language: Language) => {
  const name = getLocationName(location, language);
  return isKnownName(name) ? name : getLocationName(location, 'en');
};

/** Completes the end of `query` that `pattern` matches, with each name once. */
const completeFragment = (
  query: string,
  pattern: RegExp,
  language: Language,
): LocationSuggestion[] => {
  const fragment = pattern.exec(query)?.[0] ?? '';
  const fragmentKey = toNameKey(fragment.trim());
  if (fragment.length < MIN_FRAGMENT_LENGTH || fragmentKey === 'or') {
    return [];
  }
  const usedKeys = new Set([fragmentKey]);
  const suggestions: LocationSuggestion[] = [];
  for (const location of findLocations(fragment, language)) {
    const name = getSearchableName(location, language);
    if (!usedKeys.has(toNameKey(name))) {
      usedKeys.add(toNameKey(name));
      const completedQuery = query.slice(0, -fragment.length) + name;
      suggestions.push({ location, completedQuery });
    }
    if (suggestions.length === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return suggestions;
};

/** Returns the countries and cities that complete the end of `query`, the best first. */
export const suggestLocations = (
  query: string,
  language: Language,
): LocationSuggestion[] => {
  // Two words must start one name, since findLocations also reads "war Poland" as Warsaw.
  const twoWordSuggestions = completeFragment(
    query,
    LAST_TWO_WORDS_PATTERN,
    language,
  ).filter(({ completedQuery }) =>
    toNameKey(completedQuery).startsWith(toNameKey(query)),
  );
  return twoWordSuggestions.length > 0
    ? twoWordSuggestions
    : completeFragment(query, LAST_WORD_PATTERN, language);
};

/** Returns the countries, or else the most likely city, whose name is the whole of `query`. */
export const findQueryLocations = (query: string): LocationRef[] => {
  const name = collapseWhitespace(query);
  if (name.length < MIN_FRAGMENT_LENGTH || isCommonWord(name)) {
    return [];
  }
  const countryCodes = findCountryCodes(name);
  if (countryCodes.length > 0) {
    return countryCodes.map(createCountryRef);
  }
  return findToponyms(name)
    .slice(0, 1)
    .flatMap(({ location: { precision, countryCode, ...city } }) =>
      precision === 'city' && countryCode !== null
        ? [createCityRef({ ...city, countryCode })]
        : [],
    );
};
