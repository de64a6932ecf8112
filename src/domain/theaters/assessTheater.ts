import { greatest } from 'd3-array';
import type { MapFeature } from '../../types/map.types';
import type { Story } from '../../types/story.types';
import type { Theater, Trend } from '../../types/theater.types';
import { hasActiveConflict } from './globalThreat';
import type { CategoryPart } from './riskBreakdown';
import { MAX_RISK_SCORE } from './riskScore';

const MIN_SUFFICIENT_REPORT_COUNT = 5;

type NamedZone = Pick<MapFeature, 'id' | 'name'>;

/** One sentence of an assessment, before translation. */
export type Finding =
  | { kind: 'worstIncident'; story: Story; evaluatedAt: number }
  | { kind: 'change'; trend: Trend; points: number }
  | { kind: 'uncappedChange'; trend: Trend; previous: number; current: number }
  | { kind: 'uncappedScore'; current: number }
  | { kind: 'disasterDriven' }
  | { kind: 'noReports' }
  | { kind: 'fewReports' }
  | { kind: 'lowDespiteConflict' }
  | { kind: 'mainCategory'; part: CategoryPart; totalCount: number }
  | { kind: 'activeConflict'; count: number }
  | { kind: 'conflictZones'; zones: NamedZone[] };

interface AssessmentInput {
  theater: Theater;
  worstIncident: Story | undefined;
  categories: readonly CategoryPart[];
  conflictZones: NamedZone[];
}

type Assess = (input: AssessmentInput) => Finding | null;

const assessWorstIncident: Assess = ({ worstIncident: story, theater }) =>
  story
    ? { kind: 'worstIncident', story, evaluatedAt: theater.updatedAt }
    : null;

const assessScore: Assess = ({ theater }) => {
  const { trend } = theater;
  const current = theater.current.score;
  const previous = theater.previous.score;
  if (trend === null || theater.eventCount7d === 0) {
    return current > MAX_RISK_SCORE ? { kind: 'uncappedScore', current } : null;
  }
  return Math.max(current, previous) > MAX_RISK_SCORE
    ? { kind: 'uncappedChange', trend, previous, current }
    : { kind: 'change', trend, points: Math.abs(current - previous) };
};

const assessDisasterShare: Assess = ({ theater }) =>
  theater.isDisasterDriven ? { kind: 'disasterDriven' } : null;

const assessReportCount: Assess = ({ theater, conflictZones }) => {
  if (theater.eventCount7d === 0) {
    return { kind: 'noReports' };
  }
  if (theater.eventCount7d < MIN_SUFFICIENT_REPORT_COUNT) {
    return { kind: 'fewReports' };
  }
  return theater.posture === 'Low' && conflictZones.length > 0
    ? { kind: 'lowDespiteConflict' }
    : null;
};

const assessMainCategory: Assess = ({ theater, categories }) => {
  const part = greatest(categories, ({ eventCount }) => eventCount);
  return part
    ? { kind: 'mainCategory', part, totalCount: theater.eventCount7d }
    : null;
};

const assessActiveConflict: Assess = ({ theater }) =>
  hasActiveConflict(theater)
    ? { kind: 'activeConflict', count: theater.conflictCount72h }
    : null;

const assessConflictZones: Assess = ({ conflictZones: zones }) =>
  zones.length > 0 ? { kind: 'conflictZones', zones } : null;

/** `summary` says what happened and explains the score. `context` adds what else is known of the theater. */
export const assessTheater = (input: AssessmentInput) => {
  const listFindings = (rules: Assess[]) =>
    rules.flatMap(assess => assess(input) ?? []);
  return {
    summary: listFindings([
      assessWorstIncident,
      assessScore,
      assessDisasterShare,
      assessReportCount,
    ]),
    context: listFindings([
      assessMainCategory,
      assessActiveConflict,
      assessConflictZones,
    ]),
  };
};
