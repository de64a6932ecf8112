import type {
  HighSeverityEventType,
  SeverityReason,
} from '../../../types/severity.types';
import type { Fact, Status } from '../facts/facts.types';

export interface Rating {
  /** On GDELT's scale, where lower is more negative. */
  tone: number;
  reason: SeverityReason;
}

/** Matches a fact that has `status`, and `type` and `minQuantity` if the rule gives them. */
interface ToneRule extends Rating {
  status: Status;
  type?: Fact['type'];
  minQuantity?: number;
}

export const MIN_MASS_CASUALTY_COUNT = 10;
export const INCIDENT_TONE = -3;

const rateEvents = (tone: number, types: HighSeverityEventType[]): ToneRule[] =>
  types.map(type => ({ status: 'occurred', type, tone, reason: type }));

/** The first rule that any fact matches decides. */
// prettier-ignore
export const TONE_RULES: readonly ToneRule[] = [
  { status: 'occurred', type: 'deaths', minQuantity: MIN_MASS_CASUALTY_COUNT, tone: -7, reason: 'massCasualties' },
  ...rateEvents(-7, [
    'nuclearOrChemicalAttack', 'nuclearAccident', 'invasion', 'coup', 'governmentFall', 'assassination',
    'interstateStrike', 'massAirAttack', 'waterwayClosure', 'massacre', 'catastrophe',
  ]),
  { status: 'occurred', type: 'magnitude', minQuantity: 7.8, tone: -7, reason: 'strongEarthquake' },
  { status: 'occurred', type: 'deaths', tone: -5, reason: 'deaths' },
  ...rateEvents(-5, [
    'nuclearTest', 'assassinationAttempt', 'massAttack', 'parliamentStormed', 'healthEmergency',
    'airDisaster', 'shipwreck', 'damFailure', 'internetShutdown', 'cyberDisruption', 'blackout',
    'stampede', 'cityCapture', 'infrastructureDamage',
  ]),
  { status: 'occurred', type: 'endangered', minQuantity: 10, tone: -5, reason: 'livesAtRisk' },
  { status: 'occurred', type: 'injured', minQuantity: 100, tone: -5, reason: 'livesAtRisk' },
  { status: 'occurred', type: 'affected', minQuantity: 100_000, tone: -5, reason: 'manyAffected' },
  { status: 'occurred', type: 'magnitude', minQuantity: 7, tone: -5, reason: 'strongEarthquake' },
  { status: 'occurred', tone: INCIDENT_TONE, reason: 'incident' },
  { status: 'discussed', tone: 1, reason: 'commentary' },
  { status: 'cumulative', tone: 1, reason: 'cumulative' },
  { status: 'background', tone: INCIDENT_TONE, reason: 'incident' },
  { status: 'denied', tone: -1, reason: 'denied' },
  { status: 'threatened', tone: -1, reason: 'threatened' },
  { status: 'past', tone: -1, reason: 'past' },
];

export const DEFAULT_RATING: Rating = { tone: -1, reason: 'development' };
