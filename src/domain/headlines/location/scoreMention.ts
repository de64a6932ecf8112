import { WAR_ZONE_COUNTRIES } from './countryGroups';
import type { Mention } from './findMentions';
import type { ReferentKind } from './toponymIndex';
import type { FollowingClass, PrecedingClass } from './wordContext';

const KIND_SCORES: Record<ReferentKind, number> = {
  prominent: 6,
  ambiguous: 4,
  capital: 4,
  country: 3,
  demonym: 2,
  actor: 1,
  translation: 0,
};
/** A sea is often only the subject of a dispute. */
const SEA_SCORE = 3;
const PRECEDING_SCORES: Record<PrecedingClass, number> = {
  site: 5,
  target: 4,
  destination: 2,
  topic: 1,
  modifier: 0,
  origin: -1.5,
};
const FOLLOWING_SCORES: Record<FollowingClass, number> = {
  scene: 2,
  region: 2,
  modifier: 0,
  speech: -0.5,
  military: -2,
  aggression: -2,
  border: -3.5,
  affiliation: -6,
};
const WAR_ZONE_BONUS = 1;
/** Countries that headlines name mostly for what they do or say abroad. */
const FOREIGN_ACTOR_PENALTIES = new Map<string | null, number>([
  ['US', 2.25],
  ['RU', 1.5],
  ['IL', 1.5],
  ['CN', 1.5],
]);

/** "Russian strike" and "US drone" name the attacker, even after "in". */
export const isForeignAttacker = ({
  kind,
  location,
  following,
}: Mention): boolean =>
  following === 'aggression' &&
  FOREIGN_ACTOR_PENALTIES.has(location.countryCode) &&
  (kind === 'demonym' || (kind === 'country' && location.countryCode === 'US'));

/** Scores where something happens, or who is hit, above who acts or speaks. */
export const scoreMention = (mention: Mention): number => {
  const { kind, location, preceding } = mention;
  // A "Bryansk border village" is in Bryansk.
  const following =
    mention.following === 'border' && location.precision !== 'country'
      ? undefined
      : mention.following;
  const namesAttacker =
    (kind === 'demonym' && following === 'aggression') ||
    isForeignAttacker(mention);
  // In "near Russian border", "hit Spanish journalist", "attacks US base" and
  // "in Russian strike", the first word governs the last.
  const hasPrecedingScore =
    preceding &&
    following !== 'border' &&
    following !== 'affiliation' &&
    !(following === 'military' && location.countryCode === 'US') &&
    !(preceding === 'site' && namesAttacker);
  return (
    (location.precision === 'sea' ? SEA_SCORE : KIND_SCORES[kind]) +
    (hasPrecedingScore ? PRECEDING_SCORES[preceding] : 0) +
    (following ? FOLLOWING_SCORES[following] : 0) +
    (WAR_ZONE_COUNTRIES.has(location.countryCode) ? WAR_ZONE_BONUS : 0) -
    (FOREIGN_ACTOR_PENALTIES.get(location.countryCode) ?? 0)
  );
};
