import type { WorldEvent } from '../../types/event.types';

const MAX_SEVERITY = 5;

export interface Story {
  /** The report that represents the story: the newest of its most severe. */
  lead: WorldEvent;
  /** Every report, `lead` included, newest first. */
  reports: WorldEvent[];
}

/** Groups `events`, which is newest first, into stories ordered by the time of their lead. */
export const groupStories = (events: readonly WorldEvent[]): Story[] => {
  const storiesById = new Map<string, Story>();
  events.forEach(event => {
    const story = storiesById.get(event.storyId);
    if (!story) {
      storiesById.set(event.storyId, { lead: event, reports: [event] });
      return;
    }
    story.reports.push(event);
    if (event.severity > story.lead.severity) {
      story.lead = event;
      // A Map iterates in insertion order, so this moves the story to its new lead's position.
      storiesById.delete(event.storyId);
      storiesById.set(event.storyId, story);
    }
  });
  return Array.from(storiesById.values());
};

/** Minor earthquakes of one swarm share a story. */
export const isMinorEarthquake = ({ layer, severity }: WorldEvent): boolean =>
  layer === 'earthquakes' && severity === 1;

/** Counts the other earthquakes of a swarm, or the other outlets of any other story. */
export const countRelatedReports = ({ lead, reports }: Story): number =>
  isMinorEarthquake(lead)
    ? reports.filter(isMinorEarthquake).length - 1
    : new Set(reports.map(event => event.sourceDomain)).size - 1;

/** Orders by severity, then by report count, then by time, each descending. */
const compareStoryImportance = (a: Story, b: Story): number =>
  b.lead.severity - a.lead.severity ||
  b.reports.length - a.reports.length ||
  b.lead.publishedAt - a.lead.publishedAt;

/** Returns the `count` most important stories, without sorting those of a lower severity. */
export const findTopStories = (
  stories: readonly Story[],
  count: number,
): Story[] => {
  const candidates: Story[] = [];
  for (
    let severity = MAX_SEVERITY;
    severity > 0 && candidates.length < count;
    severity--
  ) {
    candidates.push(
      ...stories.filter(story => story.lead.severity === severity),
    );
  }
  return candidates.sort(compareStoryImportance).slice(0, count);
};
