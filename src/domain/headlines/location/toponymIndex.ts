import type { ResolvedLocation } from '../../../types/geo.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { COUNTRIES, type Country } from '../../geo/countries';
import {
  createPhraseIndex,
  matchPhrase,
  type PhraseMatch,
} from '../text/phraseIndex';
import type { TermList } from '../text/termList';
import { toPhrase, type Tokens } from '../text/tokenize';
import {
  LEADER_TERMS,
  NON_LOCATION_TERMS,
  ORGANIZATION_TERMS,
} from './actorTerms';
import { findToponyms, matchToponyms, type ToponymKind } from './gazetteer';

export type ReferentKind = 'country' | 'demonym' | 'actor' | ToponymKind;

/** One candidate resolution of a name. */
export interface Referent {
  kind: ReferentKind;
  location: ResolvedLocation;
  stateCode?: string;
  /** True for an `actor` who is a person. */
  isLeader?: boolean;
}

/** The possible referents of a name, the most likely first. */
export type Name = PhraseMatch<Referent[]>;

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

const createCountryEntries = ([countryCode, country]: [string, Country]): [
  TermList,
  Referent[],
][] => {
  const { names, aliases, demonyms } = country;
  const location = toCountryLocation(countryCode, country);
  // A country overrides its namesakes. Only Georgia's is as frequent in the news.
  const namesakes = countryCode === 'GE' ? findToponyms(names.en) : [];
  return [
    [
      [names.en, ...aliases].map(toPhrase).join('\n'),
      [{ kind: 'country', location }, ...namesakes],
    ],
    [
      demonyms
        .map(toPhrase)
        .map(demonym => `${demonym}, ${demonym}s`)
        .join('\n'),
      [{ kind: 'demonym', location }],
    ],
    [
      LEADER_TERMS[countryCode] ?? '',
      [{ kind: 'actor', location, isLeader: true }],
    ],
    [ORGANIZATION_TERMS[countryCode] ?? '', [{ kind: 'actor', location }]],
  ];
};

export const getCountryIndex = createLazyGetter(() =>
  createPhraseIndex([
    [NON_LOCATION_TERMS, []],
    ...[...COUNTRIES].flatMap(createCountryEntries),
  ]),
);

/** Returns the longer of the country name and the toponym at `start`. A translation is no name in an English text. */
const matchName = (words: readonly string[], start: number): Name | null => {
  const country = matchPhrase(getCountryIndex(), words, start);
  const toponym = matchToponyms(words, start);
  if (!toponym || toponym.end <= (country?.end ?? 0)) {
    return country;
  }
  const referents = toponym.value.filter(({ kind }) => kind !== 'translation');
  return referents.length > 0
    ? { value: referents, start, end: toponym.end }
    : country;
};

/** Returns the longest names of a text, from left to right, without overlap. */
export const findNames = ({ texts, words }: Tokens): Name[] => {
  const names: Name[] = [];
  let start = 0;
  while (start < words.length) {
    // A name starts with a capital or an Arabic article: "Odesa", "el-Obeid".
    const canStartName =
      texts[start] !== words[start] ||
      words[start] === 'al' ||
      words[start] === 'el';
    const name = canStartName ? matchName(words, start) : null;
    if (name) {
      names.push(name);
    }
    start = name ? name.end : start + 1;
  }
  return names;
};
