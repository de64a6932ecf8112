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
import type { Backup, ParsedBackup, Settings } from '../../types/backup.types';
import type { PickedFile } from '../../types/dependencies.types';
import { slicesReplaced } from '../rootReducer';
import {
  selectSettings,
  selectUserRecords,
} from '../selectors/backupSelectors';
import { preferencesSlice } from '../slices/preferencesSlice';
import { selectHasUnreadRecords } from '../slices/storageSlice';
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
    // A restore must not contact a feed that was, or may have been, switched off.
    const disabledFeedIds = records.customFeeds
      .filter(feed => {
        const originSettings = preferences.customFeeds.includes(feed)
          ? preferences
          : backup.settings;
        return originSettings?.disabledSourceIds.includes(feed.id) ?? true;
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
  async (dispatch, getState, { flushUserStorage }) => {
    dispatch(mergeBackup(backup, options));
    return (await flushUserStorage()) && !selectHasUnreadRecords(getState());
  };

/** Applies to `stored` what the reader has changed in `unsaved`, which started from the defaults. */
const mergeSettings = (stored: Settings, unsaved: Settings): Settings => {
  const defaults: Record<string, unknown> = {
    ...preferencesSlice.getInitialState(),
  };
  const changes = Object.entries(unsaved).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(defaults[key]),
  );
  return {
    ...stored,
    ...Object.fromEntries(changes),
    disabledSourceIds: [
      ...stored.disabledSourceIds,
      ...unsaved.disabledSourceIds,
    ],
  };
};

/** Opens slices that were unreadable at launch, and keeps what the reader has changed since. */
export const applyLateRead =
  (storedStates: Partial<RootState>): AppThunk =>
  (dispatch, getState) => {
    const records = selectUserRecords(getState());
    const unsavedSettings = selectSettings(getState());
    // A response in flight belongs to the cursors and settings that are being replaced.
    dispatch(cancelRefresh());
    dispatch(slicesReplaced(storedStates));
    const settings = mergeSettings(selectSettings(getState()), unsavedSettings);
    dispatch(
      mergeBackup(
        { records, settings },
        {
          usesSettings: true,
          // No dialog is possible here, so the notes are joined even if they exceed `MAX_NOTE_LENGTH`.
          resolveConflict: ({ currentBookmark, incomingNote }) =>
            joinNotes(currentBookmark.note, incomingNote),
        },
      ),
    );
  };
