import { CHOKEPOINT_TOPICS, SHIPPING_TERMS } from '../../config/marketTopics';
import type { WorldEvent } from '../../types/event.types';
import type { ChokepointId } from '../../types/shipping.types';
import type { Story } from '../../types/story.types';
import { isHazard } from '../events/eventPredicates';
import { createTitleMatcher } from '../markets/createTitleMatcher';

/** Returns the news that names the chokepoint, lies on its approaches, or is about a conflict over ships on its coasts. */
export const findChokepointStories = (
  stories: readonly Story[],
  chokepointId: ChokepointId,
): Story[] => {
  const topic = CHOKEPOINT_TOPICS[chokepointId];
  const seaNames = new Set<string | null>(topic.seaNames);
  const portNames = new Set<string | null>(topic.portNames);
  const countryCodes = new Set<string | null>(topic.coastalCountryCodes);
  const namesChokepoint = createTitleMatcher(topic.terms);
  const namesShips = createTitleMatcher(SHIPPING_TERMS);
  const isCoastalConflict = (event: WorldEvent) =>
    event.category === 'conflict' &&
    (countryCodes.has(event.countryCode) || portNames.has(event.locationName));
  return stories.filter(
    ({ lead }) =>
      !isHazard(lead) &&
      (seaNames.has(lead.locationName) ||
        namesChokepoint(lead) ||
        (isCoastalConflict(lead) && namesShips(lead))),
  );
};
