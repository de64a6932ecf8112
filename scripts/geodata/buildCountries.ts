import { readCsv, readJson, writeAsset } from './files';
import { TRANSLATED_LANGUAGES } from './searchColumns';

interface SourceCountry {
  cca2: string;
  cca3: string;
  name: { common: string };
  latlng: number[];
  demonyms: { eng: { m: string } };
  borders: string[];
}

/** Each table is keyed by country code. */
interface CountryOverrides {
  points: Partial<Record<string, number[]>>;
  names: Partial<Record<string, Partial<Record<string, string>>>>;
  aliases: Partial<Record<string, string[]>>;
  demonyms: Partial<Record<string, string[]>>;
}

const LICENSE =
  'Derived from mledoze/countries, ODbL 1.0. Translated names are from Unicode CLDR.';

const sourceCountries = readJson<SourceCountry[]>(
  'node_modules/world-countries/countries.json',
);
const codesByAlpha3 = new Map(
  sourceCountries.map(({ cca2, cca3 }) => [cca3, cca2]),
);
const overrides = readJson<CountryOverrides>('data/countryOverrides.json');

// The package's own translations lack accents and mix Traditional with Simplified Chinese.
const translateName = (countryCode: string, language: string) =>
  overrides.names[countryCode]?.[language] ??
  new Intl.DisplayNames(language, { type: 'region' }).of(countryCode);

const spellingRows = readCsv('data/countrySpellings.csv');

/** The first two columns are the country code and English. */
const listTranslatedAliases = (countryCode: string): string[] =>
  spellingRows
    .filter(([code]) => code === countryCode)
    .flatMap(row => row.slice(2).join(';').split(';'))
    .filter(Boolean);

const buildCountry = ({
  cca2,
  name,
  latlng,
  demonyms,
  borders,
}: SourceCountry) => {
  const [lat, lon] = (overrides.points[cca2] ?? latlng).map(degrees =>
    Number(degrees.toFixed(2)),
  );
  const translations = TRANSLATED_LANGUAGES.map(language => [
    language,
    translateName(cca2, language),
  ]);
  return {
    lat,
    lon,
    names: { en: name.common, ...Object.fromEntries(translations) },
    aliases: overrides.aliases[cca2] ?? [],
    translatedAliases: listTranslatedAliases(cca2),
    demonyms: overrides.demonyms[cca2] ?? [demonyms.eng.m].filter(Boolean),
    neighborCodes: borders.map(alpha3 => codesByAlpha3.get(alpha3)),
  };
};

const countries = Object.fromEntries(
  sourceCountries.map(country => [country.cca2, buildCountry(country)]),
);

writeAsset('countries.json', { license: LICENSE, countries });
