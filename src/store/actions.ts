import { createAction, isAnyOf } from '@reduxjs/toolkit';
import type { EventCache } from '../types/event.types';
import type { MapFeature } from '../types/map.types';
import type { Quote } from '../types/market.types';
import type { SourceCursor } from '../types/source.types';
import type {
  SourceDefinition,
  SourceFailure,
} from '../types/sourceStatus.types';

interface SettledRequest {
  source: SourceDefinition;
  requestedAt: number;
  now: number;
}

/** What a response changes. An absent field leaves its part of the state alone. */
export interface SourceUpdate {
  /** Absent for HTTP 304. */
  recordCount?: number;
  skipReasons: string[];
  cursor?: SourceCursor;
  eventCache?: EventCache;
  features?: MapFeature[];
  quotes?: Quote[];
  evaluatedAt?: number;
}

// Several slices handle each of these actions, so that one render shows the whole change.
export const sourceSucceeded = createAction<SettledRequest & SourceUpdate>(
  'source/succeeded',
);

export const sourceFailed = createAction<
  SettledRequest & { failure: SourceFailure; message: string }
>('source/failed');

export const customFeedRemoved = createAction<string>(
  'source/customFeedRemoved',
);

export const cacheCleared = createAction('data/cacheCleared');

export const allDataDeleted = createAction('data/allDeleted');

export const isCacheReset = isAnyOf(cacheCleared, allDataDeleted);
