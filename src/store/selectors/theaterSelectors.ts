import { THEATERS } from '../../config/theaters';
import { evaluateTheaters } from '../../domain/theaters/evaluateTheaters';
import { computeGlobalThreat } from '../../domain/theaters/globalThreat';
import { sumTheaterEvents } from '../../domain/theaters/sumTheaterEvents';
import type { Theater, TheaterId } from '../../types/theater.types';
import type { RootState } from '../store.types';
import { selectCoverageFeeds, selectWorldCoverage } from './coverageSelectors';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import { selectIsLoading, selectNow } from './runtimeSelectors';
import { selectEvaluatedAt } from './sourceSelectors';
import { selectPinnedTheaterIds } from './userSelectors';

/** Keeps the identity of a small result of plain data through the clock's ticks. */
const COMPARE_BY_VALUE = {
  memoizeOptions: {
    resultEqualityCheck: (a: unknown, b: unknown) =>
      JSON.stringify(a) === JSON.stringify(b),
  },
};

export const selectPrunedEvents = (state: RootState) =>
  state.events.prunedItems;

const selectTheaterTotals = createAppSelector(
  [selectEvents, selectPrunedEvents, selectEvaluatedAt],
  (items, prunedItems, evaluatedAt) =>
    sumTheaterEvents({ items, prunedItems }, evaluatedAt ?? 0),
);

/** Sorted by uncapped score, highest first. Null until a source has supplied news. */
export const selectTheaters = createAppSelector(
  [selectTheaterTotals, selectCoverageFeeds, selectEvaluatedAt, selectNow],
  (totals, feeds, evaluatedAt, now): Theater[] | null =>
    evaluatedAt === null
      ? null
      : evaluateTheaters(totals, { feeds, evaluatedAt, now }),
  COMPARE_BY_VALUE,
);

export const selectTheater = (state: RootState, theaterId: TheaterId) =>
  selectTheaters(state)?.find(({ id }) => id === theaterId) ?? null;

/** Pinned theaters first, and each group by score. Lists every theater, even without data. */
export const selectOrderedTheaterIds = createAppSelector(
  [selectTheaters, selectPinnedTheaterIds],
  (theaters, pinnedIds): TheaterId[] => {
    const ids = (theaters ?? THEATERS).map(({ id }) => id);
    return [
      ...ids.filter(id => pinnedIds.includes(id)),
      ...ids.filter(id => !pinnedIds.includes(id)),
    ];
  },
);

export const selectGlobalThreat = createAppSelector(
  [selectTheaters, selectWorldCoverage],
  (theaters, coverage) => theaters && computeGlobalThreat(theaters, coverage),
  COMPARE_BY_VALUE,
);

export const selectFirstProvisionalTheater = (state: RootState) =>
  selectTheaters(state)?.find(({ coverage }) => coverage.isProvisional);

export const selectEvaluationStatus = (state: RootState) => {
  if (selectEvaluatedAt(state) !== null) {
    return 'ready';
  }
  return selectIsLoading(state) ? 'loading' : 'noData';
};
