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

/** The last two words of a query, and its last word, without a leading quote or minus. */
const FRAGMENT_PATTERNS = [
  /[^\s"“-][^\s"“”]* [^\s"“”]*$/,
  /[^\s"“-][^\s"“”]*$/,
];

/** The location tables translate more cities than the gazetteer, which the search reads. */
const getSearchableName = (location: LocationRef, language: Language) => {
  const name = getLocationName(location, language);
  return isKnownName(name) ? name : getLocationName(location, 'en');
};

const completeFragment = (
  query: string,
  fragment: string,
  language: Language,
): LocationSuggestion[] => {
  const usedKeys = new Set([toNameKey(fragment.trim())]);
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
  for (const pattern of FRAGMENT_PATTERNS) {
    const fragment = pattern.exec(query)?.[0] ?? '';
    const suggestions =
      fragment.length < MIN_FRAGMENT_LENGTH
        ? []
        : completeFragment(query, fragment, language);
    if (suggestions.length > 0) {
      return suggestions;
    }
  }
  return [];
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
