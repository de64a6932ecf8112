import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import {
  BackupError,
  encodeBackup,
  MAX_BACKUP_BYTES,
  parseBackup,
} from '../../domain/backup/backupFile';
import {
  joinNotes,
  type ConflictResolver,
} from '../../domain/backup/mergeBookmarks';
import { mergeRecords } from '../../domain/backup/mergeRecords';
import type { Backup, ParsedBackup } from '../../types/backup.types';
import type { PickedFile } from '../../types/dependencies.types';
import { slicesReplaced } from '../rootReducer';
import {
  selectSettings,
  selectUserRecords,
} from '../selectors/backupSelectors';
import type { AppThunk, RootState } from '../store.types';
import { cancelRefresh } from './refreshSources';

interface RestoreOptions {
  usesSettings: boolean;
  resolveConflict: ConflictResolver;
}

export const createBackupText =
  (): AppThunk<string> =>
  (_dispatch, getState, { clock }) =>
    encodeBackup(
      selectUserRecords(getState()),
      selectSettings(getState()),
      clock.getNow(),
    );

/** Changes no state. Rejects with a `BackupError` if `file` is not a usable backup. */
export const readBackupFile =
  (
    file: PickedFile,
    onProgress: (share: number) => void,
  ): AppThunk<Promise<ParsedBackup>> =>
  async (_dispatch, _getState, { yieldToEventLoop }) => {
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
      throw new BackupError('tooLarge');
    }
    return parseBackup(legacyHookDecode(await file.readBytes()), share => {
      onProgress(share);
      return yieldToEventLoop();
    });
  };

const mergeBackup =
  (
    backup: Backup,
    { usesSettings, resolveConflict }: RestoreOptions,
  ): AppThunk =>
  (dispatch, getState) => {
    const { preferences } = getState();
    const { records } = mergeRecords(
      selectUserRecords(getState()),
      backup.records,
      resolveConflict,
    );
    const settings = (usesSettings && backup.settings) || preferences;
    // A restore must not contact a feed that was switched off where it comes from.
    const disabledFeedIds = records.customFeeds
      .filter(feed => {
        const originSettings = preferences.customFeeds.includes(feed)
          ? preferences
          : backup.settings;
        return originSettings?.disabledSourceIds.includes(feed.id);
      })
      .map(({ id }) => id);

    dispatch(
      slicesReplaced({
        bookmarks: { items: records.bookmarks },
        savedSearches: { items: records.savedSearches },
        watchlist: { items: records.watchlist },
        pins: { items: records.pins },
        preferences: {
          ...settings,
          customFeeds: records.customFeeds,
          disabledSourceIds: [
            ...new Set([...settings.disabledSourceIds, ...disabledFeedIds]),
          ],
        },
      }),
    );
  };

/** Resolves to false if the merged records could not be stored. */
export const restoreBackup =
  (backup: Backup, options: RestoreOptions): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, { flushUserStorage }) => {
    dispatch(mergeBackup(backup, options));
    return flushUserStorage();
  };

/** Opens slices that were unreadable at launch, and keeps the records that the reader has created since. */
export const applyLateRead =
  (storedStates: Partial<RootState>): AppThunk =>
  (dispatch, getState) => {
    const unsaved = {
      records: selectUserRecords(getState()),
      settings: selectSettings(getState()),
    };
    // A response in flight belongs to the cursors and settings that are being replaced.
    dispatch(cancelRefresh());
    dispatch(slicesReplaced(storedStates));
    dispatch(
      mergeBackup(unsaved, {
        usesSettings: false,
        // Nobody can be asked here, so the note exceeds its limit rather than lose text.
        resolveConflict: ({ currentBookmark, incomingNote }) =>
          joinNotes(currentBookmark.note, incomingNote),
      }),
    );
  };
