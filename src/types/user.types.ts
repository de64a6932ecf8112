import type { WorldEvent } from './event.types';
import type { MapLayer } from './map.types';

export interface Bookmark {
  id: string;
  eventId: string;
  eventSnapshot: WorldEvent;
  note: string;
  createdAt: number;
  updatedAt: number;
}

export interface Pin {
  id: string;
  kind: 'theater' | 'instrument';
  /** A theater id or an instrument symbol. */
  refId: string;
  createdAt: number;
}

/** An RSS, Atom or JSON feed that the reader added. `id` is its source id. */
export interface CustomFeed {
  id: string;
  url: string;
  name: string;
}

export type Language = 'en' | 'es' | 'fr' | 'de' | 'zh';

export type RefreshMinutes = 1 | 5 | 15;

export type BackgroundRefreshMode = 'off' | 'wifi' | 'always';

/** Hours of the phone's local time, from 0 to 23. The period can span midnight. */
export interface QuietHours {
  isEnabled: boolean;
  startHour: number;
  endHour: number;
}

export interface Preferences {
  mapLayers: MapLayer[];
  refreshMinutes: RefreshMinutes;
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
  /** Sources that are on by default and that the reader has switched off. */
  disabledSourceIds: string[];
  /** Sources that are off by default and that the reader has switched on. */
  enabledSourceIds: string[];
  customFeeds: CustomFeed[];
  backgroundRefresh: BackgroundRefreshMode;
  isBackgroundOfferDismissed: boolean;
  areAlertsPaused: boolean;
  isWorldAlertEnabled: boolean;
  quietHours: QuietHours;
}
