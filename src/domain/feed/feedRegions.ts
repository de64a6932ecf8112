import { THEATERS } from '../../config/theaters';
import type { FeedRegionId } from '../../types/feed.types';
import type { LocationRef } from '../../types/location.types';
import type { TheaterId } from '../../types/theater.types';
import { COUNTRIES } from '../geo/countries';
import { createCountryRef } from '../locations/locationRefs';
import { isEventInLocation } from '../locations/matchLocation';
import type { EventMatcher } from '../search/eventMatchers';

const COUNTRY_PREFIX = 'country:';

export const toCountryRegionId = (countryCode: string): FeedRegionId =>
  `${COUNTRY_PREFIX}${countryCode}`;

/** Returns null unless `regionId` is a country. */
export const getRegionCountryCode = (regionId: string | null): string | null =>
  regionId?.startsWith(COUNTRY_PREFIX)
    ? regionId.slice(COUNTRY_PREFIX.length)
    : null;

export const isTheaterRegion = (regionId: unknown): regionId is TheaterId =>
  THEATERS.some(({ id }) => id === regionId);

export const isFeedRegionId = (value: unknown): value is FeedRegionId =>
  typeof value === 'string' &&
  (value === 'watchlist' ||
    isTheaterRegion(value) ||
    COUNTRIES.has(getRegionCountryCode(value) ?? ''));

export const createRegionMatcher = (
  regionId: FeedRegionId | null,
  watchlist: readonly LocationRef[],
): EventMatcher => {
  if (regionId === null) {
    return () => true;
  }
  if (isTheaterRegion(regionId)) {
    return event => event.regionId === regionId;
  }
  const countryCode = getRegionCountryCode(regionId);
  const locations =
    countryCode === null ? watchlist : [createCountryRef(countryCode)];
  return event =>
    locations.some(location => isEventInLocation(event, location));
};
