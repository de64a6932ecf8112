import type { WorldEvent } from '../../types/event.types';
import type { Coordinates } from '../../types/geo.types';
import type { CityRef, LocationRef } from '../../types/location.types';
import type { Story } from '../../types/story.types';
import { computeDistanceKm, KM_PER_DEGREE } from '../geo/distance';

type EventLocation = Pick<
  WorldEvent,
  | 'lat'
  | 'lon'
  | 'locationPrecision'
  | 'countryCode'
  | 'affectedCountryCodes'
  | 'otherCities'
>;

/** False for an event that names only a country, whose coordinates are just that country's label point. */
export const hasOwnCoordinates = <Event extends EventLocation>(
  event: Event,
): event is Event & Coordinates =>
  event.locationPrecision !== 'country' &&
  event.lat !== null &&
  event.lon !== null;

export const isWithinRadius = (position: Coordinates, city: CityRef): boolean =>
  // The latitude alone rejects most positions without trigonometry.
  Math.abs(position.lat - city.lat) * KM_PER_DEGREE <= city.radiusKm &&
  computeDistanceKm(position, city) <= city.radiusKm;

/** A hazard belongs to every country that it affects. A city's radius extends across borders. */
export const isEventInLocation = (
  event: EventLocation,
  location: LocationRef,
): boolean => {
  if (location.kind === 'country') {
    return (
      event.countryCode === location.countryCode ||
      (event.affectedCountryCodes?.includes(location.countryCode) ?? false)
    );
  }
  return (
    (hasOwnCoordinates(event) && isWithinRadius(event, location)) ||
    (event.otherCities?.some(city => isWithinRadius(city, location)) ?? false)
  );
};

/** True for a report that names the country and no location within it. */
export const isCountryOnlyEvent = (
  event: EventLocation,
  countryCode: string,
): boolean =>
  event.locationPrecision === 'country' && event.countryCode === countryCode;

export const isCountryOnlyStory = (
  { reports }: Story,
  countryCode: string,
): boolean => reports.every(report => isCountryOnlyEvent(report, countryCode));
