import profileTable from '../../assets/geo/countryProfiles.json';
import type en from '../../i18n/locales/en.json';
import type { CountryRef } from '../../types/location.types';
import type { Language } from '../../types/user.types';
import { createCountryRef } from './locationRefs';

type SubregionId = keyof typeof en.locations.subregions;

export const getCountrySearchTexts = () => profileTable.searchTexts;

export const getCountryAt = (index: number): CountryRef =>
  createCountryRef(profileTable.countryCodes[index]);

export const getSubregionId = (countryCode: string) =>
  profileTable.subregionIds[profileTable.countryCodes.indexOf(countryCode)] as
    SubregionId | undefined;

/** Returns every country code, in the alphabetical order of the names in `language`. */
export const listCountryCodes = (language: Language): readonly string[] =>
  profileTable.codesByName[language];
