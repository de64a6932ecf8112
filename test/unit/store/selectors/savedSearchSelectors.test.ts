import { selectSavedSearchSummaries } from '../../../../src/store/selectors/savedSearchSelectors';
import { searchAdded } from '../../../../src/store/slices/savedSearchesSlice';
import type { WorldEvent } from '../../../../src/types/event.types';
import { HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, buildSavedSearch, NOW } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
} from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

const SEARCH = buildSavedSearch({
  query: 'drone',
  categories: ['conflict'],
  window: '24h',
  lastOpenedAt: NOW - HOUR_MS,
});

it.each<[string, number, Partial<WorldEvent>[]]>([
  ['two new stories', 2, [{}, {}]],
  ['two reports of one story', 1, [{ storyId: 'a' }, { storyId: 'a' }]],
  [
    'an earlier report that arrived late',
    1,
    [{ publishedAt: NOW - 5 * HOUR_MS }],
  ],
  ['a report that was already cached', 0, [{ fetchedAt: SEARCH.lastOpenedAt }]],
  ['a report outside the window', 0, [{ publishedAt: NOW - 25 * HOUR_MS }]],
  ['a report of another category', 0, [{ category: 'cyber' }]],
  ['a report without the query', 0, [{ title: 'Port closed' }]],
])('counts %s as %i', async (_description, expectedCount, overrides) => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, { items: overrides.map(buildEvent) });
  const { dispatch, getState } = await startStore(dependencies);

  dispatch(searchAdded(SEARCH));

  expect(selectSavedSearchSummaries(getState())).toEqual([
    { search: SEARCH, newMatchCount: expectedCount },
  ]);
});

it('does not count an earlier report that is fetched again after the cache was cleared', async () => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, {
    items: [buildEvent(), buildEvent({ publishedAt: NOW - 5 * HOUR_MS })],
    collectionStartedAt: NOW,
  });
  const { dispatch, getState } = await startStore(dependencies);

  dispatch(searchAdded(SEARCH));

  expect(selectSavedSearchSummaries(getState())[0].newMatchCount).toBe(1);
});
