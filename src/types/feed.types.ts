import type { EventCategory, TimeWindow } from './event.types';
import type { TheaterId } from './theater.types';

export interface FeedFilters {
  query: string;
  /** An empty list matches every category. */
  categories: EventCategory[];
  regionId: TheaterId | null;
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
