import type {
  SourceDefinition,
  SourceFailure,
  SourceState,
  SourceStatus,
} from '../../types/sourceStatus.types';
import { MINUTE_MS } from '../../utils/time';

const FAILING_ERROR_COUNT = 3;
const STALE_INTERVAL_COUNT = 3;

// By consecutive error count; the last value repeats. Errors other than a rate limit
// often come from the phone's network, so the reader may retry them at once.
const ERROR_BACKOFF_MINUTES = [0, 0, 1, 2, 5, 15];

export interface RefreshTiming {
  now: number;
  refreshMinutes: number;
}

export const createSourceStatus = (sourceId: string): SourceStatus => ({
  sourceId,
  lastAttemptAt: null,
  lastSuccessAt: null,
  lastError: null,
  consecutiveErrorCount: 0,
  backoffUntil: null,
  recordCount: 0,
  skippedCount: 0,
});

export const computeIntervalMs = (
  source: SourceDefinition,
  refreshMinutes: number,
): number => Math.max(refreshMinutes * MINUTE_MS, source.minIntervalMs);

const computeBackoffUntil = (
  source: SourceDefinition,
  { consecutiveErrorCount }: SourceStatus,
  failure: SourceFailure,
  now: number,
): number | null => {
  const schedule =
    failure.code === 'rateLimited'
      ? source.rateLimitBackoffMinutes
      : ERROR_BACKOFF_MINUTES;
  const backoffMinutes =
    schedule[Math.min(consecutiveErrorCount, schedule.length - 1)];
  return backoffMinutes > 0 ? now + backoffMinutes * MINUTE_MS : null;
};

interface Outcome {
  source: SourceDefinition;
  requestedAt: number;
  now: number;
}

export const recordFailure = (
  status: SourceStatus,
  { source, requestedAt, now, failure }: Outcome & { failure: SourceFailure },
): SourceStatus => ({
  ...status,
  lastAttemptAt: requestedAt,
  lastError: failure,
  partialError: undefined,
  consecutiveErrorCount: status.consecutiveErrorCount + 1,
  backoffUntil: computeBackoffUntil(source, status, failure, now),
});

interface Success extends Outcome {
  /** Absent for HTTP 304, which keeps the previous counts. */
  recordCount?: number;
  keptCount?: number;
  skipReasons: string[];
  partialError?: { failure: SourceFailure };
}

/** A partial response is a success that is retried, and backed off, like its error. */
export const recordSuccess = (
  status: SourceStatus,
  success: Success,
): SourceStatus => {
  const { source, requestedAt, now, recordCount, keptCount } = success;
  const partialError = success.partialError?.failure;
  return {
    ...status,
    lastAttemptAt: requestedAt,
    lastSuccessAt: now,
    lastError: null,
    partialError,
    consecutiveErrorCount: partialError ? status.consecutiveErrorCount + 1 : 0,
    backoffUntil: partialError
      ? computeBackoffUntil(source, status, partialError, now)
      : null,
    ...(recordCount !== undefined && {
      recordCount,
      keptCount,
      skippedCount: success.skipReasons.length,
    }),
  };
};

export const resetSuccess = (status: SourceStatus): SourceStatus => ({
  ...status,
  lastSuccessAt: null,
  recordCount: 0,
  keptCount: undefined,
  skippedCount: 0,
});

/** Returns null for a source that has had neither a success nor an error. */
export const computeSourceState = (
  source: SourceDefinition,
  { lastError, lastSuccessAt, consecutiveErrorCount }: SourceStatus,
  { now, refreshMinutes }: RefreshTiming,
): SourceState | null => {
  if (lastError && consecutiveErrorCount >= FAILING_ERROR_COUNT) {
    return 'failing';
  }
  if (lastSuccessAt === null) {
    return lastError ? 'retrying' : null;
  }
  const maxAgeMs =
    STALE_INTERVAL_COUNT * computeIntervalMs(source, refreshMinutes);
  // The difference is negative after the clock has been set back.
  return lastError || Math.abs(now - lastSuccessAt) > maxAgeMs ? 'stale' : 'ok';
};
