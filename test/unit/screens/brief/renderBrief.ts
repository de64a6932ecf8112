import { act } from '@testing-library/react-native';
import {
  createFakeEventSource,
  createFakeMapSource,
  createFakeMarketSource,
} from '../../../../dev/fakes/fakeSources';
import { BUILT_IN_SOURCES } from '../../../../src/config/sources';
import { advisoriesSlice } from '../../../../src/store/slices/advisoriesSlice';
import { bookmarksSlice } from '../../../../src/store/slices/bookmarksSlice';
import { pinsSlice } from '../../../../src/store/slices/pinsSlice';
import { savedSearchesSlice } from '../../../../src/store/slices/savedSearchesSlice';
import { watchlistSlice } from '../../../../src/store/slices/watchlistSlice';
import { HOUR_MS } from '../../../../src/utils/time';
import {
  buildEvent,
  buildNewsRecord,
  buildQuote,
  NOW,
} from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../../../createTestDependencies';
import { advanceTime, renderScreen } from '../../../renderApp';

export const CACHED_EVENT = buildEvent({
  title: 'Shelling damages bridge in Odesa',
  publishedAt: NOW - HOUR_MS,
});

export const WATCHED_SUDAN = {
  kind: 'country',
  countryCode: 'SD',
  id: 'country:SD',
  alertLevel: 'off',
  createdAt: NOW,
};

/** Launches the app on a screen, with every source that a complete brief needs. */
export const renderBrief = async ({
  route = ['Brief'] as [string, object?],
  items = [CACHED_EVENT],
  searches = [],
  bookmarks = [],
  watchlist = [],
  pins = [],
  advisoryChanges = [],
} = {}) => {
  const response = {
    records: [
      buildNewsRecord({ title: 'League results', sections: ['Sport'] }),
    ],
  };
  const dependencies = createTestDependencies({
    sources: [
      ...BUILT_IN_SOURCES.filter(source => source.givesCoverage).map(({ id }) =>
        createFakeEventSource(id, response),
      ),
      createFakeMapSource('usgs'),
      createFakeMapSource('gdacs'),
      createFakeMarketSource('yahoo', { quotes: [buildQuote()] }),
    ],
  });
  const { userStorage, cacheStorage, appLifecycle } = dependencies;
  await storeEvents(dependencies, { items });
  await storeSlice(cacheStorage, advisoriesSlice, { changes: advisoryChanges });
  await storeSlice(userStorage, savedSearchesSlice, { items: searches });
  await storeSlice(userStorage, bookmarksSlice, { items: bookmarks });
  await storeSlice(userStorage, watchlistSlice, { items: watchlist });
  await storeSlice(userStorage, pinsSlice, { items: pins });
  await renderScreen(dependencies, ...route);
  await advanceTime();

  const reopenAppAfter = async (absenceMs: number, newRecords = []) => {
    act(() => appLifecycle.setForeground(false));
    jest.setSystemTime(Date.now() + absenceMs);
    response.records = [...newRecords, ...response.records];
    act(() => appLifecycle.setForeground(true));
    await advanceTime();
  };
  return { ...dependencies, reopenAppAfter };
};
