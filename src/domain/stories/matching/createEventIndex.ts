import type { WorldEvent } from '../../../types/event.types';
import { isEarthquake, isHazard } from '../../events/eventPredicates';
import { createReportIndex } from './createReportIndex';
import { findEarthquakeMatches } from './findEarthquakeMatches';
import { findMatchingReport } from './findMatchingReport';

/** The stop words and synonyms are English. */
const hasComparableTitle = (event: WorldEvent): boolean =>
  !isHazard(event) && event.language === undefined;

/** Indexes the events whose story a later event can join. They must be added oldest first. */
export const createEventIndex = () => {
  const reportIndex = createReportIndex();
  const earthquakes: WorldEvent[] = [];
  let hasReports = false;

  return {
    addEvent: (event: WorldEvent): void => {
      if (hasComparableTitle(event)) {
        reportIndex.addReport(event);
        hasReports = true;
      } else if (isEarthquake(event)) {
        earthquakes.push(event);
      }
    },

    /** Returns the most similar indexed event that matches `event` and satisfies `isAcceptable`. */
    findMatch: (
      event: WorldEvent,
      isAcceptable: (match: WorldEvent) => boolean,
    ): WorldEvent | undefined =>
      findEarthquakeMatches(event, earthquakes).find(isAcceptable) ??
      (hasReports && hasComparableTitle(event)
        ? findMatchingReport(
            event,
            reportIndex.listCandidates(event),
            isAcceptable,
          )
        : undefined),
  };
};
