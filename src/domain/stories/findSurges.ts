import type { WorldEvent } from '../../types/event.types';
import type { Story, Surge } from '../../types/story.types';
import { groupBy } from '../../utils/collections';
import { createLazyGetter } from '../../utils/createLazyGetter';
import { HOUR_MS } from '../../utils/time';
import { sliceByTime } from '../events/sliceByTime';
import { groupStories } from './groupStories';
import { countPublishers } from './publishers';

const WINDOW_HOURS = 6;
const MIN_REPORT_COUNT = 4;
const MIN_PUBLISHER_COUNT = 3;
const MIN_RATE_RATIO = 4;
const MIN_COVERED_HOURS = 48;

interface SurgeContext {
  now: number;
  /** The hours of the last week that the feeds of `sourceIds` covered. */
  coveredHours: number;
  /** The sources whose reports count. */
  sourceIds: ReadonlySet<string>;
}

const findMainStory = (reports: WorldEvent[]): Story =>
  groupStories(reports).sort(
    (first, second) =>
      countPublishers(second) - countPublishers(first) ||
      second.severity - first.severity,
  )[0];

/** Returns the current surges in `events`, which is newest first: at most one for each country, largest first. */
export const findSurges = (
  events: readonly WorldEvent[],
  { now, coveredHours, sourceIds }: SurgeContext,
): Surge[] => {
  if (coveredHours < MIN_COVERED_HOURS) {
    return [];
  }
  const isCounted = (event: WorldEvent): boolean =>
    event.category !== 'breaking' &&
    event.sourceIds.some(sourceId => sourceIds.has(sourceId));

  // Most refreshes have no candidate, and need no pass over the week.
  const getWeekReportsByCountry = createLazyGetter(() =>
    groupBy(events.filter(isCounted), event => event.countryCode),
  );
  const computeHourlyRate = (countryCode: string): number =>
    (getWeekReportsByCountry().get(countryCode)?.length ?? 0) / coveredHours;

  const recentReports = sliceByTime(
    events,
    now - WINDOW_HOURS * HOUR_MS,
    now,
  ).filter(isCounted);
  const reportGroups = Array.from(
    groupBy(
      recentReports,
      ({ countryCode, category }) => `${countryCode} ${category}`,
    ).values(),
  ).sort((first, second) => second.length - first.length);

  const surges: Surge[] = [];
  for (const reports of reportGroups) {
    const [{ countryCode, category }] = reports;
    const publisherCount = countPublishers({ reports });
    if (
      countryCode !== null &&
      reports.length >= MIN_REPORT_COUNT &&
      publisherCount >= MIN_PUBLISHER_COUNT &&
      !surges.some(surge => surge.countryCode === countryCode) &&
      reports.length / WINDOW_HOURS >=
        MIN_RATE_RATIO * computeHourlyRate(countryCode)
    ) {
      const { id, lead } = findMainStory(reports);
      surges.push({
        countryCode,
        category,
        storyId: id,
        eventId: lead.id,
        publisherCount,
      });
    }
  }
  return surges;
};
