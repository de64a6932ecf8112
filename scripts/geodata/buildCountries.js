import { readJson, writeAsset } from './files.js';

const TRANSLATED_LANGUAGES = ['es', 'fr', 'de', 'zh'];
const LICENSE =
  'Derived from mledoze/countries, ODbL 1.0. Translated names are from Unicode CLDR.';

const sourceRows = readJson('node_modules/world-countries/countries.json');
const codesByAlpha3 = new Map(sourceRows.map(row => [row.cca3, row.cca2]));
const overrides = readJson('data/countryOverrides.json');

// The package's own translations lack accents and mix Traditional with Simplified Chinese.
const translateName = (countryCode, language) =>
  overrides.names[countryCode]?.[language] ??
  new Intl.DisplayNames(language, { type: 'region' }).of(countryCode);

const buildCountry = ({ cca2, name, latlng, demonyms, borders }) => {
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
    demonyms: overrides.demonyms[cca2] ?? [demonyms.eng.m].filter(Boolean),
    neighborCodes: borders.map(alpha3 => codesByAlpha3.get(alpha3)),
  };
};

const countries = Object.fromEntries(
  sourceRows.map(country => [country.cca2, buildCountry(country)]),
);

writeAsset('countries.json', { license: LICENSE, countries });
