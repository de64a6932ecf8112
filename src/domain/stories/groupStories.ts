import type { WorldEvent } from '../../types/event.types';
import type { Story } from '../../types/story.types';
import { groupBy } from '../../utils/collections';
import { hasEqualItems } from '../../utils/hasEqualItems';
import { isEscalation } from '../events/eventPredicates';

/** `reports` is newest first, and not empty. */
export const createStory = (reports: WorldEvent[]): Story => {
  const firstReport = reports[reports.length - 1];
  let lead = firstReport;
  let deathCount = firstReport.deathCount;
  for (let index = reports.length - 2; index >= 0; index--) {
    const report = reports[index];
    if (isEscalation(report, lead)) {
      lead = report;
    }
    if ((report.deathCount ?? 0) > (deathCount ?? 0)) {
      deathCount = report.deathCount;
    }
  }
  return {
    id: lead.storyId,
    lead,
    firstReport,
    reports,
    severity: lead.severity,
    deathCount,
  };
};

/**
 * Groups `events`, which is newest first, into stories by id. A story of
 * `previousStories` is reused if its reports are unchanged.
 */
export const indexStories = (
  events: readonly WorldEvent[],
  previousStories?: ReadonlyMap<string, Story>,
): Map<string, Story> => {
  const storiesById = new Map<string, Story>();
  groupBy(events, event => event.storyId).forEach((reports, storyId) => {
    const previous = previousStories?.get(storyId);
    storiesById.set(
      storyId,
      previous && hasEqualItems(previous.reports, reports)
        ? previous
        : createStory(reports),
    );
  });
  return storiesById;
};

/** Returns the stories of `events`, which is newest first, ordered by the time of their lead. */
export const groupStories = (
  events: readonly WorldEvent[],
  storiesById: ReadonlyMap<string, Story> = indexStories(events),
): Story[] => {
  const stories: Story[] = [];
  events.forEach(event => {
    const story = storiesById.get(event.storyId);
    if (story?.lead === event) {
      stories.push(story);
    }
  });
  return stories;
};
