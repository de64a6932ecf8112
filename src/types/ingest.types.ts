import type { Deployment } from './deployment.types';
import type { EventCache, SeenRecords, WorldEvent } from './event.types';
import type { LocationRef } from './location.types';
import type { SourceDefinition } from './sourceStatus.types';

export interface IngestContext {
  source: Pick<SourceDefinition, 'id'> &
    Partial<Pick<SourceDefinition, 'publisher' | 'suppliesBreaking'>>;
  now: number;
  watchlist?: readonly LocationRef[];
  /** The records of the source's previous response, which are not analysed again. */
  seenRecords?: SeenRecords;
}

/** An analysed news record, before it is merged with the stored events. */
export interface Article {
  event: WorldEvent;
  deployment: Deployment | null;
  /** False for an uncategorised record that is not breaking news. It can still correct a stored event. */
  isEligible: boolean;
}

export interface IngestResult {
  cache: EventCache;
  /** The events whose story must be found again. */
  changedEventIds: string[];
  validCount: number;
  skipReasons: string[];
}
