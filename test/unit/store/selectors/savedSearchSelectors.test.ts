import {
  selectSavedSearchCounts,
  selectSavedSearchSummaries,
} from '../../../../src/store/selectors/savedSearchSelectors';
import { searchAdded } from '../../../../src/store/slices/savedSearchesSlice';
import type { WorldEvent } from '../../../../src/types/event.types';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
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
  createdAt: NOW - DAY_MS,
  lastOpenedAt: NOW - HOUR_MS,
});

const READ_TIMES = {
  publishedAt: NOW - 2 * HOUR_MS,
  fetchedAt: NOW - 2 * HOUR_MS,
};

const createState = async (events: WorldEvent[]) => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, { items: events });
  const { dispatch, getState } = await startStore(dependencies);
  dispatch(searchAdded(SEARCH));
  return getState();
};

/** The cache also holds an unrelated event that was fetched at `cacheStartedAt`. */
const countNewMatches = async (
  overrides: Partial<WorldEvent>[],
  cacheStartedAt: number,
) => {
  const state = await createState([
    ...overrides.map(fields => buildEvent(fields)),
    buildEvent({
      title: 'Dam bursts',
      publishedAt: NOW - 3 * DAY_MS,
      fetchedAt: cacheStartedAt,
    }),
  ]);
  return selectSavedSearchSummaries(state)[0].newMatchCount;
};

it.each<[string, number, Partial<WorldEvent>[]]>([
  ['two new stories', 2, [{}, {}]],
  ['two reports of one story', 1, [{ storyId: 'a' }, { storyId: 'a' }]],
  [
    'an earlier report that arrived late',
    1,
    [{ publishedAt: NOW - 5 * HOUR_MS }],
  ],
  [
    'the escalation of a read story',
    1,
    [
      { storyId: 'a', severity: 5 },
      { storyId: 'a', ...READ_TIMES },
    ],
  ],
  [
    'the repetition of a read story',
    0,
    [{ storyId: 'a' }, { storyId: 'a', ...READ_TIMES }],
  ],
  ['a report that was already cached', 0, [READ_TIMES]],
  ['a report outside the window', 0, [{ publishedAt: NOW - 25 * HOUR_MS }]],
  ['a report of another category', 0, [{ category: 'cyber' }]],
  ['a report without the query', 0, [{ title: 'Port closed' }]],
])('counts %s as %i', async (_description, expectedCount, overrides) => {
  expect(await countNewMatches(overrides, NOW - 2 * DAY_MS)).toBe(
    expectedCount,
  );
});

describe('after the cache was cleared', () => {
  const refetchedEvent = { publishedAt: NOW - 5 * HOUR_MS };

  it('does not count a report that is fetched again', async () => {
    expect(await countNewMatches([refetchedEvent], NOW)).toBe(0);
  });

  it('does not count a report that a slow source delivers again after the search was opened', async () => {
    expect(await countNewMatches([refetchedEvent], NOW - 2 * HOUR_MS)).toBe(0);
  });

  it('still counts a report that was published after the search was opened', async () => {
    expect(await countNewMatches([{}], NOW)).toBe(1);
  });
});

it("counts the stories of a period, whatever the search's window and last opening", async () => {
  const oldTimes = {
    publishedAt: NOW - 3 * DAY_MS,
    fetchedAt: NOW - 3 * DAY_MS,
  };
  const events = [
    buildEvent({ storyId: 'a' }),
    buildEvent({ storyId: 'a' }),
    buildEvent({ title: 'Port closed' }),
    buildEvent(oldTimes),
  ];

  expect(selectSavedSearchCounts(await createState(events), events)).toEqual([
    { search: SEARCH, storyCount: 2 },
  ]);
});
