import type {
  SourceDefinition,
  SourceGroup,
  SourceState,
  SourceStatus,
} from './sourceStatus.types';

export type SourceDisplayState =
  SourceState | 'partial' | 'standby' | 'unchecked' | 'off';

export type SourceSectionId = SourceGroup | 'attention';

/** Flat, so that a shallow comparison detects a change. */
export interface SourceSummary extends SourceStatus {
  definition: SourceDefinition;
  displayState: SourceDisplayState;
  isPending: boolean;
  canRefresh: boolean;
  /** Null unless a request is waiting for a backoff to end. */
  nextAttemptAt: number | null;
}
