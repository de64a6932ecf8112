import { EVENT_RETENTION_MS } from '../../config/events';
import { DAY_MS } from '../../utils/time';

export interface BriefPeriod {
  kind: 'lastDay' | 'lastWeek' | 'sinceVisit';
  startedAt: number;
}

/** Starts at the previous visit, but no earlier than the cache does. The first visit covers a day. */
export const computeBriefPeriod = (
  previousVisitEndedAt: number | null,
  updatedAt: number,
): BriefPeriod => {
  if (previousVisitEndedAt === null) {
    return { kind: 'lastDay', startedAt: updatedAt - DAY_MS };
  }
  const cacheStartedAt = updatedAt - EVENT_RETENTION_MS;
  return previousVisitEndedAt < cacheStartedAt
    ? { kind: 'lastWeek', startedAt: cacheStartedAt }
    : { kind: 'sinceVisit', startedAt: previousVisitEndedAt };
};
