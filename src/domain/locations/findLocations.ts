import { range } from 'd3-array';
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

/** `other` has the names that match only as a whole: codes, demonyms, regions and every translation. */
type SearchColumn = Language | 'other';

interface LocationTable {
  searchTexts: Record<SearchColumn, string[]>;
  getLocationAt(index: number): LocationRef;
}

const getCountryTable = (): LocationTable => ({
  searchTexts: getCountrySearchTexts(),
  getLocationAt: getCountryAt,
});

const getCityTable = (): LocationTable => ({
  searchTexts: getCitySearchTexts(),
  getLocationAt: getCityAt,
});

const parseWords = (text: string): string[] => {
  const words = splitIntoWords(text);
  return words.length > 1 && words[0] === 'the' ? words.slice(1) : words;
};

/** Returns the first `MAX_RESULT_COUNT` locations with `substring` in a search text of `columns`. */
const scanTable = (
  { searchTexts, getLocationAt }: LocationTable,
  columns: readonly SearchColumn[],
  substring: string,
): LocationRef[] => {
  const indexes: number[] = [];
  for (const column of columns) {
    const texts = searchTexts[column];
    for (let index = 0; index < texts.length; index++) {
      if (texts[index].includes(substring)) {
        indexes.push(index);
      }
    }
  }
  return Array.from(new Set(indexes))
    .sort((a, b) => a - b)
    .slice(0, MAX_RESULT_COUNT)
    .map(getLocationAt);
};

const listNameColumns = (language: Language): SearchColumn[] =>
  language === 'en' ? ['en'] : ['en', language];

/** Orders by the kind of match, then by the order of `tables` and of their rows. */
const searchTables = (
  tables: readonly LocationTable[],
  words: readonly string[],
  language: Language,
): LocationRef[] => {
  const patterns = createSearchPatterns(words.join(''));
  const nameColumns = listNameColumns(language);
  const scanTables = (columns: SearchColumn[], substring: string) =>
    tables.flatMap(table => scanTable(table, columns, substring));
  return deduplicateLocations([
    ...scanTables(nameColumns, patterns.wholeName),
    ...scanTables(nameColumns, patterns.namePrefix),
    ...scanTables(nameColumns, patterns.wordPrefix),
    ...scanTables(['other'], patterns.wholeName),
  ]).slice(0, MAX_RESULT_COUNT);
};

/** Reads the last words as a country: "Tripoli, Lebanon" or "Cambridge UK". */
const findQualifiedCities = (
  words: readonly string[],
  language: Language,
): LocationRef[] =>
  range(1, words.length)
    .slice(-MAX_COUNTRY_WORD_COUNT)
    .flatMap(splitIndex => {
      const countryCodes = searchTables(
        [getCountryTable()],
        words.slice(splitIndex),
        language,
      ).map(({ countryCode }) => countryCode);
      return countryCodes.length === 0
        ? []
        : searchTables(
            [getCityTable()],
            words.slice(0, splitIndex),
            language,
          ).filter(({ countryCode }) => countryCodes.includes(countryCode));
    });

/** Returns the countries and cities that `text` names or begins to name, the best match first. */
export const findLocations = (
  text: string,
  language: Language,
): LocationRef[] => {
  const words = parseWords(text);
  if (words.length === 0 || words.length > MAX_WORD_COUNT) {
    return [];
  }
  const tables = [getCountryTable(), getCityTable()];
  const matches = searchTables(tables, words, language);
  return matches.length > 0
    ? matches
    : deduplicateLocations(findQualifiedCities(words, language));
};

/** Returns the countries and translated cities that `text` would name but for one typing error. */
export const findMisspelledLocations = (
  text: string,
  language: Language,
): LocationRef[] => {
  const key = parseWords(text).join('');
  if (key.length < MIN_MISSPELLED_KEY_LENGTH) {
    return [];
  }
  return [getCountryTable(), getCityTable()].flatMap(
    ({ searchTexts, getLocationAt }) =>
      range(searchTexts.zh.length)
        .filter(index =>
          listNameColumns(language)
            .flatMap(column => listKeys(searchTexts[column][index]))
            .some(otherKey => isWithinOneEdit(key, otherKey)),
        )
        .map(getLocationAt),
  );
};
