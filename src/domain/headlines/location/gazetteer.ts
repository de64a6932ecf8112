import gazetteer from '../../../assets/geo/gazetteer.json';
import type {
  LocationPrecision,
  ResolvedLocation,
} from '../../../types/geo.types';
import type { PhraseMatch } from '../text/phraseIndex';
import { toPhrase } from '../text/tokenize';

/**
 * How reliably a name identifies its toponym in an English text. An `ambiguous`
 * name is a small town, or also a common word or a personal name. A
 * `translation` ("Moscou") never does.
 */
export type ToponymKind = 'capital' | 'prominent' | 'ambiguous' | 'translation';

/** A city, region or sea, under one of its names. */
export interface Toponym {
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

const parseRow = (row: string): Toponym[] => row.split(';').map(parseToponym);

/** Returns the index of the first of the sorted phrases that is not less than `phrase`. */
const findLowerBound = (phrase: string): number => {
  const { phrases } = gazetteer;
  let low = 0;
  let high = phrases.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (phrases[middle] < phrase) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** Returns the longest name that starts at `words[start]`, with its toponyms of every kind. */
export const matchToponyms = (
  words: readonly string[],
  start: number,
): PhraseMatch<Toponym[]> | null => {
  let match: PhraseMatch<Toponym[]> | null = null;
  let phrase = words[start];
  for (let end = start + 1; end <= words.length; end++) {
    let rowIndex = findLowerBound(phrase);
    if (gazetteer.phrases[rowIndex] === phrase) {
      match = { value: parseRow(gazetteer.rows[rowIndex]), start, end };
      rowIndex++;
    }
    if (!gazetteer.phrases[rowIndex]?.startsWith(`${phrase} `)) {
      break;
    }
    phrase += ` ${words[end]}`;
  }
  return match;
};

/** Returns the toponyms that are spelled or translated as `name`, the most likely first. Ignores case, accents and hyphens. */
export const findToponyms = (name: string): Toponym[] => {
  const phrase = toPhrase(name);
  const rowIndex = findLowerBound(phrase);
  return gazetteer.phrases[rowIndex] === phrase
    ? parseRow(gazetteer.rows[rowIndex])
    : [];
};

/** Returns the phrases that contain `text`: "new mexico" for "mexico". */
export const findPhrasesContaining = (text: string): string[] =>
  gazetteer.phrases.filter(phrase => phrase.includes(text));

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
