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

export type Strength = keyof CategoryTerms;

export interface Evidence {
  topic: Topic | 'casualty';
  strength: Strength;
}

const STRENGTHS: readonly Strength[] = [
  'decisive',
  'strong',
  'moderate',
  'weak',
  'setting',
  'typicalSetting',
  'contrary',
];

const TOPIC_TERMS: [Topic, CategoryTerms][] = [
  ['conflict', CONFLICT_TERMS],
  ['unrest', UNREST_TERMS],
  ['cyber', CYBER_TERMS],
  ['disaster', DISASTER_TERMS],
];

export const getEvidenceIndex = createLazyGetter(() => {
  const index = createPhraseIndex<Evidence[]>();
  const addTerms = (termList: TermList, ...evidence: Evidence[]) =>
    expandTermList(termList).forEach(phrase =>
      addPhrase(
        index,
        phrase,
        index.values.get(phrase)?.concat(evidence) ?? evidence,
      ),
    );

  addTerms(IDIOM_TERMS);
  addTerms(CASUALTY_TERMS, { topic: 'casualty', strength: 'weak' });
  for (const [topic, terms] of TOPIC_TERMS) {
    addTerms(OFF_TOPIC_TERMS, { topic, strength: 'contrary' });
    STRENGTHS.forEach(strength =>
      addTerms(terms[strength], { topic, strength }),
    );
  }
  return index;
});

/** Returns the evidence of each term in `words`, in reading order. */
export const findEvidence = (words: readonly string[]): Evidence[] =>
  findPhrases(getEvidenceIndex(), words).flatMap(match => match.value);
