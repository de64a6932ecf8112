import { startOfDay } from 'date-fns/startOfDay';
import type { WorldEvent } from '../../types/event.types';
import { countRelatedReports, type Story } from '../events/groupStories';

export const FEED_PAGE_SIZE = 50;

export type FeedRow = { key: string } & (
  | { type: 'day'; startTime: number; storyCount: number }
  | { type: 'visit'; endedAt: number }
  | { type: 'story'; event: WorldEvent; relatedCount: number }
);

interface FeedRowOptions {
  pageCount: number;
  previousVisitEndedAt: number | null;
}

/** `storyCount` includes the day's stories on pages that are not loaded yet. */
const createDayRow = (stories: readonly Story[], firstIndex: number) => {
  const startTime = startOfDay(stories[firstIndex].lead.publishedAt).getTime();
  let endIndex = firstIndex;
  while (
    endIndex < stories.length &&
    stories[endIndex].lead.publishedAt >= startTime
  ) {
    endIndex++;
  }
  return {
    key: `day:${startTime}`,
    type: 'day',
    startTime,
    storyCount: endIndex - firstIndex,
  } satisfies FeedRow;
};

/** Lists the first pages of `stories`, which is newest first, with day headings and the previous visit's divider. */
export const buildFeedRows = (
  stories: readonly Story[],
  { pageCount, previousVisitEndedAt: endedAt }: FeedRowOptions,
): FeedRow[] => {
  const rows: FeedRow[] = [];
  let dayStartTime = Infinity;

  stories.slice(0, pageCount * FEED_PAGE_SIZE).forEach((story, index) => {
    const { publishedAt, storyId } = story.lead;
    const followsVisitEnd =
      endedAt !== null &&
      index > 0 &&
      publishedAt <= endedAt &&
      stories[index - 1].lead.publishedAt > endedAt;
    if (followsVisitEnd) {
      rows.push({ key: 'visit', type: 'visit', endedAt });
    }
    if (publishedAt < dayStartTime) {
      const dayRow = createDayRow(stories, index);
      dayStartTime = dayRow.startTime;
      rows.push(dayRow);
    }
    rows.push({
      key: `story:${storyId}`,
      type: 'story',
      event: story.lead,
      relatedCount: countRelatedReports(story),
    });
  });
  return rows;
};
