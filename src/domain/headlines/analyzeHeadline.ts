import type { EventCategory, Severity } from '../../types/event.types';
import type { ResolvedLocation } from '../../types/geo.types';
import type { NewsRecord } from '../../types/source.types';
import { categorizeHeadline } from './category/categorizeHeadline';
import {
  detectDeployment,
  type ReportedDeployment,
} from './deployment/detectDeployment';
import { isOperatingArea } from './deployment/operatingAreas';
import { locateHeadline } from './location/locateHeadline';
import { parseHeadline } from './parseHeadline';
import { computeSeverity } from './severity/computeSeverity';
import { estimateTone } from './severity/estimateTone';
import { TONES } from './severity/tones';

interface HeadlineAnalysis {
  /** `breaking` when no other category matches. */
  category: EventCategory;
  location: ResolvedLocation | null;
  severity: Severity;
  deployment: ReportedDeployment | null;
}

/** GDELT's tone describes the whole article, so it applies only if the headline reports an incident. */
const chooseTone = (
  estimatedTone: number,
  queriedTone = estimatedTone,
): number =>
  estimatedTone <= TONES.incident
    ? queriedTone
    : Math.max(estimatedTone, queriedTone);

export const analyzeHeadline = (
  record: Pick<
    NewsRecord,
    'title' | 'summary' | 'queriedCategory' | 'queriedTone'
  >,
): HeadlineAnalysis => {
  const headline = parseHeadline(record.title);

  const topic = categorizeHeadline(headline, record.queriedCategory);
  const deployment = topic === 'cyber' ? null : detectDeployment(headline);
  // A military move is conflict news even when it has no word of violence.
  const category = deployment && topic === 'breaking' ? 'conflict' : topic;
  const tone = chooseTone(estimateTone(headline, category), record.queriedTone);
  const location =
    deployment?.location ?? locateHeadline(headline, category, record.summary);
  return {
    category,
    // The nominal point of "Middle East" would add the event to the score of one theater.
    location:
      deployment && isOperatingArea(deployment.location) ? null : location,
    severity: computeSeverity(tone, category),
    deployment,
  };
};
