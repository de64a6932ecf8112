import {
  HIGH_SEVERITY_EVENT_TYPES,
  type SeverityReason,
} from '../../../types/severity.types';
import type { Fact, Status } from '../facts/facts.types';

export interface Rating {
  /** On GDELT's scale, where lower is more negative. */
  tone: number;
  reason: SeverityReason;
}

/** Matches a fact that has `status`, and one of `types` and `minQuantity` if the rule gives them. */
export interface ToneRule {
  status: Status;
  types?: readonly Fact['type'][];
  minQuantity?: number;
  tone: number;
  /** If absent, `types` are high-severity event types, and that of the fact is the reason. */
  reason?: SeverityReason;
}

export const MIN_MASS_CASUALTY_COUNT = 10;
export const INCIDENT_TONE = -3;

const ESCALATIONS: Fact['type'][] = [
  'nuclearOrChemicalAttack',
  'nuclearAccident',
  'invasion',
  'coup',
  'governmentFall',
  'assassination',
  'interstateStrike',
  'massAirAttack',
  'waterwayClosure',
  'massacre',
  'catastrophe',
];

/** The first rule that any fact matches decides. */
// prettier-ignore
export const TONE_RULES: readonly ToneRule[] = [
  { status: 'occurred', types: ['deaths'], minQuantity: MIN_MASS_CASUALTY_COUNT, tone: -7, reason: 'massCasualties' },
  { status: 'occurred', types: ESCALATIONS, tone: -7 },
  { status: 'occurred', types: ['magnitude'], minQuantity: 7.8, tone: -7, reason: 'strongEarthquake' },
  { status: 'occurred', types: ['deaths'], tone: -5, reason: 'deaths' },
  { status: 'occurred', types: HIGH_SEVERITY_EVENT_TYPES, tone: -5 },
  { status: 'occurred', types: ['endangered'], minQuantity: 10, tone: -5, reason: 'livesAtRisk' },
  { status: 'occurred', types: ['injured'], minQuantity: 100, tone: -5, reason: 'livesAtRisk' },
  { status: 'occurred', types: ['affected'], minQuantity: 100_000, tone: -5, reason: 'manyAffected' },
  { status: 'occurred', types: ['magnitude'], minQuantity: 7, tone: -5, reason: 'strongEarthquake' },
  { status: 'occurred', tone: INCIDENT_TONE, reason: 'incident' },
  { status: 'discussed', tone: 1, reason: 'commentary' },
  { status: 'cumulative', tone: 1, reason: 'cumulative' },
  { status: 'background', tone: INCIDENT_TONE, reason: 'incident' },
  { status: 'denied', tone: -1, reason: 'denied' },
  { status: 'threatened', tone: -1, reason: 'threatened' },
  { status: 'past', tone: -1, reason: 'past' },
];

export const DEFAULT_RATING: Rating = { tone: -1, reason: 'development' };
