import { advisoriesSlice } from '../../../../src/store/slices/advisoriesSlice';
import { mapFeaturesSlice } from '../../../../src/store/slices/mapFeaturesSlice';
import { watchlistSlice } from '../../../../src/store/slices/watchlistSlice';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../../../createTestDependencies';

/** Stores a watchlist and a cache. The week is fully covered unless `collectionStartedAt` lies in it. */
export const prepareDependencies = async ({
  events = [],
  watchlist = [],
  advisories = [],
  advisoryChanges = [],
  outages = [],
  ...coverage
} = {}) => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, { items: events, ...coverage });
  await storeSlice(dependencies.cacheStorage, advisoriesSlice, {
    items: advisories,
    changes: advisoryChanges,
  });
  await storeSlice(dependencies.userStorage, watchlistSlice, {
    items: watchlist,
  });
  await storeSlice(dependencies.cacheStorage, mapFeaturesSlice, {
    bySourceId: { ioda: outages },
  });
  return dependencies;
};
