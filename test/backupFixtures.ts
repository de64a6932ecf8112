import { encodeBackup } from '../src/domain/backup/backupFile';
import { selectSettings } from '../src/store/selectors/backupSelectors';
import { preferencesSlice } from '../src/store/slices/preferencesSlice';
import { NOW } from './builders';

export const NO_RECORDS = {
  bookmarks: [],
  savedSearches: [],
  watchlist: [],
  pins: [],
  customFeeds: [],
};

export const buildBackupText = (records = {}, settings = {}) =>
  encodeBackup(
    { ...NO_RECORDS, ...records },
    {
      ...selectSettings({ preferences: preferencesSlice.getInitialState() }),
      ...settings,
    },
    NOW,
  );

export const buildPickedFile = (content: string | Buffer) => {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name: 'backup.json',
    sizeBytes: bytes.length,
    readBytes: jest.fn(async () => bytes),
  };
};
