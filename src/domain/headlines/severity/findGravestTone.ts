import type { EventCategory } from '../../../types/event.types';
import type { Headline } from '../parseHeadline';
import { findMainClauseStart } from '../text/mainClause';
import type { ToneTerm } from './findToneTerms';
import { MIN_MASS_CASUALTY_COUNT, TONES } from './tones';
import type { ToneClass } from './toneTerms';

const MAX_LABEL_LENGTH = 4;

const SEPARATE_TOLL_PATTERN = /, (?:at least )?(?!which$|who$)\w+$/;

const CLASS_TONES: Partial<Record<ToneClass, number>> = {
  escalation: TONES.massCasualty,
  presentKilling: TONES.deadly,
  killing: TONES.deadly,
  death: TONES.deadly,
  deadly: TONES.deadly,
  damage: TONES.deadly,
  incident: TONES.incident,
};

const getTermTone = ({ toneClass, deathCount }: ToneTerm): number => {
  if (deathCount >= MIN_MASS_CASUALTY_COUNT) {
    return TONES.massCasualty;
  }
  return deathCount > 0
    ? TONES.deadly
    : (CLASS_TONES[toneClass] ?? TONES.development);
};

/** Returns the index after a topic label such as "Peru protests:", or 0 if there is none. */
const findLabelEnd = ({ words, toneTerms }: Headline): number => {
  const colonIndex = words.indexOf(':');
  const hasLabel =
    colonIndex <= Math.min(MAX_LABEL_LENGTH, words.length / 2) &&
    toneTerms.every(
      ({ start, toneClass }) => start >= colonIndex || toneClass === 'incident',
    );
  return hasLabel ? colonIndex + 1 : 0;
};

/** Moves a topic label or an opening such as "Despite truce," behind the main clause. */
const putMainClauseFirst = (headline: Headline): ToneTerm[] => {
  const { words, toneTerms } = headline;
  const clauseStart = findMainClauseStart(words) || findLabelEnd(headline);
  return clauseStart === 0
    ? toneTerms
    : [
        ...toneTerms.filter(({ start }) => start >= clauseStart),
        ...toneTerms.filter(({ start }) => start < clauseStart),
      ];
};

/** "Truce falters, 20 killed" and "..., at least 20 dead". */
const isSeparateToll = (
  { start, deathCount }: ToneTerm,
  words: readonly string[],
): boolean =>
  deathCount > 0 && SEPARATE_TOLL_PATTERN.test(words.slice(0, start).join(' '));

/**
 * Returns the tone of the gravest term that reports news. "UN condemns strike
 * that killed 30" is a reaction, but "UN meets as strike kills 30" is an incident.
 */
export const findGravestTone = (
  headline: Headline,
  category: EventCategory,
): number => {
  let tone = TONES.development;
  let minTone = TONES.massCasualty;
  let isNews = true;
  putMainClauseFirst(headline).forEach(term => {
    switch (
      isSeparateToll(term, headline.words) ? 'newClause' : term.toneClass
    ) {
      case 'newClause':
        minTone = TONES.massCasualty;
        isNews = true;
        break;
      case 'simultaneous':
        minTone = TONES.massCasualty;
        isNews ||= headline.deathCount > 0;
        break;
      case 'presentKilling':
        isNews ||= headline.deathCount > 0;
        break;
      case 'background':
        minTone = TONES.incident;
        break;
      case 'circumstance':
        isNews = false;
        break;
      case 'grievance':
        isNews &&= category !== 'unrest';
        break;
      case 'speech':
        isNews &&=
          category !== 'unrest' ||
          headline.deathCount > 0 ||
          tone < TONES.development;
        break;
      case 'reaction':
      case 'hypothetical':
        isNews &&= tone < TONES.development;
        break;
    }
    if (isNews) {
      tone = Math.min(tone, Math.max(getTermTone(term), minTone));
    }
  });
  return tone;
};
