import type { WorldEvent } from '../../../types/event.types';
import { getTitleTerms } from './extractTerms';
import { GENERIC_TERMS } from './storyTerms';

const GENERIC_TERM_FACTOR = 0.7;
/** A term in this many reports has a sixth of the weight of a term in two. */
const COMMON_TERM_FREQUENCY = 130;
/** A cheap first filter, which rejects the reports that share only a country. */
const MIN_SHARED_TERM_COUNT = 2;

/** Weighs each title term by its rarity among the counted reports. */
export const createTermWeights = () => {
  const frequencies = new Map<string, number>();

  const countTerms = (event: WorldEvent): void =>
    getTitleTerms(event).forEach(term =>
      frequencies.set(term, (frequencies.get(term) ?? 0) + 1),
    );

  const weighTerm = (term: string): number =>
    Math.log(1 + COMMON_TERM_FREQUENCY / ((frequencies.get(term) ?? 0) + 1)) *
    (GENERIC_TERMS.has(term) ? GENERIC_TERM_FACTOR : 1);

  const sumWeights = (terms: readonly string[]): number =>
    terms.reduce((sum, term) => sum + weighTerm(term), 0);

  /** Returns a function that gives the share of term weight, from 0 to 1, that a title has in common with that of `event`. */
  const createComparer = (event: WorldEvent) => {
    const terms = Array.from(getTitleTerms(event));
    const eventWeight = sumWeights(terms);
    return (other: WorldEvent): number => {
      const otherTerms = getTitleTerms(other);
      const sharedTerms = terms.filter(term => otherTerms.has(term));
      return sharedTerms.length < MIN_SHARED_TERM_COUNT
        ? 0
        : sumWeights(sharedTerms) /
            Math.sqrt(eventWeight * sumWeights(Array.from(otherTerms)));
    };
  };

  return { countTerms, createComparer };
};
