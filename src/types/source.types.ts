import type { EventCategory, Severity } from './event.types';
import type { Coordinates } from './geo.types';
import type { MapFeature, MapLayer } from './map.types';
import type { PricePoint, Quote } from './market.types';
import type { Deployment } from './deployment.types';

/** Adapter state that is persisted between requests, such as an ETag. */
export type SourceCursor = Record<string, string>;

export interface SourceRequest {
  now: number;
  /** Aborted on timeout and on cancellation. */
  signal: AbortSignal;
  lastSuccessAt: number | null;
  /** The cursor of the last successful response. Empty before the first. */
  cursor: SourceCursor;
}

/** The records of a response are untrusted until ingest has validated them. */
interface SourceResponse {
  /** One message for each record that the adapter could not map. */
  skipReasons: string[];
  cursor?: SourceCursor;
}

export interface NewsRecord {
  url: string;
  title: string;
  summary: string;
  /** Null when the date is missing or unreadable. */
  publishedAt: number | null;
  /** The publisher's section labels, such as "Sports". */
  sections?: string[];
  /** The category and upper tone bound of the query that returned the record. */
  queriedCategory?: EventCategory;
  queriedTone?: number;
}

/** HTTP 304 is a response without records. */
export interface EventResponse extends SourceResponse {
  records: NewsRecord[];
  isNotModified?: boolean;
  feedTitle?: string;
  /** The rows of the newest fleet tracker in the response. */
  deployments?: Deployment[];
}

/** A hazard that also belongs in the feed. `id` becomes the event id. */
export interface HazardRecord extends Coordinates {
  id: string;
  url: string;
  title: string;
  summary: string;
  publishedAt: number;
  severity: Severity;
  locationName: string | null;
  countryCode: string | null;
  layer: MapLayer | null;
}

export interface MapResponse extends SourceResponse {
  features: MapFeature[];
  hazards: HazardRecord[];
  /**
   * The response is complete from this time on, so it replaces the source's
   * cached records in that period. Null stands for the last 7 days.
   */
  completeSince: number | null;
}

export interface EventSource {
  kind: 'event';
  id: string;
  fetchEvents(request: SourceRequest): Promise<EventResponse>;
}

export interface MapSource {
  kind: 'map';
  id: string;
  fetchFeatures(request: SourceRequest): Promise<MapResponse>;
}

export interface QuoteResponse extends SourceResponse {
  quotes: Quote[];
  /** The error of a batch whose quotes are missing from `quotes`. */
  batchError?: Error;
}

export interface HistoryRequest {
  symbol: string;
  signal: AbortSignal;
}

export interface MarketSource {
  kind: 'market';
  id: string;
  fetchQuotes(request: SourceRequest): Promise<QuoteResponse>;
  /** The shorter chart ranges come from a quote's own history. */
  fetchMonthHistory(request: HistoryRequest): Promise<PricePoint[]>;
}

export type Source = EventSource | MapSource | MarketSource;
