import { EVENT_RETENTION_MS } from '../../config/events';
import type { EventCache, WorldEvent } from '../../types/event.types';
import type { HazardDetails } from '../../types/hazard.types';
import type { IngestContext, IngestResult } from '../../types/ingest.types';
import type { SeverityReason } from '../../types/severity.types';
import type { HazardRecord, MapResponse } from '../../types/source.types';
import { getDomain } from '../../utils/url';
import { parseCoordinates } from '../geo/parseCoordinates';
import { validateEach } from '../sources/validateEach';
import { findTheaterId } from '../theaters/findTheaterId';
import { applyEventChanges } from './applyEventChanges';
import { isRetainable } from './eventCache';
import { reviseEvent } from './reviseEvent';
import { validateRecord } from './validateRecord';

interface HazardIngestResult extends IngestResult {
  /** The two ids differ for a hazard that its provider has renumbered. */
  eventIdsByRecordId: Map<string, string>;
}

const SEVERITY_REASONS_BY_KIND: Record<HazardDetails['kind'], SeverityReason> =
  {
    earthquake: 'magnitude',
    nuclearExplosion: 'nuclearTest',
    cyclone: 'alertLevel',
    flood: 'alertLevel',
    eruption: 'alertLevel',
    wildfire: 'alertLevel',
  };

const createHazardEvent = (
  { aliasIds = [], ...record }: HazardRecord,
  { source, now }: IngestContext,
) => {
  if (!parseCoordinates(record.lon, record.lat)) {
    throw new Error(`lat or lon is missing or out of range: ${record.id}`);
  }
  const event: WorldEvent = {
    ...validateRecord(record, now),
    storyId: record.id,
    sourceIds: [source.id],
    severityReason: SEVERITY_REASONS_BY_KIND[record.hazard.kind],
    deathCount: null,
    sourceDomain: getDomain(record.url),
    fetchedAt: now,
    locationPrecision: 'exact',
    regionId: findTheaterId(record),
  };
  return { event, ids: [record.id, ...aliasIds] };
};

/**
 * Replaces the source's events in the period that `response` covers, since
 * providers withdraw hazards without notice. A renumbered hazard keeps its stored id.
 */
export const ingestHazards = (
  cache: EventCache,
  { hazards, completeSince }: Pick<MapResponse, 'hazards' | 'completeSince'>,
  context: IngestContext,
): HazardIngestResult => {
  const { source, now } = context;
  const { validRecords, skipReasons } = validateEach(hazards, record =>
    createHazardEvent(record, context),
  );
  const storedEvents = cache.items.filter(
    ({ sourceIds }) => sourceIds[0] === source.id,
  );
  const storedEventsById = new Map(
    storedEvents.map(event => [event.id, event]),
  );
  // Older events leave by pruning, which keeps what scores and trends need.
  const periodStartTime = completeSince ?? now - EVENT_RETENTION_MS;
  const removedIds = new Set(
    storedEvents
      .filter(({ publishedAt }) => publishedAt >= periodStartTime)
      .map(({ id }) => id),
  );
  const savedEvents: WorldEvent[] = [];
  const eventIdsByRecordId = new Map<string, string>();

  for (const { event, ids } of validRecords) {
    const [stored, ...duplicates] = ids.flatMap(
      id => storedEventsById.get(id) ?? [],
    );
    duplicates.forEach(({ id }) => removedIds.add(id));
    if (stored) {
      const revised = reviseEvent(stored, event);
      removedIds.delete(stored.id);
      eventIdsByRecordId.set(event.id, stored.id);
      if (JSON.stringify(revised) !== JSON.stringify(stored)) {
        savedEvents.push(revised);
      }
    } else if (isRetainable(cache, event.publishedAt, now)) {
      savedEvents.push(event);
    }
  }

  const { items, changedEventIds } = applyEventChanges(
    cache.items,
    savedEvents,
    removedIds,
  );
  return {
    cache: { ...cache, items },
    changedEventIds,
    validCount: validRecords.length,
    skipReasons,
    eventIdsByRecordId,
  };
};
