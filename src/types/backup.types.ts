import type { SavedSearch } from './feed.types';
import type { WatchedLocation } from './location.types';
import type { Bookmark, CustomFeed, Pin, Preferences } from './user.types';

/** Every record that the reader creates. */
export interface UserRecords {
  bookmarks: Bookmark[];
  savedSearches: SavedSearch[];
  watchlist: WatchedLocation[];
  pins: Pin[];
  customFeeds: CustomFeed[];
}

export type CollectionName = keyof UserRecords;

/** The slices that hold the reader's own work. A corrupt value of any other slice is replaced. */
export const RECOVERABLE_SLICE_NAMES = [
  'bookmarks',
  'savedSearches',
  'watchlist',
  'pins',
  'preferences',
] as const;

export type RecoverableSliceName = (typeof RECOVERABLE_SLICE_NAMES)[number];

export type Settings = Omit<Preferences, 'customFeeds'>;

/** The valid contents of a backup file or of a quarantined value. */
export interface Backup {
  records: UserRecords;
  settings: Settings | null;
}

export interface ParsedBackup extends Backup {
  createdAt: number | null;
  skippedCount: number;
}

export type BackupErrorCode =
  | 'tooLarge'
  | 'unreadable'
  | 'empty'
  | 'textExport'
  | 'notBackup'
  | 'truncated'
  | 'newerVersion';

/** Two notes on one item that are too long to be joined. */
export interface NoteConflict {
  currentBookmark: Bookmark;
  incomingNote: string;
}
