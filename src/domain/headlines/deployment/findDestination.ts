import type { ResolvedLocation } from '../../../types/geo.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { COUNTRIES } from '../../geo/countries';
import { chooseLocation } from '../location/chooseLocation';
import type { Mention } from '../location/findMentions';
import { findPrecedingClass, isLocative } from '../location/wordContext';
import { addPhrase, createPhraseIndex, findPhrases } from '../text/phraseIndex';
import { expandTermList } from '../text/termList';
import {
  DOMESTIC_WORDS,
  MISSION_WORDS,
  OPERATING_AREAS,
  SUPPORT_WORDS,
} from './deploymentTerms';

const MAX_MISSION_WORD_DISTANCE = 3;

const NON_DESTINATION_CLASSES = new Set<Mention['following']>([
  'affiliation',
  'aggression',
  'border',
]);

const getAreaIndex = createLazyGetter(() => {
  const index = createPhraseIndex<ResolvedLocation>();
  for (const [terms, area] of Object.entries(OPERATING_AREAS)) {
    expandTermList(terms).forEach(phrase => addPhrase(index, phrase, area));
  }
  return index;
});

/** "To Haiti", "in Haiti" and "Haiti security mission", but not "from Haiti". */
const isMarkedAsDestination = (
  words: readonly string[],
  start: number,
  end: number,
): boolean => {
  if (SUPPORT_WORDS.has(words[start - 1]) && words[start - 2] === 'to') {
    return true;
  }
  const preceding = findPrecedingClass(words, start);
  if (preceding) {
    return (
      preceding === 'site' ||
      preceding === 'target' ||
      preceding === 'destination'
    );
  }
  return (
    start > 0 &&
    words
      .slice(end, end + MAX_MISSION_WORD_DISTANCE)
      .some(word => MISSION_WORDS.has(word))
  );
};

const isDestination = (
  words: readonly string[],
  { kind, location, start, end, preceding, following }: Mention,
): boolean => {
  const isIncursion =
    words[end] === 'airspace' &&
    (preceding === 'target' || words[start - 1] === 'into');
  if (
    kind === 'actor' ||
    isIncursion ||
    NON_DESTINATION_CLASSES.has(following)
  ) {
    return false;
  }
  const isDateline = start === 0 && words[end] === ':';
  const isLocalAdjective =
    start > 0 && kind === 'demonym' && !preceding && following === 'scene';
  return (
    isDateline ||
    isLocalAdjective ||
    location.precision === 'sea' ||
    isMarkedAsDestination(words, start, end)
  );
};

/** "Poland sends troops to Belarus border" and "Peru deploys army in capital" happen at home. */
const findDomesticDestination = (
  words: readonly string[],
  mentions: readonly Mention[],
): ResolvedLocation | null => {
  const sender = mentions.find(
    ({ start, kind }) => start === 0 && kind !== 'actor',
  );
  const senderCode = sender?.location.countryCode;
  if (!sender || !senderCode || !words.some(word => DOMESTIC_WORDS.has(word))) {
    return null;
  }
  const nearbyCodes: (string | null)[] = [
    senderCode,
    ...(COUNTRIES.get(senderCode)?.neighborCodes ?? []),
  ];
  return mentions.every(({ location }) =>
    nearbyCodes.includes(location.countryCode),
  )
    ? chooseLocation([sender], words)
    : null;
};

/** The first destination is where the unit goes; a later one is its purpose: "to Poland to protect Ukraine". */
export const findDestination = (
  words: readonly string[],
  mentions: readonly Mention[],
): ResolvedLocation | null => {
  const destination = mentions.find(mention => isDestination(words, mention));
  const area = findPhrases(getAreaIndex(), words).find(({ start, end }) =>
    isMarkedAsDestination(words, start, end),
  );
  if (!destination || (area && area.start < destination.start)) {
    return area?.value ?? findDomesticDestination(words, mentions);
  }
  const { start, location } = destination;
  return chooseLocation(
    mentions.filter(
      mention =>
        mention.start >= start &&
        mention.location.countryCode === location.countryCode,
    ),
    words,
  );
};

/** "Italy sends troops after Milan riots" names its destination only as the scene of the cause. */
export const findDomesticScene = ([
  sender,
  ...others
]: readonly Mention[]): ResolvedLocation | null => {
  const scene = others.find(
    mention => mention.location.precision !== 'country' && isLocative(mention),
  );
  return scene &&
    others.every(
      ({ location }) => location.countryCode === sender.location.countryCode,
    )
    ? scene.location
    : null;
};
