import type { AdvisoryChange } from '../../types/advisory.types';
import type { Brief, WatchedSection } from '../../types/brief.types';
import type { Story } from '../../types/story.types';
import { isMinorEarthquake, isSerious } from '../events/eventPredicates';
import {
  rankByProminence,
  type ProminenceContext,
} from '../stories/prominence';

const TOP_STORY_COUNT = 7;

interface BriefInput {
  /** The stories of the period, newest first. */
  stories: readonly Story[];
  /** Each watched location with its stories of any time. */
  watchlist: readonly Omit<WatchedSection, 'advisoryChanges'>[];
  advisoryChanges: readonly AdvisoryChange[];
}

export const composeBrief = (
  { stories, watchlist, advisoryChanges }: BriefInput,
  context: ProminenceContext,
): Brief => {
  const periodStories = new Set(stories);
  const watchedSections = watchlist.map(entry => ({
    location: entry.location,
    stories: rankByProminence(
      entry.stories.filter(story => periodStories.has(story)),
      context,
    ),
    advisoryChanges: advisoryChanges.filter(
      ({ countryCode }) => countryCode === entry.location.countryCode,
    ),
  }));
  const watchedStories = new Set(
    watchedSections.flatMap(section => section.stories),
  );
  const unwatchedStories = stories.filter(story => !watchedStories.has(story));
  const topStories = rankByProminence(
    unwatchedStories.filter(({ lead }) => !isMinorEarthquake(lead)),
    context,
    TOP_STORY_COUNT,
  );
  return {
    storyCount: stories.length,
    seriousStories: rankByProminence(stories.filter(isSerious), context).sort(
      (a, b) => Number(watchedStories.has(b)) - Number(watchedStories.has(a)),
    ),
    watchedSections,
    topStories,
    otherStories: unwatchedStories.filter(story => !topStories.includes(story)),
  };
};
