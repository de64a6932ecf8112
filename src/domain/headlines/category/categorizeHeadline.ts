import type { EventCategory } from '../../../types/event.types';
import {
  BELLIGERENT_COUNTRIES,
  MAJOR_WAR_COUNTRIES,
  WAR_ZONE_COUNTRIES,
} from '../location/countryGroups';
import type { Mention } from '../location/findMentions';
import type { Headline } from '../parseHeadline';
import {
  sumTermWeights,
  WEIGHTS,
  type Scores,
  type Topic,
} from './sumTermWeights';

/** The earlier topic wins a tie. */
const TOPICS: readonly Topic[] = ['cyber', 'conflict', 'unrest', 'disaster'];

/** A strong term, a moderate term with any support, or two weak terms with context. */
const MIN_SCORE = 3;
const MIN_QUERIED_SCORE = WEIGHTS.moderate;

/** Fewer deaths are as often a crime or an ordinary accident. */
const MIN_NOTABLE_DEATH_COUNT = 3;

const weighCountry = (countryCode: string | null): number => {
  if (MAJOR_WAR_COUNTRIES.has(countryCode)) {
    return WEIGHTS.moderate;
  }
  return WAR_ZONE_COUNTRIES.has(countryCode) ||
    BELLIGERENT_COUNTRIES.has(countryCode)
    ? WEIGHTS.weak
    : 0;
};

const weighBelligerents = (mentions: readonly Mention[]): number =>
  mentions
    .map(mention => mention.location.countryCode)
    .filter(
      (countryCode, index, countryCodes) =>
        countryCodes.indexOf(countryCode) === index,
    )
    .reduce((sum, countryCode) => sum + weighCountry(countryCode), 0);

/** Adds the context to the terms: countries at war, and casualties. */
const scoreTopics = ({ words, mentions, deathCount }: Headline): Scores => {
  const scores = sumTermWeights(words);
  const casualtyWeight =
    deathCount >= MIN_NOTABLE_DEATH_COUNT
      ? WEIGHTS.moderate
      : Math.min(scores.casualty, WEIGHTS.weak);
  if (scores.conflict > 0 || (scores.conflict === 0 && casualtyWeight > 0)) {
    scores.conflict += weighBelligerents(mentions);
  }
  scores.conflict += scores.conflict > 0 ? casualtyWeight : 0;
  scores.disaster += scores.disaster > 0 ? casualtyWeight : 0;
  return scores;
};

/**
 * Returns the category with the most evidence, or `breaking` if none has enough.
 * `queriedCategory` wins a tie and needs less evidence, but never none.
 */
export const categorizeHeadline = (
  headline: Headline,
  queriedCategory: EventCategory = 'breaking',
): EventCategory => {
  const scores = scoreTopics(headline);
  const topTopic = TOPICS.reduce((top, topic) =>
    scores[topic] > scores[top] ? topic : top,
  );
  const queriedScore =
    queriedCategory === 'breaking' ? 0 : scores[queriedCategory];
  if (scores[topTopic] >= MIN_SCORE && scores[topTopic] > queriedScore) {
    return topTopic;
  }
  return queriedScore >= MIN_QUERIED_SCORE ? queriedCategory : 'breaking';
};
