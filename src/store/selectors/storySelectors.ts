import { BUILT_IN_SOURCES } from '../../config/sources';
import { findSurges } from '../../domain/stories/findSurges';
import { groupStories, indexStories } from '../../domain/stories/groupStories';
import type { Story, Surge } from '../../types/story.types';
import { hasEqualFields } from '../../utils/collections';
import { hasEqualItems } from '../../utils/hasEqualItems';
import type { RootState } from '../store.types';
import { selectCoveredHours } from './coverageSelectors';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import { selectNow } from './runtimeSelectors';

const COVERAGE_SOURCE_IDS = new Set(
  BUILT_IN_SOURCES.filter(source => source.givesCoverage).map(({ id }) => id),
);

let previousStories = new Map<string, Story>();

/** A story whose reports are unchanged keeps its identity, so its row is not rendered again. */
export const selectStoriesById = createAppSelector([selectEvents], events => {
  previousStories = indexStories(events, previousStories);
  return previousStories;
});

/** Ordered by the time of their lead, newest first. */
export const selectStories = createAppSelector(
  [selectEvents, selectStoriesById],
  groupStories,
);

export const selectStoryById = (
  state: RootState,
  storyId: string,
): Story | undefined => selectStoriesById(state).get(storyId);

const areEqualSurges = (first: Surge[], second: Surge[]): boolean =>
  hasEqualItems(first, second, hasEqualFields);

/** Keeps its identity through the clock's ticks until a surge starts, changes or ends. */
export const selectSurges = createAppSelector(
  [selectEvents, selectNow, selectCoveredHours],
  (events, now, coveredHours) =>
    findSurges(events, { now, coveredHours, sourceIds: COVERAGE_SOURCE_IDS }),
  { memoizeOptions: { resultEqualityCheck: areEqualSurges } },
);

export const selectDevelopingStoryIds = createAppSelector(
  [selectSurges],
  (surges): ReadonlySet<string> => new Set(surges.map(surge => surge.storyId)),
);
