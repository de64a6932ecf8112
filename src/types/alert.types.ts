import type { AdvisoryChange } from './advisory.types';
import type { WorldEvent } from './event.types';
import type { SavedSearch } from './feed.types';
import type { WatchedLocation } from './location.types';

export type AlertRule =
  | { kind: 'location'; location: WatchedLocation }
  | { kind: 'search'; search: SavedSearch }
  | { kind: 'world' };

interface AlertBase {
  /** Derived from what it reports. It is also the id of its notification. */
  id: string;
  /** The first rule that matched. */
  rule: AlertRule;
  createdAt: number;
  isRead: boolean;
}

export interface StoryAlert extends AlertBase {
  reason: 'incident' | 'update' | 'surge';
  /** A snapshot of the report whose headline the alert shows. */
  event: WorldEvent;
  /** Identifies the story, whose own id can change. */
  reportIds: string[];
  publisherCount: number;
  /** For an update, the death count of the story's first alert. */
  previousDeathCount: number | null;
}

export interface AdvisoryAlert extends AlertBase {
  reason: 'advisory';
  change: AdvisoryChange;
}

export type Alert = StoryAlert | AdvisoryAlert;

/** A revision of a report, a surge or an advisory change. Only a report has a severity or a death count above 0. */
export interface AlertCandidate {
  id: string;
  severity: number;
  deathCount: number;
}

/** A candidate that must not alert, unless a later revision exceeds it. */
export interface Suppression extends AlertCandidate {
  createdAt: number;
}

export interface AlertHistory {
  /** Newest first. */
  items: Alert[];
  suppressions: Suppression[];
}
