import { bisector } from 'd3-array';
import { startOfDay } from 'date-fns/startOfDay';
import type { WorldEvent } from '../../types/event.types';
import type { Story } from '../../types/story.types';
import { isMinorEarthquake } from '../events/eventPredicates';
import { foldDailyGroups, type FeedEntry } from './foldDailyGroups';

/** A fold counts as one entry, whether or not it is expanded. */
const PAGE_ENTRY_COUNT = 50;

export interface FeedFold {
  key: string;
  stories: Story[];
  isExpanded: boolean;
}

export type FeedRow = { key: string } & (
  | { type: 'day'; startTime: number; storyCount: number }
  | { type: 'visit'; endedAt: number }
  | { type: 'story'; event: WorldEvent; fold?: FeedFold; isNested?: boolean }
  | { type: 'earthquakes'; fold: FeedFold }
);

interface FeedRowOptions {
  pageCount: number;
  previousVisitEndedAt: number | null;
  foldsGroups: boolean;
  expandedFoldKeys: readonly string[];
}

interface DayEntry extends FeedEntry {
  day: { startTime: number; storyCount: number };
}

// The time is negated, since a bisector needs ascending values.
const timeBisector = bisector((story: Story) => -story.lead.publishedAt);

/** Returns the first `maxCount` entries, and folds only the days that they need. */
const listEntries = (
  stories: readonly Story[],
  maxCount: number,
  foldsGroups: boolean,
): DayEntry[] => {
  const entries: DayEntry[] = [];
  let startIndex = 0;
  while (startIndex < stories.length && entries.length < maxCount) {
    const startTime = startOfDay(
      stories[startIndex].lead.publishedAt,
    ).getTime();
    const endIndex = timeBisector.right(stories, -startTime);
    const dayStories = stories.slice(startIndex, endIndex);
    const day = { startTime, storyCount: dayStories.length };
    const dayEntries = foldsGroups
      ? foldDailyGroups(dayStories)
      : dayStories.map(story => ({ story }));
    dayEntries
      .slice(0, maxCount - entries.length)
      .forEach(entry => entries.push({ ...entry, day }));
    startIndex = endIndex;
  }
  return entries;
};

const createStoryRow = ({ id, lead }: Story) =>
  ({ key: `story:${id}`, type: 'story', event: lead }) satisfies FeedRow;

const createEntryRows = (
  { story, fold: group, day }: DayEntry,
  expandedFoldKeys: readonly string[],
): FeedRow[] => {
  if (!group) {
    return [createStoryRow(story)];
  }
  const key = `fold:${day.startTime}:${group.groupKey}`;
  const isExpanded = expandedFoldKeys.includes(key);
  const fold = { key, stories: group.stories, isExpanded };
  return [
    isMinorEarthquake(story.lead)
      ? { key, type: 'earthquakes', fold }
      : { ...createStoryRow(story), fold },
    ...(isExpanded ? group.stories : []).map(nestedStory => ({
      ...createStoryRow(nestedStory),
      isNested: true,
    })),
  ];
};

/** Lists the first pages of `stories`, which is newest first, with day headings and the previous visit's divider. */
export const buildFeedRows = (
  stories: readonly Story[],
  options: FeedRowOptions,
): { rows: FeedRow[]; hasNextPage: boolean } => {
  const { previousVisitEndedAt: endedAt } = options;
  const entryCount = options.pageCount * PAGE_ENTRY_COUNT;
  const entries = listEntries(stories, entryCount + 1, options.foldsGroups);
  const rows: FeedRow[] = [];

  entries.slice(0, entryCount).forEach((entry, index) => {
    const previous: DayEntry | undefined = entries[index - 1];
    const followsVisitEnd =
      endedAt !== null &&
      previous !== undefined &&
      previous.story.lead.publishedAt > endedAt &&
      entry.story.lead.publishedAt <= endedAt;
    if (followsVisitEnd) {
      rows.push({ key: 'visit', type: 'visit', endedAt });
    }
    if (entry.day !== previous?.day) {
      rows.push({
        key: `day:${entry.day.startTime}`,
        type: 'day',
        ...entry.day,
      });
    }
    rows.push(...createEntryRows(entry, options.expandedFoldKeys));
  });
  return { rows, hasNextPage: entries.length > entryCount };
};
