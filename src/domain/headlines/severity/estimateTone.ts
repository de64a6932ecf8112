import type { EventCategory } from '../../../types/event.types';
import { createLazyGetter } from '../text/createLazyGetter';
import { findPhrases, type PhraseMatch } from '../text/phraseIndex';
import { indexTermLists } from '../text/termList';
import { readDeathCount } from './readDeathCount';
import { COMMENTARY_OPENERS, TONE_TERMS } from './toneTerms';

type TermClass = keyof typeof TONE_TERMS;
type Term = PhraseMatch<TermClass>;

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

const TERM_TONES: Partial<Record<TermClass, number>> = {
  escalation: TONES.massCasualty,
  killing: TONES.deadly,
  death: TONES.deadly,
  deadly: TONES.deadly,
  damage: TONES.deadly,
  incident: TONES.incident,
};

const getIndex = createLazyGetter(() => indexTermLists(TONE_TERMS));

const countDeaths = (words: readonly string[], term: Term): number =>
  term.value === 'killing' || term.value === 'death'
    ? (readDeathCount(words, term) ?? 0)
    : 0;

const isCommentary = (
  words: readonly string[],
  termClasses: TermClass[],
): boolean => {
  const hasOpener =
    COMMENTARY_OPENERS.has(words[0]) ||
    COMMENTARY_OPENERS.has(words[words.indexOf(':') + 1]);
  return (
    termClasses.includes('commentary') ||
    (hasOpener &&
      !termClasses.includes('killing') &&
      !termClasses.includes('death'))
  );
};

/** The toll of an epidemic or a whole war is cumulative even when the headline does not say so. */
const isRunningTally = (
  termClasses: TermClass[],
  deathCount: number,
  category: EventCategory,
): boolean =>
  (termClasses.includes('tally') && !termClasses.includes('record')) ||
  (termClasses.includes('epidemic') && deathCount >= MIN_MASS_CASUALTY_COUNT) ||
  (category !== 'disaster' && deathCount >= MIN_WAR_TOLL);

/**
 * Returns the tone of the gravest term that reports news. "UN condemns strike
 * that killed 30" is a reaction, but "UN meets as strike kills 30" is an incident.
 */
const findGravestTone = (words: readonly string[], terms: Term[]): number => {
  let tone = TONES.development;
  let minTone = TONES.massCasualty;
  terms.forEach(term => {
    if (term.value === 'newClause') {
      minTone = TONES.massCasualty;
    } else if (term.value === 'background') {
      minTone = Math.max(minTone, TONES.incident);
    } else if (term.value === 'reaction' || term.value === 'hypothetical') {
      minTone = tone === TONES.development ? TONES.development : minTone;
    } else {
      const termTone =
        countDeaths(words, term) >= MIN_MASS_CASUALTY_COUNT
          ? TONES.massCasualty
          : TERM_TONES[term.value];
      tone = Math.min(tone, Math.max(termTone ?? tone, minTone));
    }
  });
  return tone;
};

/** Estimates the tone of a headline from its incident words and casualty counts. */
export const estimateTone = (
  words: readonly string[],
  category: EventCategory,
): number => {
  const terms = findPhrases(getIndex(), words);
  const termClasses = terms.map(term => term.value);
  const deathCount = terms.reduce(
    (maxCount, term) => Math.max(maxCount, countDeaths(words, term)),
    0,
  );
  return isCommentary(words, termClasses) ||
    isRunningTally(termClasses, deathCount, category)
    ? TONES.commentary
    : findGravestTone(words, terms);
};
