import type { EventCategory, Severity } from '../../types/event.types';
import type { Coordinates, ResolvedLocation } from '../../types/geo.types';
import type { SeverityReason } from '../../types/severity.types';
import type { NewsRecord } from '../../types/source.types';
import { categorizeHeadline } from './category/categorizeHeadline';
import {
  detectDeployment,
  type ReportedDeployment,
} from './deployment/detectDeployment';
import { isOperatingArea } from './deployment/operatingAreas';
import { getReportedQuantity } from './facts/extractFacts';
import { findOtherCities } from './location/findOtherCities';
import { locateHeadline } from './location/locateHeadline';
import { locateTranslatedText } from './location/locateTranslatedText';
import { parseHeadline } from './parseHeadline';
import { computeSeverity } from './severity/computeSeverity';
import { rateFacts } from './severity/rateFacts';

interface HeadlineAnalysis {
  /** `breaking` when no other category matches. */
  category: EventCategory;
  location: ResolvedLocation | null;
  /** Further cities that the title gives as sites of the incident. */
  otherCities: Coordinates[];
  severity: Severity;
  severityReason: SeverityReason;
  /** The dead of a new incident. Null if the title gives no count, or a denied, past or cumulative one. */
  deathCount: number | null;
  deployment: ReportedDeployment | null;
}

/** The term tables are English. `language` is a BCP 47 tag; an undeclared language counts as English. */
export const isAnalyzedLanguage = (language?: string | null): boolean =>
  !language || language.toLowerCase().startsWith('en');

export const analyzeHeadline = (
  record: Pick<
    NewsRecord,
    'title' | 'summary' | 'queriedCategory' | 'queriedTone' | 'language'
  >,
): HeadlineAnalysis => {
  if (!isAnalyzedLanguage(record.language)) {
    return {
      category: 'breaking',
      location: locateTranslatedText(record.title),
      otherCities: [],
      severity: 1,
      severityReason: 'unsupportedLanguage',
      deathCount: null,
      deployment: null,
    };
  }
  const headline = parseHeadline(record.title);

  const topic = categorizeHeadline(headline, record.queriedCategory);
  const deployment = topic === 'cyber' ? null : detectDeployment(headline);
  // A military move is conflict news even when it has no word of violence.
  const category = deployment && topic === 'breaking' ? 'conflict' : topic;
  const { tone, reason } = rateFacts(headline.facts, record.queriedTone);
  const location =
    deployment?.location ?? locateHeadline(headline, category, record.summary);
  return {
    category,
    // The nominal point of "Middle East" would add the event to the score of one theater.
    location:
      deployment && isOperatingArea(deployment.location) ? null : location,
    otherCities:
      location && headline.mentions.length > 1
        ? findOtherCities(headline, location)
        : [],
    severity: computeSeverity(tone, category),
    severityReason: category === 'breaking' ? 'uncategorized' : reason,
    deathCount: getReportedQuantity(headline.facts, 'deaths') || null,
    deployment,
  };
};
