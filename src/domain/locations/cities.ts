import cityTable from '../../assets/geo/cities.json';
import type { CityRef } from '../../types/location.types';
import type { Language } from '../../types/user.types';
import { createCityRef } from './locationRefs';

// The table is in order of importance, as parallel arrays. The translated
// cities come first, so the arrays of the other languages are shorter.

export const getCitySearchTexts = () => cityTable.searchTexts;

export const getCityAt = (index: number): CityRef => {
  const [countryCode, name] = cityTable.keys[index].split(':');
  const lat = cityTable.latitudes[index];
  const lon = cityTable.longitudes[index];
  return createCityRef({ name, countryCode, lat, lon });
};

export const findCityTranslation = (
  name: string,
  countryCode: string,
  language: Exclude<Language, 'en'>,
): string | undefined => {
  const translations = cityTable.translations[language];
  const index = cityTable.keys.lastIndexOf(
    `${countryCode}:${name}`,
    translations.length - 1,
  );
  return translations[index];
};

export const hasLargerNamesake = ({ name, countryCode }: CityRef): boolean =>
  cityTable.namesakeKeys.includes(`${countryCode}:${name}`);

/** Returns up to `maxCount` cities of a country, the most important first. */
export const listMainCities = (
  countryCode: string,
  maxCount: number,
): CityRef[] => {
  const { keys } = cityTable;
  const cities: CityRef[] = [];
  for (
    let index = 0;
    index < keys.length && cities.length < maxCount;
    index++
  ) {
    if (keys[index].startsWith(countryCode)) {
      cities.push(getCityAt(index));
    }
  }
  return cities;
};
