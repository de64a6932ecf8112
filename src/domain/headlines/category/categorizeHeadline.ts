import type { EventCategory } from '../../../types/event.types';
import { getReportedQuantity } from '../facts/extractFacts';
import type { Headline } from '../parseHeadline';
import { MIN_MASS_CASUALTY_COUNT } from '../severity/toneRules';
import { findMainClauseEnd } from '../text/mainClause';
import { EVENT_TOPICS } from './eventTopics';
import { findEvidence, type Evidence, type Topic } from './findEvidence';
import { scoreTopics, WEIGHTS, type Scores } from './scoreTopics';

/** The earlier topic wins a tie. */
const TOPICS: readonly Topic[] = ['cyber', 'conflict', 'unrest', 'disaster'];
const MASS_CASUALTY_TOPICS: readonly Topic[] = [
  'disaster',
  'conflict',
  'unrest',
];

/** A strong term, a moderate term with any support, or weak terms with a setting. */
const MIN_SCORE = 3;
const MIN_QUERIED_SCORE = WEIGHTS.moderate;

/**
 * A headline names its subject before the cause or the consequence, however
 * many words those take: "Protests grow over deadly air strikes on Gaza".
 * `disaster` is exempt, because a fire is often the result of an attack.
 */
const findLeadingTopic = (
  topics: readonly Topic[],
  evidence: readonly Evidence[],
): Topic | undefined => {
  const leadingTopic = evidence.find(
    ({ strength }) => WEIGHTS[strength] >= WEIGHTS.strong,
  )?.topic;
  return topics.find(topic => topic === leadingTopic && topic !== 'disaster');
};

const contradictsTopic = (
  evidence: readonly Evidence[],
  topic: Topic,
): boolean =>
  evidence.some(term => term.topic === topic && term.strength === 'contrary');

/** True if the main clause is about another field: "Stocks slide amid air strikes". */
const isBackground = ({ words, facts }: Headline, topic: Topic): boolean => {
  const mainEvidence = findEvidence(words.slice(0, findMainClauseEnd(words)));
  return (
    facts.every(({ status }) => status !== 'occurred') &&
    contradictsTopic(mainEvidence, topic) &&
    mainEvidence.every(
      term => term.topic !== topic || term.strength === 'contrary',
    )
  );
};

const findTopTopics = (topics: readonly Topic[], scores: Scores): Topic[] => {
  const maxScore = Math.max(...topics.map(topic => scores[topic]));
  return topics.filter(topic => scores[topic] === maxScore);
};

/** `queriedCategory` wins a tie and needs less evidence, but never none. */
const findTopicByTerms = (
  headline: Headline,
  evidence: readonly Evidence[],
  scores: Scores,
  queriedCategory?: EventCategory,
): Topic | undefined => {
  const topics = TOPICS.filter(
    topic =>
      scores[topic] >=
        (topic === queriedCategory ? MIN_QUERIED_SCORE : MIN_SCORE) &&
      !(contradictsTopic(evidence, topic) && isBackground(headline, topic)),
  );
  if (topics.length <= 1) {
    return topics[0];
  }
  const topTopics = findTopTopics(topics, scores);
  return (
    findLeadingTopic(topics, evidence) ??
    topTopics.find(topic => topic === queriedCategory) ??
    topTopics[0]
  );
};

/** A high-severity event, an armed attack or ten deaths always have a topic, however weak the terms. */
const findTopicByFacts = (
  { facts }: Headline,
  scores: Scores,
  termTopic?: Topic,
): Topic | undefined => {
  const event = facts.find(
    ({ type, status }) => status === 'occurred' && type in EVENT_TOPICS,
  );
  const eventTopics = event && EVENT_TOPICS[event.type];
  if (eventTopics) {
    return eventTopics.find(topic => topic === termTopic) ?? eventTopics[0];
  }
  return !termTopic &&
    getReportedQuantity(facts, 'deaths') >= MIN_MASS_CASUALTY_COUNT
    ? findTopTopics(MASS_CASUALTY_TOPICS, scores)[0]
    : termTopic;
};

/** Returns `breaking` if neither the terms nor the facts of `headline` give a topic. */
export const categorizeHeadline = (
  headline: Headline,
  queriedCategory?: EventCategory,
): EventCategory => {
  const evidence = findEvidence(headline.words);
  const scores = scoreTopics(headline, evidence);
  const topic = findTopicByTerms(headline, evidence, scores, queriedCategory);
  return findTopicByFacts(headline, scores, topic) ?? 'breaking';
};
