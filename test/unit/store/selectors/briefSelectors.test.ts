import {
  selectDefaultPeriodName,
  selectPeriodStories,
} from '../../../../src/store/selectors/briefPeriodSelectors';
import { clockTicked } from '../../../../src/store/slices/runtimeSlice';
import { visitSlice } from '../../../../src/store/slices/visitSlice';
import { DAY_MS, HOUR_MS } from '../../../../src/utils/time';
import { buildEvent, NOW } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
  storeSlice,
} from '../../../createTestDependencies';
import { startStore } from '../../../startStore';

const VISIT_ENDED_AT = NOW - HOUR_MS;
const BEFORE_VISIT = VISIT_ENDED_AT - HOUR_MS;

const createState = async (cache, endedAt: number | null = VISIT_ENDED_AT) => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, cache);
  await storeSlice(dependencies.userStorage, visitSlice, {
    previous: endedAt === null ? null : { endedAt, scores: {} },
  });
  const { dispatch, getState } = await startStore(dependencies);
  dispatch(clockTicked(NOW));
  return getState();
};

it.each([
  ['no previous visit', '24h', null],
  ['a visit an hour ago', 'lastVisit', VISIT_ENDED_AT],
  ['a visit before the cached week', '7d', NOW - 30 * DAY_MS],
])('after %s opens on %s', async (_description, expectedName, endedAt) => {
  expect(selectDefaultPeriodName(await createState({}, endedAt))).toBe(
    expectedName,
  );
});

describe('the stories since the last visit', () => {
  it.each([
    [{ severity: 3 }, 0],
    [{ severity: 4, deathCount: 2 }, 0],
    [{ severity: 4, deathCount: 7 }, 1],
    [{ severity: 5 }, 1],
  ])(
    'count a known story of 2 dead with a new report %j as %i',
    async (report, expectedCount) => {
      const knownReport = buildEvent({
        severity: 4,
        deathCount: 2,
        publishedAt: BEFORE_VISIT,
        fetchedAt: BEFORE_VISIT,
      });
      const newReport = buildEvent({ storyId: knownReport.storyId, ...report });

      const state = await createState({ items: [knownReport, newReport] });

      expect(selectPeriodStories(state, 'lastVisit')).toHaveLength(
        expectedCount,
      );
    },
  );

  it('include one that was published before the visit but arrived after it', async () => {
    const state = await createState({
      items: [
        buildEvent({ publishedAt: BEFORE_VISIT, fetchedAt: BEFORE_VISIT }),
        buildEvent({ id: 'late', publishedAt: BEFORE_VISIT }),
      ],
    });

    expect(selectPeriodStories(state, 'lastVisit')).toMatchObject([
      { id: 'late' },
    ]);
  });

  it('omit an earlier one that is fetched again after the cache was cleared', async () => {
    const state = await createState({
      items: [buildEvent({ publishedAt: BEFORE_VISIT })],
    });

    expect(selectPeriodStories(state, 'lastVisit')).toEqual([]);
  });
});

it('counts a story in 24 hours only if it has a report in them', async () => {
  const publishedAt = NOW - 30 * HOUR_MS;
  const state = await createState({
    items: [
      buildEvent({ storyId: 'ongoing', publishedAt }),
      buildEvent({ storyId: 'ongoing' }),
      buildEvent({ storyId: 'ended', publishedAt }),
    ],
  });

  expect(selectPeriodStories(state, '24h')).toMatchObject([{ id: 'ongoing' }]);
});
