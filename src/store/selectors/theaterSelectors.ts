import { THEATERS } from '../../config/theaters';
import {
  countCollectedDays,
  evaluateTheaters,
  type CollectionPeriod,
} from '../../domain/theaters/evaluateTheaters';
import { computeGlobalThreat } from '../../domain/theaters/globalThreat';
import type { Theater, TheaterId } from '../../types/theater.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import { selectIsLoading } from './runtimeSelectors';
import {
  selectCollectionStartedAt,
  selectEvaluatedAt,
} from './sourceSelectors';
import { selectPinnedTheaterIds } from './userSelectors';

export const selectPrunedEvents = (state: RootState) =>
  state.events.prunedItems;

export const selectCollectionPeriod = createAppSelector(
  [selectCollectionStartedAt, selectEvaluatedAt],
  (collectionStartedAt, evaluatedAt): CollectionPeriod | null =>
    evaluatedAt === null
      ? null
      : {
          collectionStartedAt: collectionStartedAt ?? evaluatedAt,
          evaluatedAt,
        },
);

/** Sorted by uncapped score, highest first. Null until a scoring source has supplied news. */
export const selectTheaters = createAppSelector(
  [selectEvents, selectPrunedEvents, selectCollectionPeriod],
  (items, prunedItems, period): Theater[] | null =>
    period && evaluateTheaters({ items, prunedItems }, period),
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
  [selectTheaters],
  theaters => theaters && computeGlobalThreat(theaters),
);

export const selectCollectedDayCount = (state: RootState): number | null => {
  const period = selectCollectionPeriod(state);
  return period && countCollectedDays(period);
};

export const selectEvaluationStatus = (state: RootState) => {
  if (selectEvaluatedAt(state) !== null) {
    return 'ready';
  }
  return selectIsLoading(state) ? 'loading' : 'noData';
};
