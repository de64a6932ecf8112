import { MAX_EVENT_COUNT } from '../../../config/events';
import type { WorldEvent } from '../../../types/event.types';
import { memoizeByObject } from '../../../utils/memoizeByObject';
import { memoizeByText } from '../../../utils/memoizeByText';
import { hasRareEventType } from '../../events/eventPredicates';
import { detectDeployment } from '../../headlines/deployment/detectDeployment';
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
  countryTerms: string[];
  isWarReport: boolean;
  /** Whose forces a reported deployment moves. */
  operatorCode: string | null;
  /** Keys of `DISASTER_KINDS`. Empty outside `disaster`. */
  disasterKinds: string[];
}

// These caches are keyed by text, because an event is copied whenever its story changes.
export const getParsedTitle = memoizeByText(title => {
  const { words, mentions } = parseTitle(title);
  return { words, mentions, terms: extractTerms({ words, mentions }) };
}, MAX_EVENT_COUNT);

const getSummaryTerms = memoizeByText(
  summary => extractTerms(parseSummary(summary)),
  MAX_EVENT_COUNT,
);

export const getTitleTerms = memoizeByObject(
  (event: WorldEvent) => getParsedTitle(event.title).terms,
);

/** Computed only for the few reports whose titles are similar enough to score. */
export const getReportProfile = memoizeByObject(
  (event: WorldEvent): ReportProfile => {
    const title = getParsedTitle(event.title);
    const mainClauseEnd = findMainClauseEnd(title.words);
    const { disasterKinds } = getStoryVocabulary();
    return {
      event,
      titleTerms: title.terms,
      mainTerms:
        mainClauseEnd < title.words.length
          ? extractTerms(title, mainClauseEnd)
          : title.terms,
      textTerms: mergeTerms(title.terms, getSummaryTerms(event.summary)),
      numbers: listTerms(title.terms, 'number').map(Number),
      countryTerms: listTerms(title.terms, 'country'),
      isWarReport:
        event.category === 'conflict' &&
        MAJOR_WAR_COUNTRIES.has(event.countryCode),
      operatorCode: detectDeployment(title)?.operatorCode ?? null,
      disasterKinds:
        event.category === 'disaster'
          ? title.words.flatMap(word => disasterKinds.get(word) ?? [])
          : [],
    };
  },
);

/** "Soldiers seize power" and "President ousted in coup" have no word in common. */
export const shareRareEventType = (
  { event: first }: ReportProfile,
  { event: second }: ReportProfile,
): boolean =>
  first.severityReason === second.severityReason &&
  first.countryCode === second.countryCode &&
  first.countryCode !== null &&
  hasRareEventType(first);
