import countryData from '../../assets/geo/countries.json';
import type { Coordinates } from '../../types/geo.types';
import type { Language } from '../../types/user.types';

export interface Country extends Coordinates {
  names: Record<Language, string>;
  /** Other English names, such as "UK" and "Burma". */
  aliases: string[];
  /** Other names in the app's other languages, such as "RDC". */
  translatedAliases: string[];
  demonyms: string[];
  /** The countries that share a land border with this one. */
  neighborCodes: string[];
}

/** Keyed by ISO 3166-1 alpha-2 code, with `XK` for Kosovo. */
export const COUNTRIES: ReadonlyMap<string, Country> = new Map(
  Object.entries<Country>(countryData.countries),
);

/** Returns the label point of a country. Russia's is Moscow. */
export const getCountryPoint = (countryCode: string): Coordinates | null => {
  const country = COUNTRIES.get(countryCode);
  return country ? { lat: country.lat, lon: country.lon } : null;
};

/** Returns the short name of a country, or `countryCode` if it is unknown. */
export const getCountryName = (
  countryCode: string,
  language: Language,
): string => COUNTRIES.get(countryCode)?.names[language] ?? countryCode;
