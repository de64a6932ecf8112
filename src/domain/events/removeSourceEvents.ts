import type { EventCache } from '../../types/event.types';
import { filterStable } from '../../utils/collections';
import { runSteps } from '../../utils/steps';
import { assignStoryIds } from '../stories/assignStoryIds';
import { applyEventChanges } from './applyEventChanges';

/** Removes the events that no other source delivered, and the deployments that their headlines reported. */
export const removeSourceEvents = (
  { items, prunedItems, deployments }: EventCache,
  sourceId: string,
): EventCache => {
  const deliveredEvents = items.filter(({ sourceIds }) =>
    sourceIds.includes(sourceId),
  );
  const sharedEvents = deliveredEvents
    .filter(({ sourceIds }) => sourceIds.length > 1)
    .map(event => ({
      ...event,
      sourceIds: event.sourceIds.filter(id => id !== sourceId),
    }));
  const removedIds = new Set(
    deliveredEvents
      .filter(({ sourceIds }) => sourceIds.length === 1)
      .map(({ id }) => id),
  );
  const changes = applyEventChanges(items, sharedEvents, removedIds);
  return {
    items: runSteps(
      assignStoryIds(changes.items, new Set(changes.changedEventIds)),
    ),
    prunedItems,
    deployments: filterStable(deployments, ({ id }) => !removedIds.has(id)),
  };
};
