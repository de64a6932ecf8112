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

const isClockSetBack = (
  { lastAttemptAt }: SourceStatus,
  now: number,
): boolean => lastAttemptAt !== null && now < lastAttemptAt;

export const isInBackoff = (status: SourceStatus, now: number): boolean =>
  status.backoffUntil !== null &&
  now < status.backoffUntil &&
  !isClockSetBack(status, now);

export const isRefreshDue = (
  source: SourceDefinition,
  status: SourceStatus,
  { now, refreshMinutes }: RefreshTiming,
): boolean => {
  if (status.lastAttemptAt === null || isClockSetBack(status, now)) {
    return true;
  }
  const minIntervalMs = status.lastError
    ? Math.min(source.minIntervalMs, RETRY_INTERVAL_MS)
    : source.minIntervalMs;
  const intervalMs = computeIntervalMs(
    { ...source, minIntervalMs },
    refreshMinutes,
  );
  return now - status.lastAttemptAt >= intervalMs - DUE_TOLERANCE_MS;
};
