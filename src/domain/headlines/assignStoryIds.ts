import type { WorldEvent } from '../../types/event.types';
import { MAX_STORY_GAP_MS } from './stories/adjustSimilarity';
import { createReportIndex } from './stories/createReportIndex';
import { findReportedEarthquake } from './stories/findReportedEarthquake';

const isHazard = (event: WorldEvent): boolean =>
  event.locationPrecision === 'exact';

const selectContemporaries = (
  newEvents: readonly WorldEvent[],
  storedEvents: readonly WorldEvent[],
): WorldEvent[] => {
  const times = newEvents.map(event => event.publishedAt);
  const minTime = Math.min(...times) - MAX_STORY_GAP_MS;
  const maxTime = Math.max(...times) + MAX_STORY_GAP_MS;
  return storedEvents.filter(
    ({ publishedAt }) => publishedAt >= minTime && publishedAt <= maxTime,
  );
};

/**
 * Returns `newEvents` in order, each with the `storyId` of the stored or earlier
 * event whose story it tells. A hazard always keeps a story of its own.
 */
export const assignStoryIds = (
  newEvents: readonly WorldEvent[],
  storedEvents: readonly WorldEvent[],
): WorldEvent[] => {
  const reportIndex = createReportIndex();
  const hazards: WorldEvent[] = [];
  const addEvent = (event: WorldEvent) =>
    isHazard(event) ? hazards.push(event) : reportIndex.addReport(event);

  selectContemporaries(newEvents, storedEvents).forEach(addEvent);
  return newEvents.map(event => {
    const match = isHazard(event)
      ? null
      : (findReportedEarthquake(event, hazards) ??
        reportIndex.findMatch(event));
    const groupedEvent = match ? { ...event, storyId: match.storyId } : event;
    addEvent(groupedEvent);
    return groupedEvent;
  });
};
