import { createLazyGetter } from '../../../utils/createLazyGetter';
import { expandTermList, mapTermLists } from '../text/termList';
import {
  FOLLOWING_TERMS,
  NON_NAME_TERMS,
  PRECEDING_TERMS,
} from './contextTerms';

export type PrecedingClass = keyof typeof PRECEDING_TERMS;
export type FollowingClass = keyof typeof FOLLOWING_TERMS;

export interface WordContext {
  preceding: PrecedingClass | undefined;
  following: FollowingClass | undefined;
}

const getPrecedingClasses = createLazyGetter(() =>
  mapTermLists(PRECEDING_TERMS),
);
const getFollowingClasses = createLazyGetter(() =>
  mapTermLists(FOLLOWING_TERMS),
);
const getNonNameWords = createLazyGetter(
  () => new Set(expandTermList(NON_NAME_TERMS)),
);

/** Returns the class of the nearest word before `start` that is not a modifier. */
export const findPrecedingClass = (
  words: readonly string[],
  start: number,
): PrecedingClass | undefined => {
  if (start === 0) {
    return undefined;
  }
  const classes = getPrecedingClasses();
  const wordClass = classes.get(words[start - 1]);
  if (wordClass === 'modifier') {
    return findPrecedingClass(words, start - 1);
  }
  // A closing "in Wajir, Kenya".
  if (
    words[start - 1] === ',' &&
    words[start - 3] === 'in' &&
    start === words.length - 1
  ) {
    return 'site';
  }
  // "Strike on" marks a target, and "blamed on" an origin.
  const governingClass =
    wordClass === 'topic' ? classes.get(words[start - 2]) : undefined;
  return governingClass === 'target' || governingClass === 'origin'
    ? governingClass
    : wordClass;
};

/** Returns the class of the nearest word from `end` on that is not a modifier. */
const findFollowingClass = (
  words: readonly string[],
  end: number,
): FollowingClass | undefined => {
  const wordClass = getFollowingClasses().get(words[end]);
  return wordClass === 'modifier'
    ? findFollowingClass(words, end + 1)
    : wordClass;
};

export const findContext = (
  words: readonly string[],
  { start, end }: { start: number; end: number },
): WordContext => ({
  preceding: findPrecedingClass(words, start),
  following:
    words[start - 1] === 'with' && words[start - 2] === 'border'
      ? 'border'
      : findFollowingClass(words, end),
});

/** True if the context marks a name as where something happens or goes. */
export const isLocative = ({ preceding, following }: WordContext): boolean =>
  following !== 'affiliation' &&
  (preceding === 'site' ||
    preceding === 'target' ||
    preceding === 'destination' ||
    following === 'scene' ||
    following === 'region');

export const isCommonWord = (word: string): boolean =>
  getPrecedingClasses().has(word) ||
  getFollowingClasses().has(word) ||
  getNonNameWords().has(word);
