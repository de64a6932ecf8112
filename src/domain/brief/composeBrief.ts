import { sort } from 'd3-array';
import type { AdvisoryChange } from '../../types/advisory.types';
import type { Brief, WatchedSection } from '../../types/brief.types';
import type { Story } from '../../types/story.types';
import { isMinorEarthquake, isSerious } from '../events/eventPredicates';
import {
  rankByProminence,
  type ProminenceContext,
} from '../stories/prominence';

const PROMINENT_STORY_COUNT = 7;
const MAX_ADDED_SERIOUS_COUNT = 3;

interface BriefInput {
  /** The stories of the period, newest first. */
  stories: readonly Story[];
  /** Each watched location with its stories of any time. */
  watchlist: readonly Omit<WatchedSection, 'advisoryChanges'>[];
  advisoryChanges: readonly AdvisoryChange[];
}

export const sortByDeathCount = (stories: readonly Story[]): Story[] =>
  sort(stories, story => -(story.deathCount ?? 0));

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
  const prominentStories = rankByProminence(
    unwatchedStories.filter(({ lead }) => !isMinorEarthquake(lead)),
    context,
    PROMINENT_STORY_COUNT,
  );
  // Few publishers report on some wars, so prominence alone would omit their deadliest incidents.
  const addedStories = sortByDeathCount(
    unwatchedStories.filter(
      story => isSerious(story) && !prominentStories.includes(story),
    ),
  ).slice(0, MAX_ADDED_SERIOUS_COUNT);
  const topStories = [...prominentStories, ...addedStories];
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
