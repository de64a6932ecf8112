import type { WorldEvent } from '../../../types/event.types';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { MAJOR_WAR_COUNTRIES } from '../../headlines/location/countryGroups';
import { parseSummary, parseTitle } from '../../headlines/parseHeadline';
import { findMainClauseEnd } from '../../headlines/text/mainClause';
import {
  extractTerms,
  getStoryVocabulary,
  listTerms,
  mergeTerms,
  type TermSet,
} from './extractTerms';

export interface ReportProfile {
  event: WorldEvent;
  titleTerms: TermSet;
  /** The terms before a background clause such as "after talks". */
  mainTerms: TermSet;
  /** The terms of the title and of the summary's lead. */
  textTerms: TermSet;
  numbers: number[];
  isWarReport: boolean;
  /** Keys of `DISASTER_KINDS`. Empty outside `disaster`. */
  disasterKinds: string[];
}

export const getParsedTitle = memoizeByObject((event: WorldEvent) => {
  const { words, mentions } = parseTitle(event.title);
  return { words, mentions, terms: extractTerms({ words, mentions }) };
});

/** Computed only for the few reports whose titles are similar enough to score. */
export const getReportProfile = memoizeByObject(
  (event: WorldEvent): ReportProfile => {
    const title = getParsedTitle(event);
    const mainClauseEnd = findMainClauseEnd(title.words);
    const { disasterKinds } = getStoryVocabulary();
    return {
      event,
      titleTerms: title.terms,
      mainTerms:
        mainClauseEnd < title.words.length
          ? extractTerms(title, mainClauseEnd)
          : title.terms,
      textTerms: mergeTerms(
        title.terms,
        extractTerms(parseSummary(event.summary)),
      ),
      numbers: listTerms(title.terms, 'number').map(Number),
      isWarReport:
        event.category === 'conflict' &&
        MAJOR_WAR_COUNTRIES.has(event.countryCode),
      disasterKinds:
        event.category === 'disaster'
          ? title.words.flatMap(word => disasterKinds.get(word) ?? [])
          : [],
    };
  },
);
