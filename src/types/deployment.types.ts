import type { Coordinates } from './geo.types';
import type { TheaterId } from './theater.types';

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
  /** The country or alliance whose forces they are. Null when the source names none. */
  operatorCode: string | null;
  /** The unit as the source names it, such as "USS Example (CVN-99)". */
  unitName: string | null;
  locationName: string;
  countryCode: string | null;
  reportedAt: number;
  sourceUrl: string;
}
