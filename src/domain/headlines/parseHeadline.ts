import { findMentions, type Mention } from './location/findMentions';
import { findToneTerms, type ToneTerm } from './severity/findToneTerms';
import { tokenize } from './text/tokenize';

/** What every rule reads, computed once for a title. */
export interface Headline {
  words: string[];
  mentions: Mention[];
  toneTerms: ToneTerm[];
  /** The largest number of dead in the title, or 0 if it gives none. */
  deathCount: number;
}

/** GDELT's titles are page titles, which often end in "| Stockton Times". */
const removeSiteName = (title: string): string => {
  const separatorIndex = title.lastIndexOf(' | ');
  return separatorIndex > title.length / 2
    ? title.slice(0, separatorIndex)
    : title;
};

export const parseHeadline = (title: string): Headline => {
  const tokens = tokenize(removeSiteName(title));
  const toneTerms = findToneTerms(tokens.words);
  return {
    words: tokens.words,
    mentions: findMentions(tokens),
    toneTerms,
    deathCount: toneTerms.reduce(
      (maxCount, term) => Math.max(maxCount, term.deathCount),
      0,
    ),
  };
};
