import type { EventCategory, TimeWindow, WorldEvent } from './event.types';
import type { Story } from './story.types';
import type { TheaterId } from './theater.types';

/** A theater, every watched location, or a country by its ISO code. */
export type FeedRegionId = TheaterId | 'watchlist' | `country:${string}`;

export interface FeedFilters {
  query: string;
  /** An empty list matches every category. */
  categories: EventCategory[];
  regionId: FeedRegionId | null;
  window: TimeWindow;
  /** Limits the feed to high-severity events. */
  isSeriousOnly: boolean;
}

export interface SavedSearch extends FeedFilters {
  id: string;
  name: string;
  createdAt: number;
  lastOpenedAt: number;
  isAlertEnabled: boolean;
}

/** The events that match `filters`, newest first, and their stories. */
export interface FeedResults {
  filters: FeedFilters;
  events: WorldEvent[];
  stories: Story[];
}
