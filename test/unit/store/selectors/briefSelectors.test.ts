import { selectBrief } from '../../../../src/store/selectors/briefSelectors';
import { visitSlice } from '../../../../src/store/slices/visitSlice';
import type { Severity } from '../../../../src/types/event.types';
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

const computeBrief = async (
  cache: Parameters<typeof storeEvents>[1],
  endedAt: number | null = VISIT_ENDED_AT,
) => {
  const dependencies = createTestDependencies();
  await storeEvents(dependencies, cache);
  await storeSlice(dependencies.userStorage, visitSlice, {
    previous: endedAt === null ? null : { endedAt, postures: {} },
  });
  const { getState } = await startStore(dependencies);
  return selectBrief(getState());
};

it.each<[Severity, number]>([
  [2, 0],
  [3, 0],
  [4, 1],
])(
  'counts a known story of severity 3 with a new report of severity %i as %i',
  async (severity, expectedCount) => {
    const knownReport = buildEvent({
      severity: 3,
      publishedAt: BEFORE_VISIT,
      fetchedAt: BEFORE_VISIT,
    });

    const brief = await computeBrief({
      items: [
        knownReport,
        buildEvent({ storyId: knownReport.storyId, severity }),
      ],
    });

    expect(brief.storyCount).toBe(expectedCount);
  },
);

it('counts a story that was published before the visit but arrived after it', async () => {
  const brief = await computeBrief({
    items: [buildEvent({ publishedAt: BEFORE_VISIT })],
  });

  expect(brief.storyCount).toBe(1);
});

it('does not count an earlier story that is fetched again after the cache was cleared', async () => {
  const brief = await computeBrief({
    items: [buildEvent({ publishedAt: BEFORE_VISIT })],
    collectionStartedAt: NOW,
  });

  expect(brief.storyCount).toBe(0);
});

it('counts a story as serious from severity 4', async () => {
  const brief = await computeBrief({
    items: [buildEvent({ severity: 3 }), buildEvent({ severity: 4 })],
  });

  expect(brief.seriousStoryCount).toBe(1);
});

it('counts a story with older reports on the first visit', async () => {
  const earlierReport = buildEvent({ publishedAt: NOW - 2 * DAY_MS });
  const items = [earlierReport, buildEvent({ storyId: earlierReport.storyId })];

  const brief = await computeBrief({ items }, null);

  expect(brief.storyCount).toBe(1);
});

it('claims no more than the cached 7 days after a longer absence', async () => {
  const brief = await computeBrief(
    { items: [buildEvent()] },
    NOW - 30 * DAY_MS,
  );

  expect(brief.period).toEqual({
    kind: 'lastWeek',
    startedAt: NOW - 7 * DAY_MS,
  });
});
