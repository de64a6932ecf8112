import type { UserRecords } from '../../types/backup.types';
import type { SavedSearch } from '../../types/feed.types';
import { areEqualFilters } from '../feed/filterEvents';
import {
  includesSearchName,
  MAX_SEARCH_NAME_LENGTH,
} from '../feed/formSchemas';
import { MAX_WATCHED_LOCATION_COUNT } from '../locations/locationRefs';
import { MAX_CUSTOM_FEED_COUNT } from '../sources/customFeedSchema';
import { mergeBookmarks, type ConflictResolver } from './mergeBookmarks';

/** Each saved search is evaluated after every refresh, so a restore adds none past this count. */
const MAX_RESTORED_SEARCH_COUNT = 500;

interface CollectionRules<Item> {
  maxCount?: number;
  isEquivalent?(current: Item, incoming: Item): boolean;
  adaptRecord?(incoming: Item, records: Item[]): Item;
}

const mergeCollection = <Item extends { id: string }>(
  currentRecords: Item[],
  incomingRecords: Item[],
  {
    maxCount = Infinity,
    isEquivalent,
    adaptRecord,
  }: CollectionRules<Item> = {},
) => {
  const records = [...currentRecords];
  const rejectedRecords: Item[] = [];
  for (const incoming of incomingRecords) {
    if (
      records.some(
        record => record.id === incoming.id || isEquivalent?.(record, incoming),
      )
    ) {
      continue;
    }
    if (records.length < maxCount) {
      records.push(adaptRecord?.(incoming, records) ?? incoming);
    } else {
      rejectedRecords.push(incoming);
    }
  }
  return {
    records,
    addedCount: records.length - currentRecords.length,
    rejectedRecords,
  };
};

const areEquivalentSearches = (
  first: SavedSearch,
  second: SavedSearch,
): boolean =>
  includesSearchName([first], second.name) && areEqualFilters(first, second);

const assignUniqueName = (
  search: SavedSearch,
  searches: SavedSearch[],
): SavedSearch => {
  let { name } = search;
  for (let number = 2; includesSearchName(searches, name); number++) {
    const suffix = ` (${number})`;
    name =
      Array.from(search.name)
        .slice(0, MAX_SEARCH_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
  }
  return { ...search, name };
};

const sortNewestFirst = <Item extends { createdAt: number }>(
  records: Item[],
): Item[] =>
  records.sort((first, second) => second.createdAt - first.createdAt);

/** Adds `incoming` to `current`. It removes no record, and a second call changes nothing. */
export const mergeRecords = (
  current: UserRecords,
  incoming: UserRecords,
  resolveConflict: ConflictResolver,
) => {
  const results = {
    bookmarks: mergeBookmarks(
      current.bookmarks,
      incoming.bookmarks,
      resolveConflict,
    ),
    savedSearches: mergeCollection(
      current.savedSearches,
      incoming.savedSearches,
      {
        maxCount: MAX_RESTORED_SEARCH_COUNT,
        isEquivalent: areEquivalentSearches,
        adaptRecord: assignUniqueName,
      },
    ),
    watchlist: mergeCollection(current.watchlist, incoming.watchlist, {
      maxCount: MAX_WATCHED_LOCATION_COUNT,
    }),
    pins: mergeCollection(current.pins, incoming.pins),
    customFeeds: mergeCollection(current.customFeeds, incoming.customFeeds, {
      maxCount: MAX_CUSTOM_FEED_COUNT,
    }),
  };
  const records: UserRecords = {
    bookmarks: sortNewestFirst(results.bookmarks.records),
    savedSearches: sortNewestFirst(results.savedSearches.records),
    watchlist: results.watchlist.records,
    pins: results.pins.records,
    customFeeds: results.customFeeds.records,
  };
  const addedCount = Object.values(results).reduce(
    (count, result) => count + result.addedCount,
    0,
  );
  return { records, results, addedCount };
};

export type RecordMerge = ReturnType<typeof mergeRecords>;
