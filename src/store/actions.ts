import { createAction, isAnyOf, SHOULD_AUTOBATCH } from '@reduxjs/toolkit';
import type { TravelAdvisory } from '../types/advisory.types';
import type { CoverageUpdate } from '../types/coverage.types';
import type { EventCache } from '../types/event.types';
import type { MapFeature } from '../types/map.types';
import type { Quote } from '../types/market.types';
import type { ChokepointTraffic } from '../types/shipping.types';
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

interface RequestError {
  failure: SourceFailure;
  /** For the local log. */
  message: string;
}

/** What a response changes. An absent field leaves its part of the state alone. */
export interface SourceUpdate extends CoverageUpdate {
  /** Absent for HTTP 304. */
  recordCount?: number;
  keptCount?: number;
  skipReasons: string[];
  /** True if another update follows at once, so that subscribers are notified only once. */
  isAutoBatched?: boolean;
  cursor?: SourceCursor;
  eventCache?: EventCache;
  seenRecords?: Record<string, boolean>;
  features?: MapFeature[];
  quotes?: Quote[];
  advisories?: TravelAdvisory[];
  chokepoints?: ChokepointTraffic[];
}

// Several slices handle each of these actions, so that one render shows the whole change.
export const sourceSucceeded = createAction(
  'source/succeeded',
  (
    payload: SettledRequest & SourceUpdate & { partialError?: RequestError },
  ) => ({ payload, meta: { [SHOULD_AUTOBATCH]: payload.isAutoBatched } }),
);

export const sourceFailed = createAction<SettledRequest & RequestError>(
  'source/failed',
);

export const customFeedRemoved = createAction<string>(
  'source/customFeedRemoved',
);

export const cacheCleared = createAction('data/cacheCleared');

export const allDataDeleted = createAction('data/allDeleted');

export const isCacheReset = isAnyOf(cacheCleared, allDataDeleted);
