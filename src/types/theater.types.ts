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
  | 'airDefence'
  | 'missile'
  | 'armour'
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
