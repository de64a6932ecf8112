import type { Deployment } from './deployment.types';
import type { Coordinates, LocationPrecision } from './geo.types';
import type { HazardDetails } from './hazard.types';
import type { MapLayer } from './map.types';
import type { SeverityReason } from './severity.types';
import type { TheaterId } from './theater.types';

export type EventCategory =
  'conflict' | 'unrest' | 'cyber' | 'disaster' | 'breaking';

export type Severity = 1 | 2 | 3 | 4 | 5;

export type TimeWindow = '24h' | '72h' | '7d';

/** A headline that its publisher has since replaced. */
export interface EarlierVersion {
  title: string;
  deathCount: number | null;
  /** When the next version was first fetched. */
  replacedAt: number;
}

/** A feed item. Every `...At` field in the app is in epoch milliseconds. */
export interface WorldEvent {
  id: string;
  /** The id of the story's first report. It changes if an earlier report arrives later. */
  storyId: string;
  /** Every source that delivered the event, in the order of delivery. Never empty. */
  sourceIds: string[];
  category: EventCategory;
  severity: Severity;
  /** Absent for an event that was stored in format 1. */
  severityReason?: SeverityReason;
  /** Null when the headline gives no number of dead. */
  deathCount: number | null;
  title: string;
  /** Empty when the source has none. */
  summary: string;
  sourceDomain: string;
  url: string;
  /** A hash of the guid or route by which its feed identifies the item, if that is not the URL. */
  itemKey?: string;
  publishedAt: number;
  /** When the event, or its latest escalation, was first fetched. */
  fetchedAt: number;
  /** When a revision that raised the severity or the death count was first fetched. */
  escalatedAt?: number;
  /** Oldest first. */
  earlierVersions?: EarlierVersion[];
  lat: number | null;
  lon: number | null;
  locationName: string | null;
  locationPrecision: LocationPrecision | null;
  countryCode: string | null;
  regionId: TheaterId | null;
  layer: MapLayer | null;
  /** Every country of a hazard that affects several. */
  affectedCountryCodes?: string[];
  /** Further cities that the headline gives as sites. They count for watched cities, and get no marker. */
  otherCities?: Coordinates[];
  hazard?: HazardDetails;
  /** The language that the feed declares. Absent for English. */
  language?: string;
}

/** What scores and trends need of an event that has been pruned from the cache. */
export interface PrunedEvent {
  publishedAt: number;
  category: EventCategory;
  severity: Severity;
  regionId: TheaterId;
}

export interface EventCache {
  /** Newest first. */
  items: WorldEvent[];
  prunedItems: PrunedEvent[];
  deployments: Deployment[];
}

/** Whether ingest kept each record of a source's last response, by the record's fingerprint. */
export type SeenRecords = Record<string, boolean>;
