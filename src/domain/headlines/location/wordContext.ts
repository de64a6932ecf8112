import { createLazyGetter } from '../text/createLazyGetter';
import { expandTermList, indexTermLists } from '../text/termList';
import {
  FOLLOWING_TERMS,
  NON_NAME_TERMS,
  PRECEDING_TERMS,
} from './contextTerms';

export type PrecedingClass = keyof typeof PRECEDING_TERMS;
export type FollowingClass = keyof typeof FOLLOWING_TERMS;

const getPrecedingClasses = createLazyGetter(
  () => indexTermLists(PRECEDING_TERMS).values,
);
const getFollowingClasses = createLazyGetter(
  () => indexTermLists(FOLLOWING_TERMS).values,
);
const getNonNameWords = createLazyGetter(
  () => new Set(expandTermList(NON_NAME_TERMS)),
);

const findClass = <WordClass extends string>(
  classes: Map<string, WordClass>,
  words: readonly string[],
  firstIndex: number,
  step: 1 | -1,
): WordClass | undefined => {
  let index = firstIndex;
  while (classes.get(words[index]) === 'modifier') {
    index += step;
  }
  return classes.get(words[index]);
};

/** Returns the class of the nearest word before `start` that is not a modifier. */
export const findPrecedingClass = (
  words: readonly string[],
  start: number,
): PrecedingClass | undefined =>
  findClass(getPrecedingClasses(), words, start - 1, -1);

/** Returns the class of the nearest word from `end` on that is not a modifier. */
export const findFollowingClass = (
  words: readonly string[],
  end: number,
): FollowingClass | undefined =>
  findClass(getFollowingClasses(), words, end, 1);

export const isCommonWord = (word: string): boolean =>
  getPrecedingClasses().has(word) ||
  getFollowingClasses().has(word) ||
  getNonNameWords().has(word);
