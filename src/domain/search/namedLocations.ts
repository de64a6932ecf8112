import { createLazyGetter } from '../../utils/createLazyGetter';
import { foldText } from '../../utils/text';
import { COUNTRIES } from '../geo/countries';
import { NON_LOCATION_TERMS } from '../headlines/location/actorTerms';
import {
  findPhrasesContaining,
  findToponyms,
} from '../headlines/location/gazetteer';
import { expandTermList } from '../headlines/text/termList';
import { isShortWord } from './textMatchers';

/** The country table gives each of these names to one country, but a reader means both. */
const SHARED_COUNTRY_NAMES: [names: string[], countryCodes: string[]][] = [
  [
    ['korea', 'korean', 'corea', 'coree'],
    ['KP', 'KR'],
  ],
  [
    ['congo', 'congolese', 'kongo', '刚果'],
    ['CD', 'CG'],
  ],
];

/** "St. Kitts" and "Guinea-Bissau" become "st kitts" and "guinea bissau". */
export const toNameKey = (name: string): string =>
  foldText(name)
    .replace(/[.,()]/g, '')
    .replace(/- ?/g, ' ');

const getCountryCodesByKey = createLazyGetter(() => {
  const countryCodesByKey = new Map<string, string[]>();
  COUNTRIES.forEach(
    ({ names, aliases, translatedAliases, demonyms }, countryCode) => {
      const countryCodes = [countryCode];
      // One toNameKey call for all names is much faster than one for each.
      toNameKey(
        [
          ...Object.values(names),
          ...aliases,
          ...translatedAliases,
          ...demonyms,
          ...demonyms.map(demonym => `${demonym}s`),
        ].join('|'),
      )
        .split('|')
        .forEach(key => countryCodesByKey.set(key, countryCodes));
    },
  );
  SHARED_COUNTRY_NAMES.forEach(([keys, countryCodes]) =>
    keys.forEach(key => countryCodesByKey.set(key, countryCodes)),
  );
  return countryCodesByKey;
});

const getCountryKeys = createLazyGetter(() =>
  Array.from(getCountryCodesByKey().keys()),
);

const getMultiWordKeys = createLazyGetter(() => [
  ...getCountryKeys().filter(key => key.includes(' ')),
  ...findPhrasesContaining(' '),
]);

const getNonLocationKeys = createLazyGetter(() =>
  expandTermList(NON_LOCATION_TERMS),
);

/** Returns the countries that have `name` as an alias, a demonym, or their name in any of the app's languages. */
export const findCountryCodes = (name: string): string[] =>
  getCountryCodesByKey().get(toNameKey(name)) ?? [];

/**
 * Returns the countries whose name starts with `prefix`. A short prefix takes
 * only English names, since "chip" and "core" also start Chipre and Corea.
 */
export const findCountryCodesByPrefix = (prefix: string): string[] =>
  isShortWord(prefix)
    ? Array.from(COUNTRIES)
        .filter(([, { names }]) => names.en.toLowerCase().startsWith(prefix))
        .map(([countryCode]) => countryCode)
    : getCountryKeys()
        .filter(key => key.startsWith(prefix))
        .flatMap(findCountryCodes);

/** True for the name of a location, and for a proper name that contains one, such as "Air France". */
export const isKnownName = (name: string): boolean =>
  findCountryCodes(name).length > 0 ||
  findToponyms(name).length > 0 ||
  getNonLocationKeys().includes(toNameKey(name));

const containsWords = (key: string, spelling: string): boolean =>
  key !== spelling &&
  key.includes(spelling) &&
  ` ${key} `.includes(` ${spelling} `);

/** A sea has no country, so "Oman" still matches the Gulf of Oman. */
const isInOtherCountry = (
  key: string,
  countryCodes: readonly (string | null)[],
): boolean =>
  [
    ...findCountryCodes(key),
    ...findToponyms(key).map(({ location }) => location.countryCode),
  ].every(code => code !== null && !countryCodes.includes(code));

/** Returns the longer names of locations outside `countryCodes`: "south sudan" for "sudan", "new york" for "york". */
export const findForeignNames = (
  spelling: string,
  countryCodes: readonly (string | null)[],
): string[] =>
  getMultiWordKeys().filter(
    key => containsWords(key, spelling) && isInOtherCountry(key, countryCodes),
  );

/** Returns the publishers and idioms that contain `spelling`: "france 24", "latin america". */
export const findNonLocationNames = (spelling: string): string[] =>
  getNonLocationKeys().filter(key => containsWords(key, spelling));
