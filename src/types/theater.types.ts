import type { Coverage } from './coverage.types';
import type { Bounds } from './geo.types';

export type TheaterId =
  | 'eastern-europe'
  | 'baltic'
  | 'levant'
  | 'persian-gulf'
  | 'red-sea-horn'
  | 'sudan'
  | 'sahel'
  | 'central-africa'
  | 'south-asia'
  | 'southeast-asia'
  | 'south-china-sea'
  | 'taiwan-strait'
  | 'korean-peninsula'
  | 'caribbean';

export type Posture = 'Low' | 'Guarded' | 'Elevated' | 'High' | 'Severe';

export type Trend = 'up' | 'flat' | 'down';

export interface TheaterDefinition {
  id: TheaterId;
  bounds: Bounds;
}

/** An uncapped score, and the share of the news that it was computed from. */
export interface CoveredScore {
  score: number;
  coverageShare: number;
}

/** A posture with everything that qualifies its label and color. */
export interface PostureRating {
  posture: Posture;
  coverage: Coverage;
  hasWar: boolean;
}

/** Derived from the event cache. Its name and assessment are translated for display. */
export interface Theater extends TheaterDefinition, PostureRating {
  riskScore: number;
  current: CoveredScore;
  /** As of 24 h earlier. */
  previous: CoveredScore;
  /** Compares uncapped scores. Null if missing news could explain the change. */
  trend: Trend | null;
  eventCount7d: number;
  conflictCount72h: number;
  /** True if disasters account for more than half of the score. */
  isDisasterDriven: boolean;
  /** The evaluation time. */
  updatedAt: number;
}
