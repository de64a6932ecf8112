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

/** Derived from the event cache. Its name and assessment are translated for display. */
export interface Theater extends TheaterDefinition {
  posture: Posture;
  riskScore: number;
  uncappedScore: number;
  /** As of 24 h earlier. Null until news has been collected for 24 h. */
  previousUncappedScore: number | null;
  /** The change of `riskScore` in 24 h. Null until news has been collected for 24 h. */
  scoreChange: number | null;
  /** `flat` while `scoreChange` is null. */
  trend: Trend;
  eventCount7d: number;
  conflictCount72h: number;
  /** The severity reported in a sliding 24 h window, across 7 days, oldest first. */
  activity: number[];
  /** The evaluation time. */
  updatedAt: number;
}
