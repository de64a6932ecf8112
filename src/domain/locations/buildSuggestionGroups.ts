import type { LocationRef } from '../../types/location.types';
import type { Language } from '../../types/user.types';
import { listMainCities } from './cities';
import { findLocations, findMisspelledLocations } from './findLocations';
import { createCountryRef, deduplicateLocations } from './locationRefs';

const MAX_GROUP_SIZE = 6;
const EXPANDED_COUNTRY_COUNT = 2;
const MAIN_CITY_COUNT = 4;

interface SuggestionGroup {
  kind: 'countries' | 'cities' | 'corrections' | 'mostAffected';
  locations: LocationRef[];
}

/** The group with the best match comes first. If that is a country, the cities start with its main ones. */
const groupMatches = (text: string, language: Language): SuggestionGroup[] => {
  const matches = findLocations(text, language);
  if (matches.length === 0) {
    const locations = findMisspelledLocations(text, language);
    return [{ kind: 'corrections', locations }];
  }
  const countries = matches.filter(({ kind }) => kind === 'country');
  const cities = matches.filter(({ kind }) => kind === 'city');
  if (matches[0].kind === 'city') {
    return [
      { kind: 'cities', locations: cities },
      { kind: 'countries', locations: countries },
    ];
  }
  const topCountries = countries.slice(0, EXPANDED_COUNTRY_COUNT);
  const mainCities = topCountries.flatMap(({ countryCode }) =>
    listMainCities(countryCode, MAIN_CITY_COUNT / topCountries.length),
  );
  return [
    { kind: 'countries', locations: countries },
    {
      kind: 'cities',
      locations: deduplicateLocations([...mainCities, ...cities]),
    },
  ];
};

/** Returns the locations to offer for `text`, or the first of `rankedCodes` if it is empty. */
export const buildSuggestionGroups = (
  text: string,
  language: Language,
  rankedCodes: readonly string[] = [],
): SuggestionGroup[] => {
  const groups: SuggestionGroup[] =
    text === ''
      ? [{ kind: 'mostAffected', locations: rankedCodes.map(createCountryRef) }]
      : groupMatches(text, language);
  return groups
    .filter(({ locations }) => locations.length > 0)
    .map(({ kind, locations }) => ({
      kind,
      locations: locations.slice(0, MAX_GROUP_SIZE),
    }));
};
