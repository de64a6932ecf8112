import type { LocationPrecision } from './geo.types';
import type { MapLayer } from './map.types';
import type { Deployment, PrunedEvent, TheaterId } from './theater.types';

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

export interface EventCache {
  /** Newest first. */
  items: WorldEvent[];
  prunedItems: PrunedEvent[];
  deployments: Deployment[];
}

export interface FeedFilters {
  query: string;
  /** An empty list matches every category. */
  categories: EventCategory[];
  regionId: TheaterId | null;
  window: TimeWindow;
  /** Limits the feed to high-severity events. */
  isSeriousOnly: boolean;
}
