import type { LocationRef } from '../../types/location.types';
import type { Language } from '../../types/user.types';
import { listCountryCodes } from './countryProfiles';
import { findLocations, findMisspelledLocations } from './findLocations';
import { createCountryRef } from './locationRefs';

type CountryGroup = 'mostAffected' | 'unreported';

export type CountryListRow =
  LocationRef | { kind: 'heading'; group: CountryGroup };

const buildGroup = (
  group: CountryGroup,
  countryCodes: readonly string[],
): CountryListRow[] =>
  countryCodes.length === 0
    ? []
    : [{ kind: 'heading', group }, ...countryCodes.map(createCountryRef)];

/** Returns the matches of `query`. Without one, returns `rankedCodes` and then every other country by name. */
export const buildCountryRows = (
  rankedCodes: readonly string[],
  query: string,
  language: Language,
): CountryListRow[] => {
  if (query.trim() !== '') {
    const matches = findLocations(query, language);
    return matches.length > 0
      ? matches
      : findMisspelledLocations(query, language);
  }
  const reportedCodes = new Set(rankedCodes);
  return [
    ...buildGroup('mostAffected', rankedCodes),
    ...buildGroup(
      'unreported',
      listCountryCodes(language).filter(code => !reportedCodes.has(code)),
    ),
  ];
};
