import type {
  SourceDefinition,
  SourceFailure,
  SourceState,
  SourceStatus,
} from '../../types/sourceStatus.types';
import { MINUTE_MS } from '../../utils/time';

const FAILING_ERROR_COUNT = 3;
const STALE_INTERVAL_COUNT = 3;

// Backoff in minutes by consecutive error count. The last value repeats.
const RATE_LIMIT_BACKOFF_MINUTES = [5, 5, 15, 30, 60];
// Yahoo blocks an address for 15 minutes or more.
const MARKET_RATE_LIMIT_BACKOFF_MINUTES = [15, 30, 60];
// Other errors often come from the phone's network, so the reader may retry them at once.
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

/** True for the sources whose coverage is broad enough to support a risk score. */
export const isScoringSource = ({
  group,
}: Pick<SourceDefinition, 'group'>): boolean =>
  group === 'world' || group === 'regional' || group === 'aggregator';

export const computeIntervalMs = (
  source: SourceDefinition,
  refreshMinutes: number,
): number => Math.max(refreshMinutes * MINUTE_MS, source.minIntervalMs);

const getBackoffSchedule = (
  source: SourceDefinition,
  failure: SourceFailure,
): number[] => {
  if (failure.code !== 'rateLimited') {
    return ERROR_BACKOFF_MINUTES;
  }
  return source.group === 'market'
    ? MARKET_RATE_LIMIT_BACKOFF_MINUTES
    : RATE_LIMIT_BACKOFF_MINUTES;
};

export const applySuccess = (
  status: SourceStatus,
  now: number,
): SourceStatus => ({
  ...status,
  lastSuccessAt: now,
  lastError: null,
  consecutiveErrorCount: 0,
  backoffUntil: null,
});

export const applyFailure = (
  source: SourceDefinition,
  status: SourceStatus,
  failure: SourceFailure,
  now: number,
): SourceStatus => {
  const schedule = getBackoffSchedule(source, failure);
  const backoffMinutes =
    schedule[Math.min(status.consecutiveErrorCount, schedule.length - 1)];
  return {
    ...status,
    lastError: failure,
    consecutiveErrorCount: status.consecutiveErrorCount + 1,
    backoffUntil: backoffMinutes > 0 ? now + backoffMinutes * MINUTE_MS : null,
  };
};

export const resetSuccess = (status: SourceStatus): SourceStatus => ({
  ...status,
  lastSuccessAt: null,
  recordCount: 0,
  skippedCount: 0,
});

/** Returns null for a source that has neither answered nor failed yet. */
export const computeSourceState = (
  source: SourceDefinition,
  status: SourceStatus,
  { now, refreshMinutes }: RefreshTiming,
): SourceState | null => {
  if (status.consecutiveErrorCount > 0) {
    return status.consecutiveErrorCount >= FAILING_ERROR_COUNT
      ? 'failing'
      : 'stale';
  }
  if (status.lastSuccessAt === null) {
    return null;
  }
  const maxAgeMs =
    STALE_INTERVAL_COUNT * computeIntervalMs(source, refreshMinutes);
  // The difference is negative after the clock has been set back.
  return Math.abs(now - status.lastSuccessAt) > maxAgeMs ? 'stale' : 'ok';
};
