import { toPhrase } from '../../src/domain/headlines/text/tokenize';
import { groupBy } from '../../src/utils/collections';
import { readCsv, writeAsset } from './files';
import { readRuleSet, type SourceToponym } from './gazetteerRules';
import { readToponyms } from './readToponyms';

interface Entry {
  name: string;
  kind: 'capital' | 'prominent' | 'ambiguous' | 'translation';
  toponym: SourceToponym;
}

const LICENSE =
  'Derived from GeoNames, CC BY 4.0, and Natural Earth, public domain.';
// In lower case, the abbreviations "LA" and "CA" are other words.
const MIN_SPELLING_LENGTH = 3;

const stateCountryCodes = readRuleSet('stateCountryCodes');
const ambiguousNames = readRuleSet('ambiguousNames');
const excludedNames = readRuleSet('excludedNames');

const getKind = (toponym: SourceToponym, name: string): Entry['kind'] => {
  if (!toponym.isProminent || ambiguousNames.has(name)) {
    return 'ambiguous';
  }
  return toponym.isCapital ? 'capital' : 'prominent';
};

const createEntries = (toponym: SourceToponym): Entry[] =>
  toponym.names
    .filter(name => !excludedNames.has(name))
    .map(name => ({ name, kind: getKind(toponym, name), toponym }));

const readTranslations = (toponyms: SourceToponym[]): Entry[] =>
  ['data/cityTranslations.csv', 'data/regionTranslations.csv']
    .flatMap(readCsv)
    .flatMap(([countryCode, englishName, ...columns]) => {
      const toponym = toponyms.find(
        candidate =>
          candidate.countryCode === countryCode &&
          candidate.names.includes(englishName),
      );
      if (!toponym) {
        throw new Error(
          `No toponym for name=${englishName} countryCode=${countryCode}`,
        );
      }
      return columns
        .flatMap(column => column.split(';'))
        .filter(name => name !== '')
        .map((name): Entry => ({ name, kind: 'translation', toponym }));
    });

/** `parseToponym` in src/domain/headlines/location/gazetteer.ts reads this format. */
const formatEntry = ({ toponym, kind }: Entry): string =>
  [
    toponym.names[0],
    toponym.countryCode,
    Number(toponym.lat.toFixed(2)),
    Number(toponym.lon.toFixed(2)),
    toponym.precision[0],
    kind[0],
    stateCountryCodes.has(toponym.countryCode) ? toponym.stateCode : '',
  ].join('|');

/** Keeps the first entry of each phrase and country. */
const groupEntriesByPhrase = (entries: Entry[]): Map<string, Entry[]> => {
  const entriesByPhrase = new Map<string, Entry[]>();
  for (const entry of entries) {
    const phrase = toPhrase(entry.name);
    const namesakes = entriesByPhrase.get(phrase) ?? [];
    const isNewCountry = namesakes.every(
      ({ toponym }) => toponym.countryCode !== entry.toponym.countryCode,
    );
    if (isNewCountry) {
      entriesByPhrase.set(phrase, [...namesakes, entry]);
    }
  }
  return entriesByPhrase;
};

/** Returns `name|countryCode|phrase|phrase...` for each toponym that has several spellings. */
const formatSpellings = (entries: Entry[]): string[] => {
  const entriesByToponym = groupBy(
    entries,
    ({ toponym }) => `${toponym.names[0]}|${toponym.countryCode}`,
  );
  return [...entriesByToponym].flatMap(([key, toponymEntries]) => {
    const names = toponymEntries
      .map(({ name }) => toPhrase(name))
      .filter(name => name.length >= MIN_SPELLING_LENGTH);
    const uniqueNames = [...new Set(names)];
    return uniqueNames.length > 1 ? [key, ...uniqueNames].join('|') : [];
  });
};

/** Returns "rio", "rio de" and "rio de janeiro". */
const listPrefixes = (phrase: string): string[] =>
  phrase
    .split(' ')
    .map((_, index, words) => words.slice(0, index + 1).join(' '));

const toponyms = readToponyms();
const englishEntries = toponyms.flatMap(createEntries);
const entriesByPhrase = groupEntriesByPhrase([
  ...englishEntries,
  ...readTranslations(toponyms),
]);

// Parallel arrays of strings load fastest on Hermes; a row is parsed when it is matched.
const phrases = [
  ...new Set([...entriesByPhrase.keys()].flatMap(listPrefixes)),
].sort();
const rows = phrases.map(phrase =>
  (entriesByPhrase.get(phrase) ?? []).map(formatEntry).join(';'),
);
const spellings = formatSpellings(englishEntries);
writeAsset('gazetteer.json', { license: LICENSE, phrases, rows, spellings });
