import type { Fact } from '../facts/facts.types';
import {
  BELLIGERENT_COUNTRIES,
  MAJOR_WAR_COUNTRIES,
  WAR_NEWS_PAIRS,
  WAR_ZONE_COUNTRIES,
} from '../location/countryGroups';
import type { Mention } from '../location/findMentions';
import type { Headline } from '../parseHeadline';
import type { Evidence, Strength } from './findEvidence';

export type Scores = Record<Evidence['topic'], number>;

export const WEIGHTS: Record<Strength, number> = {
  decisive: 5.5,
  strong: 4,
  moderate: 2.25,
  weak: 1,
  setting: 1,
  typicalSetting: 2.25,
  contrary: -1.75,
};

/** The limit of all `weak` terms together, and of all setting terms together. */
const MAX_GROUP_WEIGHT = WEIGHTS.moderate;

/** Fewer victims are as often those of a crime or an ordinary accident. */
const MIN_NOTABLE_VICTIM_COUNT = 3;

const isNotableLoss = ({ type, quantity }: Fact): boolean =>
  (type === 'deaths' || type === 'endangered') &&
  quantity >= MIN_NOTABLE_VICTIM_COUNT;

const createScores = (): Scores => ({
  conflict: 0,
  unrest: 0,
  cyber: 0,
  disaster: 0,
  casualty: 0,
});

const sumWeights = (evidence: readonly Evidence[]): Scores => {
  const totals = createScores();
  const settingSums = createScores();
  const groupSums: Partial<Record<Strength, Scores>> = {
    weak: createScores(),
    setting: settingSums,
    typicalSetting: settingSums,
  };
  evidence.forEach(({ topic, strength }) => {
    const sums = groupSums[strength];
    let weight = WEIGHTS[strength];
    if (sums) {
      weight = Math.min(weight, MAX_GROUP_WEIGHT - sums[topic]);
      sums[topic] += weight;
    }
    totals[topic] += weight;
  });
  return totals;
};

const getCountryWeight = (countryCode: string | null): number => {
  if (MAJOR_WAR_COUNTRIES.has(countryCode)) {
    return WEIGHTS.moderate;
  }
  return WAR_ZONE_COUNTRIES.has(countryCode) ||
    BELLIGERENT_COUNTRIES.has(countryCode)
    ? WEIGHTS.weak
    : 0;
};

/** A "Russian tourist" is no evidence of a conflict. */
const listCountryCodes = (mentions: readonly Mention[]): (string | null)[] =>
  mentions
    .filter(
      ({ kind, following }) =>
        kind !== 'demonym' || following !== 'affiliation',
    )
    .map(mention => mention.location.countryCode)
    .filter((code, index, codes) => codes.indexOf(code) === index);

/** A country at war supports other evidence. Only some pairs are evidence by themselves. */
const computeCountryWeight = (
  mentions: readonly Mention[],
  hasOtherEvidence: boolean,
): number => {
  const codes = listCountryCodes(mentions);
  if (hasOtherEvidence) {
    return codes.reduce((sum, code) => sum + getCountryWeight(code), 0);
  }
  return WAR_NEWS_PAIRS.some(pair => pair.every(code => codes.includes(code)))
    ? WEIGHTS.moderate + WEIGHTS.weak
    : 0;
};

/** Sums the terms of each topic, and adds what only supports them: casualties and countries at war. */
export const scoreTopics = (
  { mentions, facts }: Headline,
  evidence: readonly Evidence[],
): Scores => {
  const scores = sumWeights(evidence);
  const casualtyWeight = facts.some(isNotableLoss)
    ? WEIGHTS.moderate
    : Math.min(scores.casualty, WEIGHTS.weak);
  const countryWeight =
    scores.conflict < 0
      ? 0
      : computeCountryWeight(mentions, scores.conflict + casualtyWeight > 0);
  // With one weak term and no country at war, deaths are a crime: "three shot and killed".
  if (countryWeight > 0 || scores.conflict > WEIGHTS.weak) {
    scores.conflict += countryWeight + casualtyWeight;
  }
  scores.disaster += scores.disaster > 0 ? casualtyWeight : 0;
  return scores;
};
