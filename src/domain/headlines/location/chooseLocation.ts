import type {
  LocationPrecision,
  ResolvedLocation,
} from '../../../types/geo.types';
import { findMainClauseEnd, findMainClauseStart } from '../text/mainClause';
import { METONYMS } from './contextTerms';
import type { Mention } from './findMentions';
import { scoreMention } from './scoreMention';
import { getCountryLocation } from './toponymIndex';
import { isLocative } from './wordContext';

const BACKGROUND_PENALTY = 4.5;
const DATELINE_BONUS = 6;

const PRECISION_RANKS: Record<LocationPrecision, number> = {
  country: 0,
  sea: 1,
  region: 1,
  city: 2,
  exact: 3,
};

/** "Greece: Students protest". */
export const isDateline = (
  { kind, start, end }: Mention,
  words: readonly string[],
): boolean => start === 0 && kind !== 'actor' && words[end] === ':';

export const isGovernment = (mention: Mention): boolean =>
  METONYMS.has(mention.location.name) && !isLocative(mention);

/** Narrows "in Russia's Belgorod" from the country to the city. */
const narrowMention = (
  topMention: Mention,
  mentions: readonly Mention[],
): Mention =>
  mentions.reduce(
    (narrowest, mention) =>
      mention.location.countryCode === narrowest.location.countryCode &&
      PRECISION_RANKS[mention.location.precision] >
        PRECISION_RANKS[narrowest.location.precision] &&
      mention.preceding !== 'origin' &&
      !isGovernment(mention)
        ? mention
        : narrowest,
    topMention,
  );

const toLocation = (mention: Mention): ResolvedLocation | null => {
  const { location } = mention;
  if (location.countryCode && isGovernment(mention)) {
    return getCountryLocation(location.countryCode);
  }
  // "Kharkiv region" has the label point of its namesake city.
  return location.precision === 'city' && mention.following === 'region'
    ? { ...location, precision: 'region' }
    : location;
};

/** Returns the location of the mention with the highest score; the earliest of equals. */
export const chooseLocation = (
  mentions: readonly Mention[],
  words: readonly string[],
): ResolvedLocation | null => {
  if (mentions.length <= 1) {
    return mentions.length === 0 ? null : toLocation(mentions[0]);
  }
  const clauseStart = findMainClauseStart(words);
  const clauseEnd = findMainClauseEnd(words);
  const isInMainClause = ({ start }: Mention) =>
    start >= clauseStart && start < clauseEnd;
  const scores = mentions.map(
    mention =>
      scoreMention(mention) +
      (isDateline(mention, words) ? DATELINE_BONUS : 0) -
      (isInMainClause(mention) ? 0 : BACKGROUND_PENALTY),
  );
  const topMention = mentions[scores.indexOf(Math.max(...scores))];
  const clauseMentions = mentions.filter(
    mention =>
      isInMainClause(mention) ||
      !isInMainClause(topMention) ||
      isDateline(topMention, words),
  );
  return toLocation(narrowMention(topMention, clauseMentions));
};
