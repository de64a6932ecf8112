import type { LocationRef } from '../../types/location.types';
import type { Story } from '../../types/story.types';
import type { Language } from '../../types/user.types';
import { getCountryName } from '../geo/countries';
import { findCityTranslation } from './cities';

/** Returns the English `name` for a city that has no translation. */
export const getCityName = (
  name: string,
  countryCode: string,
  language: Language,
): string =>
  language === 'en'
    ? name
    : (findCityTranslation(name, countryCode, language) ?? name);

export const getLocationName = (
  location: LocationRef,
  language: Language,
): string =>
  location.kind === 'country'
    ? getCountryName(location.countryCode, language)
    : getCityName(location.name, location.countryCode, language);

/** Returns the distinct cities and regions that the leads of `stories` name, up to `maxCount`. */
export const listStoryLocationNames = (
  stories: readonly Story[],
  language: Language,
  maxCount: number,
): string[] => {
  const countryCodesByName = new Map<string, string>();
  for (const { lead } of stories) {
    const { locationName, locationPrecision, countryCode } = lead;
    if (
      locationName &&
      countryCode &&
      (locationPrecision === 'city' || locationPrecision === 'region')
    ) {
      countryCodesByName.set(locationName, countryCode);
    }
  }
  return Array.from(countryCodesByName)
    .slice(0, maxCount)
    .map(([name, countryCode]) => getCityName(name, countryCode, language));
};
