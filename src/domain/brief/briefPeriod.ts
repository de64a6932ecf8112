import { EVENT_RETENTION_MS } from '../../config/events';
import type { BriefPeriodName } from '../../types/brief.types';
import type { WorldEvent } from '../../types/event.types';
import type { Story } from '../../types/story.types';
import { isEscalation } from '../events/eventPredicates';

/** The brief opens on the time since the previous visit, if there is one that the cache reaches back to. */
export const getDefaultPeriodName = (
  previousVisitEndedAt: number | null,
  now: number,
): BriefPeriodName => {
  if (previousVisitEndedAt === null) {
    return '24h';
  }
  return now - previousVisitEndedAt > EVENT_RETENTION_MS ? '7d' : 'lastVisit';
};

/** True if `story` has only new reports, or a new report that escalates all the others. */
export const isNewStory = (
  { lead, reports }: Story,
  isNewEvent: (event: WorldEvent) => boolean,
): boolean =>
  isNewEvent(lead) &&
  reports.every(report => isNewEvent(report) || isEscalation(lead, report));
