import type { EventCache, WorldEvent } from '../../types/event.types';
import type { EventResponse } from '../../types/source.types';
import { groupBy } from '../../utils/collections';
import { assignStoryIds } from '../headlines/assignStoryIds';
import { validateEach } from '../sources/validateEach';
import {
  createNewsEvent,
  type AnalyzedRecord,
  type IngestContext,
} from './createNewsEvent';
import { insertEvents, isRetainable, type IngestResult } from './eventCache';
import { addHeadlineDeployment, replaceFleetTracker } from './mergeDeployments';
import { mergeDuplicate } from './mergeDuplicate';
import { createTitleIndex } from './titleIndex';
import {
  isValidTime,
  validateRecord,
  type DatedRecord,
} from './validateRecord';

const analyzeRecords = (
  cache: EventCache,
  records: DatedRecord[],
  context: IngestContext,
): AnalyzedRecord[] =>
  records
    .filter(record => isRetainable(cache, record.publishedAt, context.now))
    .sort((a, b) => a.publishedAt - b.publishedAt)
    .flatMap(record => createNewsEvent(record, context) ?? []);

/** Merges the records of one response that share a URL, as the updates of a live blog do. */
const mergeEqualUrls = (candidates: AnalyzedRecord[]): AnalyzedRecord[] =>
  Array.from(groupBy(candidates, ({ event }) => event.id).values(), group =>
    group.reduce((first, { event }) => ({
      ...first,
      event: mergeDuplicate(first.event, event),
    })),
  );

/** Adds each candidate to `cache`, or merges it into the event that it duplicates. `candidates` is oldest first. */
const mergeCandidates = (
  cache: EventCache,
  candidates: AnalyzedRecord[],
): EventCache => {
  const candidateIds = new Set(candidates.map(({ event }) => event.id));
  const eventsById = new Map(
    cache.items
      .filter(({ id }) => candidateIds.has(id))
      .map(event => [event.id, event]),
  );
  const oldestUnknown = candidates.find(
    ({ event }) => !eventsById.has(event.id),
  );
  const titleIndex = createTitleIndex(
    cache.items,
    oldestUnknown?.event.publishedAt ?? Infinity,
  );
  const revisionsById = new Map<string, WorldEvent>();
  const applyRevision = (event: WorldEvent) =>
    revisionsById.get(event.id) ?? event;
  const newEvents: WorldEvent[] = [];
  let { deployments } = cache;

  for (const { event, deployment } of candidates) {
    const original =
      eventsById.get(event.id) ?? titleIndex.findDuplicate(event);
    if (!original) {
      newEvents.push(event);
      titleIndex.addEvent(event);
      deployments = deployment
        ? addHeadlineDeployment(deployments, deployment)
        : deployments;
      continue;
    }
    const merged = mergeDuplicate(applyRevision(original), event);
    if (merged !== original) {
      revisionsById.set(original.id, merged);
    }
  }

  const storedEvents =
    revisionsById.size > 0 ? cache.items.map(applyRevision) : cache.items;
  const groupedEvents = assignStoryIds(
    newEvents.map(applyRevision),
    storedEvents,
  );
  return {
    ...cache,
    items: insertEvents(storedEvents, groupedEvents),
    deployments,
  };
};

/** Validates, analyzes and deduplicates a news response. Unchanged lists keep their identity. */
export const ingestNews = (
  cache: EventCache,
  response: Pick<EventResponse, 'records' | 'deployments'>,
  context: IngestContext,
): IngestResult => {
  const { validRecords, skipReasons } = validateEach(response.records, record =>
    validateRecord(record, context.now),
  );
  const merged = mergeCandidates(
    cache,
    mergeEqualUrls(analyzeRecords(cache, validRecords, context)),
  );
  const trackerRows = (response.deployments ?? []).filter(row =>
    isValidTime(row.reportedAt, context.now),
  );

  return {
    cache: {
      ...merged,
      deployments: replaceFleetTracker(merged.deployments, trackerRows),
    },
    validCount: validRecords.length,
    skipReasons,
  };
};
