import gazetteer from '../../../assets/geo/gazetteer.json';
import type {
  LocationPrecision,
  ResolvedLocation,
} from '../../../types/geo.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { COUNTRIES, type Country } from '../../geo/countries';
import {
  addPhrase,
  createPhraseIndex,
  findPhrases,
  type PhraseMatch,
} from '../text/phraseIndex';
import { expandTermList } from '../text/termList';
import { tokenize } from '../text/tokenize';
import { ACTOR_TERMS, NON_LOCATION_TERMS } from './actorTerms';

/** An `ambiguous` name is a small town, or is also a common word or a personal name. */
export type ReferentKind =
  'country' | 'demonym' | 'actor' | 'capital' | 'prominent' | 'ambiguous';

/** One thing that a name can refer to. */
export interface Referent {
  kind: ReferentKind;
  location: ResolvedLocation;
}

/** A number is the index of a gazetteer row. */
type IndexValue = Referent[] | number;

const PRECISIONS: Record<string, LocationPrecision> = {
  c: 'city',
  r: 'region',
  s: 'sea',
};
const KINDS: Record<string, ReferentKind> = {
  c: 'capital',
  p: 'prominent',
  a: 'ambiguous',
};

const parseReferent = (fields: string): Referent => {
  const [name, countryCode, lat, lon, precision, kind] = fields.split('|');
  return {
    kind: KINDS[kind],
    location: {
      name,
      countryCode: countryCode || null,
      lat: Number(lat),
      lon: Number(lon),
      precision: PRECISIONS[precision],
    },
  };
};

const toReferents = (value: IndexValue): Referent[] =>
  typeof value === 'number'
    ? gazetteer.rows[value].split(';').map(parseReferent)
    : value;

const toPhrase = (name: string): string => tokenize(name).words.join(' ');

const toCountryLocation = (
  countryCode: string,
  { lat, lon, names }: Country,
): ResolvedLocation => ({
  name: names.en,
  countryCode,
  lat,
  lon,
  precision: 'country',
});

export const getCountryLocation = (
  countryCode: string,
): ResolvedLocation | null => {
  const country = COUNTRIES.get(countryCode);
  return country ? toCountryLocation(countryCode, country) : null;
};

const getIndex = createLazyGetter(() => {
  const index = createPhraseIndex<IndexValue>();
  const addPhrases = (phrases: string[], referents: Referent[]) =>
    phrases.forEach(phrase => addPhrase(index, phrase, referents));

  gazetteer.phrases.forEach((phrase, rowIndex) =>
    addPhrase(index, phrase, rowIndex),
  );
  const stateOfGeorgia = toReferents(index.values.get('georgia') ?? []);

  COUNTRIES.forEach((country, countryCode) => {
    const { names, aliases, demonyms } = country;
    const location = toCountryLocation(countryCode, country);
    const actorTerms = ACTOR_TERMS[countryCode];
    addPhrases(
      demonyms.map(toPhrase).flatMap(demonym => [demonym, `${demonym}s`]),
      [{ kind: 'demonym', location }],
    );
    addPhrases([names.en, ...aliases].map(toPhrase), [
      { kind: 'country', location },
    ]);
    addPhrases(actorTerms ? expandTermList(actorTerms) : [], [
      { kind: 'actor', location },
    ]);
  });

  // A country overrides its namesakes. Only Georgia's is as frequent in the news.
  addPhrases(
    ['georgia'],
    [...toReferents(index.values.get('georgia') ?? []), ...stateOfGeorgia],
  );
  addPhrases(expandTermList(NON_LOCATION_TERMS), []);
  return index;
});

/** Returns each name in `words` with its possible referents, the most likely first. */
export const findNames = (
  words: readonly string[],
): PhraseMatch<Referent[]>[] =>
  findPhrases(getIndex(), words).map(({ value, start, end }) => ({
    value: toReferents(value),
    start,
    end,
  }));
