import type { RequestPolicy } from './http.types';
import type { MapLayer } from './map.types';

export type SourceGroup =
  | 'world'
  | 'regional'
  | 'local'
  | 'aggregator'
  | 'defense'
  | 'cyber'
  | 'custom'
  | 'hazard'
  | 'advisory'
  | 'market';

type SourceRegionName =
  | 'world'
  | 'africa'
  | 'middleEast'
  | 'asiaPacific'
  | 'balkans'
  | 'americas'
  | 'latinAmerica'
  | 'southAmerica';

/** A row of the source table. Every rule that differs between sources is a field here. */
export interface SourceDefinition extends RequestPolicy {
  name: string;
  /** Equal for the feeds of one publisher. */
  publisher: string;
  kind: 'event' | 'map' | 'market' | 'advisory' | 'shipping';
  /** Selects the heading and the icon on the Sources screen, and nothing else. */
  group: SourceGroup;
  /** The endpoint that the source's adapter requests. */
  url: string;
  /** The map layer that the source supplies. */
  layer: MapLayer | null;

  /** An event counts in scores if one of its sources has this flag. */
  isScored: boolean;
  /** Recent headlines without a category are kept as breaking items. */
  suppliesBreaking: boolean;
  /** Delivers serious hazard events, so a period without any is known only while the source is current. */
  suppliesHazards: boolean;
  /** The periods that the feed's responses span count as covered. */
  givesCoverage: boolean;
  /** The feed's weight in coverage. 0 unless `givesCoverage`. */
  itemsPerDay: number;
  /** The countries that the source reports on. Null for the whole world. */
  countryCodes: readonly string[] | null;
  /** Stands for `countryCodes` on screen. Null if the countries are listed. */
  regionName: SourceRegionName | null;
  /** The theaters that the source reports on. Null for the whole world. */
  theaterIds: readonly string[] | null;

  isEnabledByDefault: boolean;
  /** The reader added the feed, and can remove it. */
  isCustom: boolean;
  /** The source is requested only while the source with this id fails or is disabled. */
  fallbackForSourceId: string | null;
  /** 0 follows the refresh setting. */
  minIntervalMs: number;
  /** After a success, pull to refresh also observes `minIntervalMs`. */
  hasStrictInterval: boolean;
  /** Null if the source is never requested in the background. */
  backgroundIntervalMs: number | null;
  /** By consecutive error count. The last value repeats. */
  rateLimitBackoffMinutes: readonly number[];
}

export type SourceErrorCode =
  | 'timeout'
  | 'network'
  | 'rateLimited'
  | 'httpStatus'
  /** HTML in place of data, as from a captive portal. */
  | 'htmlResponse'
  | 'invalidResponse'
  | 'queryRejected'
  | 'responseTooLarge'
  | 'noValidRecords'
  /** An exception in the app's own code. */
  | 'internal';

/** The serializable form of a `SourceError`. */
export interface SourceFailure {
  code: SourceErrorCode;
  httpStatus: number | null;
}

/** `retrying` has had one or two errors and no success, so it has no data that could be stale. */
export type SourceState = 'ok' | 'retrying' | 'stale' | 'failing';

/** Stored facts about a source. Its `SourceState` is derived from them. */
export interface SourceStatus {
  sourceId: string;
  lastAttemptAt: number | null;
  lastSuccessAt: number | null;
  /** Null after a success. */
  lastError: SourceFailure | null;
  /** The error of a request whose records are missing from the last response. */
  partialError?: SourceFailure;
  /** Partial responses count too. */
  consecutiveErrorCount: number;
  backoffUntil: number | null;
  /** The valid records of the last response. */
  recordCount: number;
  /** The valid records that were stored. Absent for a source that stores all of them. */
  keptCount?: number;
  skippedCount: number;
}

export interface SourceHealth {
  definition: SourceDefinition;
  status: SourceStatus;
  /** Null before the first success or error, and on standby. */
  state: SourceState | null;
  isEnabled: boolean;
  /** The source is a fallback, and its primary source works. */
  isOnStandby: boolean;
}

export interface LogEntry {
  loggedAt: number;
  level: 'warning' | 'error';
  /** A source id, or `app` for an error that belongs to no source. */
  scope: string;
  message: string;
}
