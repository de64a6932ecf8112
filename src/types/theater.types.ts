import type { EventCategory, Severity } from './event.types';
import type { Bounds, Coordinates } from './geo.types';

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

/** What scores and trends need of an event that has been pruned from the cache. */
export interface PrunedEvent {
  publishedAt: number;
  category: EventCategory;
  severity: Severity;
  regionId: TheaterId;
}

export type AssetType =
  | 'carrier'
  | 'amphibious'
  | 'warship'
  | 'submarine'
  | 'fighter'
  | 'bomber'
  | 'aircraft'
  | 'helicopter'
  | 'drone'
  | 'airDefense'
  | 'missile'
  | 'armor'
  | 'troops';

export interface Deployment extends Coordinates {
  id: string;
  origin: 'fleetTracker' | 'headline';
  theaterId: TheaterId;
  assetType: AssetType;
  /** The unit as the source names it, such as "USS Example (CVN-99)". */
  unitName: string | null;
  locationName: string;
  countryCode: string | null;
  reportedAt: number;
  sourceUrl: string;
}
