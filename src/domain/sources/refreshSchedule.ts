import { DEFAULT_TIMEOUT_MS } from '../../config/sources';
import type {
  SourceDefinition,
  SourceStatus,
} from '../../types/sourceStatus.types';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { computeIntervalMs, type RefreshTiming } from './sourceStatus';

/** Keeps timer jitter from postponing a request by a whole scheduler tick. */
const DUE_TOLERANCE_MS = 2 * SECOND_MS;

/** A failed source is retried this soon, even if its minimum interval is longer. */
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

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
  source: SourceDefinition,
  { lastAttemptAt, lastError }: SourceStatus,
  refreshMinutes: number,
): number => {
  if (lastAttemptAt === null) {
    return -Infinity;
  }
  const minIntervalMs = lastError
    ? Math.min(source.minIntervalMs, RETRY_INTERVAL_MS)
    : source.minIntervalMs;
  return (
    lastAttemptAt +
    computeIntervalMs({ ...source, minIntervalMs }, refreshMinutes)
  );
};

export const isRefreshDue = (
  source: SourceDefinition,
  status: SourceStatus,
  { now, refreshMinutes }: RefreshTiming,
): boolean =>
  isClockSetBack(status, now) ||
  now >= computeDueAt(source, status, refreshMinutes) - DUE_TOLERANCE_MS;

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
        computeDueAt(source, status, refreshMinutes),
      );
