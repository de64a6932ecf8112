import type {
  LocationPrecision,
  ResolvedLocation,
} from '../../../types/geo.types';
import { findMainClauseEnd } from '../text/findMainClauseEnd';
import { FOREIGN_ACTOR_COUNTRIES, WAR_ZONE_COUNTRIES } from './countryGroups';
import type { Mention } from './findMentions';
import { getCountryLocation, type ReferentKind } from './toponymIndex';
import type { FollowingClass, PrecedingClass } from './wordContext';

const KIND_SCORES: Record<ReferentKind, number> = {
  prominent: 6,
  ambiguous: 4,
  capital: 4,
  country: 3,
  demonym: 2,
  actor: 1,
};
const PRECEDING_SCORES: Record<PrecedingClass, number> = {
  site: 5,
  target: 4,
  destination: 2,
  modifier: 0,
  origin: -2,
};
const FOLLOWING_SCORES: Record<FollowingClass, number> = {
  scene: 2,
  region: 2,
  modifier: 0,
  speech: -0.5,
  aggression: -2,
  affiliation: -6,
};
const WAR_ZONE_BONUS = 1;
const FOREIGN_ACTOR_PENALTY = 1.5;
const BACKGROUND_PENALTY = 3;

const PRECISION_RANKS: Record<LocationPrecision, number> = {
  country: 0,
  sea: 1,
  region: 1,
  city: 2,
  exact: 3,
};

/** The last word of a series title such as "Ukraine war latest:". */
const SERIES_WORDS = new Set([
  'live',
  'latest',
  'briefing',
  'updates',
  'update',
]);

/** Capitals that stand for a government, unless the context makes them the scene. */
const METONYMS = new Set([
  'Washington',
  'Moscow',
  'Beijing',
  'Tehran',
  'Kyiv',
  'Pyongyang',
  'Seoul',
  'Ankara',
  'Islamabad',
  'Taipei',
  'Manila',
  'Tokyo',
]);

const findSeriesTitleEnd = (words: readonly string[]): number => {
  const colonIndex = words.indexOf(':');
  return SERIES_WORDS.has(words[colonIndex - 1]) ? colonIndex : 0;
};

export const isScene = ({ preceding, following }: Mention): boolean =>
  following !== 'affiliation' &&
  (preceding === 'site' ||
    preceding === 'target' ||
    following === 'scene' ||
    following === 'region');

const scoreMention = ({
  kind,
  location,
  preceding,
  following,
}: Mention): number =>
  KIND_SCORES[kind] +
  (preceding ? PRECEDING_SCORES[preceding] : 0) +
  (following ? FOLLOWING_SCORES[following] : 0) +
  (WAR_ZONE_COUNTRIES.has(location.countryCode) ? WAR_ZONE_BONUS : 0) -
  (FOREIGN_ACTOR_COUNTRIES.has(location.countryCode)
    ? FOREIGN_ACTOR_PENALTY
    : 0);

/** Returns the mention most likely to be the scene; the earliest of equals. */
const findTopMention = (
  mentions: readonly Mention[],
  words: readonly string[],
): Mention => {
  const mainClauseStart = findSeriesTitleEnd(words);
  const mainClauseEnd = findMainClauseEnd(words);
  const scores = mentions.map(mention => {
    const isBackground =
      mention.start < mainClauseStart || mention.start > mainClauseEnd;
    return scoreMention(mention) - (isBackground ? BACKGROUND_PENALTY : 0);
  });
  return mentions[scores.indexOf(Math.max(...scores))];
};

const isGovernment = (mention: Mention): boolean =>
  METONYMS.has(mention.location.name) &&
  !isScene(mention) &&
  mention.preceding !== 'destination';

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

/** Prefers where something happens, or who is hit, over who acts or speaks. */
export const chooseLocation = (
  mentions: readonly Mention[],
  words: readonly string[],
): ResolvedLocation | null =>
  mentions.length === 0
    ? null
    : toLocation(narrowMention(findTopMention(mentions, words), mentions));
