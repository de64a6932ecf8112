import type { WorldEvent } from '../../types/event.types';
import type { MapFeature } from '../../types/map.types';
import type { Theater, Trend } from '../../types/theater.types';
import { hasActiveConflict } from './globalThreat';
import {
  findMainLocality,
  findMainLocations,
  type LocationCount,
} from './mainLocations';
import type { CategoryPart } from './riskBreakdown';
import { getTrend, MAX_RISK_SCORE } from './riskScore';

const MIN_SUFFICIENT_REPORT_COUNT = 5;

export type ConflictZone = Pick<MapFeature, 'id' | 'name'>;

/** One sentence of an assessment, before translation. */
export type Finding =
  | { kind: 'change'; trend: Trend; points: number }
  | { kind: 'uncappedChange'; trend: Trend; previous: number; current: number }
  | { kind: 'uncappedScore'; current: number }
  | { kind: 'mainCategory'; part: CategoryPart; totalCount: number }
  | { kind: 'locations'; locations: LocationCount[] }
  | { kind: 'mainLocality'; name: string; count: number }
  | { kind: 'noReports' }
  | { kind: 'fewReports' }
  | { kind: 'lowDespiteConflict' }
  | { kind: 'activeConflict'; count: number }
  | { kind: 'deployments'; count: number }
  | { kind: 'conflictZones'; zones: ConflictZone[] };

interface AssessmentInput {
  theater: Theater;
  /** The cached events that the score counts. */
  events: readonly WorldEvent[];
  categories: readonly CategoryPart[];
  deploymentCount: number;
  conflictZones: ConflictZone[];
}

const assessScore = ({
  uncappedScore: current,
  previousUncappedScore: previous,
}: Theater): Finding[] => {
  if (previous === null) {
    return current > MAX_RISK_SCORE ? [{ kind: 'uncappedScore', current }] : [];
  }
  const trend = getTrend(current - previous);
  return Math.max(current, previous) > MAX_RISK_SCORE
    ? [{ kind: 'uncappedChange', trend, previous, current }]
    : [{ kind: 'change', trend, points: Math.abs(current - previous) }];
};

const assessLocations = (events: readonly WorldEvent[]): Finding[] => {
  const locations = findMainLocations(events);
  if (locations.length === 0) {
    return [];
  }
  const findings: Finding[] = [{ kind: 'locations', locations }];
  const locality = findMainLocality(events, locations[0]);
  if (locality) {
    findings.push({
      kind: 'mainLocality',
      name: locality.name,
      count: locality.count,
    });
  }
  return findings;
};

const assessReports = ({
  theater: { eventCount7d: totalCount, posture },
  events,
  categories,
  conflictZones,
}: AssessmentInput): Finding[] => {
  const part = categories.reduce((largest, other) =>
    other.eventCount > largest.eventCount ? other : largest,
  );
  const mainCategory: Finding = { kind: 'mainCategory', part, totalCount };
  if (totalCount < MIN_SUFFICIENT_REPORT_COUNT) {
    return [mainCategory, { kind: 'fewReports' }];
  }
  const findings = [mainCategory, ...assessLocations(events)];
  if (posture === 'Low' && conflictZones.length > 0) {
    findings.push({ kind: 'lowDespiteConflict' });
  }
  return findings;
};

const assessSummary = (input: AssessmentInput): Finding[] =>
  input.theater.eventCount7d === 0
    ? [{ kind: 'noReports' }]
    : [...assessScore(input.theater), ...assessReports(input)];

const assessContext = ({
  theater,
  deploymentCount,
  conflictZones,
}: AssessmentInput): Finding[] => {
  const findings: Finding[] = [];
  if (hasActiveConflict(theater)) {
    findings.push({ kind: 'activeConflict', count: theater.conflictCount72h });
  }
  if (deploymentCount > 0) {
    findings.push({ kind: 'deployments', count: deploymentCount });
  }
  if (conflictZones.length > 0) {
    findings.push({ kind: 'conflictZones', zones: conflictZones });
  }
  return findings;
};

/** `summary` explains the score, and `context` adds what else is known of the theater. */
export const assessTheater = (input: AssessmentInput) => ({
  summary: assessSummary(input),
  context: assessContext(input),
});
