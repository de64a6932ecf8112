import type { WorldEvent } from '../../types/event.types';
import { groupStories, type Story } from '../events/groupStories';

/** Returns the stories that have only new reports, or whose severity a new report has raised. */
export const findNewStories = (
  events: readonly WorldEvent[],
  isNew: (event: WorldEvent) => boolean,
): Story[] => {
  const storyIds = new Set(events.filter(isNew).map(({ storyId }) => storyId));
  return groupStories(
    events.filter(({ storyId }) => storyIds.has(storyId)),
  ).filter(({ lead, reports }) =>
    reports.every(report => isNew(report) || report.severity < lead.severity),
  );
};
