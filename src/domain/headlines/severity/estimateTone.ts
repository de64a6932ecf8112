import { createLazyGetter } from '../text/createLazyGetter';
import { findMainClauseEnd } from '../text/findMainClauseEnd';
import { findPhrases, type PhraseMatch } from '../text/phraseIndex';
import { indexTermLists } from '../text/termList';
import { readDeathCount } from './readDeathCount';
import { COMMENTARY_OPENERS, TONE_TERMS } from './toneTerms';

type TermClass = keyof typeof TONE_TERMS;
type Term = PhraseMatch<TermClass>;

/** On GDELT's scale, where lower is more negative. Each is the upper bound of a severity. */
export const TONES = {
  massCasualty: -7,
  deadly: -5,
  incident: -3,
  development: -1,
  commentary: 1,
};

const MIN_MASS_CASUALTY_COUNT = 10;
/** A larger count is the toll of a whole war, not of one incident. */
const MAX_INCIDENT_DEATH_COUNT = 999;

const getIndex = createLazyGetter(() => indexTermLists(TONE_TERMS));

const hasClass = (terms: Term[], termClass: TermClass): boolean =>
  terms.some(term => term.value === termClass);

const isDeathTerm = ({ value }: Term): boolean =>
  value === 'killing' || value === 'death';

const isCommentary = (words: readonly string[], terms: Term[]): boolean =>
  words.includes('?') ||
  hasClass(terms, 'commentary') ||
  (!terms.some(isDeathTerm) &&
    (COMMENTARY_OPENERS.has(words[0]) ||
      COMMENTARY_OPENERS.has(words[words.indexOf(':') + 1])));

/** Returns the terms that report news: "Strike kills 3", but not "UN condemns strike that killed 3". */
const selectReportingTerms = (
  words: readonly string[],
  terms: Term[],
): Term[] => {
  const framingIndex = terms.findIndex(
    ({ value }) => value === 'reaction' || value === 'hypothetical',
  );
  const unframedTerms =
    framingIndex === -1 ? terms : terms.slice(0, framingIndex);
  const mainClauseEnd = findMainClauseEnd(words);
  // "As" introduces a simultaneous event; the other subordinators, an earlier one.
  return words[mainClauseEnd] === 'as'
    ? unframedTerms
    : unframedTerms.filter(term => term.start < mainClauseEnd);
};

const estimateDeathTone = (
  words: readonly string[],
  deathTerms: Term[],
  terms: Term[],
): number => {
  const deathCount = Math.max(
    ...deathTerms.map(term => readDeathCount(words, term) ?? 1),
  );
  if (deathCount < MIN_MASS_CASUALTY_COUNT) {
    return TONES.deadly;
  }
  const isRunningTally =
    hasClass(terms, 'epidemic') || deathCount > MAX_INCIDENT_DEATH_COUNT;
  return isRunningTally ? TONES.commentary : TONES.massCasualty;
};

/** Estimates the tone of a headline from its incident words and casualty counts. */
export const estimateTone = (words: readonly string[]): number => {
  const terms = findPhrases(getIndex(), words);
  if (isCommentary(words, terms) || hasClass(terms, 'tally')) {
    return TONES.commentary;
  }
  const reportingTerms = selectReportingTerms(words, terms);
  if (hasClass(reportingTerms, 'escalation')) {
    return TONES.massCasualty;
  }
  const deathTerms = reportingTerms.filter(isDeathTerm);
  if (deathTerms.length > 0) {
    return estimateDeathTone(words, deathTerms, terms);
  }
  if (!hasClass(reportingTerms, 'incident')) {
    return TONES.development;
  }
  return hasClass(reportingTerms, 'damage') ||
    hasClass(reportingTerms, 'deadly')
    ? TONES.deadly
    : TONES.incident;
};
