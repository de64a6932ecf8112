import type { ResolvedLocation } from '../../../types/geo.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { COUNTRIES, type Country } from '../../geo/countries';
import {
  addPhrase,
  createPhraseIndex,
  matchPhrase,
  type PhraseMatch,
} from '../text/phraseIndex';
import { expandTermList } from '../text/termList';
import { isCapitalized, toPhrase, type Tokens } from '../text/tokenize';
import { ACTOR_TERMS, NON_LOCATION_TERMS } from './actorTerms';
import { findToponyms, matchToponyms, type ToponymKind } from './gazetteer';

export type ReferentKind = 'country' | 'demonym' | 'actor' | ToponymKind;

/** One thing that a name can refer to. */
export interface Referent {
  kind: ReferentKind;
  location: ResolvedLocation;
  stateCode?: string;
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

export const getCountryIndex = createLazyGetter(() => {
  const index = createPhraseIndex<Referent[]>();
  const addPhrases = (phrases: string[], referents: Referent[]) =>
    phrases.forEach(phrase => addPhrase(index, phrase, referents));

  COUNTRIES.forEach((country, countryCode) => {
    const { names, aliases, demonyms } = country;
    const location = toCountryLocation(countryCode, country);
    const actorTerms = ACTOR_TERMS[countryCode];
    addPhrases(
      demonyms.map(toPhrase).flatMap(demonym => [demonym, `${demonym}s`]),
      [{ kind: 'demonym', location }],
    );
    // A country overrides its namesakes. Only Georgia's is as frequent in the news.
    addPhrases([names.en, ...aliases].map(toPhrase), [
      { kind: 'country', location },
      ...(countryCode === 'GE' ? findToponyms(names.en) : []),
    ]);
    addPhrases(actorTerms ? expandTermList(actorTerms) : [], [
      { kind: 'actor', location },
    ]);
  });
  addPhrases(expandTermList(NON_LOCATION_TERMS), []);
  return index;
});

const isEnglishName = ({ kind }: Referent): boolean =>
  kind !== 'translation' && kind !== 'excluded';

const matchName = (words: readonly string[], start: number): Name | null => {
  const country = matchPhrase(getCountryIndex(), words, start);
  const toponym = matchToponyms(words, start);
  const referents = toponym?.value.filter(isEnglishName) ?? [];
  return toponym && referents.length > 0 && toponym.end > (country?.end ?? 0)
    ? { value: referents, start, end: toponym.end }
    : country;
};

/** "Odesa" and "el-Obeid". */
const canStartName = (texts: readonly string[], index: number): boolean =>
  isCapitalized(texts[index]) ||
  (index + 1 < texts.length && isCapitalized(texts[index + 1]));

/** Returns the longest names of a text, from left to right, without overlap. */
export const findNames = ({ texts, words }: Tokens): Name[] => {
  const names: Name[] = [];
  let start = 0;
  while (start < words.length) {
    const name = canStartName(texts, start) ? matchName(words, start) : null;
    if (name) {
      names.push(name);
    }
    start = name ? name.end : start + 1;
  }
  return names;
};
