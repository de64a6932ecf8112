import type { EventCategory } from '../../../types/event.types';
import type { Headline } from '../parseHeadline';
import { findEvidence, type Evidence, type Topic } from './findEvidence';
import { scoreTopics, WEIGHTS } from './scoreTopics';

/** The earlier topic wins a tie. */
const TOPICS: readonly Topic[] = ['cyber', 'conflict', 'unrest', 'disaster'];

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

/**
 * Returns `breaking` if no topic has enough evidence. `queriedCategory` wins a
 * tie and needs less evidence, but never none.
 */
export const categorizeHeadline = (
  headline: Headline,
  queriedCategory?: EventCategory,
): EventCategory => {
  const evidence = findEvidence(headline.words);
  const scores = scoreTopics(headline, evidence);
  const topics = TOPICS.filter(
    topic =>
      scores[topic] >=
      (topic === queriedCategory ? MIN_QUERIED_SCORE : MIN_SCORE),
  );
  if (topics.length <= 1) {
    return topics[0] ?? 'breaking';
  }
  const maxScore = Math.max(...topics.map(topic => scores[topic]));
  const topTopics = topics.filter(topic => scores[topic] === maxScore);
  return (
    findLeadingTopic(topics, evidence) ??
    topTopics.find(topic => topic === queriedCategory) ??
    topTopics[0]
  );
};
