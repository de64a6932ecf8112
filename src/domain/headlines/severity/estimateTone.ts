import type { EventCategory } from '../../../types/event.types';
import type { Headline } from '../parseHeadline';
import { findMainClauseEnd } from '../text/mainClause';
import { findGravestTone } from './findGravestTone';
import { MIN_MASS_CASUALTY_COUNT, TONES } from './tones';
import {
  ARTICLES,
  CATASTROPHE_WORDS,
  COMMENTARY_OPENERS,
  type ToneClass,
} from './toneTerms';

const MIN_CUMULATIVE_TOLL = 1000;

/** "Blast kills 30: what we know" reports its incident first. */
const isCommentary = ({ words, toneTerms, isQuotation }: Headline): boolean => {
  const decidingTerm = toneTerms.find(
    ({ toneClass, deathCount }) => toneClass === 'commentary' || deathCount > 0,
  );
  if (decidingTerm) {
    return decidingTerm.toneClass === 'commentary';
  }
  const wordAfterColon = words.includes(':')
    ? words[words.indexOf(':') + 1]
    : '';
  return (
    isQuotation ||
    COMMENTARY_OPENERS.has(words[0]) ||
    COMMENTARY_OPENERS.has(wordAfterColon) ||
    ARTICLES.has(wordAfterColon)
  );
};

const hasClass = ({ toneTerms }: Headline, toneClass: ToneClass): boolean =>
  toneTerms.some(term => term.toneClass === toneClass);

/** The toll of an epidemic, a season or a whole war is cumulative even when the headline does not say so. */
const isRunningTally = (
  headline: Headline,
  category: EventCategory,
): boolean => {
  const { words, deathCount } = headline;
  return (
    (hasClass(headline, 'tally') && !hasClass(headline, 'record')) ||
    (deathCount >= MIN_MASS_CASUALTY_COUNT &&
      category === 'disaster' &&
      hasClass(headline, 'epidemic')) ||
    (deathCount >= MIN_CUMULATIVE_TOLL &&
      !words.some(word => CATASTROPHE_WORDS.has(word)))
  );
};

/** "Protests expected in Lima", but not "Quake hits Lima, tsunami expected". */
const deniesIncident = ({ words, toneTerms, deathCount }: Headline): boolean =>
  toneTerms.some(({ toneClass, start }) => {
    const isDenial =
      toneClass === 'nonIncident' &&
      deathCount === 0 &&
      !words.slice(0, start).includes(',');
    return (
      (isDenial || toneClass === 'aftermath') &&
      start < findMainClauseEnd(words)
    );
  });

/** Estimates the tone of a headline from its incident words and casualty counts. */
export const estimateTone = (
  headline: Headline,
  category: EventCategory,
): number => {
  if (isCommentary(headline) || isRunningTally(headline, category)) {
    return TONES.commentary;
  }
  if (deniesIncident(headline)) {
    return TONES.development;
  }
  const tone = findGravestTone(headline, category);
  return tone === TONES.development && ARTICLES.has(headline.words[0])
    ? TONES.commentary
    : tone;
};
