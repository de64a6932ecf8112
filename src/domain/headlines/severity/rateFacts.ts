import type { Fact } from '../facts/facts.types';
import {
  DEFAULT_RATING,
  INCIDENT_TONE,
  TONE_RULES,
  type Rating,
} from './toneRules';

/**
 * `queriedTone` is GDELT's upper bound for the whole article, so it can only
 * lower the tone, and only of a headline that reports an incident.
 */
export const rateFacts = (
  facts: readonly Fact[],
  queriedTone = Infinity,
): Rating => {
  const rating =
    TONE_RULES.find(({ status, type, minQuantity = 0 }) =>
      facts.some(
        fact =>
          fact.status === status &&
          (!type || fact.type === type) &&
          fact.quantity >= minQuantity,
      ),
    ) ?? DEFAULT_RATING;
  return rating.tone <= INCIDENT_TONE && queriedTone < rating.tone
    ? { tone: queriedTone, reason: 'articleTone' }
    : rating;
};
