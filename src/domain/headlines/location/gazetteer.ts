import gazetteer from '../../../assets/geo/gazetteer.json';
import type {
  LocationPrecision,
  ResolvedLocation,
} from '../../../types/geo.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import type { PhraseMatch } from '../text/phraseIndex';
import { toPhrase } from '../text/tokenize';

/**
 * How reliably a name identifies its toponym in an English text. An `ambiguous`
 * name is a small town, or also a common word or a personal name. A
 * `translation` ("Moscou") never does.
 */
export type ToponymKind = 'capital' | 'prominent' | 'ambiguous' | 'translation';

/** A city, region or sea, under one of its names. */
interface Toponym {
  kind: ToponymKind;
  location: ResolvedLocation;
  /** The state or province, such as `US.TX`. Only in Australia, Canada and the United States. */
  stateCode?: string;
}

const PRECISIONS: Record<string, LocationPrecision> = {
  c: 'city',
  r: 'region',
  s: 'sea',
};
const KINDS: Record<string, ToponymKind> = {
  c: 'capital',
  p: 'prominent',
  a: 'ambiguous',
  t: 'translation',
};

const parseToponym = (entry: string): Toponym => {
  const [name, countryCode, lat, lon, precision, kind, stateCode] =
    entry.split('|');
  return {
    kind: KINDS[kind],
    location: {
      name,
      countryCode: countryCode || null,
      lat: Number(lat),
      lon: Number(lon),
      precision: PRECISIONS[precision],
    },
    stateCode: stateCode || undefined,
  };
};

/** The first words of a longer phrase are also keys, with an empty row, so a search knows when to stop. */
export const getRowsByPhrase = createLazyGetter(() => {
  const rowsByPhrase = new Map<string, string>();
  gazetteer.phrases.forEach((phrase, index) =>
    rowsByPhrase.set(phrase, gazetteer.rows[index]),
  );
  return rowsByPhrase;
});

/** Holds the rows that have been read, so it cannot outgrow the gazetteer. */
const toponymsByPhrase = new Map<string, Toponym[]>();

/** Returns undefined if no name starts with `phrase`. */
const readToponyms = (phrase: string): Toponym[] | undefined => {
  const row = getRowsByPhrase().get(phrase);
  if (row === undefined) {
    return undefined;
  }
  let toponyms = toponymsByPhrase.get(phrase);
  if (!toponyms) {
    toponyms = row === '' ? [] : row.split(';').map(parseToponym);
    toponymsByPhrase.set(phrase, toponyms);
  }
  return toponyms;
};

/** Returns the longest name that starts at `words[start]`, with its toponyms of every kind. */
export const matchToponyms = (
  words: readonly string[],
  start: number,
): PhraseMatch<Toponym[]> | null => {
  let match: PhraseMatch<Toponym[]> | null = null;
  let phrase = words[start];
  let toponyms = readToponyms(phrase);
  for (let end = start + 1; toponyms; end++) {
    if (toponyms.length > 0) {
      match = { value: toponyms, start, end };
    }
    phrase += ` ${words[end] ?? ''}`;
    toponyms = readToponyms(phrase);
  }
  return match;
};

/** Returns the toponyms that are spelled or translated as `name`, the most likely first. Ignores case, accents and hyphens. */
export const findToponyms = (name: string): Toponym[] =>
  readToponyms(toPhrase(name)) ?? [];

/** Returns the phrases that contain `text`: "new mexico" for "mexico". */
export const findPhrasesContaining = (text: string): string[] =>
  gazetteer.phrases.filter(
    (phrase, index) => phrase.includes(text) && gazetteer.rows[index] !== '',
  );

/** Returns the English spellings of a toponym, as `toPhrase` writes them: "kiev", "kyiv". */
export const getSpellings = (
  location: Pick<ResolvedLocation, 'name' | 'countryCode'>,
): string[] => {
  const entryPrefix = `${location.name}|${location.countryCode ?? ''}|`;
  const row = gazetteer.spellings.find(other => other.startsWith(entryPrefix));
  return row
    ? row.slice(entryPrefix.length).split('|')
    : [toPhrase(location.name)];
};
