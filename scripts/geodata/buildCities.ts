import { groupBy } from '../../src/utils/collections';
import { readCsv, writeAsset } from './files';
import type { SourceToponym } from './gazetteerRules';
import { readToponyms } from './readToponyms';
import { buildSearchColumns, mapLanguages } from './searchColumns';
import { readSettlements } from './selectSettlements';

const LICENSE =
  'Derived from GeoNames, CC BY 4.0. Translated names are model-translated.';

/** A capital ranks like a city with this multiple of its population. */
const CAPITAL_WEIGHT = 7;
const HAN_NAME_PATTERN = /^\p{Script=Han}{2,}$/u;

const getPointKey = ({ lat, lon }: { lat: number; lon: number }): string =>
  `${lat},${lon}`;

const getNameKey = ({ countryCode, names }: SourceToponym): string =>
  `${countryCode}:${names[0]}`;

const settlementsByPoint = groupBy(readSettlements(), getPointKey);

const translations = readCsv('data/cityTranslations.csv').map(
  ([countryCode, name, ...columns]) => ({
    countryCode,
    name,
    translatedNames: mapLanguages((_, index) => [columns[index] || name]),
    aliases: columns[columns.length - 1].split(';'),
  }),
);

/** `toponyms` has one city under each of its names, such as Cologne and Koln, the preferred one first. */
const buildCity = (toponyms: SourceToponym[]) => {
  const [city] = toponyms;
  const names = toponyms.flatMap(toponym => toponym.names);
  const [settlement] = settlementsByPoint.get(getPointKey(city)) ?? [];
  const translation = translations.find(
    ({ countryCode, name }) =>
      countryCode === city.countryCode && names.includes(name),
  );
  return {
    city,
    translation,
    importance: (city.population ?? 0) * (city.isCapital ? CAPITAL_WEIGHT : 1),
    englishNames: [...names, ...(translation?.aliases ?? [])],
    translatedNames: translation?.translatedNames ?? null,
    // GeoNames' alternate names have no language, but their script identifies the Chinese ones.
    otherNames: (settlement?.alternateNames ?? '')
      .split(',')
      .filter(name => HAN_NAME_PATTERN.test(name)),
  };
};

/** GeoNames has Gaza City a second time as "Gaza", at other coordinates. */
const isAlias = ({ countryCode, names }: SourceToponym): boolean =>
  translations.some(
    translation =>
      translation.countryCode === countryCode &&
      translation.aliases.includes(names[0]) &&
      !names.includes(translation.name),
  );

// Like the gazetteer, the table has only the first of a country's cities with one name.
const uniquelyNamedCities = Array.from(
  groupBy(
    readToponyms().filter(
      toponym =>
        toponym.precision === 'city' &&
        toponym.countryCode &&
        !isAlias(toponym),
    ),
    getNameKey,
  ).values(),
  ([first]) => first,
);

const rows = Array.from(
  groupBy(uniquelyNamedCities, getPointKey).values(),
  buildCity,
).sort(
  (a, b) =>
    Number(b.translatedNames !== null) - Number(a.translatedNames !== null) ||
    b.importance - a.importance,
);

const unmatchedNames = translations
  .filter(translation => !rows.some(row => row.translation === translation))
  .map(({ countryCode, name }) => `${countryCode}:${name}`);
if (unmatchedNames.length > 0) {
  throw new Error(
    `cityTranslations.csv has cities without a toponym: ${unmatchedNames.join(', ')}`,
  );
}

writeAsset('cities.json', {
  license: LICENSE,
  keys: rows.map(({ city }) => getNameKey(city)),
  namesakeKeys: Array.from(groupBy(rows, ({ city }) => city.names[0]).values())
    .flatMap(namesakes => namesakes.slice(1))
    .map(({ city }) => getNameKey(city)),
  latitudes: rows.map(({ city }) => Number(city.lat.toFixed(2))),
  longitudes: rows.map(({ city }) => Number(city.lon.toFixed(2))),
  translations: mapLanguages(language =>
    rows.flatMap(({ translatedNames }) => translatedNames?.[language] ?? []),
  ),
  searchTexts: buildSearchColumns(rows),
});
