import { createLazyGetter } from '../../../utils/createLazyGetter';
import { findPhrases, indexTermLists } from '../text/phraseIndex';
import { createWordSet } from '../text/termList';
import { isCapitalized, isUpperCase, type Tokens } from '../text/tokenize';
import { LIST_OR_SPEECH_WORDS } from './contextTerms';
import { findToponyms } from './gazetteer';
import { STATE_QUALIFIERS } from './stateQualifiers';
import type { Name, Referent } from './toponymIndex';

const POSTAL_CODE_LENGTH = 2;

const getQualifierIndex = createLazyGetter(() =>
  indexTermLists(STATE_QUALIFIERS),
);

const isState = ({ location, stateCode }: Referent): boolean =>
  location.precision === 'region' &&
  (stateCode !== undefined || location.countryCode === 'GB');

/** These are also words or parts of names, so they are states only at the end of a phrase. */
const AMBIGUOUS_ABBREVIATIONS = createWordSet(
  'al ar ca co de del hi id in ma mass me miss mo mont ms mt oh ok on or',
);

/** "TX", "Pa." and "Tenn.", but not "in", "Mass protests", or the words of a title in capitals. */
const isStateAbbreviation = (
  { texts, words }: Tokens,
  index: number,
): boolean => {
  if (texts[index].length === POSTAL_CODE_LENGTH && isUpperCase(texts[index])) {
    return !texts.every(isUpperCase);
  }
  return (
    isCapitalized(texts[index]) &&
    (!AMBIGUOUS_ABBREVIATIONS.has(words[index]) ||
      (words[index + 1] ?? ',') === ',')
  );
};

const matchQualifier = (tokens: Tokens, start: number): Name | undefined => {
  const matches = findPhrases(getQualifierIndex(), tokens.words).filter(
    match => match.start === start,
  );
  return matches.length > 0 && isStateAbbreviation(tokens, start)
    ? {
        ...matches[0],
        value: matches.flatMap(({ value }) => findToponyms(value)),
      }
    : undefined;
};

/** "Ohio, Indiana", "Trump, Texas", "Armenia, Georgia" and "Tbilisi, Georgia" are two names each. */
const isEnumeration = (first: Referent, second: Referent): boolean => {
  const isSameCountry =
    first.location.countryCode === second.location.countryCode;
  return (
    first.kind === 'actor' ||
    (second.kind === 'country'
      ? isSameCountry || first.kind === 'country'
      : isSameCountry && first.location.precision === 'region')
  );
};

/** "And" continues a list only before another name. */
const continuesListOrSpeech = (
  { end }: Name,
  names: Name[],
  { words }: Tokens,
): boolean =>
  words[end] === 'and'
    ? names.some(({ start }) => start === end + 1)
    : LIST_OR_SPEECH_WORDS.has(words[end]);

/** Returns `name` with the state after its comma, as one name. */
const qualifyName = (name: Name, names: Name[], tokens: Tokens): Name => {
  if (tokens.words[name.end] !== ',') {
    return name;
  }
  const qualifier =
    matchQualifier(tokens, name.end + 1) ??
    names.find(({ start }) => start === name.end + 1);
  const states = qualifier?.value.filter(isState) ?? [];
  // "WA" is a state of two countries.
  const state =
    states.find(
      ({ location }) =>
        location.countryCode === name.value[0].location.countryCode,
    ) ?? states[0];
  if (!qualifier || !state || continuesListOrSpeech(qualifier, names, tokens)) {
    return name;
  }
  const city = name.value.find(
    ({ location, stateCode = state.stateCode }) =>
      location.countryCode === state.location.countryCode &&
      stateCode === state.stateCode,
  );
  return isEnumeration(name.value[0], qualifier.value[0])
    ? name
    : {
        value: [{ ...(city ?? state), kind: 'prominent' }],
        start: name.start,
        end: qualifier.end,
      };
};

/** A state or province after a name decides its referent: "Lebanon, Tennessee", "London, Ont." */
export const resolveQualifiedNames = (names: Name[], tokens: Tokens): Name[] =>
  tokens.words.includes(',')
    ? names
        .map(name => qualifyName(name, names, tokens))
        .filter(
          ({ start }, index, qualifiedNames) =>
            index === 0 || start >= qualifiedNames[index - 1].end,
        )
    : names;
