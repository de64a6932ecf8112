import type { EventCategory } from '../../../types/event.types';
import {
  BELLIGERENT_COUNTRIES,
  MAJOR_WAR_COUNTRIES,
  WAR_ZONE_COUNTRIES,
} from '../location/countryGroups';
import type { Mention } from '../location/findMentions';
import { createLazyGetter } from '../text/createLazyGetter';
import { addPhrase, createPhraseIndex, findPhrases } from '../text/phraseIndex';
import { expandTermList, type TermList } from '../text/termList';
import type { CategoryTerms } from './categoryTerms.types';
import { CONFLICT_TERMS } from './conflictTerms';
import { CYBER_TERMS } from './cyberTerms';
import { DISASTER_TERMS } from './disasterTerms';
import { IDIOM_TERMS, OFF_TOPIC_TERMS } from './offTopicTerms';
import { UNREST_TERMS } from './unrestTerms';

type Topic = Exclude<EventCategory, 'breaking'>;
type Scores = Record<Topic, number>;

/** The earlier topic wins a tie. */
const TOPICS: readonly Topic[] = ['cyber', 'conflict', 'unrest', 'disaster'];

const TOPIC_TERMS: Record<Topic, CategoryTerms> = {
  conflict: CONFLICT_TERMS,
  unrest: UNREST_TERMS,
  cyber: CYBER_TERMS,
  disaster: DISASTER_TERMS,
};

const WEIGHTS: [keyof CategoryTerms, number][] = [
  ['decisive', 5],
  ['strong', 3.5],
  ['moderate', 2],
  ['weak', 0.9],
  ['contrary', -1.5],
];
const OFF_TOPIC_WEIGHT = -2;
/** Naming a country at war counts as a weak or, for a major war, almost a moderate term. */
const BELLIGERENT_WEIGHT = 0.9;
const MAJOR_WAR_WEIGHT = 1.95;

/** A moderate and a weak term reach this score; three weak terms do not. */
const MIN_SCORE = 2.8;
/** One moderate term or two weak terms. */
const MIN_QUERIED_SCORE = 1.7;

const createScores = (): Scores => ({
  conflict: 0,
  unrest: 0,
  cyber: 0,
  disaster: 0,
});

const getIndex = createLazyGetter(() => {
  const index = createPhraseIndex<Scores>();
  const addTerms = (
    terms: TermList,
    topics: readonly Topic[],
    weight: number,
  ) =>
    expandTermList(terms).forEach(phrase => {
      const weights = index.values.get(phrase) ?? createScores();
      topics.forEach(topic => (weights[topic] = weight));
      addPhrase(index, phrase, weights);
    });

  addTerms(IDIOM_TERMS, [], 0);
  addTerms(OFF_TOPIC_TERMS, TOPICS, OFF_TOPIC_WEIGHT);
  for (const topic of TOPICS) {
    WEIGHTS.forEach(([strength, weight]) =>
      addTerms(TOPIC_TERMS[topic][strength], [topic], weight),
    );
  }
  return index;
});

const weighCountry = (countryCode: string | null): number => {
  if (MAJOR_WAR_COUNTRIES.has(countryCode)) {
    return MAJOR_WAR_WEIGHT;
  }
  return WAR_ZONE_COUNTRIES.has(countryCode) ||
    BELLIGERENT_COUNTRIES.has(countryCode)
    ? BELLIGERENT_WEIGHT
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

const scoreTopics = (
  words: readonly string[],
  mentions: readonly Mention[],
): Scores => {
  const scores = createScores();
  findPhrases(getIndex(), words).forEach(({ value: weights }) => {
    scores.conflict += weights.conflict;
    scores.unrest += weights.unrest;
    scores.cyber += weights.cyber;
    scores.disaster += weights.disaster;
  });
  if (scores.conflict > 0) {
    scores.conflict += weighBelligerents(mentions);
  }
  return scores;
};

/**
 * Returns the category with the most evidence, or `breaking` if none has enough.
 * `queriedCategory` wins a tie and needs less evidence, but never none.
 */
export const categorizeHeadline = (
  words: readonly string[],
  mentions: readonly Mention[],
  queriedCategory: EventCategory = 'breaking',
): EventCategory => {
  const scores = scoreTopics(words, mentions);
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
