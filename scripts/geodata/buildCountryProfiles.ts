import { COUNTRIES, getCountryName } from '../../src/domain/geo/countries';
import type { Language } from '../../src/types/user.types';
import { groupBy } from '../../src/utils/collections';
import { readCsv, readJson, writeAsset } from './files';
import { readToponyms } from './readToponyms';
import { buildSearchColumns, mapLanguages } from './searchColumns';

const LICENSE =
  'Derived from mledoze/countries, ODbL 1.0. Translated names are from Unicode CLDR, and other spellings are model-compiled.';

interface SourceRow {
  cca2: string;
  region: string;
  subregion: string;
  altSpellings: string[];
  name: { official: string; native: Record<string, { common: string }> };
}

const traditionalChineseNames = new Intl.DisplayNames('zh-Hant', {
  type: 'region',
});
const spellingRows = readCsv('data/countrySpellings.csv');
const toponymsByCountry = groupBy(
  readToponyms(),
  ({ countryCode }) => countryCode,
);

const listToponyms = (countryCode: string, precision: 'city' | 'region') =>
  (toponymsByCountry.get(countryCode) ?? []).filter(
    toponym => toponym.precision === precision,
  );

/** `columnIndex` 0 is English. */
const listSpellings = (countryCode: string, columnIndex: number): string[] =>
  spellingRows
    .filter(([code]) => code === countryCode)
    .flatMap(row => row[columnIndex + 1].split(';'));

/** "South-Eastern Asia" becomes "southEasternAsia". */
const toCamelCase = (name: string): string =>
  name.toLowerCase().replace(/[ -](.)/g, (_, letter) => letter.toUpperCase());

const buildProfile = (row: SourceRow) => {
  const country = COUNTRIES.get(row.cca2);
  if (!country) {
    throw new Error(`countries.json has no row for countryCode=${row.cca2}`);
  }
  return {
    countryCode: row.cca2,
    subregionId: toCamelCase(row.subregion || row.region),
    englishNames: [
      country.names.en,
      ...country.aliases,
      ...listSpellings(row.cca2, 0),
    ],
    translatedNames: mapLanguages((language, index) => [
      country.names[language],
      ...listSpellings(row.cca2, index + 1),
    ]),
    otherNames: [
      row.name.official,
      traditionalChineseNames.of(row.cca2) ?? '',
      ...row.altSpellings,
      ...Object.values(row.name.native).map(({ common }) => common),
      ...country.demonyms,
      ...listToponyms(row.cca2, 'region').flatMap(({ names }) => names),
    ],
  };
};

const countCities = ({ cca2 }: SourceRow): number =>
  listToponyms(cca2, 'city').length;

// The package has no populations, so the number of cities ranks equal matches: Nigeria before Niger.
const profiles = readJson<SourceRow[]>(
  'node_modules/world-countries/countries.json',
)
  .sort((a, b) => countCities(b) - countCities(a))
  .map(buildProfile);

// Each comparison of an Intl.Collator is a slow native call on Hermes.
const sortByName = (language: Language): string[] =>
  Array.from(COUNTRIES.keys()).sort((a, b) =>
    getCountryName(a, language).localeCompare(
      getCountryName(b, language),
      language,
    ),
  );

writeAsset('countryProfiles.json', {
  license: LICENSE,
  countryCodes: profiles.map(({ countryCode }) => countryCode),
  subregionIds: profiles.map(({ subregionId }) => subregionId),
  codesByName: { en: sortByName('en'), ...mapLanguages(sortByName) },
  searchTexts: buildSearchColumns(profiles),
});
