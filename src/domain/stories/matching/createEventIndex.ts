import type { WorldEvent } from '../../../types/event.types';
import { isEarthquake, isHazard } from '../../events/eventPredicates';
import { createReportIndex } from './createReportIndex';
import { findEarthquakeMatches } from './findEarthquakeMatches';

/** The stop words and synonyms are English. */
const hasComparableTitle = (event: WorldEvent): boolean =>
  !isHazard(event) && event.language === undefined;

/** Indexes the events whose story a later event can join. They must be added oldest first. */
export const createEventIndex = () => {
  const reportIndex = createReportIndex();
  const earthquakes: WorldEvent[] = [];

  return {
    addEvent: (event: WorldEvent): void => {
      if (hasComparableTitle(event)) {
        reportIndex.addReport(event);
      } else if (isEarthquake(event)) {
        earthquakes.push(event);
      }
    },

    /** Returns the indexed events that tell the story of `event`, the likeliest first. */
    findMatches: (event: WorldEvent): WorldEvent[] =>
      findEarthquakeMatches(event, earthquakes).concat(
        hasComparableTitle(event) ? reportIndex.findMatches(event) : [],
      ),
  };
};
