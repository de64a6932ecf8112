import type { Story } from '../../types/story.types';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { DAY_MS } from '../../utils/time';
import { isHazard, isSerious } from '../events/eventPredicates';
import { rankByProminence } from '../stories/prominence';
import { getPublisher } from '../stories/publishers';

/** With fewer publishers, an absence of reports indicates low coverage, not an absence of incidents. */
const MIN_WELL_COVERED_PUBLISHER_COUNT = 3;
const WEEK_HALF_LIFE_MS = 2 * DAY_MS;

export const countSeriousStories = memoizeByObject(
  (stories: readonly Story[]): number => stories.filter(isSerious).length,
);

/** Counts the distinct publishers of news, without hazard providers, and stops at `maxCount`. */
export const countNewsPublishers = (
  stories: readonly Story[],
  maxCount = Infinity,
): number => {
  const publishers = new Set<string>();
  for (const { reports } of stories) {
    for (const report of reports) {
      if (!isHazard(report)) {
        publishers.add(getPublisher(report));
      }
      if (publishers.size === maxCount) {
        return maxCount;
      }
    }
  }
  return publishers.size;
};

export const hasFewPublishers = (stories: readonly Story[]): boolean =>
  countNewsPublishers(stories, MIN_WELL_COVERED_PUBLISHER_COUNT) <
  MIN_WELL_COVERED_PUBLISHER_COUNT;

/** Returns the week's most prominent serious stories, or its most prominent stories if none is serious. */
export const findMainStories = (
  stories: readonly Story[],
  maxCount?: number,
): Story[] => {
  if (stories.length === 0) {
    return [];
  }
  const seriousStories = stories.filter(isSerious);
  // Every story decays at one rate, so the order does not depend on the clock.
  const context = {
    now: stories[0].lead.publishedAt,
    developingStoryIds: new Set<string>(),
    halfLifeMs: WEEK_HALF_LIFE_MS,
  };
  return rankByProminence(
    seriousStories.length > 0 ? seriousStories : stories,
    context,
    maxCount,
  );
};
