import { DEFAULT_TIMEOUT_MS } from '../../config/sources';
import type {
  SourceDefinition,
  SourceStatus,
} from '../../types/sourceStatus.types';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { computeIntervalMs, type RefreshTiming } from './sourceStatus';

/** Keeps timer jitter from postponing a request by a whole scheduler tick. */
const DUE_TOLERANCE_MS = 2 * SECOND_MS;

/** The intervals after the first and the second error. Later retries follow the usual interval. */
const QUICK_RETRY_INTERVALS_MS = [MINUTE_MS, 5 * MINUTE_MS];

/** No progress indicator waits for such a source. */
export const hasExtendedTimeout = ({ timeoutMs }: SourceDefinition): boolean =>
  timeoutMs > DEFAULT_TIMEOUT_MS;

const isClockSetBack = (
  { lastAttemptAt }: SourceStatus,
  now: number,
): boolean => lastAttemptAt !== null && now < lastAttemptAt;

export const isInBackoff = (status: SourceStatus, now: number): boolean =>
  status.backoffUntil !== null &&
  now < status.backoffUntil &&
  !isClockSetBack(status, now);

const computeDueAt = (
  { lastAttemptAt, consecutiveErrorCount }: SourceStatus,
  intervalMs: number,
): number => {
  if (lastAttemptAt === null) {
    return -Infinity;
  }
  const retryIntervalMs =
    QUICK_RETRY_INTERVALS_MS[consecutiveErrorCount - 1] ?? Infinity;
  return lastAttemptAt + Math.min(intervalMs, retryIntervalMs);
};

const hasIntervalElapsed = (
  status: SourceStatus,
  intervalMs: number,
  now: number,
): boolean =>
  isClockSetBack(status, now) ||
  now >= computeDueAt(status, intervalMs) - DUE_TOLERANCE_MS;

export const isRefreshDue = (
  source: SourceDefinition,
  status: SourceStatus,
  { now, refreshMinutes }: RefreshTiming,
): boolean =>
  hasIntervalElapsed(status, computeIntervalMs(source, refreshMinutes), now);

export const isBackgroundRefreshDue = (
  { backgroundIntervalMs }: SourceDefinition,
  status: SourceStatus,
  now: number,
): boolean =>
  backgroundIntervalMs !== null &&
  hasIntervalElapsed(status, backgroundIntervalMs, now);

export const isManualRefreshDue = (
  { hasStrictInterval, minIntervalMs }: SourceDefinition,
  status: SourceStatus,
  now: number,
): boolean =>
  !hasStrictInterval ||
  status.consecutiveErrorCount > 0 ||
  hasIntervalElapsed(status, minIntervalMs, now);

/** Returns the time of the automatic request that follows a backoff, or null without a backoff. */
export const computeRetryAt = (
  source: SourceDefinition,
  status: SourceStatus,
  refreshMinutes: number,
): number | null =>
  status.backoffUntil === null
    ? null
    : Math.max(
        status.backoffUntil,
        computeDueAt(status, computeIntervalMs(source, refreshMinutes)),
      );
