import type { ResolvedLocation } from '../../../types/geo.types';
import { chooseLocation, isDateline } from '../location/chooseLocation';
import type { Mention } from '../location/findMentions';
import { findPrecedingClass } from '../location/wordContext';
import { MISSION_WORDS, SUPPORT_WORDS } from './deploymentTerms';
import { findOperatingAreas } from './operatingAreas';

const MAX_MISSION_WORD_DISTANCE = 2;

const NON_DESTINATION_CLASSES = new Set<Mention['following']>([
  'affiliation',
  'aggression',
  'border',
]);

/** "To Haiti", "over Haiti" and "Haiti security mission", but not "from Haiti". */
const isMarkedAsDestination = (
  words: readonly string[],
  { start, end }: { start: number; end: number },
): boolean => {
  const preceding = findPrecedingClass(words, start);
  if (preceding) {
    return preceding === 'topic'
      ? words[start - 1] !== 'against'
      : preceding !== 'origin';
  }
  return (
    SUPPORT_WORDS.has(words[start - 1]) ||
    (start > 0 &&
      words[start - 1] !== ',' &&
      words
        .slice(end, end + MAX_MISSION_WORD_DISTANCE)
        .some(word => MISSION_WORDS.has(word)))
  );
};

const isDestination = (words: readonly string[], mention: Mention): boolean => {
  const { kind, location, start, end, preceding, following } = mention;
  const isIncursion =
    words[end] === 'airspace' &&
    (preceding === 'target' || words[start - 1] === 'into');
  // "Joins French troops", but not "lands at Saudi air base".
  const isForeignUnit =
    following === 'military' && !words.slice(end, end + 2).includes('base');
  if (
    kind === 'actor' ||
    isIncursion ||
    isForeignUnit ||
    NON_DESTINATION_CLASSES.has(following)
  ) {
    return false;
  }
  // "Guards Polish airspace", but not "joins French exercise".
  if (kind === 'demonym' && !preceding) {
    return start > 0 && following === 'scene';
  }
  return (
    isDateline(mention, words) ||
    location.precision === 'sea' ||
    isMarkedAsDestination(words, mention)
  );
};

/** The first destination is where the unit goes; a later one is its purpose: "to Poland to protect Ukraine". */
export const findDestination = (
  words: readonly string[],
  mentions: readonly Mention[],
): ResolvedLocation | null => {
  const destination = mentions.find(mention => isDestination(words, mention));
  const area = findOperatingAreas(words).find(match =>
    isMarkedAsDestination(words, match),
  );
  if (!destination || (area && area.start < destination.start)) {
    return area?.value ?? null;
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
