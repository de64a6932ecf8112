import type { WorldEvent } from '../../../types/event.types';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { parseHeadline } from '../parseHeadline';
import type { ToneClass } from '../severity/findToneTerms';
import { findMainClauseEnd } from '../text/mainClause';
import { extractTerms, getTitleTerms } from './extractTerms';

interface StoryProfile {
  terms: string[];
  /** The terms before a background clause such as "after talks". */
  mainTerms: ReadonlySet<string>;
  numbers: number[];
  deathCount: number;
  /** False for a very short title, and for one in another script, of which only numbers and acronyms are read. */
  isComparable: boolean;
  countryCodes: (string | null)[];
  /** True if the title opens with a reaction or a warning, not with an incident. */
  isReaction: boolean;
}

const MIN_WORD_TERM_COUNT = 3;

const REACTION_CLASSES: ToneClass[] = ['reaction', 'hypothetical'];
const OPENING_CLASSES: ToneClass[] = [
  ...REACTION_CLASSES,
  'incident',
  'killing',
  'death',
];

/** Computed only for the few reports whose titles are similar enough to compare. */
export const getStoryProfile = memoizeByObject(
  (event: WorldEvent): StoryProfile => {
    const { words, mentions, toneTerms, deathCount } = parseHeadline(
      event.title,
    );
    const terms = Array.from(getTitleTerms(event));
    const numbers = terms.map(Number).filter(Number.isFinite);
    const opening = toneTerms.find(({ toneClass }) =>
      OPENING_CLASSES.includes(toneClass),
    );
    const mainClauseEnd = findMainClauseEnd(words);
    return {
      terms,
      mainTerms: extractTerms({
        words: words.slice(0, mainClauseEnd),
        mentions,
      }),
      numbers,
      deathCount,
      isComparable: terms.length - numbers.length >= MIN_WORD_TERM_COUNT,
      countryCodes: mentions.map(({ location }) => location.countryCode),
      isReaction:
        opening !== undefined && REACTION_CLASSES.includes(opening.toneClass),
    };
  },
);
