import type { LocationRef } from '../../types/location.types';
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
