import { shallowEqual } from 'react-redux';
import {
  selectSourceCount,
  selectSourceSummary,
} from '../../store/selectors/settingsSelectors';
import type { SourceDisplayState } from '../../types/sourceSummary.types';
import { useAppSelector } from '../../hooks/useAppStore';

/** Returns null for a removed feed. */
export const useSourceSummary = (sourceId: string) =>
  useAppSelector(state => selectSourceSummary(state, sourceId), shallowEqual);

export const useSourceCount = (
  countedState: SourceDisplayState | 'attention',
) => useAppSelector(state => selectSourceCount(state, countedState));
