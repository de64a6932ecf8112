import type { WorldEvent } from '../../types/event.types';
import { appendToGroup } from '../../utils/collections';
import { HOUR_MS } from '../../utils/time';
import { getArticleId, getTitleKey } from './deduplicationKeys';
import { isHazard } from './eventPredicates';
import { sliceByTime } from './sliceByTime';

const TITLE_MATCH_WINDOW_MS = 2 * HOUR_MS;

/**
 * Indexes those of `storedEvents` that `incomingEvents`, which is oldest first
 * and not empty, can duplicate. It also collects the events that are saved to it.
 */
export const createArticleIndex = (
  storedEvents: readonly WorldEvent[],
  incomingEvents: readonly WorldEvent[],
) => {
  const savedEventsById = new Map<string, WorldEvent>();
  const eventsByArticleId = new Map<string, WorldEvent[]>();
  const eventsByItemKey = new Map<string, WorldEvent[]>();
  const eventsByTitleKey = new Map<string, WorldEvent[]>();

  const indexIdentity = (event: WorldEvent): void => {
    appendToGroup(eventsByArticleId, getArticleId(event), event);
    if (event.itemKey) {
      appendToGroup(eventsByItemKey, event.itemKey, event);
    }
  };
  const indexTitle = (event: WorldEvent): void => {
    appendToGroup(eventsByTitleKey, getTitleKey(event), event);
    event.earlierVersions?.forEach(version =>
      appendToGroup(eventsByTitleKey, getTitleKey(version), event),
    );
  };
  const getCurrentVersions = (events: WorldEvent[] = []): WorldEvent[] =>
    events.map(event => savedEventsById.get(event.id) ?? event);

  const incomingKeys = new Set(
    incomingEvents.flatMap(({ id, itemKey }) => (itemKey ? [id, itemKey] : id)),
  );
  const incomingDomains = new Set(
    incomingEvents.map(event => event.sourceDomain),
  );
  storedEvents
    .filter(
      event =>
        incomingDomains.has(event.sourceDomain) &&
        (incomingKeys.has(getArticleId(event)) ||
          (event.itemKey !== undefined && incomingKeys.has(event.itemKey))),
    )
    .forEach(indexIdentity);
  sliceByTime(
    storedEvents,
    incomingEvents[0].publishedAt - TITLE_MATCH_WINDOW_MS,
  )
    // Distinct hazards share titles, so only their provider ids identify them.
    .filter(event => !isHazard(event))
    .forEach(indexTitle);

  return {
    findByUrl: ({ id }: WorldEvent): WorldEvent[] =>
      getCurrentVersions(eventsByArticleId.get(id)),

    findByItemKey: ({ itemKey = '' }: WorldEvent): WorldEvent[] =>
      getCurrentVersions(eventsByItemKey.get(itemKey)),

    findByTitle: (event: WorldEvent): WorldEvent | undefined =>
      getCurrentVersions(eventsByTitleKey.get(getTitleKey(event))).find(
        ({ publishedAt }) =>
          Math.abs(publishedAt - event.publishedAt) <= TITLE_MATCH_WINDOW_MS,
      ),

    saveEvent: (event: WorldEvent): void => {
      savedEventsById.set(event.id, event);
      indexIdentity(event);
      indexTitle(event);
    },

    listSavedEvents: (): WorldEvent[] => Array.from(savedEventsById.values()),
  };
};

export type ArticleIndex = ReturnType<typeof createArticleIndex>;
