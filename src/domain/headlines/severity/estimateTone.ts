import type { EventCategory } from '../../../types/event.types';
import type { Headline } from '../parseHeadline';
import type { ToneClass, ToneTerm } from './findToneTerms';
import { COMMENTARY_OPENERS } from './toneTerms';

/** On GDELT's scale, where lower is more negative. */
export const TONES = {
  massCasualty: -7,
  deadly: -5,
  incident: -3,
  development: -1,
  commentary: 1,
};

const MIN_MASS_CASUALTY_COUNT = 10;
const MIN_WAR_TOLL = 1000;

const CLASS_TONES: Partial<Record<ToneClass, number>> = {
  escalation: TONES.massCasualty,
  killing: TONES.deadly,
  death: TONES.deadly,
  deadly: TONES.deadly,
  damage: TONES.deadly,
  incident: TONES.incident,
};

/** "Blast kills 30: what we know" reports its incident first. */
const isCommentary = ({ words, toneTerms }: Headline): boolean => {
  const decidingTerm = toneTerms.find(
    ({ toneClass, deathCount }) => toneClass === 'commentary' || deathCount > 0,
  );
  return decidingTerm
    ? decidingTerm.toneClass === 'commentary'
    : COMMENTARY_OPENERS.has(words[0]) ||
        COMMENTARY_OPENERS.has(words[words.indexOf(':') + 1]);
};

/** The toll of an epidemic or a whole war is cumulative even when the headline does not say so. */
const isRunningTally = (
  classes: ToneClass[],
  deathCount: number,
  category: EventCategory,
): boolean =>
  (classes.includes('tally') && !classes.includes('record')) ||
  (category === 'disaster'
    ? classes.includes('epidemic') && deathCount >= MIN_MASS_CASUALTY_COUNT
    : deathCount >= MIN_WAR_TOLL);

/** The deaths in "after deadly strike" and "protest over killing" are not the news. */
const startsBackground = (
  toneClass: ToneClass,
  category: EventCategory,
): boolean =>
  toneClass === 'background' ||
  (toneClass === 'grievance' && category === 'unrest');

/**
 * Returns the tone of the gravest term that reports news. "UN condemns strike
 * that killed 30" is a reaction, but "UN meets as strike kills 30" is an incident.
 */
const findGravestTone = (
  terms: ToneTerm[],
  category: EventCategory,
): number => {
  let tone = TONES.development;
  let minTone = TONES.massCasualty;
  terms.forEach(({ toneClass, deathCount }) => {
    if (toneClass === 'newClause') {
      minTone = TONES.massCasualty;
    } else if (startsBackground(toneClass, category)) {
      minTone = Math.max(minTone, TONES.incident);
    } else if (toneClass === 'reaction' || toneClass === 'hypothetical') {
      minTone = tone === TONES.development ? TONES.development : minTone;
    } else {
      const termTone =
        deathCount >= MIN_MASS_CASUALTY_COUNT
          ? TONES.massCasualty
          : CLASS_TONES[toneClass];
      tone = Math.min(tone, Math.max(termTone ?? tone, minTone));
    }
  });
  return tone;
};

/** Estimates the tone of a headline from its incident words and casualty counts. */
export const estimateTone = (
  headline: Headline,
  category: EventCategory,
): number => {
  const { toneTerms, deathCount } = headline;
  const classes = toneTerms.map(term => term.toneClass);
  return isCommentary(headline) || isRunningTally(classes, deathCount, category)
    ? TONES.commentary
    : findGravestTone(toneTerms, category);
};
