import type { EventCategory } from '../../../types/event.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { createPhraseIndex, findPhrases } from '../text/phraseIndex';
import type { TermList } from '../text/termList';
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

type Entry = [TermList, Evidence | null];

const createEntries = ([topic, terms]: [Topic, CategoryTerms]): Entry[] => [
  [OFF_TOPIC_TERMS, { topic, strength: 'contrary' }],
  ...STRENGTHS.map((strength): Entry => [terms[strength], { topic, strength }]),
];

export const getEvidenceIndex = createLazyGetter(() =>
  createPhraseIndex<Evidence | null>([
    [IDIOM_TERMS, null],
    [CASUALTY_TERMS, { topic: 'casualty', strength: 'weak' }],
    ...TOPIC_TERMS.flatMap(createEntries),
  ]),
);

/** Returns the evidence of each term in `words`, in reading order. */
export const findEvidence = (words: readonly string[]): Evidence[] =>
  findPhrases(getEvidenceIndex(), words).flatMap(({ value }) => value ?? []);
