import type { EventCategory } from '../../../types/event.types';
import type { Headline } from '../parseHeadline';
import { estimateTone } from '../severity/estimateTone';
import { MIN_MASS_CASUALTY_COUNT, TONES } from '../severity/tones';
import { findMainClauseEnd } from '../text/mainClause';
import { findEvidence, type Evidence, type Topic } from './findEvidence';
import { scoreTopics, WEIGHTS, type Scores } from './scoreTopics';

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

const contradictsTopic = (
  evidence: readonly Evidence[],
  topic: Topic,
): boolean =>
  evidence.some(term => term.topic === topic && term.strength === 'contrary');

/** True if the main clause is about another field: "Stocks slide amid air strikes". */
const isBackground = (
  { words, toneTerms, deathCount }: Headline,
  topic: Topic,
): boolean => {
  const clauseEnd = findMainClauseEnd(words);
  const mainEvidence = findEvidence(words.slice(0, clauseEnd));
  return (
    deathCount === 0 &&
    !toneTerms.some(
      ({ toneClass, start }) => toneClass === 'incident' && start < clauseEnd,
    ) &&
    contradictsTopic(mainEvidence, topic) &&
    mainEvidence.every(
      term => term.topic !== topic || term.strength === 'contrary',
    )
  );
};

/** Ten deaths at once are an attack or a disaster, however weak the evidence for either. */
const categorizeByToll = (
  headline: Headline,
  evidence: readonly Evidence[],
  scores: Scores,
): EventCategory => {
  if (headline.deathCount < MIN_MASS_CASUALTY_COUNT) {
    return 'breaking';
  }
  const topic = scores.conflict > scores.disaster ? 'conflict' : 'disaster';
  const isNewIncident = estimateTone(headline, topic) === TONES.massCasualty;
  return scores[topic] > 0 &&
    isNewIncident &&
    !contradictsTopic(evidence, topic)
    ? topic
    : 'breaking';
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
        (topic === queriedCategory ? MIN_QUERIED_SCORE : MIN_SCORE) &&
      !(contradictsTopic(evidence, topic) && isBackground(headline, topic)),
  );
  if (topics.length <= 1) {
    return topics[0] ?? categorizeByToll(headline, evidence, scores);
  }
  const maxScore = Math.max(...topics.map(topic => scores[topic]));
  const topTopics = topics.filter(topic => scores[topic] === maxScore);
  return (
    findLeadingTopic(topics, evidence) ??
    topTopics.find(topic => topic === queriedCategory) ??
    topTopics[0]
  );
};
