import type { Settings, UserRecords } from '../../types/backup.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';

export const selectUserRecords = createAppSelector(
  [
    state => state.bookmarks.items,
    state => state.savedSearches.items,
    state => state.watchlist.items,
    state => state.pins.items,
    state => state.preferences.customFeeds,
  ],
  (bookmarks, savedSearches, watchlist, pins, customFeeds): UserRecords => ({
    bookmarks,
    savedSearches,
    watchlist,
    pins,
    customFeeds,
  }),
);

export const selectSettings = ({ preferences }: RootState): Settings => {
  const settings: Settings & Partial<UserRecords> = { ...preferences };
  delete settings.customFeeds;
  return settings;
};

/** Omits the kinds of record that the reader does not have. */
export const selectUserRecordCounts = createAppSelector(
  [selectUserRecords, state => state.alerts.items],
  ({ bookmarks, ...otherRecords }, alerts) => {
    const recordsByKind = {
      bookmarks,
      notes: bookmarks.filter(({ note }) => note !== ''),
      ...otherRecords,
      alerts,
    };
    return (Object.keys(recordsByKind) as (keyof typeof recordsByKind)[])
      .map(kind => ({ kind, count: recordsByKind[kind].length }))
      .filter(({ count }) => count > 0);
  },
);
