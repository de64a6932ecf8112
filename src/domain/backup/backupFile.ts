import type {
  BackupErrorCode,
  CollectionName,
  ParsedBackup,
  Settings,
  UserRecords,
} from '../../types/backup.types';
import { timeSchema } from './fieldSchemas';
import { parseSettings, parseValue, RECORD_PARSERS } from './recordParsers';

const BACKUP_FORMAT = 'terrabrief-backup';
const BACKUP_VERSION = 1;
const BACKUP_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

/** The first two lines of the bookmarks' text export, in any language. */
const TEXT_EXPORT_PATTERN =
  /^.{0,40}Terrabrief.{0,40}\s+\d{4}-\d\d-\d\d \d\d:\d\d UTC/;

const BATCH_RECORD_COUNT = 20;

export const MAX_BACKUP_BYTES = 20_000_000;

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'bookmarks',
  'savedSearches',
  'watchlist',
  'pins',
  'customFeeds',
];

export class BackupError extends Error {
  constructor(readonly code: BackupErrorCode) {
    super(`The backup file is rejected with code "${code}"`);
  }
}

export const encodeBackup = (
  records: UserRecords,
  settings: Settings,
  createdAt: number,
): string =>
  JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings,
    ...records,
  });

const classifyInvalidJson = (text: string): BackupErrorCode => {
  const prefix = text
    .slice(0, 200)
    .replace(/\s/g, '')
    .slice(0, BACKUP_PREFIX.length);
  if (prefix === '') {
    return 'empty';
  }
  if (BACKUP_PREFIX.startsWith(prefix)) {
    return 'truncated';
  }
  return TEXT_EXPORT_PATTERN.test(text) ? 'textExport' : 'notBackup';
};

const parseEnvelope = (
  text: string,
): Record<string, unknown> & Record<CollectionName, unknown[]> => {
  let envelope;
  try {
    envelope = JSON.parse(text);
  } catch {
    throw new BackupError(classifyInvalidJson(text));
  }
  if (envelope?.format !== BACKUP_FORMAT) {
    throw new BackupError('notBackup');
  }
  if (envelope.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }
  if (
    envelope.version !== BACKUP_VERSION ||
    !COLLECTION_NAMES.every(name => Array.isArray(envelope[name]))
  ) {
    throw new BackupError('truncated');
  }
  return envelope;
};

export const countRecords = (
  collections: Record<CollectionName, unknown[]>,
): number =>
  COLLECTION_NAMES.reduce((count, name) => count + collections[name].length, 0);

/** Rejects with a `BackupError`. Awaits `reportProgress`, with a share from 0 to 1, after each batch of records. */
export const parseBackup = async (
  text: string,
  reportProgress: (share: number) => Promise<void>,
): Promise<ParsedBackup> => {
  const envelope = parseEnvelope(text);
  const totalCount = countRecords(envelope);
  let parsedCount = 0;

  const parseCollection = async <Name extends CollectionName>(name: Name) => {
    const validRecords: UserRecords[Name][number][] = [];
    for (const value of envelope[name]) {
      const record = RECORD_PARSERS[name](value);
      if (record) {
        validRecords.push(record);
      }
      if (++parsedCount % BATCH_RECORD_COUNT === 0) {
        await reportProgress(parsedCount / totalCount);
      }
    }
    return validRecords;
  };

  const records = {
    bookmarks: await parseCollection('bookmarks'),
    savedSearches: await parseCollection('savedSearches'),
    watchlist: await parseCollection('watchlist'),
    pins: await parseCollection('pins'),
    customFeeds: await parseCollection('customFeeds'),
  };
  const settings = parseSettings(envelope.settings);
  return {
    records,
    settings,
    createdAt: parseValue(timeSchema.required(), envelope.createdAt),
    skippedCount: totalCount - countRecords(records) + (settings ? 0 : 1),
  };
};
