import type { MapLayer } from './map.types';

export type SourceGroup =
  | 'world'
  | 'regional'
  | 'aggregator'
  | 'defense'
  | 'cyber'
  | 'custom'
  | 'hazard'
  | 'market';

export interface SourceDefinition {
  id: string;
  name: string;
  group: SourceGroup;
  /** The endpoint that the source's adapter requests. */
  url: string;
  /** 0 follows the refresh setting. */
  minIntervalMs: number;
  timeoutMs: number;
  /** The map layer that the source supplies. */
  layer: MapLayer | null;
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

export type SourceState = 'ok' | 'stale' | 'failing';

/** Stored facts about a source. Its `SourceState` is derived from them. */
export interface SourceStatus {
  sourceId: string;
  lastAttemptAt: number | null;
  lastSuccessAt: number | null;
  /** Null after a success. */
  lastError: SourceFailure | null;
  consecutiveErrorCount: number;
  backoffUntil: number | null;
  recordCount: number;
  skippedCount: number;
}

export interface SourceHealth {
  definition: SourceDefinition;
  status: SourceStatus;
  /** Null before the source has answered or failed. */
  state: SourceState | null;
  isEnabled: boolean;
}

export interface LogEntry {
  loggedAt: number;
  level: 'warning' | 'error';
  /** A source id, or `app` for a rendering error. */
  scope: string;
  message: string;
}
