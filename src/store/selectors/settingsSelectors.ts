import {
  computeRetryAt,
  isInBackoff,
} from '../../domain/sources/refreshSchedule';
import type { SourceHealth } from '../../types/sourceStatus.types';
import type {
  SourceDisplayState,
  SourceSectionId,
  SourceSummary,
} from '../../types/sourceSummary.types';
import type { RootState } from '../store.types';
import { createAppSelector } from './createAppSelector';
import { selectEvents } from './eventSelectors';
import {
  selectIsOnline,
  selectNow,
  selectPendingSourceIds,
} from './runtimeSelectors';
import { selectAllSourceHealth, selectSourceHealth } from './sourceSelectors';

/** Most urgent first. */
const ATTENTION_STATES: readonly SourceDisplayState[] = [
  'failing',
  'retrying',
  'stale',
  'partial',
];

const getDisplayState = ({
  isEnabled,
  isOnStandby,
  state,
  status,
}: SourceHealth): SourceDisplayState => {
  if (!isEnabled) {
    return 'off';
  }
  if (isOnStandby) {
    return 'standby';
  }
  return state === 'ok' && status.partialError
    ? 'partial'
    : (state ?? 'unchecked');
};

const getSectionId = (health: SourceHealth): SourceSectionId =>
  ATTENTION_STATES.includes(getDisplayState(health))
    ? 'attention'
    : health.definition.group;

export const selectCustomFeeds = (state: RootState) =>
  state.preferences.customFeeds;

/** Newest first. */
export const selectLogEntries = (state: RootState) => state.log.entries;

/** `attention` stands for all of its states. A source that is off by default is not counted as `off`. */
export const selectSourceCount = (
  state: RootState,
  countedState: SourceDisplayState | 'attention',
): number => {
  const states =
    countedState === 'attention' ? ATTENTION_STATES : [countedState];
  return selectAllSourceHealth(state).filter(
    health =>
      (health.isEnabled || health.definition.isEnabledByDefault) &&
      states.includes(getDisplayState(health)),
  ).length;
};

/** Lists failing sources first. Compare the result with `shallowEqual`. */
export const selectSectionSourceIds = (
  state: RootState,
  sectionId: SourceSectionId,
): string[] => {
  const getRank = (health: SourceHealth) =>
    ATTENTION_STATES.indexOf(getDisplayState(health));
  return selectAllSourceHealth(state)
    .filter(health => getSectionId(health) === sectionId)
    .sort((a, b) => getRank(a) - getRank(b))
    .map(({ definition }) => definition.id);
};

/** Null for a removed feed. Compare the result with `shallowEqual`. */
export const selectSourceSummary = (
  state: RootState,
  sourceId: string,
): SourceSummary | null => {
  const health = selectSourceHealth(state, sourceId);
  if (!health) {
    return null;
  }
  const { definition, status, isEnabled } = health;
  const isActive = isEnabled && selectIsOnline(state);
  const isPending = selectPendingSourceIds(state).includes(sourceId);
  const hasBackoff = isInBackoff(status, selectNow(state));
  return {
    ...status,
    definition,
    displayState: getDisplayState(health),
    isPending,
    canRefresh: isActive && !isPending && !hasBackoff,
    nextAttemptAt:
      isActive && hasBackoff
        ? computeRetryAt(definition, status, state.preferences.refreshMinutes)
        : null,
  };
};

/** A map feature that has a feed event counts once. */
export const selectCachedItemCount = createAppSelector(
  [
    selectEvents,
    state => state.mapFeatures.bySourceId,
    state => state.quotes.bySymbol,
  ],
  (events, featuresBySourceId, quotesBySymbol) => {
    const mapOnlyFeatures = Object.values(featuresBySourceId)
      .flatMap(features => features ?? [])
      .filter(feature => feature.eventId === null);
    return (
      events.length +
      mapOnlyFeatures.length +
      Object.keys(quotesBySymbol).length
    );
  },
);
