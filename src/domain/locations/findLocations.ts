import { range, transpose } from 'd3-array';
import type { LocationRef } from '../../types/location.types';
import type { Language } from '../../types/user.types';
import { getCityAt, getCitySearchTexts } from './cities';
import { getCountryAt, getCountrySearchTexts } from './countryProfiles';
import { deduplicateLocations } from './locationRefs';
import {
  createSearchPatterns,
  isWithinOneEdit,
  listKeys,
  splitIntoWords,
} from './searchText';

const MAX_RESULT_COUNT = 30;
const MAX_WORD_COUNT = 10;
const MAX_COUNTRY_WORD_COUNT = 3;
/** A shorter key is one edit away from too many names. */
const MIN_MISSPELLED_KEY_LENGTH = 5;
const MAJOR_CITY_COUNT = 1000;
const ARTICLES = ['the', 'el', 'la', 'los', 'le', 'les', 'der', 'die', 'das'];

interface LocationTable {
  /** The search text of each row's names in English and in the app's language. */
  nameTexts: string[];
  /** The same for the names that match only as a whole: codes, demonyms, regions and every translation. */
  otherTexts: string[];
  getLocationAt(index: number): LocationRef;
}

const createTable = (
  searchTexts: Record<Language | 'other', string[]>,
  getLocationAt: LocationTable['getLocationAt'],
  language: Language,
): LocationTable => {
  const nameTexts = searchTexts.en.slice();
  if (language !== 'en') {
    searchTexts[language].forEach((text, index) => {
      nameTexts[index] += text;
    });
  }
  return { nameTexts, otherTexts: searchTexts.other, getLocationAt };
};

const createTables = (language: Language): LocationTable[] => [
  createTable(getCountrySearchTexts(), getCountryAt, language),
  createTable(getCitySearchTexts(), getCityAt, language),
];

const findIndexes = (texts: readonly string[], substring: string): number[] => {
  const indexes: number[] = [];
  for (let index = 0; index < texts.length; index++) {
    const text = texts[index];
    if (text.length >= substring.length && text.includes(substring)) {
      indexes.push(index);
    }
  }
  return indexes;
};

/** Returns the indexes of the rows that match `key`, for each kind of match from the best on. */
const matchTable = (
  { nameTexts, otherTexts }: LocationTable,
  key: string,
): number[][] => {
  const { wholeName, namePrefix, wordPrefix } = createSearchPatterns(key);
  const candidateIndexes = findIndexes(nameTexts, key);
  return [
    ...[wholeName, namePrefix, wordPrefix].map(pattern =>
      candidateIndexes.filter(index => nameTexts[index].includes(pattern)),
    ),
    findIndexes(otherTexts, wholeName),
  ];
};

/** Orders by the kind of match, then by the order of `tables` and of their rows. */
const searchTables = (
  tables: readonly LocationTable[],
  words: readonly string[],
): LocationRef[] => {
  const matchesByTable = tables.map(table =>
    matchTable(table, words.join('')).map(indexes =>
      indexes.slice(0, MAX_RESULT_COUNT).map(table.getLocationAt),
    ),
  );
  return deduplicateLocations(transpose(matchesByTable).flat(2)).slice(
    0,
    MAX_RESULT_COUNT,
  );
};

/** Reads the last words as a country: "Tripoli, Lebanon" or "Cambridge UK". */
const findQualifiedCities = (
  [countries, cities]: readonly LocationTable[],
  words: readonly string[],
): LocationRef[] =>
  range(1, words.length)
    .slice(-MAX_COUNTRY_WORD_COUNT)
    .flatMap(splitIndex => {
      const countryCodes = searchTables(
        [countries],
        words.slice(splitIndex),
      ).map(({ countryCode }) => countryCode);
      return countryCodes.length === 0
        ? []
        : searchTables([cities], words.slice(0, splitIndex)).filter(
            ({ countryCode }) => countryCodes.includes(countryCode),
          );
    });

/** Returns the countries and cities that `text` names or begins to name, the best match first. */
export const findLocations = (
  text: string,
  language: Language,
): LocationRef[] => {
  const words = splitIntoWords(text);
  if (words.length === 0 || words.length > MAX_WORD_COUNT) {
    return [];
  }
  const tables = createTables(language);
  const matches = searchTables(tables, words);
  if (matches.length > 0 || words.length === 1) {
    return matches;
  }
  return deduplicateLocations([
    ...(ARTICLES.includes(words[0])
      ? searchTables(tables, words.slice(1))
      : []),
    ...findQualifiedCities(tables, words),
  ]);
};

/** Returns the countries and major cities that `text` would name but for one typing error. */
export const findMisspelledLocations = (
  text: string,
  language: Language,
): LocationRef[] => {
  const key = splitIntoWords(text).join('');
  if (key.length < MIN_MISSPELLED_KEY_LENGTH) {
    return [];
  }
  return createTables(language).flatMap(({ nameTexts, getLocationAt }) =>
    range(Math.min(nameTexts.length, MAJOR_CITY_COUNT))
      .filter(index =>
        listKeys(nameTexts[index]).some(otherKey =>
          isWithinOneEdit(key, otherKey),
        ),
      )
      .map(getLocationAt),
  );
};
