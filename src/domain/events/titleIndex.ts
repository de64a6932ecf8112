import type { WorldEvent } from '../../types/event.types';
import { groupBy } from '../../utils/collections';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { HOUR_MS } from '../../utils/time';
import { computeTitleKey } from './deduplicationKeys';
import { isHazard } from './eventPredicates';

const TITLE_MATCH_WINDOW_MS = 2 * HOUR_MS;

const getTitleKey = memoizeByObject((event: WorldEvent) =>
  computeTitleKey(event.title),
);

/** Indexes the titles of the events that an article published at or after `since` can duplicate. */
export const createTitleIndex = (
  events: readonly WorldEvent[],
  since: number,
) => {
  // Distinct hazards share titles, so only their provider ids identify them.
  const eventsByTitle = groupBy(
    events.filter(
      event =>
        event.publishedAt >= since - TITLE_MATCH_WINDOW_MS && !isHazard(event),
    ),
    getTitleKey,
  );

  return {
    findDuplicate: (event: WorldEvent): WorldEvent | undefined =>
      eventsByTitle
        .get(getTitleKey(event))
        ?.find(
          other =>
            Math.abs(other.publishedAt - event.publishedAt) <=
            TITLE_MATCH_WINDOW_MS,
        ),
    addEvent: (event: WorldEvent): void => {
      const key = getTitleKey(event);
      eventsByTitle.set(key, [...(eventsByTitle.get(key) ?? []), event]);
    },
  };
};
