import type { Story } from '../../types/story.types';
import { groupBy } from '../../utils/collections';
import { isMinorEarthquake, isSerious } from '../events/eventPredicates';
import { countPublishers } from '../stories/publishers';

const MIN_GROUP_SIZE = 4;
/** A story that more publishers report can be the day's main news, whatever its severity. */
const MAX_FOLDED_PUBLISHER_COUNT = 2;
const MINOR_EARTHQUAKES_KEY = 'minorEarthquakes';

/** One card of the Feed. */
export interface FeedEntry {
  /** The newest story of the entry, which decides its position. */
  story: Story;
  /** The stories behind the entry's expandable row. For minor earthquakes, they include `story`. */
  fold?: { groupKey: string; stories: Story[] };
}

/** Returns null for a story that belongs to no group. */
const getGroupKey = ({ lead }: Story): string | null => {
  if (isMinorEarthquake(lead)) {
    return MINOR_EARTHQUAKES_KEY;
  }
  return lead.countryCode && `${lead.category}:${lead.countryCode}`;
};

const isFoldable = (story: Story): boolean =>
  !isSerious(story) && countPublishers(story) <= MAX_FOLDED_PUBLISHER_COUNT;

/**
 * Folds one day's `stories`, which are newest first. A large group of one category
 * and country shows its newest story, and its serious or widely reported ones.
 * Minor earthquakes fold entirely.
 */
export const foldDailyGroups = (stories: readonly Story[]): FeedEntry[] => {
  const foldsByStory = new Map<Story, FeedEntry['fold']>();
  const hiddenStories = new Set<Story>();

  groupBy(stories, getGroupKey).forEach((group, groupKey) => {
    if (groupKey === null || group.length < MIN_GROUP_SIZE) {
      return;
    }
    const olderStories = group.slice(1).filter(isFoldable);
    olderStories.forEach(story => hiddenStories.add(story));
    if (olderStories.length > 0) {
      foldsByStory.set(group[0], {
        groupKey,
        stories: groupKey === MINOR_EARTHQUAKES_KEY ? group : olderStories,
      });
    }
  });

  return stories
    .filter(story => !hiddenStories.has(story))
    .map(story => ({ story, fold: foldsByStory.get(story) }));
};
