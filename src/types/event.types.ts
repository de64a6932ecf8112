import type { Deployment } from './deployment.types';
import type { LocationPrecision } from './geo.types';
import type { MapLayer } from './map.types';
import type { TheaterId } from './theater.types';

export type EventCategory =
  'conflict' | 'unrest' | 'cyber' | 'disaster' | 'breaking';

export type Severity = 1 | 2 | 3 | 4 | 5;

export type TimeWindow = '24h' | '72h' | '7d';

/** A feed item. Every `...At` field in the app is in epoch milliseconds. */
export interface WorldEvent {
  id: string;
  /** Shared by all reports of one story. Equal to `id` for the first report. */
  storyId: string;
  sourceId: string;
  category: EventCategory;
  severity: Severity;
  title: string;
  /** Empty when the source has none. */
  summary: string;
  sourceDomain: string;
  url: string;
  publishedAt: number;
  /** When the event was first fetched, or when a revision last raised its severity. */
  fetchedAt: number;
  lat: number | null;
  lon: number | null;
  locationName: string | null;
  locationPrecision: LocationPrecision | null;
  countryCode: string | null;
  regionId: TheaterId | null;
  layer: MapLayer | null;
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
