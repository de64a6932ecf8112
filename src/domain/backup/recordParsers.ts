import {
  array,
  boolean,
  mixed,
  number,
  object,
  string,
  type ObjectSchema,
  type Schema,
} from 'yup';
import { EVENT_CATEGORIES, TIME_WINDOWS } from '../../config/events';
import { findInstrument } from '../../config/instruments';
import { MAP_LAYERS } from '../../config/mapLayers';
import { THEATERS } from '../../config/theaters';
import type {
  CollectionName,
  Settings,
  UserRecords,
} from '../../types/backup.types';
import type { FeedRegionId, SavedSearch } from '../../types/feed.types';
import type { CityRef, CountryRef } from '../../types/location.types';
import type { Bookmark } from '../../types/user.types';
import { getDomain } from '../../utils/url';
import { isFeedRegionId } from '../feed/feedRegions';
import {
  countCharacters,
  MAX_SEARCH_NAME_LENGTH,
  normalizeSearchName,
} from '../feed/formSchemas';
import { getLocationId, RADIUS_OPTIONS_KM } from '../locations/locationRefs';
import { findSyntaxError } from '../sources/customFeedSchema';
import { computeFeedId } from '../sources/customFeedUrl';
import { eventSchema } from './eventSchema';
import {
  countryCodeSchema,
  idSchema,
  latSchema,
  lonSchema,
  nameSchema,
  timeSchema,
} from './fieldSchemas';

const bookmarkSchema: ObjectSchema<Omit<Bookmark, 'eventId'>> = object({
  id: idSchema,
  eventSnapshot: eventSchema,
  note: string().defined(),
  createdAt: timeSchema.required(),
  updatedAt: timeSchema.required(),
});

const savedSearchSchema: ObjectSchema<SavedSearch> = object({
  id: idSchema,
  name: string()
    .transform(normalizeSearchName)
    .required()
    .test(name => countCharacters(name) <= MAX_SEARCH_NAME_LENGTH),
  query: string().defined().max(2000),
  categories: array(string().oneOf(EVENT_CATEGORIES).required()).required(),
  regionId: mixed<FeedRegionId>(isFeedRegionId).nullable().defined(),
  window: string().oneOf(TIME_WINDOWS).required(),
  isSeriousOnly: boolean().required(),
  isAlertEnabled: boolean().required(),
  createdAt: timeSchema.required(),
  lastOpenedAt: timeSchema.required(),
});

const watchOptionsSchema = object({
  alertLevel: string()
    .oneOf(['major', 'serious', 'off'] as const)
    .required(),
  createdAt: timeSchema.required(),
});

const countrySchema: ObjectSchema<CountryRef> = object({
  kind: string()
    .oneOf(['country'] as const)
    .required(),
  countryCode: countryCodeSchema.required(),
});

const citySchema: ObjectSchema<CityRef> = object({
  kind: string()
    .oneOf(['city'] as const)
    .required(),
  name: nameSchema.required(),
  countryCode: countryCodeSchema.required(),
  lat: latSchema.required(),
  lon: lonSchema.required(),
  radiusKm: number<CityRef['radiusKm']>().oneOf(RADIUS_OPTIONS_KM).required(),
});

const pinSchema = object({
  kind: string()
    .oneOf(['theater', 'instrument'] as const)
    .required(),
  refId: idSchema,
  createdAt: timeSchema.required(),
}).test(({ kind, refId }) =>
  kind === 'theater'
    ? THEATERS.some(({ id }) => id === refId)
    : findInstrument(refId) !== undefined,
);

const customFeedSchema = object({
  url: string()
    .required()
    .test(url => findSyntaxError(url) === null),
  name: nameSchema.required(),
});

const hourSchema = number().integer().min(0).max(23);

const settingsSchema: ObjectSchema<Settings> = object({
  mapLayers: array(string().oneOf(MAP_LAYERS).required()).required(),
  refreshMinutes: number<Settings['refreshMinutes']>()
    .oneOf([1, 5, 15])
    .required(),
  language: string()
    .oneOf(['system', 'en', 'es', 'fr', 'de', 'zh'] as const)
    .required(),
  appearance: string()
    .oneOf(['system', 'light', 'dark'] as const)
    .required(),
  disabledSourceIds: array(idSchema).required(),
  enabledSourceIds: array(idSchema).required(),
  backgroundRefresh: string()
    .oneOf(['off', 'wifi', 'always'] as const)
    .required(),
  isBackgroundOfferDismissed: boolean().required(),
  areAlertsPaused: boolean().required(),
  isWorldAlertEnabled: boolean().required(),
  quietHours: object({
    isEnabled: boolean().required(),
    startHour: hourSchema.required(),
    endHour: hourSchema.required(),
  }),
});

/** Returns `value` without unknown fields, or null if it is invalid. */
export const parseValue = <Value>(
  schema: Schema<Value>,
  value: unknown,
): Value | null => {
  try {
    return schema.validateSync(value, { stripUnknown: true });
  } catch {
    return null;
  }
};

export const parseSettings = (value: unknown): Settings | null =>
  parseValue(settingsSchema, value);

/** Each returns null for an invalid record, and derives ids and hosts instead of trusting them. */
export const RECORD_PARSERS: {
  [Name in CollectionName]: (
    value: unknown,
  ) => UserRecords[Name][number] | null;
} = {
  bookmarks: value => {
    const bookmark = parseValue(bookmarkSchema, value);
    return (
      bookmark && {
        ...bookmark,
        eventId: bookmark.eventSnapshot.id,
        eventSnapshot: {
          ...bookmark.eventSnapshot,
          sourceDomain: getDomain(bookmark.eventSnapshot.url),
        },
      }
    );
  },
  savedSearches: value => parseValue(savedSearchSchema, value),
  watchlist: value => {
    const options = parseValue(watchOptionsSchema, value);
    const location =
      parseValue(countrySchema, value) ?? parseValue(citySchema, value);
    return (
      location &&
      options && { ...location, ...options, id: getLocationId(location) }
    );
  },
  pins: value => {
    const pin = parseValue(pinSchema, value);
    return pin && { ...pin, id: `${pin.kind}:${pin.refId}` };
  },
  customFeeds: value => {
    const feed = parseValue(customFeedSchema, value);
    return feed && { ...feed, id: computeFeedId(feed.url) };
  },
};
