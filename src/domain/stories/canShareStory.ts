import type { WorldEvent } from '../../types/event.types';
import { runSteps } from '../../utils/steps';
import { assignStoryIds } from './assignStoryIds';
import { MAX_STORY_SPAN_MS } from './storyLimits';

/** True if the two reports would form one story in a cache that holds nothing else. */
export const canShareStory = (
  first: WorldEvent,
  second: WorldEvent,
): boolean => {
  if (Math.abs(first.publishedAt - second.publishedAt) > MAX_STORY_SPAN_MS) {
    return false;
  }
  const reports = [first, second]
    .map(report => ({ ...report, storyId: report.id }))
    .sort((a, b) => b.publishedAt - a.publishedAt);
  const [newer, older] = runSteps(
    assignStoryIds(reports, new Set([first.id, second.id])),
  );
  return newer.storyId === older.storyId;
};
