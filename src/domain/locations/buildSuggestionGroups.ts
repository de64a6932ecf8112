import type { LocationRef } from '../../types/location.types';
import type { Language } from '../../types/user.types';
import { listMainCities } from './cities';
import { findLocations, findMisspelledLocations } from './findLocations';
import { deduplicateLocations } from './locationRefs';

const MAX_GROUP_SIZE = 6;
const EXPANDED_COUNTRY_COUNT = 2;
const MAIN_CITY_COUNT = 4;

export interface SuggestionGroup {
  kind: 'countries' | 'cities' | 'corrections' | 'mostAffected';
  locations: LocationRef[];
}

/**
 * Groups the matches of `text`, the group with the best match first, and adds
 * the main cities of the best countries. Without a match, it corrects a typing error.
 */
export const buildSuggestionGroups = (
  text: string,
  language: Language,
): SuggestionGroup[] => {
  const matches = findLocations(text, language);
  const countries = matches.filter(({ kind }) => kind === 'country');
  const cities = matches.filter(({ kind }) => kind === 'city');

  const listGroups = (): SuggestionGroup[] => {
    if (matches.length === 0) {
      const locations = findMisspelledLocations(text, language);
      return [{ kind: 'corrections', locations }];
    }
    if (matches[0].kind === 'city') {
      return [
        { kind: 'cities', locations: cities },
        { kind: 'countries', locations: countries },
      ];
    }
    const bestCountries = countries.slice(0, EXPANDED_COUNTRY_COUNT);
    const mainCities = bestCountries.flatMap(({ countryCode }) =>
      listMainCities(countryCode, MAIN_CITY_COUNT / bestCountries.length),
    );
    return [
      { kind: 'countries', locations: countries },
      {
        kind: 'cities',
        locations: deduplicateLocations([...mainCities, ...cities]),
      },
    ];
  };

  return listGroups()
    .filter(({ locations }) => locations.length > 0)
    .map(({ kind, locations }) => ({
      kind,
      locations: locations.slice(0, MAX_GROUP_SIZE),
    }));
};
