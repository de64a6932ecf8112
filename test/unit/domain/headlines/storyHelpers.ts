import { assignStoryIds } from '../../../../src/domain/headlines/assignStoryIds';
import type { WorldEvent } from '../../../../src/types/event.types';
import { buildEvent } from '../../../builders';
import { analyzeTitle } from './analyzeTitle';

/** Builds the event of `title` from a publisher of its own. */
export const buildReport = (
  title: string,
  overrides: Partial<WorldEvent> = {},
): WorldEvent => {
  const { category, severity, location } = analyzeTitle(title);
  const event = buildEvent({
    title,
    category,
    severity,
    countryCode: location?.countryCode ?? null,
    locationName: location?.name ?? null,
    locationPrecision: location?.precision ?? null,
  });
  return { ...event, sourceDomain: `${event.id}.example`, ...overrides };
};

export const joinsStory = (
  newEvent: WorldEvent,
  storedEvent: WorldEvent,
): boolean =>
  assignStoryIds([newEvent], [storedEvent])[0].storyId === storedEvent.storyId;
