import type { WorldEvent } from '../../types/event.types';
import { createPhraseMatcher } from '../search/textMatchers';

const addPlurals = (terms: readonly string[]): string[] =>
  terms.flatMap(term => [term, `${term}s`]);

/** Reads only the title, because a summary mentions what the story is not about. */
export const createTitleMatcher = (
  terms: readonly string[],
  unrelatedTerms: readonly string[] = [],
) => {
  const matchText = createPhraseMatcher(
    addPlurals(terms),
    addPlurals(unrelatedTerms),
  );
  return ({ title }: WorldEvent): boolean => matchText(title.toLowerCase());
};
