import type { WorldEvent } from '../../../types/event.types';
import { getStoryProfile } from './getStoryProfile';

const namesCountry = (event: WorldEvent, countryCode: string): boolean =>
  event.countryCode === countryCode ||
  getStoryProfile(event).countryCodes.includes(countryCode);

const haveDifferentCountries = (
  first: WorldEvent,
  second: WorldEvent,
): boolean =>
  first.countryCode !== null &&
  second.countryCode !== null &&
  !namesCountry(first, second.countryCode) &&
  !namesCountry(second, first.countryCode);

const getLocalName = (event: WorldEvent): string | null =>
  event.locationPrecision === 'country' ? null : event.locationName;

const haveDifferentScenes = (
  first: WorldEvent,
  second: WorldEvent,
): boolean => {
  const firstName = getLocalName(first);
  const secondName = getLocalName(second);
  return (
    firstName !== null &&
    secondName !== null &&
    firstName !== secondName &&
    !getStoryProfile(first).terms.includes(secondName) &&
    !getStoryProfile(second).terms.includes(firstName)
  );
};

/** A daily series repeats its wording and changes only its figures. */
const areSeriesInstalments = (
  first: WorldEvent,
  second: WorldEvent,
): boolean => {
  const firstNumbers = getStoryProfile(first).numbers;
  const secondNumbers = getStoryProfile(second).numbers;
  return (
    first.sourceDomain === second.sourceDomain &&
    firstNumbers.some(number => !secondNumbers.includes(number)) &&
    secondNumbers.some(number => !firstNumbers.includes(number))
  );
};

/** False if two similarly worded reports contradict each other. */
export const canShareStory = (first: WorldEvent, second: WorldEvent): boolean =>
  !haveDifferentCountries(first, second) &&
  !haveDifferentScenes(first, second) &&
  !areSeriesInstalments(first, second);
