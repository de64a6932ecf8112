import { createLazyGetter } from '../../../utils/createLazyGetter';
import { findPhrases } from '../text/phraseIndex';
import { indexTermLists } from '../text/termList';
import { readDeathCount } from './readDeathCount';
import { TONE_TERMS } from './toneTerms';

export type ToneClass = keyof typeof TONE_TERMS;

export interface ToneTerm {
  toneClass: ToneClass;
  /** 0 unless the term reports deaths with a count. */
  deathCount: number;
}

const getIndex = createLazyGetter(() => indexTermLists(TONE_TERMS));

export const findToneTerms = (words: readonly string[]): ToneTerm[] =>
  findPhrases(getIndex(), words).map(match => ({
    toneClass: match.value,
    deathCount:
      match.value === 'killing' || match.value === 'death'
        ? (readDeathCount(words, match) ?? 0)
        : 0,
  }));
