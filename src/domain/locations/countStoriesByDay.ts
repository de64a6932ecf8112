import { range } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { Period } from '../../types/coverage.types';
import type { Story } from '../../types/story.types';
import { countSeriousStories } from './summarizeStories';

const DAY_COUNT = 7;

interface DayCount extends Period {
  storyCount: number;
  seriousCount: number;
}

/** Returns the 7 calendar days of the phone's time zone up to `endTime`, oldest first. */
export const countStoriesByDay = (
  stories: readonly Story[],
  endTime: number,
): DayCount[] =>
  range(1 - DAY_COUNT, 1).map(dayOffset => {
    const startedAt = addDays(startOfDay(endTime), dayOffset).getTime();
    const nextDayAt = addDays(startedAt, 1).getTime();
    const dayStories = stories.filter(
      ({ lead }) =>
        lead.publishedAt >= startedAt && lead.publishedAt < nextDayAt,
    );
    return {
      startedAt,
      endedAt: Math.min(nextDayAt, endTime),
      storyCount: dayStories.length,
      seriousCount: countSeriousStories(dayStories),
    };
  });
