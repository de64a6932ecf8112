import { EVENT_RETENTION_MS } from '../../config/events';
import type { EventCache, WorldEvent } from '../../types/event.types';
import type { HazardRecord, MapResponse } from '../../types/source.types';
import { filterStable, hasEqualFields } from '../../utils/collections';
import { getDomain } from '../../utils/url';
import { parseCoordinates } from '../geo/parseCoordinates';
import { assignStoryIds } from '../headlines/assignStoryIds';
import { validateEach } from '../sources/validateEach';
import { findTheaterId } from '../theaters/findTheaterId';
import type { IngestContext } from './createNewsEvent';
import { insertEvents, isRetainable, type IngestResult } from './eventCache';
import { reviseEvent } from './mergeDuplicate';
import { validateRecord } from './validateRecord';

const createHazardEvent = (
  hazard: HazardRecord,
  { source, now }: IngestContext,
): WorldEvent => {
  if (!parseCoordinates(hazard.lon, hazard.lat)) {
    throw new Error(`lat or lon is missing or out of range: ${hazard.id}`);
  }
  return {
    ...validateRecord(hazard, now),
    storyId: hazard.id,
    sourceIds: [source.id],
    deathCount: null,
    category: 'disaster',
    sourceDomain: getDomain(hazard.url),
    fetchedAt: now,
    locationPrecision: 'exact',
    regionId: findTheaterId(hazard),
  };
};

/**
 * Replaces the source's events in the period that `response` covers, since
 * providers withdraw and renumber hazards without notice.
 */
export const ingestHazards = (
  cache: EventCache,
  { hazards, completeSince }: Pick<MapResponse, 'hazards' | 'completeSince'>,
  context: IngestContext,
): IngestResult => {
  const { validRecords, skipReasons } = validateEach(hazards, hazard =>
    createHazardEvent(hazard, context),
  );
  const incomingById = new Map(validRecords.map(event => [event.id, event]));
  // Older events leave by pruning, which keeps what scores and trends need.
  const periodStartTime = completeSince ?? context.now - EVENT_RETENTION_MS;
  const obsoleteEvents = new Set<WorldEvent>();
  const revisedEvents: WorldEvent[] = [];
  const ungroupedEvents: WorldEvent[] = [];

  for (const stored of cache.items.filter(
    event => event.sourceIds[0] === context.source.id,
  )) {
    const incoming = incomingById.get(stored.id);
    const revised = incoming && reviseEvent(stored, incoming);
    incomingById.delete(stored.id);
    const isCurrent = revised
      ? hasEqualFields(stored, revised)
      : stored.publishedAt < periodStartTime;
    if (isCurrent) {
      continue;
    }
    obsoleteEvents.add(stored);
    if (revised && revised.severity > stored.severity) {
      // A stronger earthquake must leave the story of a minor swarm.
      ungroupedEvents.push({ ...revised, storyId: revised.id });
    } else if (revised) {
      revisedEvents.push(revised);
    }
  }

  const storedEvents = insertEvents(
    filterStable(cache.items, event => !obsoleteEvents.has(event)),
    revisedEvents,
  );
  const newEvents = [...incomingById.values()].filter(event =>
    isRetainable(cache, event.publishedAt, context.now),
  );
  return {
    cache: {
      ...cache,
      items: insertEvents(
        storedEvents,
        assignStoryIds([...ungroupedEvents, ...newEvents], storedEvents),
      ),
    },
    validCount: validRecords.length,
    skipReasons,
  };
};
