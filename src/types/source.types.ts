import type { TravelAdvisory } from './advisory.types';
import type { Deployment } from './deployment.types';
import type { EventCategory, Severity } from './event.types';
import type { Coordinates } from './geo.types';
import type { HazardDetails } from './hazard.types';
import type { RequestScheduler } from './http.types';
import type { MapFeature, MapLayer } from './map.types';
import type { PricePoint, Quote } from './market.types';
import type { ChokepointTraffic } from './shipping.types';

/** Adapter state that is persisted between requests, such as an ETag. */
export type SourceCursor = Record<string, string>;

export interface SourceRequest {
  now: number;
  scheduleRequest: RequestScheduler;
  /** Lets input and rendering run between the batches of a long response. */
  yieldToEventLoop(): Promise<void>;
  lastSuccessAt: number | null;
  consecutiveErrorCount: number;
  /** The cursor of the last successful response. Empty before the first. */
  cursor: SourceCursor;
}

/** The records of a response are untrusted until ingest has validated them. */
interface SourceResponse {
  /** One message for each record that the adapter could not map. */
  skipReasons: string[];
  cursor?: SourceCursor;
  /** The error of a page or batch whose records are missing from this response. */
  partialError?: Error;
}

export interface NewsRecord {
  url: string;
  title: string;
  summary: string;
  /** Null when the date is missing or unreadable. */
  publishedAt: number | null;
  /** The feed's own id of the item. */
  guid?: string;
  /** The primary subtag of the declared language, in lower case, such as `fr`. */
  language?: string;
  /** The publisher's section labels, such as "Sports". */
  sections?: string[];
  /** The category and upper tone bound of the query that returned the record. */
  queriedCategory?: EventCategory;
  queriedTone?: number;
}

/** A feed that a web page links to. */
export interface AdvertisedFeed {
  url: string;
  /** Empty if the page gives none. */
  title: string;
}

/** HTTP 304 is a response without records. */
export interface EventResponse extends SourceResponse {
  records: NewsRecord[];
  isNotModified?: boolean;
  /** Ingest keeps only the first records that have a category, up to this count. */
  maxKeptCount?: number;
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
  category: 'disaster' | 'conflict';
  severity: Severity;
  locationName: string | null;
  countryCode: string | null;
  affectedCountryCodes?: string[];
  layer: MapLayer | null;
  hazard: HazardDetails;
  /** Other ids under which the provider lists the same hazard. */
  aliasIds?: string[];
}

export interface MapResponse extends SourceResponse {
  features: MapFeature[];
  hazards: HazardRecord[];
  /**
   * The response is complete from this time on, so it replaces the source's
   * cached records in that period. Null stands for the last 7 days, and
   * `Infinity` replaces nothing.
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
}

export interface HistoryRequest {
  symbol: string;
  scheduleRequest: RequestScheduler;
}

export interface MarketSource {
  kind: 'market';
  id: string;
  fetchQuotes(request: SourceRequest): Promise<QuoteResponse>;
  /** The shorter chart ranges come from a quote's own history. */
  fetchMonthHistory(request: HistoryRequest): Promise<PricePoint[]>;
}

export interface AdvisoryResponse extends SourceResponse {
  advisories: TravelAdvisory[];
}

export interface AdvisorySource {
  kind: 'advisory';
  id: string;
  fetchAdvisories(request: SourceRequest): Promise<AdvisoryResponse>;
}

export interface ShippingResponse extends SourceResponse {
  chokepoints: ChokepointTraffic[];
}

export interface ShippingSource {
  kind: 'shipping';
  id: string;
  fetchChokepointTraffic(request: SourceRequest): Promise<ShippingResponse>;
}

export type Source =
  EventSource | MapSource | MarketSource | AdvisorySource | ShippingSource;
