import {
  parseSettings,
  RECORD_PARSERS,
} from '../../domain/backup/recordParsers';
import type { Backup, CollectionName } from '../../types/backup.types';
import { migrateState, STORAGE_VERSION } from './migrations';
import type { StoredState } from './migrateToFormat2';

const BATCH_OBJECT_COUNT = 20;

/** Returns the index after the brace that closes the object at `start`, or the length of `text`. */
const findObjectEnd = (text: string, start: number): number => {
  const tokenPattern = /\\.|["{}]/g;
  tokenPattern.lastIndex = start;
  let depth = 0;
  let isInString = false;
  for (
    let match = tokenPattern.exec(text);
    match;
    match = tokenPattern.exec(text)
  ) {
    if (match[0] === '"') {
      isInString = !isInString;
    } else if (!isInString && match[0] === '{') {
      depth++;
    } else if (!isInString && match[0] === '}' && --depth === 0) {
      return tokenPattern.lastIndex;
    }
  }
  return text.length;
};

/** Returns the result of `parseObject` for each intact JSON object in `text` that it accepts, at any depth. */
const extractObjects = async <Value>(
  text: string,
  parseObject: (object: StoredState) => Value | null,
  yieldToEventLoop: () => Promise<void>,
): Promise<Value[]> => {
  const parseRange = (start: number, end: number): Value | null => {
    try {
      return parseObject(JSON.parse(text.slice(start, end)));
    } catch {
      return null;
    }
  };

  const values: Value[] = [];
  // JSON escapes the quotes inside a string, so a note cannot contain this sequence.
  let start = text.indexOf('{"');
  for (let objectCount = 1; start !== -1; objectCount++) {
    const end = findObjectEnd(text, start);
    const value = parseRange(start, end);
    if (value) {
      values.push(value);
    }
    start = text.indexOf('{"', value ? end : start + 1);
    if (objectCount % BATCH_OBJECT_COUNT === 0) {
      await yieldToEventLoop();
    }
  }
  return values;
};

/** Finds the intact records in the corrupt value `text` of the slice `sliceName`. */
export const salvageRecords = async (
  sliceName: string,
  text: string,
  yieldToEventLoop: () => Promise<void>,
): Promise<Backup> => {
  /** The version is part of the damaged text, so each format is tried, newest first. */
  const extractInAnyFormat = <Value>(
    parseObject: (object: StoredState, version: number) => Value | null,
  ) =>
    extractObjects(
      text,
      object => {
        let value = null;
        for (let version = STORAGE_VERSION; version > 0 && !value; version--) {
          value = parseObject(object, version);
        }
        return value;
      },
      yieldToEventLoop,
    );

  const extractItems = async <Name extends CollectionName>(name: Name) =>
    name === sliceName
      ? extractInAnyFormat((item, version) => {
          const { items } = migrateState(name, { items: [item] }, version);
          return RECORD_PARSERS[name]((items as unknown[])[0]);
        })
      : [];

  const isPreferences = sliceName === 'preferences';
  const [settings = null] = isPreferences
    ? await extractInAnyFormat((state, version) =>
        parseSettings(migrateState(sliceName, state, version)),
      )
    : [];
  return {
    settings,
    records: {
      bookmarks: await extractItems('bookmarks'),
      savedSearches: await extractItems('savedSearches'),
      watchlist: await extractItems('watchlist'),
      pins: await extractItems('pins'),
      customFeeds: isPreferences
        ? await extractInAnyFormat(RECORD_PARSERS.customFeeds)
        : [],
    },
  };
};
