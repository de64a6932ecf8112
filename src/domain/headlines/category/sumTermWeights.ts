import type { EventCategory } from '../../../types/event.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { addPhrase, createPhraseIndex, findPhrases } from '../text/phraseIndex';
import { expandTermList, type TermList } from '../text/termList';
import type { CategoryTerms } from './categoryTerms.types';
import { CONFLICT_TERMS } from './conflictTerms';
import { CYBER_TERMS } from './cyberTerms';
import { DISASTER_TERMS } from './disasterTerms';
import { CASUALTY_TERMS, IDIOM_TERMS, OFF_TOPIC_TERMS } from './sharedTerms';
import { UNREST_TERMS } from './unrestTerms';

export type Topic = Exclude<EventCategory, 'breaking'>;

export type Scores = Record<Topic | 'casualty', number>;

const STRENGTHS = [
  'decisive',
  'strong',
  'moderate',
  'weak',
  'contrary',
] as const;

export const WEIGHTS: Record<keyof CategoryTerms, number> = {
  decisive: 5.5,
  strong: 4,
  moderate: 2.25,
  weak: 1,
  contrary: -1.75,
};
const OFF_TOPIC_WEIGHT = -2;
/** Weak terms are everyday words, so no number of them is sufficient. */
const MAX_WEAK_TERM_COUNT = 2;

const TOPIC_TERMS: [Topic, CategoryTerms][] = [
  ['conflict', CONFLICT_TERMS],
  ['unrest', UNREST_TERMS],
  ['cyber', CYBER_TERMS],
  ['disaster', DISASTER_TERMS],
];

interface Evidence {
  key: keyof Scores;
  weight: number;
}

const getIndex = createLazyGetter(() => {
  const index = createPhraseIndex<Evidence[]>();
  const addTerms = (termList: TermList, evidence: Evidence[]) =>
    expandTermList(termList).forEach(phrase =>
      addPhrase(
        index,
        phrase,
        index.values.get(phrase)?.concat(evidence) ?? evidence,
      ),
    );

  addTerms(IDIOM_TERMS, []);
  addTerms(CASUALTY_TERMS, [{ key: 'casualty', weight: WEIGHTS.weak }]);
  addTerms(
    OFF_TOPIC_TERMS,
    TOPIC_TERMS.map(([key]) => ({ key, weight: OFF_TOPIC_WEIGHT })),
  );
  for (const [key, terms] of TOPIC_TERMS) {
    STRENGTHS.forEach(strength =>
      addTerms(terms[strength], [{ key, weight: WEIGHTS[strength] }]),
    );
  }
  return index;
});

const createScores = (): Scores => ({
  conflict: 0,
  unrest: 0,
  cyber: 0,
  disaster: 0,
  casualty: 0,
});

export const sumTermWeights = (words: readonly string[]): Scores => {
  const scores = createScores();
  const weakTermCounts = createScores();
  const addEvidence = ({ key, weight }: Evidence) => {
    if (
      weight !== WEIGHTS.weak ||
      ++weakTermCounts[key] <= MAX_WEAK_TERM_COUNT
    ) {
      scores[key] += weight;
    }
  };
  findPhrases(getIndex(), words).forEach(match =>
    match.value.forEach(addEvidence),
  );
  return scores;
};
