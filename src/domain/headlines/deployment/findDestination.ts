import type { ResolvedLocation } from '../../../types/geo.types';
import { COUNTRIES } from '../../geo/countries';
import { chooseLocation } from '../location/chooseLocation';
import type { Mention } from '../location/findMentions';
import { findPrecedingClass } from '../location/wordContext';
import { createLazyGetter } from '../text/createLazyGetter';
import { addPhrase, createPhraseIndex, findPhrases } from '../text/phraseIndex';
import { expandTermList } from '../text/termList';
import {
  DOMESTIC_WORDS,
  MISSION_WORDS,
  OPERATING_AREAS,
} from './deploymentTerms';

const MAX_MISSION_WORD_DISTANCE = 3;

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
  { kind, location, start, end, following }: Mention,
): boolean => {
  if (
    kind === 'actor' ||
    following === 'affiliation' ||
    following === 'border' ||
    following === 'aggression'
  ) {
    return false;
  }
  const isDateline = start === 0 && words[end] === ':';
  return (
    isDateline ||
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
