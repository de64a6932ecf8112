import { isCapitalized, isUpperCase, type Tokens } from '../text/tokenize';
import {
  ACRONYMS,
  NAME_PREFIXES,
  PERSONAL_NAMES,
  SOVEREIGN_STATE_WORDS,
} from './contextTerms';
import { resolveQualifiedNames } from './resolveQualifiedNames';
import { findNames, type Name, type Referent } from './toponymIndex';
import {
  findContext,
  findPrecedingClass,
  isCommonWord,
  isLocative,
  type WordContext,
} from './wordContext';

/** A name in a text, resolved to one referent, with the classes of its neighbors. */
export interface Mention extends Referent, WordContext {
  start: number;
  end: number;
}

const isProperNoun = (
  { texts, words }: Tokens,
  { start, end }: Name,
): boolean => {
  if (end - start === 1 && ACRONYMS.has(words[start])) {
    // In an all-capitals headline, only "US" is more often the acronym than the word.
    return (
      isUpperCase(texts[start]) &&
      (words[start] === 'us' || !texts.every(isUpperCase))
    );
  }
  return isCapitalized(texts[start]) || isCapitalized(texts[end - 1]);
};

/** "Jordan Smith" and "Michael Jordan", but not "Jordan Says" or "Syria-Jordan". */
const isPartOfPersonalName = (
  { texts, words }: Tokens,
  name: Name,
  names: Name[],
): boolean =>
  PERSONAL_NAMES.has(words[name.start]) &&
  findPrecedingClass(words, name.start) !== 'site' &&
  [name.start - 1, name.end].some(
    index =>
      index in texts &&
      isCapitalized(texts[index]) &&
      !isCommonWord(words[index]) &&
      !names.some(other => other.start <= index && index < other.end),
  );

/** Returns the referent of `name` whose country another name confirms. */
const findConfirmedReferent = (
  name: Name,
  names: Name[],
): Referent | undefined =>
  name.value.find(({ location }) =>
    names.some(
      other =>
        other !== name &&
        other.value[0].kind !== 'actor' &&
        other.value[0].location.countryCode === location.countryCode,
    ),
  );

const resolveName = (
  words: string[],
  name: Name,
  names: Name[],
): Referent | undefined => {
  const defaultReferent = name.value[0];
  if (name.value.length === 1 && defaultReferent.kind !== 'ambiguous') {
    return defaultReferent;
  }
  const isDefaultReliable =
    defaultReferent.kind === 'ambiguous'
      ? isLocative(findContext(words, name))
      : defaultReferent.kind !== 'country' ||
        words.some(word => SOVEREIGN_STATE_WORDS.has(word));
  return (
    findConfirmedReferent(name, names) ??
    (isDefaultReliable ? defaultReferent : undefined)
  );
};

/** Returns the names in a text that refer to a location, and omits the doubtful ones. */
export const findMentions = (tokens: Tokens): Mention[] => {
  const { words } = tokens;
  const properNames = findNames(tokens).filter(
    name =>
      name.value.length > 0 &&
      isProperNoun(tokens, name) &&
      !NAME_PREFIXES.has(words[name.start - 1]),
  );
  const names = resolveQualifiedNames(properNames, tokens);
  const mentions: Mention[] = [];
  names.forEach(name => {
    const referent = resolveName(words, name, names);
    if (referent && !isPartOfPersonalName(tokens, name, names)) {
      const { kind, location, isLeader } = referent;
      const { preceding, following } = findContext(words, name);
      mentions.push({
        kind,
        location,
        isLeader,
        start: name.start,
        end: name.end,
        preceding,
        following,
      });
    }
  });
  return mentions;
};
