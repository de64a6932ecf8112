import { createLazyGetter } from '../../../utils/createLazyGetter';
import { parseNumber } from '../text/parseNumber';
import { findPhrases, type PhraseMatch } from '../text/phraseIndex';
import { indexTermLists } from '../text/termList';
import { readDeathCount } from './readDeathCount';
import { TONE_TERMS, type ToneClass } from './toneTerms';

export interface ToneTerm {
  toneClass: ToneClass;
  /** The index of its first word. */
  start: number;
  /** 0 unless the term reports deaths with a count. */
  deathCount: number;
}

const getIndex = createLazyGetter(() => indexTermLists(TONE_TERMS));

const isQuantifier = (
  words: readonly string[],
  { value, end }: PhraseMatch<ToneClass>,
): boolean =>
  value === 'grievance' &&
  end < words.length &&
  parseNumber(words[end]) !== null;

export const findToneTerms = (words: readonly string[]): ToneTerm[] =>
  findPhrases(getIndex(), words)
    .filter(match => !isQuantifier(words, match))
    .map(match => ({
      toneClass: match.value,
      start: match.start,
      deathCount: readDeathCount(words, match) ?? 0,
    }));
