import type { Story } from '../../types/story.types';
import { isMinorEarthquake } from './eventPredicates';

export { groupStories } from '../stories/groupStories';
export { isMinorEarthquake, type Story };

const MAX_SEVERITY = 5;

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
