import type { WorldEvent } from '../../../types/event.types';
import { createLazyGetter } from '../../../utils/createLazyGetter';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { parseHeadline } from '../parseHeadline';
import { findMainClauseEnd } from '../text/mainClause';
import { findPhrases } from '../text/phraseIndex';
import { indexTermLists } from '../text/termList';
import {
  extractTerms,
  getParsedTitle,
  getTitleTerms,
  type TermSet,
} from './extractTerms';
import { DISASTER_KINDS } from './storyTerms';

interface StoryProfile {
  /** The terms before a background clause such as "after talks". */
  mainTerms: TermSet;
  numbers: number[];
  deathCount: number;
  /** Keys of `DISASTER_KINDS`. Empty outside `disaster`. */
  disasterKinds: string[];
  /** False for a very short title, and for one in another script, of which only numbers and acronyms are read. */
  isComparable: boolean;
  countryCodes: string[];
}

const MIN_WORD_TERM_COUNT = 2;

const getDisasterIndex = createLazyGetter(() => indexTermLists(DISASTER_KINDS));

/** Computed only for the few reports whose titles are similar enough to compare. */
export const getStoryProfile = memoizeByObject(
  (event: WorldEvent): StoryProfile => {
    const { words, mentions, deathCount } = parseHeadline(
      event.title,
      getParsedTitle(event),
    );
    const { terms } = getTitleTerms(event);
    const numbers = terms.map(Number).filter(Number.isFinite);
    const mainClauseEnd = findMainClauseEnd(words);
    return {
      mainTerms:
        mainClauseEnd >= words.length
          ? getTitleTerms(event)
          : extractTerms({
              words: words.slice(0, mainClauseEnd),
              mentions: mentions.filter(({ end }) => end <= mainClauseEnd),
            }),
      numbers,
      deathCount,
      disasterKinds:
        event.category === 'disaster'
          ? findPhrases(getDisasterIndex(), words).map(({ value }) => value)
          : [],
      isComparable: terms.length - numbers.length >= MIN_WORD_TERM_COUNT,
      countryCodes: mentions
        .filter(({ following }) => following !== 'affiliation')
        .flatMap(({ location }) => location.countryCode ?? []),
    };
  },
);
