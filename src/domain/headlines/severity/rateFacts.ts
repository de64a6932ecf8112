import type { HighSeverityEventType } from '../../../types/severity.types';
import type { Fact } from '../facts/facts.types';
import {
  DEFAULT_RATING,
  INCIDENT_TONE,
  TONE_RULES,
  type Rating,
  type ToneRule,
} from './toneRules';

const matchesRule = (fact: Fact, rule: ToneRule): boolean =>
  rule.status === fact.status &&
  fact.quantity >= (rule.minQuantity ?? 0) &&
  (!rule.types || rule.types.includes(fact.type));

const applyToneRules = (facts: readonly Fact[]): Rating => {
  for (const rule of TONE_RULES) {
    for (let index = 0; index < facts.length; index++) {
      if (matchesRule(facts[index], rule)) {
        const eventType = facts[index].type as HighSeverityEventType;
        return { tone: rule.tone, reason: rule.reason ?? eventType };
      }
    }
  }
  return DEFAULT_RATING;
};

/**
 * `queriedTone` is GDELT's upper bound for the whole article, so it can only
 * lower the tone, and only of a headline that reports an incident.
 */
export const rateFacts = (
  facts: readonly Fact[],
  queriedTone = Infinity,
): Rating => {
  const rating = applyToneRules(facts);
  return rating.tone <= INCIDENT_TONE && queriedTone < rating.tone
    ? { tone: queriedTone, reason: 'articleTone' }
    : rating;
};
