import type { AdvisoryChange } from './advisory.types';
import type { WatchedLocation } from './location.types';
import type { Story } from './story.types';

export type BriefPeriodName = 'lastVisit' | '24h' | '7d';

/** What happened in one watched location during the brief's period. */
export interface WatchedSection {
  location: WatchedLocation;
  /** Most prominent first. */
  stories: Story[];
  advisoryChanges: AdvisoryChange[];
}

/** Every story of the period is in a watched section, in `topStories` or in `otherStories`. */
export interface Brief {
  storyCount: number;
  /** Those of watched locations first, then by prominence. */
  seriousStories: Story[];
  watchedSections: WatchedSection[];
  topStories: Story[];
  /** Newest first. */
  otherStories: Story[];
}
