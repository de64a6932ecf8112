import type { Story } from '../../types/story.types';
import { countPublishers } from '../stories/publishers';

/**
 * Returns the death count that the app may state in its own words, or 0. In a story
 * of one publisher, the count is often a party's claim, which only its headline attributes.
 */
export const getCorroboratedDeathCount = (story: Story): number =>
  countPublishers(story) > 1 ? (story.deathCount ?? 0) : 0;
