import { createLazyGetter } from '../../../utils/createLazyGetter';
import { indexTermLists, matchPhrase } from '../text/phraseIndex';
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

/** "TX" and "Tenn", but not the words "in" and "OR" of a title in capitals. */
const isProperNoun = (texts: string[], index: number): boolean =>
  texts[index].length > POSTAL_CODE_LENGTH
    ? isCapitalized(texts[index])
    : isUpperCase(texts[index]) && !texts.every(isUpperCase);

const matchQualifier = (
  { texts, words }: Tokens,
  start: number,
): Name | undefined => {
  const match = matchPhrase(getQualifierIndex(), words, start);
  return match && isProperNoun(texts, start)
    ? { ...match, value: findToponyms(match.value) }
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

/** Returns `name` with the state after its comma, as one name. */
const qualifyName = (name: Name, names: Name[], tokens: Tokens): Name => {
  if (tokens.words[name.end] !== ',') {
    return name;
  }
  const qualifier =
    matchQualifier(tokens, name.end + 1) ??
    names.find(({ start }) => start === name.end + 1);
  const state = qualifier?.value.find(isState);
  if (
    !qualifier ||
    !state ||
    LIST_OR_SPEECH_WORDS.has(tokens.words[qualifier.end])
  ) {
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
