import { sum } from 'd3-array';
import type { WorldEvent } from '../../types/event.types';
import { groupBy } from '../../utils/collections';

const MAX_LOCATION_COUNT = 3;
const MIN_LOCATION_EVENT_COUNT = 2;
const MIN_LOCATIONS_SHARE = 0.5;
const MIN_LOCALITY_EVENT_COUNT = 3;
const MIN_LOCALITY_SHARE = 0.25;

export interface LocationCount {
  /** Null for a sea or a region that spans countries. */
  countryCode: string | null;
  name: string;
  count: number;
}

/** Omits the entries that tie with one beyond `limit`, since naming them would imply that they lead. */
const rankByName = (
  events: readonly WorldEvent[],
  getName: (event: WorldEvent) => string | null,
  limit: number,
): LocationCount[] => {
  const ranking = Array.from(groupBy(events, getName))
    .flatMap(([name, group]) =>
      name === null
        ? []
        : { name, countryCode: group[0].countryCode, count: group.length },
    )
    .sort((a, b) => b.count - a.count);
  const firstOmittedCount = ranking[limit]?.count ?? 0;
  return ranking.filter(({ count }) => count > firstOmittedCount);
};

/** Returns the countries and seas with the most events, largest count first, or none if events are scattered. */
export const findMainLocations = (
  events: readonly WorldEvent[],
): LocationCount[] => {
  const locations = rankByName(
    events,
    event => event.countryCode ?? event.locationName,
    MAX_LOCATION_COUNT,
  ).filter(({ count }) => count >= MIN_LOCATION_EVENT_COUNT);
  const coveredCount = sum(locations, ({ count }) => count);
  return coveredCount >= MIN_LOCATIONS_SHARE * events.length ? locations : [];
};

/** Returns the city or region that dominates the events of `country`, if there is one. */
export const findMainLocality = (
  events: readonly WorldEvent[],
  country: LocationCount,
): LocationCount | undefined => {
  const localEvents = events.filter(
    ({ countryCode, locationPrecision }) =>
      countryCode !== null &&
      countryCode === country.countryCode &&
      locationPrecision !== 'country',
  );
  const minCount = Math.max(
    MIN_LOCALITY_EVENT_COUNT,
    MIN_LOCALITY_SHARE * country.count,
  );
  return rankByName(localEvents, event => event.locationName, 1).find(
    ({ count }) => count >= minCount,
  );
};
